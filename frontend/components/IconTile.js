import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';

/** An icon on a tinted square, or on a circle with isRound. */
export function IconTile({ icon, tone = 'GO', size = 44, isRound }) {
  const { text, container } = useTheme().colors.tones[tone];
  const borderRadius = isRound ? size / 2 : size * 0.3;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: container }]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
