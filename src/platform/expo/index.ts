import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import type { Platform } from '..';
import { createIdGenerator } from '../../core/ports';
import { createExpoBackupDirectories } from './backup-directories';
import { createExpoCamera } from './camera';
import { createExpoContacts } from './contacts';
import { createExpoDatabaseFiles } from './database-files';
import { createExpoFileCache } from './file-cache';
import { createExpoFilePicker } from './file-picker';
import { createExpoImageEncoder } from './image-encoder';
import { createExpoImagePicker } from './image-picker';
import { playExpoHaptic } from './haptics';
import { getExpoLocale } from './locale';
import { createExpoMail } from './mail';
import { createExpoPrinter } from './printer';
import { createExpoSharing } from './sharing';

/** Call before the first render, which would otherwise hide the splash screen while the database is still opening. */
export function createExpoPlatform(): Platform {
  void SplashScreen.preventAutoHideAsync();
  return {
    databaseFiles: createExpoDatabaseFiles(),
    clock: { getTime: Date.now },
    generateId: createIdGenerator((byteCount) => getRandomValues(new Uint8Array(byteCount))),
    calculateSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
    locale: getExpoLocale(),
    fileCache: createExpoFileCache(),
    filePicker: createExpoFilePicker(),
    backupDirectories: createExpoBackupDirectories(),
    sharing: createExpoSharing(),
    mail: createExpoMail(),
    contacts: createExpoContacts(),
    imagePicker: createExpoImagePicker(),
    imageEncoder: createExpoImageEncoder(),
    printer: createExpoPrinter(),
    camera: createExpoCamera(),
    playHaptic: playExpoHaptic,
    hideSplashScreen: SplashScreen.hide,
  };
}
