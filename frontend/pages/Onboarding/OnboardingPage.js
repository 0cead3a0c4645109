import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { TextField } from '../../components/inputs/TextField';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { StepProgress } from '../../components/StepProgress';
import { Text } from '../../components/Text';
import { useUser } from '../../context/RecordsContext';
import { getLimits, validateText } from '../../domain/validation';
import { useBackButton } from '../../hooks/useBackButton';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { STEPS } from './steps';

export function OnboardingPage({ navigation }) {
  const { t } = useTranslation();
  const { updateUser } = useRecordWriter();
  const [stepIndex, setStepIndex] = useState(0);
  const [name, setName] = useState(useUser().displayName);
  const { name: stepName, icon, Content } = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const nameError = validateText(name, getLimits('user').displayName);

  const goToPreviousStep = () => setStepIndex(stepIndex - 1);
  const finishOnboarding = () =>
    updateUser({ onboardingCompleted: true, ...(!nameError && { displayName: name.trim() }) });
  const skipStep = () => (isLastStep ? finishOnboarding() : setStepIndex(stepIndex + 1));

  async function completeStep() {
    const isSaved = stepName !== 'name' || (!nameError && (await updateUser({ displayName: name.trim() })));
    if (isSaved) skipStep();
  }

  useBackButton(stepIndex > 0, goToPreviousStep);

  return (
    <Page
      scrollKey={stepName}
      header={
        <PageHeader
          title={t('onboarding.title')}
          exit={stepIndex > 0 || navigation.canGoBack() ? 'back' : 'none'}
          onExit={stepIndex > 0 ? goToPreviousStep : undefined}
        />
      }
      footer={
        <>
          <Button label={t(isLastStep ? 'onboarding.finish' : 'common.next')} onPress={completeStep} />
          <ButtonRow>
            <Button variant="quiet" label={t('onboarding.skipStep')} onPress={skipStep} />
            {!isLastStep && (
              <Button variant="quiet" label={t('onboarding.skipAll')} onPress={finishOnboarding} />
            )}
          </ButtonRow>
        </>
      }
    >
      <StepProgress
        stepIndex={stepIndex}
        stepCount={STEPS.length}
        icon={icon}
        title={t(`onboarding.${stepName}.heading`)}
        titleVariant="cardTitle"
      />
      <Text variant="secondary">{t(`onboarding.${stepName}.hint`)}</Text>
      {stepName === 'name' ? (
        <TextField
          label={t('onboarding.name.label')}
          value={name}
          onChangeText={setName}
          onSubmitEditing={completeStep}
          error={nameError}
          autoComplete="given-name"
        />
      ) : (
        <Content />
      )}
    </Page>
  );
}
