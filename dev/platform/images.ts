import { AppError } from '../../src/core/lib';
import { type Camera, IMAGE_FILE_NAMES, type ImageEncoder, type ImagePicker } from '../../src/platform';
import { cacheBlob, openFileDialog } from './files';

const RECOVERY_STORAGE_KEY = 'imagePickerRecovery';

/** Reloading the page while the file dialog is open stands in for Android ending the app. */
export function createBrowserImagePicker(camera: Camera): ImagePicker {
  return {
    async pickImage(source, recoveryState) {
      if (source === 'camera' && !(await camera.requestPermission())) throw new AppError('cameraDenied', {});
      sessionStorage.setItem(RECOVERY_STORAGE_KEY, recoveryState);
      const file = await openFileDialog({
        accept: 'image/*',
        ...(source === 'camera' && { capture: 'environment' }),
      });
      sessionStorage.removeItem(RECOVERY_STORAGE_KEY);
      return file && cacheBlob(file.name, file);
    },
    takeInterruptedPick() {
      const recoveryState = sessionStorage.getItem(RECOVERY_STORAGE_KEY);
      sessionStorage.removeItem(RECOVERY_STORAGE_KEY);
      return Promise.resolve(recoveryState ? { recoveryState, file: null } : null);
    },
  };
}

export function createBrowserImageEncoder(): ImageEncoder {
  return {
    async encodeImage({ uri }, { mimeType, maxSize, quality }) {
      const image = Object.assign(new Image(), { src: uri });
      await image.decode().catch(() => Promise.reject(new AppError('imageInvalid', {})));
      const scale = Math.min(1, maxSize / Math.max(image.width, image.height));
      const canvas = new OffscreenCanvas(
        Math.round(image.width * scale) || 1,
        Math.round(image.height * scale) || 1,
      );
      const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
      context.fillStyle = mimeType === 'image/jpeg' ? 'white' : 'transparent';
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, canvas.width, canvas.height);
      return cacheBlob(IMAGE_FILE_NAMES[mimeType], await canvas.convertToBlob({ type: mimeType, quality }));
    },
  };
}
