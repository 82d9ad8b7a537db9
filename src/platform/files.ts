import { removeBidiControls } from '../core/lib';

/** A file in the app's cache, whose content stays outside JavaScript memory. It lasts until the next launch. */
export interface CachedFile {
  uri: string;
  name: string;
  mimeType: string;
  byteCount: number;
}

export type FileContent = Uint8Array | AsyncIterable<Uint8Array>;

export interface FileCache {
  /** Appends the chunks of `content` as they come. `name` may hold any user text. */
  createFile: (name: string, mimeType: string, content: FileContent) => Promise<CachedFile>;
  readBytes: (file: CachedFile) => Promise<Uint8Array<ArrayBuffer>>;
  /** Removes the files of earlier launches. Those of this launch may still be read by another app. */
  clearStaleFiles: () => void;
}

export interface FilePicker {
  /** Resolves to null when cancelled. `kind` only filters the dialog, so the caller validates the content. */
  pickFile: (kind: 'any' | 'pdf') => Promise<CachedFile | null>;
}

export const UNKNOWN_MIME_TYPE = 'application/octet-stream';

/** A UTF-16 unit takes at most 3 bytes, so stem and extension stay within a file system's 255. */
const MAX_STEM_LENGTH = 78;
const EXTENSION_PATTERN = /\.[\w-]{1,20}$/;
const UNSAFE_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N} ._()&+,'’–-]+/gu;

/** Returns `text` without the characters that a file system, a URI or a mail header gives a meaning. */
export function sanitizeFileName(text: string): string {
  const name = removeBidiControls(text);
  const extension = EXTENSION_PATTERN.exec(name)?.[0] ?? '';
  const stem = name
    .slice(0, Math.min(name.length - extension.length, MAX_STEM_LENGTH))
    .replace(/\s+/g, ' ')
    .replace(UNSAFE_CHARACTERS_PATTERN, '-')
    .replace(/^[ .-]+|[ .-]+$/g, '');
  return `${stem || 'file'}${extension}`;
}

export function listChunks(content: FileContent): Iterable<Uint8Array> | AsyncIterable<Uint8Array> {
  return ArrayBuffer.isView(content) ? [content] : content;
}
