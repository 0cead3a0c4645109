import { saveItem } from './changes';

/** Returns the changes that move items[fromIndex] to toIndex. It renumbers, so equal `order` values separate. */
export function buildReorderChanges(recordType, items, fromIndex, toIndex) {
  const reorderedItems = items.filter((_, index) => index !== fromIndex);
  reorderedItems.splice(toIndex, 0, items[fromIndex]);
  return reorderedItems.flatMap((item, order) =>
    item.order === order ? [] : [saveItem(recordType, { ...item, order })],
  );
}
