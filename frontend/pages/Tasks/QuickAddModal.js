import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/inputs/TextField';
import { BottomSheet } from '../../components/modals/BottomSheet';
import { useQuadrants } from '../../components/planning/useQuadrants';
import { showToast } from '../../components/toast';
import { useToday } from '../../context/ClockContext';
import { useServices } from '../../context/ServicesContext';
import { saveItem } from '../../domain/changes';
import { getTaskQuadrant } from '../../domain/matrix';
import { createTask, normalizeTask, validateTask } from '../../domain/tasks';
import { useForm } from '../../hooks/useForm';
import { useRecordWriter } from '../../hooks/useRecordWriter';

function QuickAddForm({ visible, onClose, onFinish, taskId, initialFields }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { write } = useRecordWriter();
  const quadrants = useQuadrants();
  const today = useToday();
  const { values, errors, setFields, submit } = useForm({ title: '' }, validateTask);

  async function addTask() {
    const task = createTask({ id: taskId, now: clock.now(), ...initialFields, ...values });
    if (!(await write([saveItem('task', normalizeTask(task, today))]))) return;
    onFinish();
    showToast({ message: t('matrix.added', { quadrant: quadrants[getTaskQuadrant(task).id].name }) });
  }

  function openEditor() {
    onFinish();
    navigation.navigate('TaskEditor', { initialFields: { ...initialFields, ...values } });
  }

  return (
    <BottomSheet visible={visible} onClose={onClose} title={t('taskEditor.newTitle')}>
      <TextField
        autoFocus
        label={t('taskEditor.title')}
        value={values.title}
        onChangeText={(title) => setFields({ title })}
        onSubmitEditing={() => submit(addTask)}
        returnKeyType="done"
        error={errors.title}
      />
      <Button label={t('common.add')} onPress={() => submit(addTask)} />
      <Button variant="link" label={t('matrix.moreOptions')} onPress={openEditor} />
    </BottomSheet>
  );
}

/** Adds a task with initialFields from a title alone. Closing it keeps the title for the next time that it opens. */
export function QuickAddModal({ onClose, ...formProps }) {
  const { createId } = useServices();
  // One id for each form, so that a double tap on Add writes one task.
  const [taskId, setTaskId] = useState(() => createId());

  function resetForm() {
    setTaskId(createId());
    onClose();
  }

  return <QuickAddForm key={taskId} taskId={taskId} onClose={onClose} onFinish={resetForm} {...formProps} />;
}
