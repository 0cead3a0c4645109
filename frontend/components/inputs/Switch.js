import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS } from '../../styles/tokens';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

/** A switch in the app's palette, with a full-size target. Its label is its accessible name. */
export function Switch({ label, value, onChange, disabled }) {
  const { colors } = useTheme();
  const trackStyle = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary, alignItems: 'flex-end' }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, trackStyle]}>
        <View style={[styles.thumb, { backgroundColor: value ? colors.onPrimary : colors.outline }]} />
      </View>
    </Touchable>
  );
}

/** A ListRow that ends in a Switch. */
export function SwitchRow({ title, value, onChange, disabled, ...rowProps }) {
  const trailing = <Switch label={title} value={value} onChange={onChange} disabled={disabled} />;
  return <ListRow title={title} trailing={trailing} {...rowProps} />;
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', marginVertical: -6 },
  track: { width: 50, padding: 3, borderWidth: 2, borderRadius: RADIUS.round },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.round },
});
