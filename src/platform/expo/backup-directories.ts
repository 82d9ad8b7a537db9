import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { BackupDirectories, ExternalEntry } from '../../core/ports';
import { presentSystemDialog } from './system-dialog';

/** Returns null on iOS, where access to a picked directory ends when the app restarts. */
export function createExpoBackupDirectories(): BackupDirectories | null {
  if (Platform.OS !== 'android') return null;
  return {
    async pickDirectory() {
      try {
        return toEntry(await presentSystemDialog(() => Directory.pickDirectoryAsync()));
      } catch (error) {
        if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
        throw error;
      }
    },
    listFiles: (directoryUri) => Promise.resolve(listFiles(directoryUri)),
    async copyFile({ uri, name }, directoryUri) {
      // The provider chooses the URI of the copy, and `copy` does not return it.
      const previousUris = new Set(listFiles(directoryUri).map((file) => file.uri));
      await new File(uri).copy(new Directory(directoryUri));
      const copy = listFiles(directoryUri).find((file) => !previousUris.has(file.uri));
      if (!copy) throw new Error(`${name} is missing from ${directoryUri} after copying`);
      return copy.uri;
    },
    calculateDigest: (uri) => new File(uri).digest('SHA-256'),
    deleteFile: (uri) => Promise.resolve(new File(uri).delete()),
  };
}

function listFiles(directoryUri: string): ExternalEntry[] {
  return new Directory(directoryUri)
    .list()
    .filter((entry) => entry instanceof File)
    .map(toEntry);
}

/** A `content://` URI ends in an encoded document ID, such as `primary%3ADocuments%2FShop`. */
function toEntry({ uri }: File | Directory): ExternalEntry {
  return { uri, name: decodeURIComponent(uri).split(/[/:]/).findLast(Boolean) ?? uri };
}
