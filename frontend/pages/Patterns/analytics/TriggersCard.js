import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { countTriggers } from '../../../domain/flares';
import { SPACING } from '../../../styles/tokens';
import { CardTitle } from '../CardTitle';
import { ShareBar } from './ShareBar';

const EXPANSION_COUNT = 20;

/** The triggers of flares by count. It shows the first initialCount, and more on request. */
export function TriggersCard({ flares, initialCount }) {
  const { t } = useTranslation();
  const triggerCounts = useMemo(() => countTriggers(flares), [flares]);
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextCount = Math.min(EXPANSION_COUNT, triggerCounts.length - visibleCount);
  return (
    <Card>
      <CardTitle>{t('flareAnalytics.triggersTitle')}</CardTitle>
      {triggerCounts.length === 0 && <Text variant="secondary">{t('flareAnalytics.noTriggers')}</Text>}
      {triggerCounts.slice(0, visibleCount).map(({ key, name, flareCount }) => (
        <ShareBar
          key={key}
          tone="Stop"
          label={name}
          valueText={t('flareAnalytics.flareShare', { count: flareCount, total: flares.length })}
          count={flareCount}
          total={flares.length}
        />
      ))}
      {nextCount > 0 && (
        <Button
          variant="link"
          isSmall
          label={t('flareAnalytics.moreTriggers', { count: nextCount })}
          onPress={() => setVisibleCount(visibleCount + nextCount)}
          style={styles.moreButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  moreButton: { marginTop: -SPACING.small, marginBottom: -SPACING.gap },
});
