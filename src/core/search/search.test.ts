import { createNodePorts } from '../../../scripts/node-ports';
import { interceptSql } from '../../../scripts/node-ports/intercept-sql';
import {
  createOrder,
  createParty,
  createProduct,
  createTemporaryDirectory,
  createTestStore,
} from '../../../test/core';
import { openDatabase } from '../database';
import { setPartyArchived } from '../parties';
import { setProductArchived } from '../products';
import { SEARCH_GROUP_SIZE, searchOrders, searchRecords } from '.';

let store;
beforeEach(async () => {
  store = await createTestStore();
});

async function searchIds(searchText) {
  const { products, parties } = await store.runQuery(searchRecords, searchText);
  const orders = await store.runQuery(searchOrders, searchText);
  return [products, parties, orders].flatMap(({ rows }) => rows.map(({ id }) => id));
}

test('finds products, parties of any role, and orders by party, number and notes', async () => {
  const productId = await createProduct(store, { name: 'Café crème cup' });
  const supplierId = await createParty(store, { name: 'Cafeteria Supply', kind: 'supplier' });
  const customerId = await createParty(store, { name: 'Maple & Co', kind: 'customer' });
  const lines = [{ productId }];
  const purchaseId = await createOrder(store, { kind: 'purchase', partyId: supplierId, lines });
  const saleId = await createOrder(store, {
    partyId: customerId,
    lines,
    notes: '50% off',
    status: 'confirmed',
  });
  expect(await searchIds('CAFE')).toEqual([productId, supplierId, purchaseId]);
  expect(await searchIds('00001 maple')).toEqual([saleId]);
  expect(await searchIds('%')).toEqual([saleId]);
  expect(await searchIds('_')).toEqual([]);
  for (const query of [searchRecords, searchOrders]) expect(await store.runQuery(query, '  ')).toBeNull();
});

test.each(['036000291452', '0036000291452', ' 00036000291452 ', '0002914'])(
  'finds a product once by the barcode text "%s"',
  async (text) => {
    const productId = await createProduct(store, { barcode: '036000291452' });
    expect(await searchIds(text)).toEqual([productId]);
  },
);

test('excludes archived records', async () => {
  await store.runCommand(setProductArchived, await createProduct(store, { barcode: '12345' }), true);
  await store.runCommand(setPartyArchived, await createParty(store, { phone: '12345' }), true);
  expect(await searchIds('12345')).toEqual([]);
});

test('limits a group, and sets hasMore only where rows are omitted', async () => {
  for (let index = 0; index < SEARCH_GROUP_SIZE; index++)
    await createProduct(store, { name: `Blue Mug ${index}` });
  await createProduct(store, { name: 'Red Mug' });
  const { products } = await store.runQuery(searchRecords, 'mug');
  expect([products.rows.length, products.hasMore]).toEqual([SEARCH_GROUP_SIZE, true]);
  expect((await store.runQuery(searchRecords, 'mug blue')).products.hasMore).toBe(false);
});

test('scans only indexes that hold the search key, and sorts nothing', async () => {
  const calls = [];
  const ports = interceptSql(createNodePorts(createTemporaryDirectory(), 'ios'), (call) => {
    if (call.sql.includes('instr(')) calls.push(call);
    return call.execute();
  });
  const recordedStore = await openDatabase(ports);
  for (const query of [searchRecords, searchOrders]) await recordedStore.runQuery(query, 'no match');
  const filterColumns = [
    ['isArchived', 'searchKey'],
    ['isArchived', 'isWalkIn', 'searchKey'],
    ['partyId', 'searchKey'],
  ];
  expect(calls).toHaveLength(filterColumns.length);
  for (const [callIndex, { connection, sql }] of calls.entries()) {
    const plan = await connection.executeStatement(`explain query plan ${sql.replaceAll('?', '0')}`, []);
    expect(JSON.stringify(plan)).not.toContain('TEMP B-TREE');
    const [, indexName] = /INDEX (\w+)/.exec(plan[0].detail);
    const columns = await connection.executeStatement('select name from pragma_index_info(?)', [indexName]);
    expect(columns.map(({ name }) => name)).toEqual(expect.arrayContaining(filterColumns[callIndex]));
  }
  await recordedStore.close();
});
