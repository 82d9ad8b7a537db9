import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, relative } from 'node:path';
import Sqlite from 'better-sqlite3';

/** Contains a space, so that a URI used as a path fails. */
export const rootDirectory = fs.mkdtempSync(join(tmpdir(), 'stock orders-'));

const DOCUMENT_URI_PREFIX = 'content://com.android.externalstorage.documents/tree/primary%3A/document/';

function toPath(uri) {
  if (uri.startsWith('file://')) return decodeURI(uri.slice('file://'.length));
  return join(
    rootDirectory,
    decodeURIComponent(uri.slice(DOCUMENT_URI_PREFIX.length)).replace('primary:', ''),
  );
}

export function toContentUri(path) {
  return DOCUMENT_URI_PREFIX + encodeURIComponent(`primary:${relative(rootDirectory, path)}`);
}

class Entry {
  constructor(base, ...names) {
    this.uri = [base.uri ?? base, ...names.map(encodeURIComponent)].join('/');
    this.name = basename(this.uri);
    this.path = toPath(this.uri);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

/** Lacks `bytes`, `text` and `slice`, which load a whole file, and `rename`, which is not always atomic. */
class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  copy(destination) {
    const path = destination instanceof File ? destination.path : join(destination.path, basename(this.path));
    return fs.promises.copyFile(this.path, path, fs.constants.COPYFILE_EXCL);
  }
  async move(destination) {
    await fs.promises.link(this.path, destination.path);
    this.delete();
  }
  async digest(algorithm) {
    return createHash(algorithm).update(fs.readFileSync(this.path)).digest('hex');
  }
  open() {
    const descriptor = fs.openSync(this.path);
    return {
      async readBytes(byteCount) {
        const bytes = new Uint8Array(byteCount);
        return bytes.subarray(0, fs.readSync(descriptor, bytes));
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();
  create() {
    fs.mkdirSync(this.path, { recursive: true });
  }
  list() {
    return fs
      .readdirSync(this.path)
      .map((name) =>
        this.uri.startsWith('file://') ? new File(this, name) : new File(toContentUri(join(this.path, name))),
      );
  }
}

/** The parts of expo-file-system that backups use, on real files that SQLite can open. */
export const fakeFileSystem = {
  File,
  Directory,
  FileMode: { ReadOnly: 'r' },
  Paths: {
    document: new Directory(`file://${encodeURI(rootDirectory)}`, 'Documents'),
    cache: new Directory(`file://${encodeURI(rootDirectory)}`, 'Caches'),
    availableDiskSpace: 1e10,
  },
};

/** expo-sqlite with the phone's defaults. Without `useNewConnection`, callers would share a connection. */
export const fakeSqlite = {
  defaultDatabaseDirectory: join(rootDirectory, 'Documents/SQLite'),
  async openDatabaseAsync(fileName, options) {
    expect(options).toEqual({ useNewConnection: true });
    fs.mkdirSync(fakeSqlite.defaultDatabaseDirectory, { recursive: true });
    const database = new Sqlite(join(fakeSqlite.defaultDatabaseDirectory, fileName), { timeout: 0 });
    database.pragma('foreign_keys = OFF');
    return {
      async getAllAsync(sql, parameters) {
        const statement = database.prepare(sql).bind(parameters);
        if (statement.reader) return statement.all();
        statement.run();
        return [];
      },
      execAsync: async (sql) => void database.exec(sql),
      isInTransactionAsync: async () => database.inTransaction,
      closeAsync: async () => void database.close(),
    };
  },
};
