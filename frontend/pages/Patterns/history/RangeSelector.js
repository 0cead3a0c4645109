import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { HISTORY_RANGES } from '../../../domain/history';
import { RADIUS, SPACING } from '../../../styles/tokens';

export function RangeSelector({ value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t('history.rangeLabel')}
      style={[styles.group, { backgroundColor: colors.surfaceVariant }]}
    >
      {Object.keys(HISTORY_RANGES).map((rangeName) => (
        <Touchable
          key={rangeName}
          role="radio"
          aria-checked={rangeName === value}
          onPress={() => onChange(rangeName)}
          style={[styles.option, rangeName === value && { backgroundColor: colors.text }]}
        >
          <Text variant="label" color={rangeName === value ? colors.background : colors.textSecondary}>
            {t(`history.ranges.${rangeName}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.option },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADIUS.option,
  },
});
