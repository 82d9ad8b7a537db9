import { cpSync, mkdirSync, mkdtempSync, rmSync, statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { createNodePorts } from '../../scripts/node-ports';
import { createNodeBackupDirectories } from '../../scripts/node-ports/backup-directories';
import { interceptSql } from '../../scripts/node-ports/intercept-sql';
import { createTemporaryDirectory } from '../../scripts/run-script';
import { createBackup } from '../../src/core/backup';
import { listGenerations, runOnFile } from '../../src/core/database';
import { openStore } from '../../src/core/workflows';
import { createFixtureRecords } from '../consistency/picker';
import { assertInvariants, readState } from '../consistency/state';

const START_TIME = new Date('2026-03-01T12:00').getTime();
const FILE_METHOD_NAMES = ['openConnection', 'renameFile', 'deleteFile', 'importFile', 'exportFile'];

/**
 * Opens a store whose time and IDs depend only on the argument of `startStep`, so that equal steps give equal rows.
 * `setFault` takes a function that from then on handles each SQL call and file operation, or null.
 */
export async function openDeterministicStore(directory) {
  let stepIndex = 0;
  let idCount = 0;
  let fault = null;
  const handleCall = async (call) => (fault ? fault(call) : call.execute());
  const ports = {
    ...interceptSql(createNodePorts(directory), handleCall),
    clock: { getTime: () => START_TIME + stepIndex },
    generateId: () => [stepIndex, idCount++].map((part) => String(part).padStart(8, '0')).join('-'),
  };
  for (const methodName of FILE_METHOD_NAMES) {
    const method = ports.databaseFiles[methodName];
    ports.databaseFiles[methodName] = (...args) => handleCall({ execute: () => method(...args) });
  }
  return Object.assign(await openStore(ports, { currencyCode: 'EUR', regionCode: 'IE' }), {
    directory,
    backupDirectories: interceptBackupDirectories(handleCall),
    startStep(index) {
      stepIndex = index;
      idCount = 0;
    },
    setFault(handler) {
      fault = handler;
    },
  });
}

/** Passes each operation to `handleCall`. A copy that fails leaves half of the file, as on a full memory card. */
function interceptBackupDirectories(handleCall) {
  const { listFiles, copyFile, calculateDigest, deleteFile } = createNodeBackupDirectories();
  return {
    listFiles: (uri) => handleCall({ execute: () => listFiles(uri) }),
    async copyFile(file, directoryUri) {
      const uri = await copyFile(file, directoryUri);
      return handleCall({ execute: () => uri }).catch((error) => {
        truncateSync(uri, statSync(uri).size / 2);
        throw error;
      });
    },
    calculateDigest: (uri) => handleCall({ execute: () => calculateDigest(uri) }),
    deleteFile: (uri) => handleCall({ execute: () => deleteFile(uri) }),
  };
}

/** Returns the directory of a closed database with records of every kind, and a backup of it. */
export async function createFixture() {
  const directory = join(createTemporaryDirectory(), 'fixture');
  mkdirSync(directory);
  const store = await openDeterministicStore(directory);
  await createFixtureRecords(store);
  const backup = await createBackup(store);
  await store.close();
  return { directory, backup };
}

export function copyFixture(fixture) {
  const directory = mkdtempSync(`${fixture.directory}-copy-`);
  cpSync(fixture.directory, directory, { recursive: true });
  return directory;
}

export async function runOnFixtureCopy(fixture, task) {
  const store = await openDeterministicStore(copyFixture(fixture));
  try {
    return await task(store);
  } finally {
    store.setFault(null);
    await store.close();
    rmSync(store.directory, { recursive: true });
  }
}

/** Returns the state that the next launch would find, after checking its invariants. */
export async function readCommittedState(directory) {
  const { databaseFiles } = createNodePorts(directory);
  return runOnFile(
    databaseFiles,
    (await listGenerations(databaseFiles)).currentFileName,
    async (database) => {
      await assertInvariants(database);
      return readState(database);
    },
  );
}
