import type { Instant } from '../../lib';

export interface ExportTables {
  /** What recent re-importable workbooks held, so that an import can tell edited cells from stale ones. */
  rememberedExports: {
    id: string;
    entity: 'products' | 'customers' | 'suppliers' | 'stock';
    createdAt: Instant;
    /** An array of field names. */
    fieldsJson: string;
    /** For each record, an array of its values in the order of `fieldsJson`. */
    rowsJson: string;
  };
}

export const EXPORT_TABLES_SQL = `
  CREATE TABLE rememberedExports (
    id TEXT PRIMARY KEY,
    entity TEXT NOT NULL CHECK (entity IN ('products', 'customers', 'suppliers', 'stock')),
    createdAt INTEGER NOT NULL,
    fieldsJson TEXT NOT NULL,
    rowsJson TEXT NOT NULL
  ) STRICT;
`;
