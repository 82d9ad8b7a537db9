import assert from 'node:assert/strict';
import { copyFileSync, mkdtempSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  createBackup,
  createRestorePoint,
  enableAutomaticBackups,
  getBackupState,
  hasUnsavedChanges,
  recoverFromBackup,
  restoreBackup,
  runAutomaticBackup,
  validateBackup,
} from '../../../src/core/backup';
import { saveCategory } from '../../../src/core/products';
import { issueDocumentNumber, updateSettings } from '../../../src/core/settings';

const DAY_MS = 24 * 60 * 60 * 1000;

export const scenarios = {
  async runAutomaticBackup(store) {
    const { backupDirectories, ports } = store;
    const directory = mkdtempSync(join(store.directory, 'backups-'));
    await enableAutomaticBackups(store, backupDirectories, { uri: directory, name: 'Card' });
    const [firstName] = readdirSync(directory);
    // With seven backups, the next one evicts the oldest.
    for (const day of [1, 2, 3, 4, 5, 6])
      copyFileSync(
        join(directory, firstName),
        join(directory, firstName.replace('2026-03-01', `2026-02-0${day}`)),
      );
    const previousNames = readdirSync(directory).sort();
    store.startStep(DAY_MS);
    await store.runCommand(updateSettings, { companyName: 'Renamed after the backup' });

    async function assertOutcome(error) {
      const names = readdirSync(directory).sort();
      const newName = names.find((name) => !previousNames.includes(name));
      if (newName) {
        const backup = await validateBackup(ports, { uri: join(directory, newName) });
        assert.equal(backup.companyName, 'Renamed after the backup');
      }
      const isConfirmed = !hasUnsavedChanges(await store.runQuery(getBackupState));
      assert.ok(isConfirmed ? newName : error, `isConfirmed is ${isConfirmed} with the new file ${newName}`);
      assert.deepEqual(
        names.filter((name) => name !== newName),
        previousNames.slice(error ? 0 : 1),
      );
    }

    return Object.assign(() => runAutomaticBackup(store, backupDirectories), { assertOutcome });
  },
  createBackup: (store) => () => createBackup(store),
  createRestorePoint: (store) => () => createRestorePoint(store, 'import'),
  async recoverFromBackup(store) {
    const backup = await validateBackup(store.ports, await createBackup(store));
    await store.runCommand(saveCategory, { name: 'Added after the backup' });
    return () => store.runExclusive((ports) => recoverFromBackup(ports, backup));
  },
  async restoreBackup(store) {
    const backup = await createBackup(store);
    await store.runCommand(saveCategory, { name: 'Added after the backup' });
    await store.runCommand(issueDocumentNumber, 'sale');
    return async () => restoreBackup(store, await validateBackup(store.ports, backup));
  },
};
