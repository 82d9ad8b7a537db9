import { readdirSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createNodeBackupDirectories } from '../../../scripts/node-ports/backup-directories';
import { DAY_MS, restoreFrom } from '../../../test/backup';
import { createParty, createTemporaryDirectory, createTestStore } from '../../../test/core';
import { enableAutomaticBackups, getBackupState, hasUnsavedChanges, runAutomaticBackup } from '.';

const directories = createNodeBackupDirectories();

async function createEnabledStore(directory = createTemporaryDirectory()) {
  const store = await createTestStore();
  await enableAutomaticBackups(store, directories, { uri: directory, name: 'Card' });
  return { store, directory };
}

async function copyPartially(...args) {
  const path = await directories.copyFile(...args);
  truncateSync(path, 4096);
  return path;
}

async function interruptCopy(...args) {
  await copyPartially(...args);
  throw new Error('ENOSPC');
}

test('backs up once a day, and only after a change', async () => {
  const { store, directory } = await createEnabledStore();
  await createParty(store);
  const fileCounts = [];
  for (const elapsedMs of [5_000, DAY_MS, DAY_MS]) {
    store.clock.time += elapsedMs;
    await runAutomaticBackup(store, directories);
    fileCounts.push(readdirSync(directory).length);
  }
  expect(fileCounts).toEqual([1, 2, 2]);
});

test('keeps seven backups, and never deletes another file or the backup of another database', async () => {
  const { directory } = await createEnabledStore();
  writeFileSync(join(directory, 'stock-orders-backup-2020-01-01-000000.db'), '');
  const otherNames = readdirSync(directory);
  const { store } = await createEnabledStore(directory);
  for (let dayIndex = 0; dayIndex < 8; dayIndex++) {
    store.clock.time += DAY_MS;
    await createParty(store);
    await runAutomaticBackup(store, directories);
  }
  const names = readdirSync(directory);
  expect(names).toEqual(expect.arrayContaining(otherNames));
  const days = names
    .filter((name) => !otherNames.includes(name))
    .map((name) => Number(/2026-03-(\d+)/.exec(name)[1]));
  expect(days).toEqual([12, 13, 14, 15, 16, 17, 18]);
});

test.each([
  ['differs', copyPartially],
  ['fails partway', interruptCopy],
])('a copy that %s is deleted and does not count as a backup', async (_, copyFile) => {
  const { store, directory } = await createEnabledStore();
  const expectedNames = readdirSync(directory);
  await createParty(store);
  store.clock.time += DAY_MS;
  await expect(runAutomaticBackup(store, { ...directories, copyFile })).rejects.toMatchObject({
    code: 'backupDirectoryFailed',
  });
  expect(readdirSync(directory)).toEqual(expectedNames);
  expect(hasUnsavedChanges(await store.runQuery(getBackupState))).toBe(true);
});

test('the partial copies that one day leaves behind evict no earlier backup', async () => {
  const { store, directory } = await createEnabledStore();
  const [expectedName] = readdirSync(directory);
  await createParty(store);
  store.clock.time += DAY_MS;
  const failingDirectories = {
    ...directories,
    copyFile: interruptCopy,
    listFiles: () => Promise.reject(new Error('unmounted')),
  };
  for (let attemptIndex = 0; attemptIndex < 7; attemptIndex++) {
    await expect(runAutomaticBackup(store, failingDirectories)).rejects.toThrow('backupDirectoryFailed');
    store.clock.time += 60_000;
  }
  await runAutomaticBackup(store, directories);
  expect(readdirSync(directory)).toContain(expectedName);
});

test('the directory stays with the device across a restore', async () => {
  const { store, directory } = await createEnabledStore();
  const otherStore = await createTestStore();
  const [backup] = await directories.listFiles(directory);
  await restoreFrom(store, backup);
  await restoreFrom(otherStore, backup);
  expect(await store.runQuery(getBackupState)).toMatchObject({
    directoryUri: directory,
    directoryName: 'Card',
  });
  expect(await otherStore.runQuery(getBackupState)).toMatchObject({ directoryUri: null });
});
