import { sql } from 'kysely';
import { createProduct, createTestStore } from '../../../test/core';
import { countProducts, listProducts, saveProduct, toProductInput } from '../products';

test('sets the pragmas that the phone leaves off', async () => {
  const store = await createTestStore();
  const { rows } = await store.runQuery((database) =>
    sql`select * from pragma_foreign_keys, pragma_journal_mode, pragma_synchronous`.execute(database),
  );
  expect(rows).toEqual([{ foreign_keys: 1, journal_mode: 'wal', synchronous: 2 }]);
});

test('hides a failing command from a concurrent query and from commit listeners', async () => {
  const store = await createTestStore();
  const listener = jest.fn();
  store.subscribeToCommits(listener);
  const failingCommand = store.runCommand(async (context) => {
    await saveProduct(context, toProductInput({ name: 'Blue Mug' }));
    throw new Error('injected failure');
  });
  const concurrentCount = store.runQuery(countProducts, {});
  await expect(failingCommand).rejects.toThrow('injected failure');
  expect(await concurrentCount).toBe(0);
  expect(listener).not.toHaveBeenCalled();
});

test.each([undefined, 1.5, 2 ** 53])('refuses to bind %p', async (value) => {
  const store = await createTestStore();
  await expect(store.runQuery((database) => sql`select ${value}`.execute(database))).rejects.toThrow(
    'parameter 0',
  );
});

test('pages through rows with equal names without a gap or a repeat', async () => {
  const store = await createTestStore();
  const expectedIds = [];
  for (let index = 0; index < 6; index++) expectedIds.push(await createProduct(store));
  const firstPage = await store.runQuery(listProducts, {}, { pageSize: 3 });
  const lastPage = await store.runQuery(listProducts, {}, { pageSize: 3, cursor: firstPage.nextCursor });
  expect([...firstPage.rows, ...lastPage.rows].map((row) => row.id)).toEqual(expectedIds);
  expect(lastPage.nextCursor).toBeNull();
});
