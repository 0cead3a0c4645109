import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../styles/tokens';

export function SignInHeading({ icon, title, hint }) {
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} size={56} />
      <Text variant="title">{title}</Text>
      <Text color={useTheme().colors.textSecondary}>{hint}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.gap, marginVertical: SPACING.gap },
});
