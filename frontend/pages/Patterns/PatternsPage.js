import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Page } from '../../components/layout/Page';
import { TabHeader } from '../../components/layout/TabHeader';
import { BoomBustWarning } from '../../components/patterns/BoomBustWarning';
import { SensoryButton } from '../../components/sensory/SensoryButton';
import { SyncNotice } from '../../components/SyncNotice';
import { useToday } from '../../context/ClockContext';
import { useItems } from '../../context/RecordsContext';
import { countMissingFlares } from '../../domain/flareAnalytics';
import { getPeriod } from '../../domain/history';
import { useCurrentZone } from '../../hooks/useCurrentZone';
import { useSubscription } from '../../hooks/useSubscription';
import { SPACING } from '../../styles/tokens';
import { BoomBustSummary } from './analytics/BoomBustSummary';
import { TriggersCard } from './analytics/TriggersCard';
import { LogFlareButton } from './flares/LogFlareButton';
import { OngoingFlares } from './flares/OngoingFlares';
import { describePeriod } from './history/describeDays';
import { HistoryCards } from './history/HistoryCards';
import { PatternLinks } from './PatternLinks';

const TOP_TRIGGER_COUNT = 3;

export function PatternsPage() {
  const { t } = useTranslation();
  const today = useToday();
  const { zone } = useCurrentZone();
  const { canRead } = useSubscription();
  const flares = useItems('flare');
  const [view, setView] = useState({ rangeName: 'fourWeeks', periodOffset: 0 });
  const period = useMemo(() => getPeriod(view.rangeName, today, view.periodOffset), [view, today]);
  const subtitle =
    view.periodOffset === 0
      ? t(`history.currentPeriods.${view.rangeName}`)
      : describePeriod(period, today, t);

  return (
    <Page isTab header={<TabHeader title={t('patterns.title')} subtitle={subtitle} />}>
      {zone !== 'Stop' && <BoomBustWarning />}
      <SyncNotice />
      <OngoingFlares />
      <HistoryCards view={view} onChangeView={setView} period={period}>
        <View style={styles.buttons}>
          <LogFlareButton variant="tonal" style={styles.button} />
          <SensoryButton style={styles.button} />
        </View>
        {canRead && countMissingFlares(flares.length) === 0 && (
          <TriggersCard flares={flares} initialCount={TOP_TRIGGER_COUNT} />
        )}
      </HistoryCards>
      <PatternLinks flareCount={flares.length} />
      {canRead && <BoomBustSummary />}
    </Page>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  button: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', paddingHorizontal: SPACING.gap },
});
