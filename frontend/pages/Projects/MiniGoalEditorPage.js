import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DateField } from '../../components/inputs/DateField';
import { TextField } from '../../components/inputs/TextField';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { ConfirmModal } from '../../components/modals/ConfirmModal';
import { Note } from '../../components/Note';
import { ReadOnlyNote } from '../../components/subscription/ReadOnlyNote';
import { useToday } from '../../context/ClockContext';
import { useItem } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import {
  createMiniGoal,
  extendProject,
  isWithinProject,
  saveMiniGoal,
  saveProject,
  validateMiniGoal,
} from '../../domain/projects';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useItemForm } from '../../hooks/useItemForm';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useSubscription } from '../../hooks/useSubscription';
import { describeDates } from './describeProject';
import { OfferModal } from './OfferModal';

/** `route.params` has the `projectId`, and the `miniGoalId` to edit unless the mini-goal is new. */
export function MiniGoalEditorPage({ route }) {
  const { t } = useTranslation();
  const { projectId, miniGoalId } = route.params;
  const { createId } = useServices();
  const { write, deleteWithUndo } = useRecordWriter();
  const { canEdit } = useSubscription();
  const today = useToday();
  const project = useItem('project', projectId);
  const storedMiniGoal = useItem('miniGoal', miniGoalId);
  const [isOfferingExtension, setIsOfferingExtension] = useState(false);
  const { values, errors, isDirty, setFields, submit } = useItemForm(
    storedMiniGoal,
    () => createMiniGoal(createId(), project, today),
    validateMiniGoal,
  );
  const { leavePage, discardModalProps } = useDiscardGuard(isDirty);
  const extendedProject = project && extendProject(project, values.due);

  async function saveAndLeave(changes) {
    setIsOfferingExtension(false);
    if (await write(changes)) leavePage();
  }

  function startSaving() {
    if (isWithinProject(values.due, project)) saveAndLeave([saveMiniGoal(values)]);
    else setIsOfferingExtension(true);
  }

  async function deleteAndLeave() {
    if (await deleteWithUndo('miniGoal', storedMiniGoal, t('miniGoalEditor.deleted'))) leavePage();
  }

  return (
    <Page
      header={
        <PageHeader
          title={t(miniGoalId ? 'miniGoalEditor.editTitle' : 'miniGoalEditor.newTitle')}
          exit="close"
        />
      }
      footer={
        <Button
          label={t('common.save')}
          disabled={!canEdit || !project}
          onPress={() => submit(startSaving)}
        />
      }
    >
      <ReadOnlyNote />
      {!project && <Note text={t('miniGoalEditor.projectMissing')} />}
      <TextField
        label={t('miniGoalEditor.title')}
        value={values.title}
        onChangeText={(title) => setFields({ title })}
        error={errors.title}
        autoFocus={!miniGoalId}
      />
      <DateField
        label={t('miniGoalEditor.due')}
        hint={
          project &&
          t('miniGoalEditor.projectDates', { title: project.title, dates: describeDates(project, today, t) })
        }
        value={values.due}
        onChange={(due) => setFields({ due })}
      />
      {storedMiniGoal && canEdit && (
        <Button variant="danger" label={t('miniGoalEditor.delete')} onPress={deleteAndLeave} />
      )}
      {isOfferingExtension && project && (
        <OfferModal
          onClose={() => setIsOfferingExtension(false)}
          title={t('miniGoalEditor.extendTitle')}
          message={t('miniGoalEditor.extendMessage', { dates: describeDates(extendedProject, today, t) })}
          acceptLabel={t('miniGoalEditor.extendAccept')}
          declineLabel={t('miniGoalEditor.extendDecline')}
          onAccept={() => saveAndLeave(saveProject(extendedProject, [values]))}
          onDecline={() => saveAndLeave([saveMiniGoal(values)])}
        />
      )}
      <ConfirmModal {...discardModalProps} />
    </Page>
  );
}
