import { useTranslation } from 'react-i18next';
import { Page } from '../../components/layout/Page';
import { TabHeader } from '../../components/layout/TabHeader';
import { RestGate } from '../../components/planning/RestGate';
import { PlusOffer } from '../../components/subscription/PlusOffer';
import { PremiumLock } from '../../components/subscription/PremiumLock';
import { useCurrentZone } from '../../hooks/useCurrentZone';
import { useSubscription } from '../../hooks/useSubscription';
import { ProjectsOverview } from './ProjectsOverview';

/** The free tier's page: the offer itself, except in Stop, where it opens only on request. */
function LockedProjects() {
  const { t } = useTranslation();
  const { zone } = useCurrentZone();
  const header = <TabHeader title={t('tabs.Projects')} subtitle={t('projects.subtitle')} />;
  if (zone !== 'Stop') return <PlusOffer isTab header={header} />;
  return (
    <Page isTab header={header}>
      <PremiumLock
        icon="chart-timeline"
        title={t('projects.lockedTitle')}
        message={t('projects.lockedMessage')}
      />
    </Page>
  );
}

export function ProjectsPage() {
  const { t } = useTranslation();
  const { canRead } = useSubscription();
  return (
    <RestGate tabTitle={t('tabs.Projects')} title={t('restGate.projectsTitle')}>
      {canRead ? <ProjectsOverview /> : <LockedProjects />}
    </RestGate>
  );
}
