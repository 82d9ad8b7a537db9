import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createNodePorts } from '../../../scripts/node-ports';
import { dumpTables, restoreFrom } from '../../../test/backup';
import { createParty } from '../../../test/core';
import { rootDirectory, toContentUri } from '../../../test/fake-expo-storage';
import { createBackup, enableAutomaticBackups, getBackupState, listRestorePoints } from '../../core/backup';
import { updateSettings } from '../../core/settings';
import { openStore } from '../../core/workflows';
import { createExpoBackupDirectories } from './backup-directories';
import { createExpoDatabaseFiles } from './database-files';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/fake-expo-storage').fakeFileSystem);
jest.mock('expo-sqlite', () => jest.requireActual('../../../test/fake-expo-storage').fakeSqlite);

let store;

beforeEach(async () => {
  store = await openStore(
    { ...createNodePorts(rootDirectory), databaseFiles: createExpoDatabaseFiles() },
    {},
  );
});

afterEach(async () => {
  await store.close();
  rmSync(rootDirectory, { recursive: true });
  jest.restoreAllMocks();
});

function createDirectoriesOn(system) {
  jest.replaceProperty(Platform, 'OS', system);
  return createExpoBackupDirectories();
}

test('a backup holds the commits in the log, lands in the cache, and restores', async () => {
  const logo = { fileName: 'logo.png', mimeType: 'image/png', thumbnail: null, content: Uint8Array.of(1, 2) };
  await store.runCommand(updateSettings, { companyName: 'Harbour Goods', logo });
  const expectedTables = await dumpTables(store);
  const backup = await createBackup(store);
  expect(backup.uri.startsWith(Paths.cache.uri)).toBe(true);
  expect(new File(backup.uri)).toMatchObject({ name: backup.name, size: backup.byteCount });

  await createParty(store);
  await restoreFrom(store, backup);
  expect(await dumpTables(store)).toEqual(expectedTables);
  await restoreFrom(store, (await listRestorePoints(store.ports))[0]);
  expect((await dumpTables(store)).parties).toHaveLength(1);
});

test('an empty file is refused, although SQLite finds it intact', async () => {
  writeFileSync(join(rootDirectory, 'Documents/empty.db'), '');
  await expect(restoreFrom(store, new File(Paths.document, 'empty.db'))).rejects.toMatchObject({
    code: 'backupEmpty',
  });
});

test('iOS has no automatic backups', () => {
  expect(createDirectoriesOn('ios')).toBeNull();
});

test('cancelling the Android directory picker is not an error', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(
    Object.assign(new Error('cancelled'), { code: 'ERR_PICKER_CANCELLED' }),
  );
  expect(await createDirectoriesOn('android').pickDirectory()).toBeNull();
});

test('an automatic backup reaches a content:// directory, whose names come from document IDs', async () => {
  const directories = createDirectoriesOn('android');
  const path = join(rootDirectory, 'Shop/My backups');
  mkdirSync(path, { recursive: true });
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory(`${toContentUri(path)}/`));
  const directory = await directories.pickDirectory();
  await enableAutomaticBackups(store, directories, directory);
  expect(await store.runQuery(getBackupState)).toMatchObject({ directoryName: 'My backups' });
  expect(readdirSync(path)).toEqual([expect.stringMatching(/^stock-orders-auto-.*\.db$/)]);
  expect(await directories.listFiles(directory.uri)).toMatchObject([{ name: readdirSync(path)[0] }]);
});
