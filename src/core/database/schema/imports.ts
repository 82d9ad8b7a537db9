export interface ImportTables {
  /** The column mappings that the trader chose, one for each set of headers. */
  importMappings: {
    entity: string;
    headerSetKey: string;
    /** Maps each column target to an array of column keys. */
    mappingJson: string;
  };
  /** The edits to a remembered export that an import has applied, so that none is applied twice. */
  appliedExportEdits: {
    exportId: string;
    /** Maps each record ID to its edited values by field. */
    editsJson: string;
  };
}

export const IMPORT_TABLES_SQL = `
  CREATE TABLE importMappings (
    entity TEXT NOT NULL,
    headerSetKey TEXT NOT NULL,
    mappingJson TEXT NOT NULL,
    PRIMARY KEY (entity, headerSetKey)
  ) STRICT;

  CREATE TABLE appliedExportEdits (
    exportId TEXT PRIMARY KEY REFERENCES rememberedExports ON DELETE CASCADE,
    editsJson TEXT NOT NULL
  ) STRICT;
`;
