import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NoticeCard } from '../../../components/patterns/NoticeCard';
import { useToday } from '../../../context/ClockContext';
import { useItems, useUser } from '../../../context/RecordsContext';
import { useServices } from '../../../context/ServicesContext';
import { saveItem } from '../../../domain/changes';
import { toTimeOfDay } from '../../../domain/dates';
import { buildFlareEnd, endFlare, getFlareDates, sortNewestFirst } from '../../../domain/flares';
import { useRecordWriter } from '../../../hooks/useRecordWriter';
import { formatRelativeDate } from '../../../locales/formatDates';

function OngoingFlareCard({ flare }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { dayStartTime } = useUser();
  const { writeWithUndo } = useRecordWriter();
  const today = useToday();
  const date = formatRelativeDate(getFlareDates(flare, today).startDate, today);

  function endFlareNow() {
    writeWithUndo({
      changes: [saveItem('flare', endFlare(flare, clock.now(), dayStartTime))],
      undoChanges: [saveItem('flare', { ...flare, ...buildFlareEnd(null) })],
      message: t('flares.ended'),
    });
  }

  return (
    <NoticeCard
      tone="Stop"
      icon="fire"
      title={t('flares.ongoingSince', { date, time: toTimeOfDay(flare.start) })}
      message={t(`flares.severities.${flare.severity}`)}
      mainAction={{ label: t('flares.end'), onPress: endFlareNow }}
      secondaryAction={{
        label: t('flares.addDetails'),
        onPress: () => navigation.navigate('FlareEditor', { flareId: flare.id }),
      }}
    />
  );
}

export function OngoingFlares() {
  const ongoingFlares = useItems('flare').filter(({ end }) => !end);
  return sortNewestFirst(ongoingFlares).map((flare) => <OngoingFlareCard key={flare.id} flare={flare} />);
}
