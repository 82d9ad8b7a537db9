import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, alterBackup, dumpTables, listStagingFiles, restoreFrom } from '../../../test/backup';
import {
  TEST_DATE,
  createOrder,
  createParty,
  createProduct,
  createTemporaryDirectory,
  createTestStore,
} from '../../../test/core';
import {
  createBackup,
  createRestorePoint,
  discardBackup,
  listRestorePoints,
  recoverFromBackup,
  restoreBackup,
  validateBackup,
} from '.';
import { DATABASE_FILE_NAME, MIGRATIONS } from '../database';
import { AppError } from '../lib';
import { getOrderSummary, signOrder } from '../orders';
import { recordPayment } from '../payments';
import { updateSettings } from '../settings';
import { eraseAllData } from '../workflows';

const PAGE_SIZE = 4096;
const LOGO = {
  fileName: 'logo.png',
  mimeType: 'image/png',
  thumbnail: new Uint8Array(40).fill(5),
  content: new Uint8Array(30_000).fill(7),
};

async function createBusiness(options = {}) {
  const store = await createTestStore(options);
  await store.runCommand(updateSettings, { companyName: 'Harbour Goods', logo: LOGO });
  const productId = await createProduct(store);
  const createSale = (status = 'completed') => createOrder(store, { status, lines: [{ productId }] });
  await createSale();
  return { store, createSale, productId };
}

async function listOrderNumbers(store) {
  return (await dumpTables(store)).orders.map((order) => order.number);
}

function writeFile(content) {
  const uri = join(createTemporaryDirectory(), 'candidate.db');
  writeFileSync(uri, content);
  return { uri };
}

function editBytes({ uri }, edit) {
  return writeFile(edit(readFileSync(uri)));
}

function overwriteAt(bytes, pattern) {
  const offset = bytes.lastIndexOf(pattern);
  return bytes.fill('x', offset, offset + 1);
}

test.each(['ios', 'android'])('restores every row on another phone (%s)', async (numberBinding) => {
  const { store } = await createBusiness({ numberBinding });
  const backup = await createBackup(store);
  expect(backup).toMatchObject({
    name: 'stock-orders-backup-2026-03-10-120000.db',
    byteCount: readFileSync(backup.uri).length,
  });
  const otherStore = await createTestStore({ numberBinding });
  await restoreFrom(otherStore, backup);
  await otherStore.close();
  expect(await dumpTables(await createTestStore({ directory: otherStore.directory }))).toEqual(
    await dumpTables(store),
  );
});

test('describes the backup beside the current data, with the orders that would be lost', async () => {
  const { store, createSale } = await createBusiness();
  const backup = await createBackup(store);
  store.clock.time += DAY_MS;
  await createSale();
  await createSale('draft');
  const candidate = await validateBackup(
    store.ports,
    alterBackup(backup, "UPDATE orders SET status = 'confirmed'"),
  );
  expect(candidate).toMatchObject({
    companyName: 'Harbour Goods',
    createdAt: backup.createdAt,
    counts: { products: 1, parties: 1, orders: 1, movements: 1, attachments: 1 },
    current: {
      counts: { parties: 3, orders: 3, movements: 2 },
      lostOrderCount: 2,
      lostOrderNumbers: ['SO-00002'],
      changedOrderCount: 1,
    },
  });
  await discardBackup(store.ports, candidate);
  expect(listStagingFiles(store)).toEqual([]);
});

test('reports a payment and a signature that would be lost', async () => {
  const { store, createSale } = await createBusiness();
  await store.runCommand(updateSettings, { hasPaymentTracking: true });
  const orderId = await createSale();
  const backup = await createBackup(store);
  store.clock.time += DAY_MS;
  await store.runCommand(signOrder, orderId, { svgPath: 'M0 0L9 9', width: 9, height: 9 });
  await store.runCommand(recordPayment, await store.runQuery(getOrderSummary, orderId), {
    type: 'payment',
    orderId,
    amount: '1',
    method: 'cash',
    date: TEST_DATE,
    note: '',
  });
  expect(await validateBackup(store.ports, backup)).toMatchObject({
    counts: { payments: 0 },
    current: { counts: { payments: 1 }, changedOrderCount: 1 },
  });
});

test('reuses no order number, and can be undone', async () => {
  const { store, createSale } = await createBusiness();
  const backup = await createBackup(store);
  await createSale();
  await restoreFrom(store, backup);
  await createSale();
  expect(await listOrderNumbers(store)).toEqual(['SO-00001', 'SO-00003']);

  const [point] = await listRestorePoints(store.ports);
  expect(point.reason).toBe('restore');
  await restoreFrom(store, point);
  await createSale();
  expect(await listOrderNumbers(store)).toEqual(['SO-00001', 'SO-00002', 'SO-00004']);
});

test('reuses no order number that was issued before an erasure', async () => {
  const { store, createSale } = await createBusiness();
  const backup = await createBackup(store);
  await createSale();
  await createRestorePoint(store, 'erase');
  await store.runCommand(eraseAllData);
  await restoreFrom(store, backup);
  await createSale();
  expect(await listOrderNumbers(store)).toEqual(['SO-00001', 'SO-00003']);
});

test('takes the counters of a backup from another database as they are', async () => {
  const source = await createBusiness();
  const { store, createSale } = await createBusiness();
  await createSale();
  await restoreFrom(store, await createBackup(source.store));
  await createOrder(store, { status: 'confirmed', lines: [{ productId: source.productId }] });
  expect(await listOrderNumbers(store)).toEqual(['SO-00001', 'SO-00002']);
});

test('holds a command back during the swap and then applies it to the restored data', async () => {
  const { store } = await createBusiness();
  const candidate = await validateBackup(store.ports, await createBackup(store));
  await createParty(store, { name: 'Before the swap' });
  const { renameFile } = store.ports.databaseFiles;
  let pendingCommand;
  store.ports.databaseFiles.renameFile = (...names) => {
    pendingCommand ??= createParty(store, { name: 'During the swap' });
    return renameFile(...names);
  };
  await restoreBackup(store, candidate);
  await pendingCommand;
  expect((await dumpTables(store)).parties.map(({ name }) => name)).toEqual([
    'Corner Café',
    'During the swap',
  ]);
});

test.each([
  ['a text file', 'backupNotDatabase', () => writeFile('Name,Email\n')],
  ['an empty file', 'backupEmpty', () => writeFile('')],
  [
    'a backup cut in its header',
    'backupTruncated',
    (backup) => editBytes(backup, (bytes) => bytes.subarray(0, 20)),
  ],
  [
    'a backup without its last byte',
    'backupTruncated',
    (backup) => editBytes(backup, (bytes) => bytes.subarray(0, -1)),
  ],
  [
    'a backup without its last page',
    'backupTruncated',
    (backup) => editBytes(backup, (bytes) => bytes.subarray(0, -PAGE_SIZE)),
  ],
  [
    'a damaged schema page',
    'backupDamaged',
    (backup) => editBytes(backup, (bytes) => bytes.fill(255, 100, PAGE_SIZE)),
  ],
  [
    'a damaged data page',
    'backupDamaged',
    (backup) => editBytes(backup, (bytes) => bytes.fill(0, PAGE_SIZE, 2 * PAGE_SIZE)),
  ],
  [
    'an index that differs from its table',
    'backupDamaged',
    (backup) => editBytes(backup, (bytes) => overwriteAt(bytes, 'SO-00001')),
  ],
  [
    'a damaged attachment',
    'backupAttachmentDamaged',
    (backup) => editBytes(backup, (bytes) => overwriteAt(bytes, LOGO.content.subarray(0, 99))),
  ],
  [
    'a damaged thumbnail',
    'backupAttachmentDamaged',
    (backup) => editBytes(backup, (bytes) => overwriteAt(bytes, LOGO.thumbnail)),
  ],
  ['a file of another app', 'backupForeign', () => alterBackup(writeFile(''), 'CREATE TABLE notes (text)')],
  [
    'a newer version',
    'backupTooNew',
    (backup) => alterBackup(backup, `PRAGMA user_version = ${MIGRATIONS.length + 1}`),
  ],
  ['a missing table', 'backupSchemaChanged', (backup) => alterBackup(backup, 'DROP TABLE movements')],
  [
    'an added trigger',
    'backupSchemaChanged',
    (backup) =>
      alterBackup(backup, 'CREATE TRIGGER extra AFTER INSERT ON orders BEGIN DELETE FROM movements; END'),
  ],
  ['a missing parent row', 'backupRecordsMissing', (backup) => alterBackup(backup, 'DELETE FROM parties')],
  ['missing settings', 'backupRecordsMissing', (backup) => alterBackup(backup, 'DELETE FROM settings')],
])('refuses %s as %s and changes nothing', async (_, expectedCode, createSource) => {
  const { store, createSale } = await createBusiness();
  const source = createSource(await createBackup(store));
  await createSale();
  const expectedTables = await dumpTables(store);
  await expect(restoreFrom(store, source)).rejects.toMatchObject({ code: expectedCode });
  expect(await dumpTables(store)).toEqual(expectedTables);
  expect(listStagingFiles(store)).toEqual([]);
});

test('removes its temporary copy when validation is cancelled, and at launch after a kill', async () => {
  const { store } = await createBusiness();
  const backup = await createBackup(store);
  const reportProgress = () => Promise.reject(new AppError('cancelled', {}));
  await expect(validateBackup(store.ports, backup, { reportProgress })).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(listStagingFiles(store)).toEqual([]);
  await validateBackup(store.ports, backup);
  expect(listStagingFiles(store)).toHaveLength(1);
  await store.close();
  expect(listStagingFiles(await createTestStore({ directory: store.directory }))).toEqual([]);
});

test('recovers a database that fails to open, keeps its file and takes counters from a restore point', async () => {
  const { store, createSale, productId } = await createBusiness();
  const { directory, ports } = store;
  const backup = await createBackup(store);
  await createSale();
  await createRestorePoint(store, 'daily');
  await store.close();
  const path = join(directory, DATABASE_FILE_NAME);
  const damagedBytes = readFileSync(path).fill(1, 0, 200);
  writeFileSync(path, damagedBytes);
  await expect(createTestStore({ directory })).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });

  const candidate = await validateBackup(ports, backup);
  expect(candidate.current).toBeNull();
  await recoverFromBackup(ports, candidate);
  const recoveredStore = await createTestStore({ directory });
  await createOrder(recoveredStore, { status: 'confirmed', lines: [{ productId }] });
  expect(await listOrderNumbers(recoveredStore)).toEqual(['SO-00001', 'SO-00003']);
  expect(readFileSync(path).equals(damagedBytes)).toBe(true);
  expect((await listRestorePoints(ports)).map(({ reason }) => reason)).toEqual(['daily', 'replaced']);
});

test('refuses to back up a database with a damaged page, and restores over it', async () => {
  const { store } = await createBusiness();
  const backup = await createBackup(store);
  const expectedTables = await dumpTables(store);
  await store.close();
  const path = join(store.directory, DATABASE_FILE_NAME);
  writeFileSync(path, readFileSync(path).fill(0, PAGE_SIZE, 2 * PAGE_SIZE));
  const damagedStore = await createTestStore({ directory: store.directory });
  await expect(createBackup(damagedStore)).rejects.toMatchObject({ code: 'databaseDamaged' });
  await restoreFrom(damagedStore, backup);
  expect(await dumpTables(damagedStore)).toEqual(expectedTables);
});
