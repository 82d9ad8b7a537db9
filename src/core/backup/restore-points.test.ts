import { DAY_MS, dumpTables, listStagingFiles, restoreFrom } from '../../../test/backup';
import { createParty, createTestStore } from '../../../test/core';
import { createDailyRestorePoint, createRestorePoint, deleteRestorePoint, listRestorePoints } from '.';
import { RESERVED_BYTE_COUNT } from './staging';

async function listReasons(store) {
  return (await listRestorePoints(store.ports)).map(({ reason }) => reason);
}

/** Simulates a disk on which `pointCount` restore points fit. */
async function limitSpace({ ports }, pointCount) {
  const [{ byteCount }] = await listRestorePoints(ports);
  ports.databaseFiles.getFreeByteCount = async () =>
    RESERVED_BYTE_COUNT + (pointCount + 0.5 - (await listRestorePoints(ports)).length) * byteCount;
}

test('creates one restore point on each day that follows a change', async () => {
  const store = await createTestStore();
  const counts = [];
  for (const [dayCount, hasChange] of [
    [0, false],
    [0, true],
    [0, true],
    [1, false],
    [1, false],
    [1, true],
    [-30, true],
  ]) {
    if (hasChange) await createParty(store);
    store.clock.time += dayCount * DAY_MS + 1_000;
    await createDailyRestorePoint(store);
    counts.push((await listReasons(store)).length);
  }
  expect(counts).toEqual([0, 1, 1, 2, 2, 3, 4]);
});

test('bounds each reason separately, and keeps the latest even when the clock goes back', async () => {
  const store = await createTestStore();
  await createRestorePoint(store, 'erase');
  for (let index = 0; index < 5; index++) {
    store.clock.time -= DAY_MS;
    await createRestorePoint(store, 'import');
  }
  expect(await listReasons(store)).toEqual(['import', 'import', 'import', 'erase']);
  expect((await listRestorePoints(store.ports))[0].createdAt).toBe(store.clock.time);
});

test('makes space by evicting repeated reasons first', async () => {
  const store = await createTestStore();
  for (const reason of ['erase', 'daily', 'daily']) await createRestorePoint(store, reason);
  await limitSpace(store, 3);
  await createRestorePoint(store, 'import');
  expect(await listReasons(store)).toEqual(['import', 'daily', 'erase']);
});

test('keeps restore points within a quarter of the available space', async () => {
  const store = await createTestStore();
  store.ports.databaseFiles.getByteCount = async () => 1e9;
  await createRestorePoint(store, 'daily');
  await limitSpace(store, 8);
  for (let index = 0; index < 4; index++) await createRestorePoint(store, 'daily');
  expect(await listReasons(store)).toEqual(['daily', 'daily']);
});

test('never deletes the newest restore point to make space', async () => {
  const store = await createTestStore();
  await createRestorePoint(store, 'daily');
  await limitSpace(store, 1);
  await expect(createRestorePoint(store, 'import')).rejects.toMatchObject({ code: 'storageLow' });
  expect(await listReasons(store)).toEqual(['daily']);
  expect(listStagingFiles(store)).toEqual([]);
});

test('runs commands while a restore point is being written', async () => {
  const store = await createTestStore();
  const { renameFile } = store.ports.databaseFiles;
  store.ports.databaseFiles.renameFile = (...names) => createParty(store).then(() => renameFile(...names));
  await createRestorePoint(store, 'daily');
  expect((await dumpTables(store)).parties).toHaveLength(1);
});

test('does not restore or recreate a deleted restore point', async () => {
  const store = await createTestStore();
  await createRestorePoint(store, 'import');
  const [point] = await listRestorePoints(store.ports);
  await deleteRestorePoint(store.ports, point);
  await expect(restoreFrom(store, point)).rejects.toMatchObject({ code: 'notFound' });
  expect(await listReasons(store)).toEqual([]);
});
