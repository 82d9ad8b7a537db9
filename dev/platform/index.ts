import { createIdGenerator } from '../../src/core/ports';
import type { Platform } from '../../src/platform';
import { createBrowserBackupDirectories } from './backup-directories';
import { createBrowserCamera } from './camera';
import { createBrowserContacts } from './contacts';
import { createBrowserFileCache, createBrowserFilePicker, createBrowserSharing } from './files';
import { createBrowserImageEncoder, createBrowserImagePicker } from './images';
import { getBrowserLocale } from './locale';
import { createBrowserMail } from './mail';
import { createBrowserPrinter } from './printer';
import { createBrowserDatabaseFiles } from './sqlite/database-files';

export function createBrowserPlatform(): Platform {
  const camera = createBrowserCamera();
  return {
    databaseFiles: createBrowserDatabaseFiles(),
    clock: { getTime: Date.now },
    generateId: createIdGenerator((byteCount) => crypto.getRandomValues(new Uint8Array(byteCount))),
    calculateSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
    locale: getBrowserLocale(),
    fileCache: createBrowserFileCache(),
    filePicker: createBrowserFilePicker(),
    backupDirectories: createBrowserBackupDirectories(),
    sharing: createBrowserSharing(),
    mail: createBrowserMail(),
    contacts: createBrowserContacts(),
    imagePicker: createBrowserImagePicker(camera),
    imageEncoder: createBrowserImageEncoder(),
    printer: createBrowserPrinter(),
    camera,
    playHaptic: () => undefined,
    hideSplashScreen: () => undefined,
  };
}
