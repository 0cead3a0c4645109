import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SPACING } from '../styles/tokens';

/** A white card, or a tinted one when tone is given. */
export function Card({ tone, style, ...viewProps }) {
  const { colors } = useTheme();
  const backgroundColor = tone ? colors.tones[tone].container : colors.surface;
  const borderColor = tone ? backgroundColor : colors.divider;
  return <View style={[styles.card, { backgroundColor, borderColor }, style]} {...viewProps} />;
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useTheme().colors.divider }]} />;
}

/** A card whose children are rows, separated by dividers. */
export function ListCard({ children, style, ...cardProps }) {
  return (
    <Card style={[styles.list, style]} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACING.card, gap: SPACING.gap },
  list: { paddingVertical: 0, gap: 0 },
  divider: { height: 1 },
});
