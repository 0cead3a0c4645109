import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { DateField } from '../../components/inputs/DateField';
import { TextField } from '../../components/inputs/TextField';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { ConfirmModal } from '../../components/modals/ConfirmModal';
import { ReadOnlyNote } from '../../components/subscription/ReadOnlyNote';
import { useToday } from '../../context/ClockContext';
import { useItem, useItems } from '../../context/RecordsContext';
import { countDaysBetween } from '../../domain/dates';
import {
  createProject,
  deleteProject,
  listMiniGoals,
  saveProject,
  shiftOpenMiniGoals,
  shiftProjectDates,
  validateProject,
} from '../../domain/projects';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useItemForm } from '../../hooks/useItemForm';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useSubscription } from '../../hooks/useSubscription';
import { OfferModal } from './OfferModal';

const WEEK_SHIFTS = [
  { dayCount: -7, icon: 'arrow-left', labelKey: 'projectEditor.weekEarlier' },
  { dayCount: 7, icon: 'arrow-right', labelKey: 'projectEditor.weekLater' },
];

function describeMove(dayCount, miniGoalCount, t) {
  const shift = t(dayCount > 0 ? 'projectEditor.later' : 'projectEditor.earlier', {
    count: Math.abs(dayCount),
  });
  return t('projectEditor.moveMessage', { shift, count: miniGoalCount });
}

/** Edits the project with `route.params.projectId`, or creates it when there is none. */
export function ProjectEditorPage({ route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const { write, writeWithUndo } = useRecordWriter();
  const { canEdit } = useSubscription();
  const today = useToday();
  const storedProject = useItem('project', projectId);
  const miniGoals = listMiniGoals(useItems('miniGoal'), projectId);
  const [isNew] = useState(!storedProject);
  const [isOfferingMove, setIsOfferingMove] = useState(false);
  const { values, errors, isDirty, setFields, submit } = useItemForm(
    storedProject,
    () => createProject(projectId, today),
    validateProject,
  );
  const { leavePage, discardModalProps } = useDiscardGuard(isDirty);
  const shiftedMiniGoals = storedProject ? shiftOpenMiniGoals(miniGoals, storedProject, values) : [];

  async function saveAndLeave(changedMiniGoals) {
    setIsOfferingMove(false);
    if (await write(saveProject(values, changedMiniGoals))) leavePage();
  }

  function startSaving() {
    if (shiftedMiniGoals.length > 0) setIsOfferingMove(true);
    else saveAndLeave([]);
  }

  async function deleteAndLeave() {
    const isDeleted = await writeWithUndo({
      changes: deleteProject(storedProject, miniGoals),
      undoChanges: saveProject(storedProject, miniGoals),
      message: t('projectEditor.deleted'),
    });
    if (isDeleted) leavePage();
  }

  return (
    <Page
      header={
        <PageHeader title={t(isNew ? 'projectEditor.newTitle' : 'projectEditor.editTitle')} exit="close" />
      }
      footer={<Button label={t('common.save')} disabled={!canEdit} onPress={() => submit(startSaving)} />}
    >
      <ReadOnlyNote />
      <TextField
        label={t('projectEditor.title')}
        value={values.title}
        onChangeText={(title) => setFields({ title })}
        error={errors.title}
        autoFocus={isNew}
      />
      <Card>
        <DateField
          label={t('projectEditor.start')}
          value={values.start}
          onChange={(start) => setFields({ start })}
        />
        <DateField
          label={t('projectEditor.end')}
          value={values.end}
          onChange={(end) => setFields({ end })}
          error={errors.end}
        />
        <ButtonRow>
          {WEEK_SHIFTS.map(({ dayCount, icon, labelKey }) => (
            <Button
              key={dayCount}
              variant="link"
              isSmall
              icon={icon}
              label={t(labelKey)}
              onPress={() => setFields(shiftProjectDates(values, dayCount))}
            />
          ))}
        </ButtonRow>
      </Card>
      {!isNew && storedProject && canEdit && (
        <Button variant="danger" label={t('projectEditor.delete')} onPress={deleteAndLeave} />
      )}
      {isOfferingMove && shiftedMiniGoals.length > 0 && (
        <OfferModal
          onClose={() => setIsOfferingMove(false)}
          title={t('projectEditor.moveTitle')}
          message={describeMove(
            countDaysBetween(storedProject.start, values.start),
            shiftedMiniGoals.length,
            t,
          )}
          acceptLabel={t('projectEditor.moveAccept')}
          declineLabel={t('projectEditor.moveDecline')}
          onAccept={() => saveAndLeave(shiftedMiniGoals)}
          onDecline={() => saveAndLeave([])}
        />
      )}
      <ConfirmModal {...discardModalProps} />
    </Page>
  );
}
