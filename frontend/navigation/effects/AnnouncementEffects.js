import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/RecordsContext';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentZone } from '../../hooks/useCurrentZone';
import { useSyncStatus } from '../../hooks/useSyncStatus';

function ZoneAnnouncer() {
  const { t } = useTranslation();
  const { zone } = useCurrentZone();
  useChangeAnnouncement(
    zone ? t('announcements.zone', { zone: t(`zones.${zone}`) }) : t('announcements.zoneReset'),
  );
  return null;
}

/** Announces when sync stops and when it recovers. A routine sync is silent. */
function SyncAnnouncer() {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const [lastOutcome, setLastOutcome] = useState('synced');
  if (status !== 'syncing' && status !== lastOutcome) setLastOutcome(status);
  useChangeAnnouncement(t(`syncStatus.states.${lastOutcome}.title`));
  return null;
}

/** Tells a screen reader about changes that can happen on any page. */
export function AnnouncementEffects() {
  if (!useUser().onboardingCompleted) return null;
  return (
    <>
      <ZoneAnnouncer />
      <SyncAnnouncer />
    </>
  );
}
