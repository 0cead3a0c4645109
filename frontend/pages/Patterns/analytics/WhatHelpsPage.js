import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/layout/Page';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Note } from '../../../components/Note';
import { Text } from '../../../components/Text';
import { RecoveryActionModal } from '../../../components/zone/RecoveryActionModal';
import { useHistory, useItems } from '../../../context/RecordsContext';
import { buildRecoveryStats } from '../../../domain/recoveryStats';
import { ZONE_ICONS } from '../../../styles/icons';
import { SPACING } from '../../../styles/tokens';
import { CardTitle } from '../CardTitle';
import { HistoryStatus } from '../HistoryStatus';
import { EarlierYearsPrompt } from './EarlierYearsPrompt';
import { ShareBar } from './ShareBar';
import { useComparedCheckIns } from './useComparedCheckIns';

/** hasCounts is false until history has loaded. The action shows either way. */
function ActionStatsCard({ stats: { action, timesUsed, comparedCount, betterCount }, hasCounts }) {
  const { t } = useTranslation();
  return (
    <Card>
      <CardTitle>{t('common.quoted', { text: action.text })}</CardTitle>
      <View style={styles.chips}>
        <Chip tone={action.zone} icon={ZONE_ICONS[action.zone]} label={t(`zones.${action.zone}`)} />
        {hasCounts && <Chip label={t('whatHelps.timesUsed', { count: timesUsed })} />}
      </View>
      {hasCounts && comparedCount > 0 && (
        <ShareBar
          tone="GO"
          label={t('whatHelps.better')}
          valueText={t('whatHelps.betterShare', { betterCount, count: comparedCount })}
          count={betterCount}
          total={comparedCount}
        />
      )}
      {hasCounts && timesUsed > 0 && comparedCount === 0 && (
        <Text variant="secondary">{t('whatHelps.notCompared')}</Text>
      )}
    </Card>
  );
}

function ActionList({ actions }) {
  const { t } = useTranslation();
  const uses = useHistory('recoveryActionUse');
  const { checkIns, status: checkInStatus, startDate, includeEarlier } = useComparedCheckIns();
  const status = uses.status === 'loaded' ? checkInStatus : uses.status;
  const hasEarlierUse = uses.items.some(({ localDate }) => localDate < startDate);
  const statsList = useMemo(
    () => buildRecoveryStats(actions, uses.items, checkIns),
    [actions, uses.items, checkIns],
  );
  return (
    <>
      {status === 'loaded' ? <Note text={t('whatHelps.noCause')} /> : <HistoryStatus status={status} />}
      {statsList.map((stats) => (
        <ActionStatsCard key={stats.action.id} stats={stats} hasCounts={status === 'loaded'} />
      ))}
      {hasEarlierUse && <EarlierYearsPrompt onInclude={includeEarlier} />}
    </>
  );
}

export function WhatHelpsPage() {
  const { t } = useTranslation();
  const actions = useItems('recoveryAction');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Page header={<PageHeader title={t('whatHelps.title')} />}>
      {actions.length > 0 ? (
        <ActionList actions={actions} />
      ) : (
        <EmptyState
          icon="leaf"
          title={t('recovery.emptyTitle')}
          message={t('recovery.emptyMessage')}
          action={{ icon: 'plus', label: t('recovery.add'), onPress: () => setIsAdding(true) }}
        />
      )}
      <RecoveryActionModal visible={isAdding} onClose={() => setIsAdding(false)} zone="Caution" />
    </Page>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
});
