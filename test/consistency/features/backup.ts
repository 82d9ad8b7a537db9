import {
  createBackup,
  createRestorePoint,
  recoverFromBackup,
  restoreBackup,
  validateBackup,
} from '../../../src/core/backup';
import { saveCategory } from '../../../src/core/products';
import { issueDocumentNumber } from '../../../src/core/settings';

export const scenarios = {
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
