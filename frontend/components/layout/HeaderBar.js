import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_MAX_FONT_SCALE, SPACING } from '../../styles/tokens';
import { ActivePresetBar } from '../sensory/ActivePresetBar';
import { MaxFontScaleContext } from '../Text';

/** A header's row, below the status bar. While a sensory preset is on, its exit is above the row. */
export function HeaderBar({ hasPresetBar = true, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <MaxFontScaleContext value={HEADER_MAX_FONT_SCALE}>
      <View testID="header" style={[styles.bar, { paddingTop: top + SPACING.gap }]}>
        {hasPresetBar && <ActivePresetBar />}
        <View style={styles.row}>{children}</View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.small, paddingHorizontal: SPACING.page, paddingBottom: SPACING.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
});
