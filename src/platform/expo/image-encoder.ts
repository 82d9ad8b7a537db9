import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { ImageEncoding } from '../../core/attachments';
import { AppError } from '../../core/lib';
import type { CachedFile } from '../files';
import { IMAGE_FILE_NAMES, type ImageEncoder } from '../images';
import { moveIntoCache } from './file-cache';
import { flattenPng } from './flatten-png';

const SAVE_FORMATS = { 'image/jpeg': SaveFormat.JPEG, 'image/png': SaveFormat.PNG };
const OPAQUE_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

export function createExpoImageEncoder(): ImageEncoder {
  return {
    async encodeImage(file, encoding) {
      // Android's JPEG encoder turns transparent pixels black, and the module has no background option.
      const needsFlattening =
        Platform.OS === 'android' &&
        encoding.mimeType === 'image/jpeg' &&
        !OPAQUE_MIME_TYPES.includes(file.mimeType);
      return saveImage(needsFlattening ? await flattenImage(file, encoding.maxSize) : file, encoding);
    },
  };
}

async function saveImage(
  { uri }: CachedFile,
  { mimeType, maxSize, quality = 1 }: ImageEncoding,
): Promise<CachedFile> {
  // The bounds apply while decoding, so the full-size bitmap is never in memory.
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxSize, maxHeight: maxSize });
  try {
    const image = await context.renderAsync().catch((): never => {
      throw new AppError('imageInvalid', {});
    });
    const result = await image
      .saveAsync({ format: SAVE_FORMATS[mimeType], compress: quality })
      .finally(() => image.release());
    return await moveIntoCache(result.uri, IMAGE_FILE_NAMES[mimeType], mimeType);
  } finally {
    context.release();
  }
}

async function flattenImage(source: CachedFile, maxSize: number): Promise<CachedFile> {
  const png = await saveImage(source, { mimeType: 'image/png', maxSize });
  const file = new File(png.uri);
  await file.write(await flattenPng(await file.bytes()));
  return { ...png, byteCount: file.size };
}
