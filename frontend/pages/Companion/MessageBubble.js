import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../styles/tokens';

export const MessageBubble = memo(function MessageBubble({ message: { role, text } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOwn = role === 'user';
  const bubbleColors = isOwn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.divider };
  return (
    <View
      accessible
      role="group"
      aria-label={t(`companion.speakers.${role}`, { text })}
      style={[styles.bubble, styles[role], bubbleColors]}
    >
      <Text selectable color={isOwn ? colors.onPrimary : colors.text}>
        {text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: 6 },
  ally: { alignSelf: 'flex-start', borderBottomLeftRadius: 6 },
});
