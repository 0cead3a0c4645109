import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/inputs/Field';
import { OptionGroup } from '../../components/inputs/OptionGroup';
import { TextField } from '../../components/inputs/TextField';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { ConfirmModal } from '../../components/modals/ConfirmModal';
import { showToast } from '../../components/toast';
import { useToday } from '../../context/ClockContext';
import { useItem, useUser } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { saveItem } from '../../domain/changes';
import { isRecurring } from '../../domain/recurrence';
import { createTask, isTaskDone, normalizeTask, skipOccurrence, validateTask } from '../../domain/tasks';
import { hasErrors } from '../../domain/validation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useItemForm } from '../../hooks/useItemForm';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useStartTask } from '../../hooks/useStartTask';
import { formatRelativeDate } from '../../locales/formatDates';
import { SPACING } from '../../styles/tokens';
import { ProjectField } from './ProjectField';
import { ScheduleFields } from './ScheduleFields';
import { StepFields } from './StepFields';

/** `route.params` has the `taskId` to edit, or `initialFields` for a new task. */
export function TaskEditorPage({ navigation, route }) {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const { write, writeWithUndo, deleteWithUndo } = useRecordWriter();
  const { matrixAxis } = useUser();
  const startTask = useStartTask();
  const today = useToday();
  const storedTask = useItem('task', route.params?.taskId);
  const { values, errors, isDirty, setFields, submit } = useItemForm(
    storedTask,
    () => createTask({ id: createId(), now: clock.now(), ...route.params?.initialFields }),
    validateTask,
  );
  const { leavePage, discardModalProps } = useDiscardGuard(isDirty);

  async function saveTask() {
    if (!(await write([saveItem('task', normalizeTask(values, today))]))) return;
    if (!storedTask) showToast({ message: t('taskEditor.added') });
    leavePage();
  }

  async function saveAndStartTask() {
    if (isDirty && !(await write([saveItem('task', normalizeTask(values, today))]))) return;
    if (!(await startTask(values.id))) return;
    leavePage();
    navigation.navigate('FocusSession');
  }

  async function skipTask() {
    const task = normalizeTask(values, today);
    const skippedTask = skipOccurrence(task, today);
    const isWritten = await writeWithUndo({
      changes: [saveItem('task', skippedTask)],
      undoChanges: [saveItem('task', task)],
      message: t('taskEditor.skipped', { date: formatRelativeDate(skippedTask.dueDate, today) }),
    });
    if (isWritten) leavePage();
  }

  async function deleteTask() {
    if (await deleteWithUndo('task', storedTask, t('taskEditor.deleted'))) leavePage();
  }

  return (
    <Page
      header={
        <PageHeader
          title={t(route.params?.taskId ? 'taskEditor.editTitle' : 'taskEditor.newTitle')}
          exit="close"
        />
      }
      footer={
        <>
          {hasErrors(errors) && <FieldError error={{ key: 'validation.seeAbove' }} />}
          <Button label={t('common.save')} onPress={() => submit(saveTask)} />
        </>
      }
    >
      <TextField
        label={t('taskEditor.title')}
        value={values.title}
        onChangeText={(title) => setFields({ title })}
        error={errors.title}
        autoFocus={!storedTask}
      />
      {storedTask && !isTaskDone(storedTask, today) && (
        <View style={styles.actions}>
          <Button
            variant="tonal"
            isSmall
            icon="play"
            label={t('focus.start')}
            onPress={() => submit(saveAndStartTask)}
            style={styles.action}
          />
          {isRecurring(storedTask) && isRecurring(values) && (
            <Button
              variant="neutral"
              isSmall
              label={t('taskEditor.skip')}
              onPress={() => submit(skipTask)}
              style={styles.action}
            />
          )}
        </View>
      )}
      <Card>
        <OptionGroup
          label={t('tasks.urgency.label')}
          options={[
            { value: false, label: t('tasks.urgency.notUrgent') },
            { value: true, label: t('tasks.urgency.urgent') },
          ]}
          value={values.urgent}
          onChange={(urgent) => setFields({ urgent })}
        />
        <OptionGroup
          label={t(`tasks.load.${matrixAxis}.label`)}
          options={['low', 'high'].map((load) => ({
            value: load,
            label: t(`tasks.load.${matrixAxis}.${load}`),
          }))}
          value={values.load}
          onChange={(load) => setFields({ load })}
        />
      </Card>
      <ScheduleFields values={values} error={errors.recurrence} setFields={setFields} />
      <StepFields steps={values.steps ?? []} onChange={(steps) => setFields({ steps })} />
      <ProjectField value={values.projectId} onChange={(projectId) => setFields({ projectId })} />
      <TextField
        multiline
        label={t('taskEditor.notes')}
        value={values.notes ?? ''}
        onChangeText={(notes) => setFields({ notes })}
        error={errors.notes}
      />
      {storedTask && <Button variant="danger" label={t('taskEditor.delete')} onPress={deleteTask} />}
      <ConfirmModal {...discardModalProps} />
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  action: { flexGrow: 1 },
});
