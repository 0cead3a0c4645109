import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../styles/tokens';

/** A header's row, below the status bar. */
export function HeaderBar({ children }) {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.bar, { paddingTop: top + SPACING.gap }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingBottom: SPACING.gap,
  },
});
