import { createHash } from 'node:crypto';
import { copyFile, readFile, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { BackupDirectories } from '../../src/core/ports';

/** A URI is a plain path here, and there is no picker. */
export function createNodeBackupDirectories(): BackupDirectories {
  return {
    pickDirectory: () => Promise.resolve(null),
    listFiles: async (directory) =>
      (await readdir(directory)).map((name) => ({ name, uri: join(directory, name) })),
    async copyFile({ uri, name }, directory) {
      await copyFile(uri, join(directory, name));
      return join(directory, name);
    },
    calculateDigest: async (path) =>
      createHash('sha256')
        .update(await readFile(path))
        .digest('hex'),
    deleteFile: (path) => rm(path),
  };
}
