import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Text } from '../Text';

const AVATAR_SIZE = 44;

/** A person's initial, name and detail. The initial is grey unless isActive. */
export function PersonHeading({ name, detail, isActive, style }) {
  const { text, container } = useTheme().colors.tones[isActive ? 'GO' : 'neutral'];
  return (
    <View style={[styles.heading, style]}>
      <View aria-hidden style={[styles.avatar, { backgroundColor: container }]}>
        <Text variant="button" color={text} maxFontSizeMultiplier={1.5}>
          {Array.from(name.trim())[0]?.toUpperCase()}
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" numberOfLines={3}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  text: { flexShrink: 1 },
});
