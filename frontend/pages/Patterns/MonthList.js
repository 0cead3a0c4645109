import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListCard } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { formatDate } from '../../locales/formatDates';
import { SPACING } from '../../styles/tokens';

function groupByMonth(items, getDate) {
  const itemsByMonth = new Map();
  for (const item of items) {
    const month = getDate(item).slice(0, 7);
    if (!itemsByMonth.has(month)) itemsByMonth.set(month, []);
    itemsByMonth.get(month).push(item);
  }
  return [...itemsByMonth];
}

// FlatList calls renderItem for every month again each time that it adds one.
const Month = memo(function Month({ month, items, renderRow }) {
  return (
    <View style={styles.month}>
      <SectionHeader title={formatDate(`${month}-01`, 'monthYear')} />
      <ListCard>{items.map(renderRow)}</ListCard>
    </View>
  );
});

/** A virtualized list with one card of rows for each month. renderRow(item) returns a keyed row. */
export function MonthList({ items, getDate, renderRow, ...listProps }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlatList
      data={groupByMonth(items, getDate)}
      keyExtractor={([month]) => month}
      initialNumToRender={3}
      windowSize={3}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.page }]}
      renderItem={({ item: [month, monthItems] }) => (
        <Month month={month} items={monthItems} renderRow={renderRow} />
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.page },
  month: { gap: SPACING.gap },
});
