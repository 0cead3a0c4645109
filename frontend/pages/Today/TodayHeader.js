import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/layout/TabHeader';
import { useNow, useToday } from '../../context/ClockContext';
import { useItems, useUser } from '../../context/RecordsContext';
import { formatDate } from '../../locales/formatDates';

function getPartOfDay(hour) {
  if (hour < 5) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function TodayHeader() {
  const { t } = useTranslation();
  const { displayName: name } = useUser();
  const partOfDay = getPartOfDay(useNow().getHours());
  const greeting = t(`today.greetings.${useItems('checkIn').length === 0 ? 'new' : partOfDay}`);
  return (
    <TabHeader
      subtitle={formatDate(useToday(), 'weekdayDayMonth')}
      title={name ? t('today.greetingWithName', { greeting, name }) : greeting}
    />
  );
}
