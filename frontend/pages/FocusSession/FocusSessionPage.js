import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { SyncNotice } from '../../components/SyncNotice';
import { useServices } from '../../context/ServicesContext';
import { saveItem } from '../../domain/changes';
import { endSession } from '../../domain/focusSessions';
import { updateStep } from '../../domain/steps';
import { useCompleteTask } from '../../hooks/useCompleteTask';
import { useHaptics } from '../../hooks/useHaptics';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useRunningSession } from '../../hooks/useRunningSession';
import { useSingleTap } from '../../hooks/useSingleTap';
import { BodyDoubleRequest } from './BodyDoubleRequest';
import { CurrentStep } from './CurrentStep';
import { OverspendNote } from './OverspendNote';
import { TimerCard } from './TimerCard';

function RunningSession({ session, task, header, isLeaving, leaveAfter }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { write } = useRecordWriter();
  const completeTask = useCompleteTask();
  const playTap = useHaptics();
  const { steps = [] } = task;
  const stepIndex = steps.findIndex(({ done }) => !done);
  const hasOpenStep = stepIndex >= 0;
  const lastDoneIndex = steps.findLastIndex(({ done }) => done);
  const [hasMarkedStep, setHasMarkedStep] = useState(false);
  const hasCarriedOn = hasMarkedStep || Boolean(session.timerEndsAt);

  function markStep(index, done) {
    playTap();
    setHasMarkedStep(true);
    write([saveItem('task', { ...task, steps: updateStep(steps, index, { done }) })]);
  }

  const writeEnd = () => write([endSession(session, clock.now())]);
  const finishTask = async () => (await completeTask(task)) && writeEnd();
  const donePressProps = useSingleTap(() =>
    hasOpenStep ? markStep(stepIndex, true) : leaveAfter(finishTask),
  );

  return (
    <Page
      header={header}
      footer={
        <>
          <Button
            icon="check"
            label={t(hasOpenStep ? 'focus.stepDone' : 'focus.taskDone')}
            disabled={isLeaving}
            {...donePressProps}
          />
          <ButtonRow>
            {lastDoneIndex >= 0 && (
              <Button
                variant="quiet"
                label={t('focus.previousStep')}
                onPress={() => markStep(lastDoneIndex, false)}
              />
            )}
            <Button
              variant="quiet"
              label={t('focus.end')}
              disabled={isLeaving}
              onPress={() => leaveAfter(writeEnd)}
            />
          </ButtonRow>
        </>
      }
    >
      {!hasCarriedOn && <OverspendNote task={task} />}
      <CurrentStep task={task} stepIndex={stepIndex} />
      <TimerCard session={session} />
      <BodyDoubleRequest task={task} />
      <SyncNotice />
    </Page>
  );
}

/** The running session. Going back leaves it running. */
export function FocusSessionPage({ navigation }) {
  const { t } = useTranslation();
  const runningSession = useRunningSession();
  // The session that is being ended stays on the page while the page closes.
  const [closingSession, setClosingSession] = useState(null);
  const shownSession = closingSession ?? runningSession;
  const header = <PageHeader title={t('focus.title')} />;

  async function leaveAfter(writeChanges) {
    setClosingSession(runningSession);
    if (await writeChanges()) navigation.goBack();
    else setClosingSession(null);
  }

  if (shownSession) {
    return (
      <RunningSession
        {...shownSession}
        header={header}
        isLeaving={Boolean(closingSession)}
        leaveAfter={leaveAfter}
      />
    );
  }
  return (
    <Page header={header}>
      <EmptyState
        icon="timer-sand-complete"
        title={t('focus.endedTitle')}
        message={t('focus.endedMessage')}
        action={{
          label: t('zoneResult.toToday'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Today' }),
        }}
      />
    </Page>
  );
}
