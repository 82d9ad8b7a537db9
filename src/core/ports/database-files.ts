import type { SqlConnection } from './sql-connection';

/** The app's private directory of SQLite files. A `uri` identifies a file outside that directory. */
export interface DatabaseFiles {
  /** Opens a new connection to `fileName`, beside any other, and creates the file if it is missing. */
  openConnection: (fileName: string) => Promise<SqlConnection>;
  /** Returns the path that `VACUUM INTO` and `ATTACH` accept for `fileName`. */
  getPath: (fileName: string) => string;
  /** Lists every file, journals included. */
  listFileNames: () => Promise<string[]>;
  getByteCount: (fileName: string) => Promise<number>;
  /** `newFileName`, which must be unused, appears complete or not at all. */
  renameFile: (fileName: string, newFileName: string) => Promise<void>;
  deleteFile: (fileName: string) => Promise<void>;
  getFreeByteCount: () => Promise<number>;
  /** Returns the size of the file at `uri` and up to `headerByteCount` of its first bytes. */
  inspectFile: (uri: string, headerByteCount: number) => Promise<{ byteCount: number; header: Uint8Array }>;
  /** Copies the file at `uri` to `fileName`. */
  importFile: (uri: string, fileName: string) => Promise<void>;
  /** Moves `fileName` to a temporary file named `exportName` that can be shared, and returns its URI. */
  exportFile: (fileName: string, exportName: string) => Promise<string>;
}

/** Directories that the trader chooses and that stay writable on later launches. */
export interface BackupDirectories {
  /** Resolves to null if the trader cancels. */
  pickDirectory: () => Promise<ExternalEntry | null>;
  listFiles: (directoryUri: string) => Promise<ExternalEntry[]>;
  /** Copies `file` into the directory under its own name, and returns the URI of the copy. */
  copyFile: (file: ExternalEntry, directoryUri: string) => Promise<string>;
  calculateDigest: (uri: string) => Promise<string>;
  deleteFile: (uri: string) => Promise<void>;
}

export interface ExternalEntry {
  uri: string;
  name: string;
}
