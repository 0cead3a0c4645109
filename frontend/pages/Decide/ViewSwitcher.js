import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { BUTTON_HEIGHT, HEADER_MAX_FONT_SCALE, RADIUS, SPACING } from '../../styles/tokens';

/** Tabs for `[{ value, label }]` that stay in one row on a narrow screen. */
export function ViewSwitcher({ label, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View role="tablist" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, { backgroundColor: isSelected ? colors.text : colors.surfaceVariant }]}
          >
            <Text
              variant="bodyStrong"
              align="center"
              color={isSelected ? colors.background : colors.text}
              maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingBottom: SPACING.gap,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: BUTTON_HEIGHT,
    padding: SPACING.small,
    borderRadius: RADIUS.option,
  },
});
