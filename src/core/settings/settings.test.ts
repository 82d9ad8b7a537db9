import { createOrder, createProduct, createTestStore } from '../../../test/core';
import { getOrder } from '../orders';
import { setProductArchived } from '../products';
import { getSettings, getSettingsInput, hasStoredAmounts, updateSettings } from '.';

async function updateSeries(store, changesByName) {
  const { numberSeries } = await store.runQuery(getSettingsInput);
  await store.runCommand(updateSettings, {
    companyName: 'Harbour Goods',
    numberSeries: numberSeries.map((series) => ({ ...series, ...changesByName[series.name] })),
  });
}

async function issueNumber(store, kind = 'sale') {
  const orderId = await createOrder(store, {
    kind,
    status: 'confirmed',
    lines: [{ productId: await createProduct(store) }],
  });
  return (await store.runQuery(getOrder, orderId)).number;
}

test('takes the currency from the region at first launch only', async () => {
  const { directory } = await createTestStore({ currencyCode: 'TND' });
  const reopenedStore = await createTestStore({ currencyCode: 'JPY', directory });
  expect(await reopenedStore.runQuery(getSettings)).toMatchObject({ currency: 'TND' });
});

test('lets a counter rise past 99999 but never return to an issued value', async () => {
  const store = await createTestStore();
  await updateSeries(store, { sale: { nextNumber: '99999' } });
  expect([await issueNumber(store), await issueNumber(store)]).toEqual(['SO-99999', 'SO-100000']);
  await expect(updateSeries(store, { sale: { nextNumber: '100000' } })).rejects.toMatchObject({
    code: 'numberAlreadyIssued',
    field: 'numberSeries.0.nextNumber',
    parameters: { minNumber: 100001 },
  });
});

test('keeps numbers unique when prefixes are shared or exchanged', async () => {
  const store = await createTestStore();
  expect(await issueNumber(store)).toBe('SO-00001');
  await expect(updateSeries(store, { purchase: { prefix: 'so-' } })).rejects.toThrow('prefixTaken');
  await updateSeries(store, { sale: { prefix: 'PO-' }, purchase: { prefix: 'SO-' } });
  expect(await issueNumber(store, 'purchase')).toBe('SO-00002');
});

test('an archived product counts as a stored amount', async () => {
  const store = await createTestStore();
  expect(await store.runQuery(hasStoredAmounts)).toBe(false);
  await store.runCommand(setProductArchived, await createProduct(store), true);
  expect(await store.runQuery(hasStoredAmounts)).toBe(true);
});
