import { buildReorderChanges } from './reorder';

function listNewOrders(orders, fromIndex, toIndex) {
  const items = orders.map((order, index) => ({ id: 'abc'[index], order }));
  return Object.fromEntries(
    buildReorderChanges('dimension', items, fromIndex, toIndex).map(({ id, data }) => [id, data.order]),
  );
}

test('moving an item writes only the items whose order changes', () => {
  expect(listNewOrders([0, 1, 2], 2, 1)).toEqual({ c: 1, b: 2 });
});

test('items that two phones gave the same order can be separated', () => {
  expect(listNewOrders([0, 0, 0], 0, 1)).toEqual({ a: 1, c: 2 });
});
