import { createProduct, createTestStore, getStock, moveStock } from '../../../test/core';
import { getEndOfDay, getStartOfDay, toCalendarDate } from '../lib';
import { listMovements, reverseMovement } from '.';

describe.each(['ios', 'android'])('with the number binding of %s', (numberBinding) => {
  let store;
  let productId;
  beforeEach(async () => {
    store = await createTestStore({ numberBinding });
    productId = await createProduct(store);
  });

  test('adds fractional quantities exactly', async () => {
    for (const quantity of [0.1, 0.2]) await moveStock(store, productId, quantity);
    expect(await getStock(store, productId)).toBe(0.3);
  });

  test('needs consent to lower stock below zero, but not to raise negative stock', async () => {
    await expect(moveStock(store, productId, -4)).rejects.toThrow('stockShortage');
    expect(await getStock(store, productId)).toBe(0);
    await moveStock(store, productId, -4, { allowNegativeStock: true });
    await moveStock(store, productId, 1);
    expect(await getStock(store, productId)).toBe(-3);
  });

  test('refuses stock past the stored limit', async () => {
    await moveStock(store, productId, 999_999_999_999);
    await expect(moveStock(store, productId, 1)).rejects.toThrow('numberTooLarge');
  });

  test('refuses a date after today, which would change the stock before that day', async () => {
    await expect(moveStock(store, productId, 5, { date: '2026-03-11' })).rejects.toMatchObject({
      code: 'dateInFuture',
      field: 'date',
    });
    expect(await getStock(store, productId)).toBe(0);
  });

  test('reverses a manual movement once, and never its reversal', async () => {
    await moveStock(store, productId, 12);
    await store.runCommand(reverseMovement, (await store.runQuery(listMovements, {})).rows[0].id);
    const { rows } = await store.runQuery(listMovements, {});
    expect(rows).toMatchObject([{ type: 'output', qty: 12_000 }, { isReversed: true }]);
    for (const { id } of rows)
      await expect(store.runCommand(reverseMovement, id)).rejects.toThrow('movementNotReversible');
    expect(await getStock(store, productId)).toBe(0);
  });

  test('filters by local days, including both ends', async () => {
    const dateRange = { from: '2026-03-28', to: '2026-03-29' };
    const [start, end] = [getStartOfDay(dateRange.from), getEndOfDay(dateRange.to)];
    for (const time of [start - 1, start, end, end + 1]) {
      store.clock.time = time;
      await moveStock(store, productId, 1, { date: toCalendarDate(time) });
    }
    const { rows } = await store.runQuery(listMovements, { dateRange });
    expect(rows.map((movement) => movement.date)).toEqual([end, start]);
  });
});
