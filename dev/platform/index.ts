import { createIdGenerator } from '../../src/core/ports';
import type { Platform } from '../../src/platform';
import { getBrowserLocale } from './locale';
import { createBrowserDatabaseFiles } from './sqlite/database-files';

export function createBrowserPlatform(): Platform {
  return {
    databaseFiles: createBrowserDatabaseFiles(),
    clock: { getTime: Date.now },
    generateId: createIdGenerator((byteCount) => crypto.getRandomValues(new Uint8Array(byteCount))),
    calculateSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
    locale: getBrowserLocale(),
  };
}
