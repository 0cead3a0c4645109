import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/layout/Page';
import { PageHeader } from '../../../components/layout/PageHeader';
import { ListRow } from '../../../components/ListRow';
import { formatDate } from '../../../locales/formatDates';
import { ZONE_ICONS } from '../../../styles/icons';
import { HistoryStatus } from '../HistoryStatus';
import { MonthList } from '../MonthList';
import { describeDayZone } from './describeDays';
import { useDays } from './useDays';

/** The zone chart as a list. `route.params` is the period's `{ startDate, endDate }`. */
export function HistoryDaysPage({ navigation, route }) {
  const { t } = useTranslation();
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
    <Page isScrollable={false} header={<PageHeader title={t('history.daysTitle')} />}>
      <MonthList
        items={[...days].reverse()}
        getDate={({ date }) => date}
        renderRow={renderDay}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        ListEmptyComponent={<HistoryStatus status={status} />}
      />
    </Page>
  );
}
