import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Sharing } from '../delivery';
import { getExistingFile } from './file-cache';
import { presentSystemDialog } from './system-dialog';

export function createExpoSharing(): Sharing {
  return {
    shareFile(file) {
      // iOS infers the type from the extension, and appends a second extension where a declared type differs.
      const options = Platform.OS === 'ios' ? {} : { mimeType: file.mimeType };
      return presentSystemDialog(() => shareAsync(getExistingFile(file).uri, options));
    },
  };
}
