export type ImportTables = Record<never, 'imports'>;

export const IMPORT_TABLES_SQL = '';
