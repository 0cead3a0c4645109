import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { PRESET_ICON } from '../../components/sensory/presetIcon';
import { useSubscription } from '../../hooks/useSubscription';

/** Links to the pages that cover all of the member's history. */
export function PatternLinks({ flareCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canRead } = useSubscription();
  const describePremium = (key) => (canRead ? t(key) : t('patterns.plusDetail', { detail: t(key) }));

  return (
    <>
      <SectionHeader title={t('patterns.explore')} />
      <ListCard>
        <ListRow
          icon="fire"
          title={t('flares.listTitle')}
          subtitle={t('flares.listDetail', { count: flareCount })}
          onPress={() => navigation.navigate('FlareLog')}
        />
        <ListRow
          icon="leaf"
          title={t('whatHelps.title')}
          subtitle={t('whatHelps.detail')}
          onPress={() => navigation.navigate('WhatHelps')}
        />
        <ListRow
          icon={PRESET_ICON}
          tone="Stop"
          title={t('patterns.sensoryEpisodes')}
          subtitle={t('patterns.sensoryEpisodesDetail')}
          onPress={() => navigation.navigate('SensoryEpisodes')}
        />
        <ListRow
          icon="chart-timeline-variant"
          tone="Caution"
          title={t('flareAnalytics.title')}
          subtitle={describePremium('flareAnalytics.detail')}
          onPress={() => navigation.navigate('FlareAnalytics')}
        />
        {!canRead && (
          <ListRow
            icon="chart-bell-curve"
            tone="Caution"
            title={t('boomBust.title')}
            subtitle={describePremium('boomBust.lockedDetail')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </ListCard>
    </>
  );
}
