import { sql } from 'kysely';
import { createProduct, createTestStore } from '../../../test/core';
import { countProducts, listProducts, saveProduct, toProductInput } from '../products';
import { DATABASE_FILE_NAME, runOnFile } from '.';

test('sets the pragmas that the phone leaves off', async () => {
  const store = await createTestStore();
  const query = sql`select * from pragma_foreign_keys, pragma_journal_mode, pragma_synchronous, pragma_fullfsync`;
  const readPragmas = async (database) => (await query.execute(database)).rows[0];
  const expectedPragmas = { journal_mode: 'wal', synchronous: 2, fullfsync: 1 };
  expect(await store.runQuery(readPragmas)).toEqual({ ...expectedPragmas, foreign_keys: 1 });
  expect(await runOnFile(store.ports.databaseFiles, DATABASE_FILE_NAME, readPragmas)).toMatchObject(
    expectedPragmas,
  );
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
