import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { AppError } from '../../core/lib';
import { type CachedFile, type FileCache, type FileContent, listChunks, sanitizeFileName } from '../files';

const ROOT_DIRECTORY_NAME = 'files';
const LAUNCH_DIRECTORY_NAME = String(Date.now());

/** Returns a file that does not exist yet, in a new directory that the next launch removes. */
export function createDestinationFile(name: string): File {
  const directory = new Directory(Paths.cache, ROOT_DIRECTORY_NAME, LAUNCH_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, sanitizeFileName(name));
}

function toCachedFile(file: File, mimeType: string): CachedFile {
  return { uri: file.uri, name: file.name, mimeType, byteCount: file.size };
}

/** Takes over the file that another module wrote at `uri`, and renames it to `name`. */
export async function moveIntoCache(uri: string, name: string, mimeType: string): Promise<CachedFile> {
  const destination = createDestinationFile(name);
  await new File(uri).move(destination);
  return toCachedFile(destination, mimeType);
}

/** The system may purge the cache at any time, and Android's mail composer does not check its attachments. */
export function getExistingFile({ uri }: CachedFile): File {
  const file = new File(uri);
  if (!file.exists) throw new AppError('fileMissing', {});
  return file;
}

export function createExpoFileCache(): FileCache {
  return {
    async createFile(name, mimeType, content) {
      const file = createDestinationFile(name);
      file.create();
      try {
        await writeContent(file, content);
      } catch (error) {
        file.delete();
        throw error;
      }
      return toCachedFile(file, mimeType);
    },
    readBytes: async (file) => getExistingFile(file).bytes(),
    clearStaleFiles() {
      const rootDirectory = new Directory(Paths.cache, ROOT_DIRECTORY_NAME);
      if (!rootDirectory.exists) return;
      for (const entry of rootDirectory.list()) if (entry.name !== LAUNCH_DIRECTORY_NAME) entry.delete();
    },
  };
}

/** On iOS a handle reports a full disk as an error, where `File.write` with `append` raises a native exception. */
async function writeContent(file: File, content: FileContent): Promise<void> {
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const chunk of listChunks(content)) await handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
}
