import type { ImageEncoding } from '../core/attachments';
import type { CachedFile } from './files';

export type ImageSource = 'library' | 'camera';

export interface InterruptedPick {
  recoveryState: string;
  /** Null where the system did not keep the result. */
  file: CachedFile | null;
}

export interface ImagePicker {
  /**
   * Resolves to null when cancelled, and throws `cameraDenied`. Android can end the app while the picker is
   * open, so `recoveryState` is on disk for that time.
   */
  pickImage: (source: ImageSource, recoveryState: string) => Promise<CachedFile | null>;
  /** Returns, once, the pick during which the previous launch ended. */
  takeInterruptedPick: () => Promise<InterruptedPick | null>;
}

export interface ImageEncoder {
  /**
   * Returns an upright copy without metadata, never enlarged. In JPEG, transparent areas become white.
   * Throws `imageInvalid` where `file` cannot be decoded.
   */
  encodeImage: (file: CachedFile, encoding: ImageEncoding) => Promise<CachedFile>;
}

export const IMAGE_FILE_NAMES = { 'image/jpeg': 'image.jpg', 'image/png': 'image.png' };
