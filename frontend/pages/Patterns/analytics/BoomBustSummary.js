import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { useBoomBust } from '../../../components/patterns/useBoomBust';
import { Text } from '../../../components/Text';
import { useHistory } from '../../../context/RecordsContext';
import { BOOM_COMPLETION_COUNT, BOOM_WINDOW_DAY_COUNT } from '../../../domain/boomBust';
import { CardTitle } from '../CardTitle';
import { HistoryStatus } from '../HistoryStatus';

/** Archived check-ins count too, so the number shows only after they have loaded. */
function MissingDays({ count }) {
  const { t } = useTranslation();
  const { status } = useHistory('checkIn');
  if (status !== 'loaded') return <HistoryStatus status={status} />;
  return <Text>{t('boomBust.collecting', { count })}</Text>;
}

/** The counts behind the boom-bust warning, or the number of days that it still needs. */
export function BoomBustSummary() {
  const { t } = useTranslation();
  const { missingDayCount, boomCount, bustCount } = useBoomBust();
  return (
    <Card>
      <CardTitle>{t('boomBust.title')}</CardTitle>
      {missingDayCount > 0 ? (
        <MissingDays count={missingDayCount} />
      ) : (
        <Text>{t('boomBust.summary', { dayCount: BOOM_WINDOW_DAY_COUNT, count: boomCount, bustCount })}</Text>
      )}
      <Text variant="secondary">{t('boomBust.definition', { count: BOOM_COMPLETION_COUNT })}</Text>
    </Card>
  );
}
