import { Page } from '../../components/layout/Page';
import { BoomBustCard } from '../../components/patterns/BoomBustCard';
import { SyncNotice } from '../../components/SyncNotice';
import { DimensionTiles } from '../../components/zone/DimensionTiles';
import { RecoveryActions } from '../../components/zone/RecoveryActions';
import { useCurrentZone } from '../../hooks/useCurrentZone';
import { DayPlan } from './DayPlan';
import { PauseNotice } from './PauseNotice';
import { QuickCheckInRow } from './QuickCheckInRow';
import { RunningSessionRow } from './RunningSessionRow';
import { StopPlan } from './StopPlan';
import { TodayHeader } from './TodayHeader';
import { useWelcomeBack } from './useWelcomeBack';
import { WelcomeBackCard } from './WelcomeBackCard';
import { ZoneCard } from './ZoneCard';

export function TodayPage() {
  const { zone, checkIn } = useCurrentZone();
  const { isReturning, dismissWelcome } = useWelcomeBack();
  return (
    <Page isTab header={<TodayHeader />}>
      <ZoneCard zone={zone} checkIn={checkIn} />
      {!zone && <QuickCheckInRow />}
      <SyncNotice />
      {zone === 'Stop' ? (
        <StopPlan />
      ) : (
        <>
          {checkIn && <DimensionTiles dimensionScores={checkIn.dimensionScores} />}
          <RunningSessionRow />
          {isReturning && <WelcomeBackCard onDismiss={dismissWelcome} />}
          <PauseNotice />
          <BoomBustCard />
          <DayPlan zone={zone} />
          {zone === 'Caution' && <RecoveryActions zone="Caution" />}
        </>
      )}
    </Page>
  );
}
