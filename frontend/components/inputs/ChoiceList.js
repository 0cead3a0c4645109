import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { ListCard } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

/** A single choice among rows. Each option is `{ value, title, subtitle, icon, tone }`. */
export function ChoiceList({ label, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <ListCard role="radiogroup" aria-label={label}>
      {options.map(({ value: optionValue, ...rowProps }) => (
        <Touchable
          key={optionValue}
          role="radio"
          aria-checked={optionValue === value}
          onPress={() => onChange(optionValue)}
        >
          <ListRow
            {...rowProps}
            trailing={
              <View style={styles.mark}>
                {optionValue === value && <Icon name="check-circle" color={colors.primary} />}
              </View>
            }
          />
        </Touchable>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  mark: { width: 22 },
});
