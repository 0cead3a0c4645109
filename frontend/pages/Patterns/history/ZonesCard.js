import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useToday } from '../../../context/ClockContext';
import { HISTORY_RANGES, countZones, splitIntoColumns } from '../../../domain/history';
import { ZONE_ICONS } from '../../../styles/icons';
import { SPACING } from '../../../styles/tokens';
import { CardTitle } from '../CardTitle';
import { useHistoryNotice } from '../useHistoryNotice';
import { ChartAxis } from './ChartAxis';
import { ChartPlaceholder } from './ChartPlaceholder';
import { describePeriod } from './describeDays';
import { RangeSelector } from './RangeSelector';
import { ZoneChart } from './ZoneChart';

function ZoneCounts({ days }) {
  const { t } = useTranslation();
  return (
    <View style={styles.counts}>
      {Object.entries(countZones(days)).map(([zone, count]) => (
        <Chip key={zone} tone={zone} label={t('history.zoneCount', { zone: t(`zones.${zone}`), count })} />
      ))}
    </View>
  );
}

function EmptyPeriod({ isCurrent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ChartPlaceholder
      icon={ZONE_ICONS.unknown}
      text={t(isCurrent ? 'history.emptyCurrentPeriod' : 'history.emptyPeriod')}
    >
      {isCurrent && (
        <Button
          variant="tonal"
          isSmall
          label={t('patterns.checkIn')}
          onPress={() => navigation.navigate('CheckIn')}
        />
      )}
    </ChartPlaceholder>
  );
}

/** The zone chart with its controls. view is `{ rangeName, periodOffset }`. */
export const ZonesCard = memo(function ZonesCard({ view, onChangeView, period, days, status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { rangeName, periodOffset } = view;
  const { daysPerColumn } = HISTORY_RANGES[rangeName];
  const hasFlare = days.some((day) => day.hasFlare);
  const notice = useHistoryNotice(status);
  const hasChart = hasFlare || days.some(({ checkIns }) => checkIns.length > 0);

  function openColumn(columnDays) {
    const startDate = columnDays[0].date;
    if (columnDays.length === 1) navigation.navigate('HistoryDay', { date: startDate });
    else navigation.navigate('HistoryDays', { startDate, endDate: columnDays.at(-1).date });
  }

  return (
    <Card style={styles.card}>
      <RangeSelector
        value={rangeName}
        onChange={(name) => onChangeView({ rangeName: name, periodOffset: 0 })}
      />
      <View style={styles.heading}>
        <CardTitle>{t('history.zonesTitle')}</CardTitle>
        {hasChart && <ZoneCounts days={days} />}
      </View>
      {hasChart && (
        <>
          <ZoneChart columns={splitIntoColumns(days, daysPerColumn)} onSelect={openColumn} />
          <ChartAxis days={days} hasFlareKey={hasFlare} />
          {daysPerColumn > 1 && (
            <Text variant="caption" align="center">
              {t('history.columnHint', { count: daysPerColumn })}
            </Text>
          )}
        </>
      )}
      {!notice && !hasChart && <EmptyPeriod isCurrent={periodOffset === 0} />}
      {notice && <ChartPlaceholder tone="neutral" {...notice} />}
      <View style={styles.pager}>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('history.earlier')}
          onPress={() => onChangeView({ rangeName, periodOffset: periodOffset + 1 })}
        />
        {hasChart ? (
          <Button
            variant="link"
            isSmall
            label={t('history.showDays')}
            onPress={() => navigation.navigate('HistoryDays', period)}
            style={styles.pagerLabel}
          />
        ) : (
          <Text variant="caption" align="center" style={styles.pagerLabel}>
            {describePeriod(period, today, t)}
          </Text>
        )}
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('history.later')}
          disabled={periodOffset === 0}
          onPress={() => onChangeView({ rangeName, periodOffset: periodOffset - 1 })}
        />
      </View>
    </Card>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.tiny },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
    minHeight: 26,
  },
  counts: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: SPACING.tiny },
  pager: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.gap,
    marginTop: -SPACING.small,
  },
  pagerLabel: { flexShrink: 1 },
});
