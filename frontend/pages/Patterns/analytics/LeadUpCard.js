import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useToday } from '../../../context/ClockContext';
import { MIN_FLARE_COUNT, MIN_OTHER_DAY_COUNT, compareLeadUp } from '../../../domain/flareAnalytics';
import { getFlareDates, listFlaresInPeriod } from '../../../domain/flares';
import { useQuestionnaire } from '../../../hooks/useQuestionnaire';
import { getDimensionIcon } from '../../../styles/icons';
import { SPACING } from '../../../styles/tokens';
import { CardTitle } from '../CardTitle';
import { HistoryStatus } from '../HistoryStatus';
import { EarlierYearsPrompt } from './EarlierYearsPrompt';
import { ShareBar } from './ShareBar';
import { useComparedCheckIns } from './useComparedCheckIns';

function DayShareBar({ counts: { strainedCount, totalCount }, ...barProps }) {
  const { t } = useTranslation();
  const valueText = t('flareAnalytics.dayShare', { count: strainedCount, total: totalCount });
  return <ShareBar valueText={valueText} count={strainedCount} total={totalCount} {...barProps} />;
}

function Comparison({ comparison: { dimension, flares, leadUpDays, otherDays } }) {
  const { t } = useTranslation();
  const wasStrained = leadUpDays.strainedCount + otherDays.strainedCount > 0;
  return (
    <View>
      <Divider />
      <ListRow
        icon={getDimensionIcon(dimension.id)}
        tone={flares.strainedCount > 0 ? 'Caution' : 'neutral'}
        title={dimension.name}
        subtitle={t('flareAnalytics.leadUpFlares', { count: flares.strainedCount, total: flares.totalCount })}
      />
      {wasStrained && (
        <View style={styles.bars}>
          <DayShareBar tone="Caution" label={t('flareAnalytics.leadUpDays')} counts={leadUpDays} />
          <DayShareBar label={t('flareAnalytics.otherDays')} counts={otherDays} />
        </View>
      )}
    </View>
  );
}

function Comparisons({ flares, checkIns, startDate }) {
  const { t } = useTranslation();
  const questionnaire = useQuestionnaire();
  const today = useToday();
  const { comparisons, flareCount, otherDayCount } = useMemo(() => {
    const dimensions = questionnaire.map(({ dimension }) => dimension);
    const periodFlares = listFlaresInPeriod(flares, { startDate, endDate: today }, today);
    return compareLeadUp({ flares: periodFlares, checkIns, dimensions, today });
  }, [flares, checkIns, startDate, questionnaire, today]);

  if (comparisons.length === 0) {
    return (
      <Text variant="secondary">
        {t('flareAnalytics.leadUpWaiting', {
          minFlareCount: MIN_FLARE_COUNT,
          minOtherDayCount: MIN_OTHER_DAY_COUNT,
          flareCount,
          otherDayCount,
        })}
      </Text>
    );
  }
  return (
    <View style={styles.comparisons}>
      {comparisons.map((comparison) => (
        <Comparison key={comparison.dimension.id} comparison={comparison} />
      ))}
    </View>
  );
}

/** Each dimension in the days before flares, beside other days. */
export function LeadUpCard({ flares }) {
  const { t } = useTranslation();
  const today = useToday();
  const { checkIns, status, startDate, includeEarlier } = useComparedCheckIns();
  const hasEarlierFlare = flares.some((flare) => getFlareDates(flare, today).startDate <= startDate);
  return (
    <>
      <Card>
        <CardTitle>{t('flareAnalytics.leadUpTitle')}</CardTitle>
        <HistoryStatus status={status} />
        {status === 'loaded' && <Comparisons flares={flares} checkIns={checkIns} startDate={startDate} />}
      </Card>
      {hasEarlierFlare && <EarlierYearsPrompt onInclude={includeEarlier} />}
    </>
  );
}

const styles = StyleSheet.create({
  comparisons: { marginBottom: -SPACING.gap },
  bars: { gap: SPACING.small, paddingBottom: SPACING.card },
});
