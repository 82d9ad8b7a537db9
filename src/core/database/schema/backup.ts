export type BackupTables = Record<never, 'backup'>;

export const BACKUP_TABLES_SQL = '';
