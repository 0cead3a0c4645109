/** Orders numbers, dates and instants. Unlike localeCompare, it is fast on Hermes. */
export function compareValues(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Returns a copy of items in ascending order of fieldName. The id breaks ties, so every phone agrees. */
export function sortByField(items, fieldName) {
  return [...items].sort(
    (left, right) => compareValues(left[fieldName], right[fieldName]) || compareValues(left.id, right.id),
  );
}

/** Returns the `order` for an item appended to items. */
export function getNextOrder(items) {
  return Math.max(-1, ...items.map(({ order }) => order)) + 1;
}
