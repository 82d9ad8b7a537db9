import { File, Paths } from 'expo-file-system';
import {
  type ImagePickerOptions,
  type ImagePickerResult,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { AppError } from '../../core/lib';
import { type CachedFile, UNKNOWN_MIME_TYPE } from '../files';
import type { ImagePicker } from '../images';
import { moveIntoCache } from './file-cache';
import { presentSystemDialog } from './system-dialog';

const RECOVERY_FILE_NAME = 'image-picker-recovery.json';
/** Full quality, because the image is encoded again after it is downscaled. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

export function createExpoImagePicker(): ImagePicker {
  return {
    pickImage: (source, recoveryState) =>
      presentSystemDialog(async () => {
        const recoveryFile = new File(Paths.cache, RECOVERY_FILE_NAME);
        await recoveryFile.write(recoveryState);
        try {
          // The library's picker needs no permission.
          return await cacheResult(
            await (source === 'camera' ? capturePhoto() : launchImageLibraryAsync(PICKER_OPTIONS)),
          );
        } finally {
          if (recoveryFile.exists) recoveryFile.delete();
        }
      }),
    async takeInterruptedPick() {
      const recoveryFile = new File(Paths.cache, RECOVERY_FILE_NAME);
      if (!recoveryFile.exists) return null;
      const recoveryState = recoveryFile.textSync();
      recoveryFile.delete();
      const file = await getPendingResultAsync()
        .then((result) => (result && 'assets' in result ? cacheResult(result) : null))
        .catch(() => null);
      return { recoveryState, file };
    },
  };
}

async function capturePhoto(): Promise<ImagePickerResult> {
  if (!(await requestCameraPermissionsAsync()).granted) throw new AppError('cameraDenied', {});
  return launchCameraAsync(PICKER_OPTIONS).catch((error: Error & { code?: string }) => {
    // Below Android 10, capture itself also asks for WRITE_EXTERNAL_STORAGE.
    throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? new AppError('cameraDenied', {}) : error;
  });
}

async function cacheResult({ assets }: ImagePickerResult): Promise<CachedFile | null> {
  const asset = assets?.[0];
  return asset
    ? moveIntoCache(asset.uri, Paths.basename(asset.uri), asset.mimeType ?? UNKNOWN_MIME_TYPE)
    : null;
}
