import type { Instant } from '../lib';
import type { DatabaseFiles } from './database-files';
import type { IdGenerator } from './id-generator';

export type * from './database-files';
export * from './id-generator';
export type * from './sql-connection';

export interface Clock {
  getTime: () => Instant;
}

/** Everything that the core needs from its host. */
export interface CorePorts {
  databaseFiles: DatabaseFiles;
  clock: Clock;
  generateId: IdGenerator;
  calculateSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>;
}
