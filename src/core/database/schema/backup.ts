import type { Generated } from 'kysely';
import type { Instant } from '../../lib';

export interface BackupTables {
  /** Has no row before the first change. */
  backupState: {
    id: Generated<1>;
    /** Counts the commands, so that no change is missed when the clock is set back. */
    revision: Generated<number>;
    firstChangeAt: Instant | null;
    lastChangeAt: Instant | null;
    /** When the newest backup that is known to be stored was made. In a backup file, its own date. */
    lastBackupAt: Instant | null;
    lastBackupRevision: Generated<number>;
    /** The directory for automatic backups, which belongs to the device and not to a backup. */
    directoryUri: string | null;
    directoryName: string | null;
  };
}

export const BACKUP_TABLES_SQL = `
  CREATE TABLE backupState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    revision INTEGER NOT NULL DEFAULT 0,
    firstChangeAt INTEGER,
    lastChangeAt INTEGER,
    lastBackupAt INTEGER,
    lastBackupRevision INTEGER NOT NULL DEFAULT 0,
    directoryUri TEXT,
    directoryName TEXT
  ) STRICT;
`;
