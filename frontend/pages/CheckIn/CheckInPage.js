import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Page } from '../../components/layout/Page';
import { Note } from '../../components/Note';
import { StepProgress } from '../../components/StepProgress';
import { useItems, useUser } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { saveItem } from '../../domain/changes';
import { buildCheckIn, buildPickedCheckIn } from '../../domain/checkIns';
import { listDueRoutines } from '../../domain/dayPlan';
import { selectAskedParts } from '../../domain/dimensions';
import { isPausedOn } from '../../domain/pause';
import { completeTask } from '../../domain/tasks';
import { useBackButton } from '../../hooks/useBackButton';
import { useQuestionnaire } from '../../hooks/useQuestionnaire';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useStepBackup } from '../../hooks/useStepBackup';
import { CheckInHeader } from './CheckInHeader';
import { Shortcuts } from './Shortcuts';
import { buildSteps } from './steps';
import { useCheckInDraft } from './useCheckInDraft';

/**
 * `route.params.kind` opens that kind of check-in; without it the time of day decides.
 * `route.params.startsFromLastAnswers` fills in the last answers.
 */
export function CheckInPage({ navigation, route }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { write } = useRecordWriter();
  const { backUpSteps } = useStepBackup();
  const { draft, updateDraft, canCopyAnswers, copyAnswers, removeStoredDraft } = useCheckInDraft(
    route.params,
  );
  const [isSubmitting, setIsSubmitting] = useState(false);
  const askedParts = selectAskedParts(useQuestionnaire(), draft.kind);
  const routines = listDueRoutines(useItems('task'), draft.localDate, isPausedOn(useUser(), draft.localDate));
  const steps = buildSteps(askedParts, { routines, draft, updateDraft, t });
  const stepIndex = Math.min(draft.stepIndex, steps.length - 1);
  const step = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;

  async function saveCheckIn(checkIn) {
    const invalidStepIndex = steps.findIndex(({ isValid }) => !isValid);
    if (invalidStepIndex >= 0) return updateDraft({ stepIndex: invalidStepIndex });
    const tickedTasks = routines.filter(({ id }) => draft.taskIds.includes(id));
    const completions = tickedTasks.flatMap((task) => completeTask(task, draft.localDate, clock.now()));
    backUpSteps(tickedTasks, draft.localDate);
    setIsSubmitting(true);
    if (!(await write([saveItem('checkIn', checkIn), ...completions]))) return setIsSubmitting(false);
    removeStoredDraft();
    return navigation.replace('ZoneResult', { checkInId: checkIn.id });
  }

  const submitCheckIn = () => saveCheckIn(buildCheckIn(draft, askedParts, clock.now()));
  const pickZone = (zone) => saveCheckIn(buildPickedCheckIn(draft, askedParts, clock.now(), zone));
  const goToPreviousStep = () => updateDraft({ stepIndex: stepIndex - 1 });
  const goToNextStep = () => step.isValid && updateDraft({ stepIndex: stepIndex + 1 });
  const skipStep = () => updateDraft({ ...step.skippedFields, stepIndex: stepIndex + 1 });
  useBackButton(stepIndex > 0, goToPreviousStep);

  return (
    <Page
      scrollKey={stepIndex}
      header={<CheckInHeader kind={draft.kind} onChangeKind={(kind) => updateDraft({ kind })} />}
      footer={
        <>
          <Button
            label={t(isLastStep ? 'checkIn.submit' : 'common.next')}
            disabled={isSubmitting}
            onPress={isLastStep ? submitCheckIn : goToNextStep}
          />
          <ButtonRow>
            {stepIndex > 0 && <Button variant="quiet" label={t('common.back')} onPress={goToPreviousStep} />}
            {!isLastStep && <Button variant="quiet" label={t('checkIn.skipPart')} onPress={skipStep} />}
            {!isLastStep && (
              <Button
                variant="quiet"
                label={t('checkIn.finishHere')}
                disabled={isSubmitting}
                onPress={submitCheckIn}
              />
            )}
          </ButtonRow>
        </>
      }
    >
      {stepIndex === 0 && draft.isRestarted && <Note icon="clock-outline" text={t('checkIn.restarted')} />}
      {stepIndex === 0 && (
        <Shortcuts
          copiedFromDate={draft.copiedFromDate}
          disabled={isSubmitting}
          onPickZone={pickZone}
          onCopyAnswers={canCopyAnswers ? copyAnswers : undefined}
        />
      )}
      <StepProgress stepIndex={stepIndex} stepCount={steps.length} icon={step.icon} title={step.title} />
      {step.content}
    </Page>
  );
}
