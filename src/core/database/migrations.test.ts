import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { dumpTables, restoreFrom } from '../../../test/backup';
import { createTemporaryDirectory, createTestStore, getStock } from '../../../test/core';
import { DATABASE_FILE_NAME, MIGRATIONS } from '.';
import { createBackup, listRestorePoints } from '../backup';
import { confirmOrder } from '../orders';
import { completeOrderAndSettle, openStore } from '../workflows';

const FORMAT_VERSIONS = MIGRATIONS.map((_, index) => index + 1);
const ADD_TABLE_SQL = 'CREATE TABLE shelves (id INTEGER PRIMARY KEY); INSERT INTO shelves VALUES (1);';
const ADD_CHILD_SQL =
  'CREATE TABLE bins (shelfId REFERENCES shelves ON DELETE CASCADE); INSERT INTO bins VALUES (1);';
const REBUILD_TABLE_SQL = `
  CREATE TABLE newShelves (id INTEGER PRIMARY KEY, name TEXT);
  INSERT INTO newShelves SELECT id, 'Top' FROM shelves;
  DROP TABLE shelves;
  ALTER TABLE newShelves RENAME TO shelves;`;

/** While a format version is unreleased, `npm run create-format-fixture` rewrites its fixture. */
function getFixturePath(formatVersion) {
  return join(__dirname, `../../../test/fixtures/format-${formatVersion}.db`);
}

function openFixture(formatVersion = 1) {
  const directory = createTemporaryDirectory();
  copyFileSync(getFixturePath(formatVersion), join(directory, DATABASE_FILE_NAME));
  return createTestStore({ directory });
}

/** Closes `store`, and runs `task` on its database as a later version of the app would open it. */
async function runUpgraded(store, addedMigrations, task = dumpTables) {
  await store.close();
  const migrations = [...MIGRATIONS, ...addedMigrations];
  const upgradedStore = await openStore(store.ports, {}, migrations);
  return task(upgradedStore, migrations).finally(upgradedStore.close);
}

describe.each(FORMAT_VERSIONS)('the fixture of format version %i', (formatVersion) => {
  test('opens with its records, and trading goes on', async () => {
    const store = await openFixture(formatVersion);
    const { orders, products, attachments, orderSignatures } = await dumpTables(store);
    expect(orders.map(({ number, status, total }) => [number, status, total])).toEqual([
      ['PO-00001', 'completed', 5184],
      ['SO-00001', 'completed', 2160],
      ['SO-00002', 'cancelled', 3240],
      ['SO-00003', 'confirmed', 1080],
      [null, 'draft', 5400],
      ['SO-00004', 'completed', 3240],
      ['PO-00002', 'confirmed', 10368],
      [null, 'draft', 0],
    ]);
    expect(attachments.map(({ fileName }) => fileName)).toEqual([
      'logo.png',
      'stamp.png',
      'mug.png',
      'mug.pdf',
    ]);
    expect(orderSignatures).toHaveLength(1);
    expect(await store.runCommand(confirmOrder, orders[4].id)).toMatchObject({ number: 'SO-00005' });
    await store.runCommand(completeOrderAndSettle, orders[4].id);
    expect(await getStock(store, products[0].id)).toBe(5);
  });

  test('restores as a backup', async () => {
    const store = await createTestStore();
    await restoreFrom(store, { uri: getFixturePath(formatVersion) });
    expect(await dumpTables(store)).toEqual(await dumpTables(await openFixture(formatVersion)));
  });
});

test('the fixture of the newest format version has rows in every table that a commit can leave rows in', async () => {
  const rowsByTable = await dumpTables(await openFixture(MIGRATIONS.length));
  const emptyTableNames = Object.keys(rowsByTable).filter((tableName) => rowsByTable[tableName].length === 0);
  expect(emptyTableNames).toEqual(['pendingSettlements']);
});

test('applies only the pending migrations, in order, after a restore point', async () => {
  const store = await openFixture();
  const expectedTables = await dumpTables(store);
  await runUpgraded(store, [ADD_TABLE_SQL]);
  expect(await runUpgraded(store, [ADD_TABLE_SQL])).toEqual({ ...expectedTables, shelves: [{ id: 1 }] });
  expect(await listRestorePoints(store.ports)).toMatchObject([{ reason: 'migration' }]);
  expect(await runUpgraded(store, [ADD_TABLE_SQL, ADD_CHILD_SQL, REBUILD_TABLE_SQL])).toMatchObject({
    shelves: [{ id: 1, name: 'Top' }],
    bins: [{ shelfId: 1 }],
  });
});

test('enforces foreign keys after a migration', async () => {
  const deleteParties = (store) =>
    store.runCommand(({ transaction }) => sql`delete from parties`.execute(transaction));
  await expect(runUpgraded(await openFixture(), [ADD_TABLE_SQL], deleteParties)).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_FOREIGNKEY',
  });
});

test.each([
  ['DELETE FROM movements; SELECT * FROM missing;', 'no such table'],
  ['DELETE FROM categories;', 'violates a foreign key of products'],
])('rolls every pending migration back when one runs %s', async (failingSql, expectedMessage) => {
  const store = await openFixture();
  const expectedTables = await dumpTables(store);
  await expect(runUpgraded(store, [ADD_TABLE_SQL, failingSql])).rejects.toMatchObject({
    message: expect.stringContaining(expectedMessage),
  });
  expect(await runUpgraded(store, [])).toEqual(expectedTables);
});

test('migrates where a restore point does not fit', async () => {
  const store = await openFixture();
  store.ports.databaseFiles.getFreeByteCount = async () => 0;
  expect(await runUpgraded(store, [ADD_TABLE_SQL])).toHaveProperty('shelves');
});

test('refuses the database of a newer version', async () => {
  const store = await openFixture();
  await runUpgraded(store, [ADD_TABLE_SQL]);
  await expect(runUpgraded(store, [])).rejects.toMatchObject({ code: 'databaseTooNew' });
});

test('migrates the backup of an older version while restoring it', async () => {
  const store = await createTestStore();
  const expectedTables = { ...(await dumpTables(store)), shelves: [{ id: 1 }] };
  const backup = await createBackup(store);
  const tables = await runUpgraded(
    await createTestStore(),
    [ADD_TABLE_SQL],
    async (upgradedStore, migrations) => {
      await restoreFrom(upgradedStore, backup, { migrations });
      return dumpTables(upgradedStore);
    },
  );
  expect(tables).toEqual(expectedTables);
});
