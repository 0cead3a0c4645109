import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/layout/Page';
import { PageHeader } from '../../../components/layout/PageHeader';
import { ListRow } from '../../../components/ListRow';
import { useToday } from '../../../context/ClockContext';
import { formatDate } from '../../../locales/formatDates';
import { ZONE_ICONS } from '../../../styles/icons';
import { HistoryStatus } from '../HistoryStatus';
import { MonthList } from '../MonthList';
import { describeDayZone, describePeriod } from './describeDays';
import { useDays } from './useDays';

/** The zone chart as a list. `route.params` is the period's `{ startDate, endDate }`. */
export function HistoryDaysPage({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const { days, status } = useDays(route.params);

  function renderDay(day) {
    const details = [
      describeDayZone(day, t),
      day.zone && t('history.checkInCount', { count: day.checkIns.length }),
      day.hasFlare && t('history.flare'),
    ];
    return (
      <ListRow
        key={day.date}
        icon={ZONE_ICONS[day.zone] ?? 'minus'}
        tone={day.zone ?? 'neutral'}
        title={formatDate(day.date, 'weekdayDayMonth')}
        subtitle={details.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('HistoryDay', { date: day.date })}
      />
    );
  }

  return (
    <Page isScrollable={false} header={<PageHeader title={describePeriod(route.params, today, t)} />}>
      <MonthList
        items={status === 'loaded' ? [...days].reverse() : []}
        getDate={({ date }) => date}
        renderRow={renderDay}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        ListEmptyComponent={<HistoryStatus status={status} />}
      />
    </Page>
  );
}
