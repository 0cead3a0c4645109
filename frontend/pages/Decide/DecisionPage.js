import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { FieldError } from '../../components/inputs/Field';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { ConfirmModal } from '../../components/modals/ConfirmModal';
import { useItem } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { SUMMARY_STEP_INDEX, getResumeStepIndex, validateSteps } from '../../domain/decisions';
import { useBackButton } from '../../hooks/useBackButton';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { DecisionStep } from './DecisionStep';
import { useDecisionDraft } from './useDecisionDraft';

/** The four-quest evaluation. `route.params.decisionId` resumes a draft or opens a past decision. */
export function DecisionPage({ navigation, route }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { deleteWithUndo } = useRecordWriter();
  const { decision, setDecision, isDirty, saveDecision, cancelAutosave } = useDecisionDraft(
    route.params?.decisionId,
  );
  const storedDecision = useItem('decision', decision.id);
  const { leavePage, discardModalProps } = useDiscardGuard(isDirty);
  const [stepIndex, setStepIndex] = useState(() => getResumeStepIndex(decision));
  const [hasTriedToContinue, setHasTriedToContinue] = useState(false);
  const stepErrors = validateSteps(decision, { isFinal: true });
  const visibleError = hasTriedToContinue ? stepErrors[stepIndex] : null;
  const isSummary = stepIndex === SUMMARY_STEP_INDEX;
  const isDraft = !decision.decidedAt;

  function openStep(index) {
    setHasTriedToContinue(false);
    setStepIndex(index);
  }

  /** Opens the first invalid step up to the current one, and returns whether there is one. */
  function showFirstError() {
    const invalidStepIndex = stepErrors.slice(0, stepIndex + 1).findIndex(Boolean);
    if (invalidStepIndex < 0) return false;
    setStepIndex(invalidStepIndex);
    setHasTriedToContinue(true);
    return true;
  }

  function goToNextStep() {
    if (!showFirstError()) openStep(isDraft ? stepIndex + 1 : SUMMARY_STEP_INDEX);
  }

  async function finishDecision() {
    if (showFirstError()) return;
    const decidedAt = decision.decidedAt ?? clock.now().toISOString();
    if (await saveDecision({ ...decision, decidedAt })) leavePage();
  }

  async function closePage() {
    if (!isDirty || (await saveDecision(decision))) leavePage();
    // The changes could not be saved, so the discard guard asks first.
    else navigation.goBack();
  }

  async function deleteDecision() {
    cancelAutosave();
    if (await deleteWithUndo('decision', storedDecision, t('decision.deleted'))) leavePage();
  }

  const goToPreviousStep = () => openStep(stepIndex - 1);
  const canGoBack = stepIndex > 0;
  useBackButton(isDraft && canGoBack, goToPreviousStep);

  return (
    <Page
      scrollKey={stepIndex}
      header={
        <PageHeader
          title={t(isDraft ? 'decide.views.decisions' : 'decision.pastTitle')}
          exit="close"
          onExit={closePage}
          actions={
            storedDecision && (
              <IconButton icon="trash-can-outline" label={t('decision.delete')} onPress={deleteDecision} />
            )
          }
        />
      }
      footer={
        <>
          {/* Long answers push the outcome field off the screen, so its error is here. */}
          {isSummary && <FieldError error={visibleError} />}
          <Button
            label={t(isSummary ? 'decision.finish' : 'common.next')}
            onPress={isSummary ? finishDecision : goToNextStep}
          />
          {canGoBack && (
            <ButtonRow>
              <Button variant="quiet" label={t('common.back')} onPress={goToPreviousStep} />
              {isDraft && <Button variant="quiet" label={t('decision.later')} onPress={closePage} />}
            </ButtonRow>
          )}
        </>
      }
    >
      <DecisionStep
        decision={decision}
        stepIndex={stepIndex}
        error={visibleError}
        onChange={setDecision}
        onOpenStep={openStep}
      />
      <ConfirmModal {...discardModalProps} />
    </Page>
  );
}
