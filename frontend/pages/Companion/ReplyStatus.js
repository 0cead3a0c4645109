import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TARGET_SIZE, SPACING } from '../../styles/tokens';

const LINES = {
  waiting: { icon: 'dots-horizontal', key: 'companion.waiting' },
  support: { icon: 'lifebuoy', key: 'companion.supportOffered' },
  unavailable: { icon: 'cloud-off-outline', key: 'companion.replyUnavailable' },
};

/** Takes the position of a reply that has not arrived. `reason` replaces the general line. */
export function ReplyStatus({ status, reason, onRetry, onOpenSupport }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, key } = LINES[status];
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Icon name={icon} size={18} color={colors.textSecondary} />
        <Text variant="secondary" style={styles.text}>
          {reason ?? t(key)}
        </Text>
      </View>
      {status === 'unavailable' && onRetry && (
        <Button variant="tonal" isSmall label={t('companion.retry')} onPress={onRetry} />
      )}
      {status === 'support' && (
        <Button variant="tonal" tone="Stop" isSmall label={t('support.open')} onPress={onOpenSupport} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACING.small,
    minHeight: MIN_TARGET_SIZE,
  },
  line: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACING.small },
  text: { flexShrink: 1 },
});
