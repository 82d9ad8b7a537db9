import {
  type CachedFile,
  type FileCache,
  type FilePicker,
  type Sharing,
  UNKNOWN_MIME_TYPE,
  listChunks,
  sanitizeFileName,
} from '../../src/platform';

export function cacheBlob(name: string, blob: Blob): CachedFile {
  return {
    uri: URL.createObjectURL(blob),
    name: sanitizeFileName(name),
    mimeType: blob.type || UNKNOWN_MIME_TYPE,
    byteCount: blob.size,
  };
}

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Resolves to null when the dialog is cancelled. */
export function openFileDialog(attributes: { accept: string; capture?: string }): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}

export function createBrowserFileCache(): FileCache {
  return {
    async createFile(name, mimeType, content) {
      const parts: Blob[] = [];
      for await (const chunk of listChunks(content)) parts.push(new Blob([chunk as Uint8Array<ArrayBuffer>]));
      return cacheBlob(name, new Blob(parts, { type: mimeType }));
    },
    readBytes: async ({ uri }) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    // The browser releases a page's object URLs when it unloads.
    clearStaleFiles() {},
  };
}

export function createBrowserFilePicker(): FilePicker {
  return {
    async pickFile(kind) {
      const file = await openFileDialog({ accept: kind === 'pdf' ? 'application/pdf' : '' });
      return file && cacheBlob(file.name, file);
    },
  };
}

export function createBrowserSharing(): Sharing {
  return {
    shareFile({ uri, name }) {
      Object.assign(document.createElement('a'), { href: uri, download: name }).click();
      return Promise.resolve();
    },
  };
}
