import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/layout/Page';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Note } from '../../../components/Note';
import { PremiumLock } from '../../../components/subscription/PremiumLock';
import { ReadOnlyNote } from '../../../components/subscription/ReadOnlyNote';
import { useItems } from '../../../context/RecordsContext';
import { MIN_FLARE_COUNT, countMissingFlares } from '../../../domain/flareAnalytics';
import { useSubscription } from '../../../hooks/useSubscription';
import { LeadUpCard } from './LeadUpCard';
import { TriggersCard } from './TriggersCard';
import { TypicalFlareCard } from './TypicalFlareCard';

const ICON = 'chart-timeline-variant';
const TOP_TRIGGER_COUNT = 6;

function FlareAnalytics() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flares = useItems('flare');
  const missingCount = countMissingFlares(flares.length);

  if (missingCount > 0) {
    return (
      <EmptyState
        icon={ICON}
        title={t('flareAnalytics.waitingTitle', { count: missingCount })}
        message={t('flareAnalytics.waitingMessage', { minimum: MIN_FLARE_COUNT, flareCount: flares.length })}
        action={{ label: t('flares.logEarlier'), onPress: () => navigation.navigate('FlareEditor') }}
      />
    );
  }
  return (
    <>
      <Note text={t('flareAnalytics.noCause')} />
      <TriggersCard flares={flares} initialCount={TOP_TRIGGER_COUNT} />
      <TypicalFlareCard flares={flares} />
      <LeadUpCard flares={flares} />
    </>
  );
}

export function FlareAnalyticsPage() {
  const { t } = useTranslation();
  const { canRead } = useSubscription();
  return (
    <Page header={<PageHeader title={t('flareAnalytics.title')} />}>
      <ReadOnlyNote />
      {canRead ? (
        <FlareAnalytics />
      ) : (
        <PremiumLock
          icon={ICON}
          title={t('flareAnalytics.lockedTitle')}
          message={t('flareAnalytics.lockedMessage')}
        />
      )}
    </Page>
  );
}
