import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/inputs/DateField';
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
import { createTask, normalizeTask, validateTask } from '../../domain/tasks';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { ProjectField } from './ProjectField';

const RECURRENCES = ['none', 'daily', 'weekdays', 'weekly'];

/** `route.params` has the `taskId` to edit, or `initialFields` for a new task. */
export function TaskEditorPage({ route }) {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const { write, deleteWithUndo } = useRecordWriter();
  const { matrixAxis } = useUser();
  const today = useToday();
  const storedTask = useItem('task', route.params?.taskId);
  const { values, errors, isDirty, setFields, submit } = useForm(
    () => storedTask ?? createTask({ id: createId(), now: clock.now(), ...route.params?.initialFields }),
    validateTask,
  );
  const { leavePage, discardModalProps } = useDiscardGuard(isDirty);

  async function saveTask() {
    if (!(await write([saveItem('task', normalizeTask(values, today))]))) return;
    if (!storedTask) showToast({ message: t('taskEditor.added') });
    leavePage();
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
      footer={<Button label={t('common.save')} onPress={() => submit(saveTask)} />}
    >
      <TextField
        label={t('taskEditor.title')}
        value={values.title}
        onChangeText={(title) => setFields({ title })}
        error={errors.title}
        autoFocus={!storedTask}
      />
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
      <Card>
        <OptionGroup
          label={t('taskEditor.repeat')}
          options={RECURRENCES.map((value) => ({ value, label: t(`tasks.recurrence.${value}`) }))}
          value={values.recurrence}
          onChange={(recurrence) => setFields({ recurrence })}
        />
        <DateField
          label={t(isRecurring(values) ? 'taskEditor.nextDate' : 'taskEditor.dueDate')}
          value={normalizeTask(values, today).dueDate}
          onChange={(dueDate) => setFields({ dueDate })}
          isOptional={!isRecurring(values)}
        />
      </Card>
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
