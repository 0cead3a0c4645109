import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { SPACING } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** One quiet line of information with an icon. */
export function Note({ icon = 'information-outline', text }) {
  const { colors } = useTheme();
  return (
    <View style={styles.note}>
      <Icon name={icon} size={20} color={colors.textSecondary} />
      <Text variant="secondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.gap },
  text: { flex: 1 },
});
