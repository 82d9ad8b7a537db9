export type ExportTables = Record<never, 'exports'>;

export const EXPORT_TABLES_SQL = '';
