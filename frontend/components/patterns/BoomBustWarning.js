import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../context/ClockContext';
import { useHistory, useLocalValue } from '../../context/RecordsContext';
import { BOOM_WINDOW_DAY_COUNT } from '../../domain/boomBust';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useSubscription } from '../../hooks/useSubscription';
import { NoticeCard } from './NoticeCard';
import { useBoomBust } from './useBoomBust';

/** Loads archived check-ins, which count towards the days that a warning needs. */
function ArchivedCheckInLoader() {
  useHistory('checkIn');
  return null;
}

function WarningCard({ onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { matchesPattern, shouldWarn, todayCompletionCount, bustCount, boomCount } = useBoomBust();
  if (!shouldWarn) return matchesPattern && <ArchivedCheckInLoader />;

  return (
    <NoticeCard
      tone="Caution"
      icon="chart-bell-curve"
      title={t('boomBust.warningTitle')}
      message={t('boomBust.warning', {
        completionCount: todayCompletionCount,
        dayCount: BOOM_WINDOW_DAY_COUNT,
        bustCount,
        boomCount,
      })}
      mainAction={{ label: t('boomBust.seeWhatHelps'), onPress: () => navigation.navigate('WhatHelps') }}
      secondaryAction={{ label: t('common.notNow'), onPress: onDismiss }}
    />
  );
}

/** The boom-bust warning. It renders nothing on the free tier, without a warning, or once dismissed for today. */
export function BoomBustWarning() {
  const { canRead } = useSubscription();
  const { setLocalValues } = useRecordWriter();
  const today = useToday();
  const dismissedDate = useLocalValue('boomBustDismissedDate');
  if (!canRead || dismissedDate === today) return null;
  return <WarningCard onDismiss={() => setLocalValues({ boomBustDismissedDate: today })} />;
}
