import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useToday } from '../../context/ClockContext';
import { usePause } from '../../hooks/usePause';
import { formatRelativeDate } from '../../locales/formatDates';

export function PauseNotice() {
  const { t } = useTranslation();
  const { isPaused, pausedUntil, resume } = usePause();
  const today = useToday();
  if (!isPaused) return null;
  return (
    <ListCard>
      <ListRow
        title={t('pause.paused')}
        subtitle={
          pausedUntil
            ? t('pause.pausedUntil', { date: formatRelativeDate(pausedUntil, today) })
            : t('pause.pausedOpenEnded')
        }
        trailing={<Button variant="tonal" isSmall label={t('pause.resume')} onPress={resume} />}
      />
    </ListCard>
  );
}
