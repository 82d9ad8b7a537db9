import { poolPromise, reserveSpareFiles } from './pool';

const MIN_PAGE_SIZE = 512;

/** The pool reveals a size only by reading the whole file, so sizes are cached. The core measures only finished files. */
const byteCountsByPath = new Map<string, number>();

export async function listFileNames(): Promise<string[]> {
  return (await poolPromise).getFileNames().map((path) => path.slice(1));
}

export async function getByteCount(path: string): Promise<number> {
  const byteCount = byteCountsByPath.get(path) ?? (await poolPromise).exportFile(path).length;
  byteCountsByPath.set(path, byteCount);
  return byteCount;
}

/** The pool has no rename, but it names an imported file only once that is complete. */
export async function renameFile(path: string, newPath: string): Promise<void> {
  await reserveSpareFiles();
  const pool = await poolPromise;
  await pool.importDb(newPath, pool.exportFile(path));
  await deleteFile(path);
}

export async function deleteFile(path: string): Promise<void> {
  (await poolPromise).unlink(path);
  byteCountsByPath.delete(path);
}

export async function readFile(path: string): Promise<Blob> {
  return new Blob([(await poolPromise).exportFile(path) as Uint8Array<ArrayBuffer>]);
}

export async function writeFile(path: string, blob: Blob): Promise<void> {
  await reserveSpareFiles();
  // SQLite ignores trailing bytes, but the pool refuses them.
  const bytes = await blob.slice(0, blob.size - (blob.size % MIN_PAGE_SIZE)).arrayBuffer();
  await (await poolPromise).importDb(path, bytes);
}
