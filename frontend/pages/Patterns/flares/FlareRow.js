import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useToday } from '../../../context/ClockContext';
import { getFlareDates, getFlareMinutes } from '../../../domain/flares';
import { formatDate } from '../../../locales/formatDates';
import { formatDuration } from '../../../locales/formatDuration';
import { getSeverityIcon } from './SeverityChoice';

/** A flare's date, severity, length and triggers. It opens the editor. */
export function FlareRow({ flare }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startDate } = getFlareDates(flare, useToday());
  const details = [
    t('flares.severity', { severity: flare.severity }),
    flare.end ? formatDuration(getFlareMinutes(flare)) : t('flares.ongoing'),
    flare.triggers?.join(', '),
  ];
  return (
    <ListRow
      icon={getSeverityIcon(flare.severity)}
      tone="Stop"
      title={t('flares.rowTitle', { date: formatDate(startDate, 'dayMonth') })}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('FlareEditor', { flareId: flare.id })}
    />
  );
}
