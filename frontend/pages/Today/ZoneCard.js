import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { ZoneBackground } from '../../components/zone/ZoneBackground';
import { useNow } from '../../context/ClockContext';
import { useUser } from '../../context/RecordsContext';
import { useTheme } from '../../context/ThemeContext';
import { findNextCheckInTime } from '../../domain/checkIns';
import { computeRemainingLoad } from '../../domain/dayPlan';
import { computeCapacity } from '../../domain/zone';
import { useIsQuestTheme } from '../../hooks/useSubscription';
import { useTodayItems } from '../../hooks/useTodayItems';
import { ZONE_ICONS, getLoadIcon } from '../../styles/icons';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Meter } from './Meter';
import { ZoneBadge } from './ZoneBadge';

function Meters({ zone, capacity, cardColors }) {
  const { t } = useTranslation();
  const isQuestTheme = useIsQuestTheme();
  const budget = useUser().loadBudget[zone];
  const remaining = computeRemainingLoad(budget, useTodayItems('taskCompletion'));
  return (
    <View style={styles.meters}>
      {capacity !== null && (
        <Meter
          icon="heart"
          label={t('today.capacity')}
          valueText={String(capacity)}
          fraction={capacity / 100}
          cardColors={cardColors}
        />
      )}
      <Meter
        icon={getLoadIcon(isQuestTheme)}
        label={t('today.loadLeft')}
        valueText={t('today.loadFraction', { remaining, budget })}
        fraction={budget > 0 ? remaining / budget : 0}
        cardColors={cardColors}
      />
    </View>
  );
}

function CheckInPrompt({ zone, cardColors }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completedKinds = useTodayItems('checkIn').map(({ kind }) => kind);
  const time = findNextCheckInTime(useUser(), useNow(), completedKinds);
  const nextText = time ? t('today.nextCheckIn', { time }) : t('today.noNextCheckIn');
  return (
    <View style={styles.prompt}>
      <Text variant="secondary" color={cardColors.text}>
        {zone ? nextText : t('today.checkInDuration')}
      </Text>
      <Button
        variant="onGradient"
        isSmall
        label={t('today.checkIn')}
        onPress={() => navigation.navigate('CheckIn')}
      />
    </View>
  );
}

export function ZoneCard({ zone, checkIn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const zoneName = zone ?? 'unknown';
  const cardColors = useTheme().colors.zoneCards[zoneName];
  const capacity = checkIn ? computeCapacity(checkIn) : null;

  return (
    <ZoneBackground zone={zone} capacity={zone === 'Stop' ? 0 : (capacity ?? undefined)} style={styles.card}>
      <View style={styles.top}>
        <View style={styles.headline}>
          <ZoneBadge zone={zone} cardColors={cardColors} />
          <Text variant="cardTitle" color={cardColors.text}>
            {t(`today.headlines.${zoneName}`)}
          </Text>
        </View>
        <Icon name={ZONE_ICONS[zoneName]} size={56} color={cardColors.accent} />
      </View>
      {zone && zone !== 'Stop' && <Meters zone={zone} capacity={capacity} cardColors={cardColors} />}
      {zone === 'Stop' ? (
        <Button
          variant="onGradient"
          isSmall
          icon="lifebuoy"
          label={t('support.open')}
          onPress={() => navigation.navigate('Support')}
          style={styles.support}
        />
      ) : (
        <CheckInPrompt zone={zone} cardColors={cardColors} />
      )}
    </ZoneBackground>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap, padding: SPACING.page, borderRadius: RADIUS.zoneCard },
  top: { flexDirection: 'row', gap: SPACING.page },
  headline: { flex: 1, alignItems: 'flex-start', gap: SPACING.gap },
  meters: { gap: 10 },
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
  },
  support: { alignSelf: 'flex-start' },
});
