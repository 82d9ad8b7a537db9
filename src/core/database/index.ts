export * from './bulk-reads';
export * from './bulk-writes';
export * from './expressions';
export * from './files';
export * from './migrations';
export * from './pagination';
export * from './reads';
export type { Database, NewTableRow, TableName, TableRow, Tables } from './schema';
export * from './store';
