import { createBackup, createRestorePoint, restoreBackup, validateBackup } from '../../../src/core/backup';
import { saveCategory } from '../../../src/core/products';
import { issueDocumentNumber } from '../../../src/core/settings';

export const scenarios = {
  createBackup: (store) => () => createBackup(store),
  createRestorePoint: (store) => () => createRestorePoint(store, 'import'),
  async restoreBackup(store) {
    const backup = await createBackup(store);
    await store.runCommand(saveCategory, { name: 'Added after the backup' });
    await store.runCommand(issueDocumentNumber, 'sale');
    return async () => restoreBackup(store, await validateBackup(store.ports, backup));
  },
};
