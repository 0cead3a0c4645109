import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Page } from '../../../components/layout/Page';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Text } from '../../../components/Text';
import { useToday } from '../../../context/ClockContext';
import { useItems } from '../../../context/RecordsContext';
import { shiftDate } from '../../../domain/dates';
import { listFlaresInPeriod } from '../../../domain/flares';
import { useChangeAnnouncement } from '../../../hooks/useAnnouncement';
import { formatDate } from '../../../locales/formatDates';
import { ZONE_ICONS } from '../../../styles/icons';
import { SPACING } from '../../../styles/tokens';
import { FlareRow } from '../flares/FlareRow';
import { HistoryStatus } from '../HistoryStatus';
import { CheckInCard } from './CheckInCard';
import { useDays } from './useDays';

/** The check-ins and flares of `route.params.date`. */
export function HistoryDayPage({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const { date } = route.params;
  const period = { startDate: date, endDate: date };
  const { days, status } = useDays(period);
  const flares = listFlaresInPeriod(useItems('flare'), period, today);
  const checkIns = days[0]?.checkIns ?? [];
  useChangeAnnouncement(formatDate(date, 'weekdayDayMonth'));

  return (
    <Page header={<PageHeader title={t('historyDay.title')} />}>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-left"
          label={t('historyDay.previous')}
          onPress={() => navigation.setParams({ date: shiftDate(date, -1) })}
        />
        <View style={styles.date}>
          <Text variant="cardTitle" align="center">
            {formatDate(date, 'weekday')}
          </Text>
          <Text variant="secondary" align="center">
            {formatDate(date, 'dayMonthYear')}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          label={t('historyDay.next')}
          disabled={date >= today}
          onPress={() => navigation.setParams({ date: shiftDate(date, 1) })}
        />
      </View>
      {flares.length > 0 && (
        <ListCard>
          {flares.map((flare) => (
            <FlareRow key={flare.id} flare={flare} />
          ))}
        </ListCard>
      )}
      {checkIns.map((checkIn) => (
        <CheckInCard key={checkIn.id} checkIn={checkIn} />
      ))}
      <HistoryStatus status={status} />
      {checkIns.length === 0 && status === 'loaded' && (
        <EmptyState
          icon={ZONE_ICONS.unknown}
          tone="neutral"
          title={t('historyDay.emptyTitle')}
          message={t('historyDay.emptyMessage')}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  date: { flex: 1 },
});
