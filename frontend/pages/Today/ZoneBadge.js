import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../styles/tokens';
import { PickZoneModal } from './PickZoneModal';

/** Names the zone. In GO and Caution it is a button that picks another; the other states have one below the card. */
export function ZoneBadge({ zone, cardColors }) {
  const { t } = useTranslation();
  const [isPickingZone, setIsPickingZone] = useState(false);
  const zoneLabel = t(`zones.${zone ?? 'unknown'}`);
  const isButton = zone === 'GO' || zone === 'Caution';
  const badge = (
    <View style={[styles.badge, { backgroundColor: cardColors.accent }]}>
      <Text variant="label" color={cardColors.onAccent}>
        {zoneLabel}
      </Text>
      {isButton && <Icon name="chevron-down" size={16} color={cardColors.onAccent} />}
    </View>
  );
  if (!isButton) return badge;

  return (
    <>
      <Touchable
        aria-label={t('today.pickZoneLabel', { zone: zoneLabel })}
        onPress={() => setIsPickingZone(true)}
        style={styles.button}
      >
        {badge}
      </Touchable>
      <PickZoneModal visible={isPickingZone} onClose={() => setIsPickingZone(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.round,
  },
  // The target keeps its size without making the card taller.
  button: { justifyContent: 'center', marginVertical: -SPACING.small },
});
