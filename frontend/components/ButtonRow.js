import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';

/** Spreads text buttons across a row, and wraps them when the text is large. */
export function ButtonRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', columnGap: SPACING.card },
});
