import type { Generated } from 'kysely';

export interface SampleDataTables {
  /** Has a row while sample data is loaded. */
  sampleData: {
    id: Generated<1>;
    /** The ID of every sample record sorts between these two. */
    firstRecordId: string;
    lastRecordId: string;
    /** The `settings` row before loading. */
    previousSettingsJson: string;
    /** The `settings` row after loading. */
    sampleSettingsJson: string;
    /** The `numberSeries` rows before loading. */
    previousSeriesJson: string;
  };
}

export const SAMPLE_DATA_TABLES_SQL = `
  CREATE TABLE sampleData (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    firstRecordId TEXT NOT NULL,
    lastRecordId TEXT NOT NULL,
    previousSettingsJson TEXT NOT NULL,
    sampleSettingsJson TEXT NOT NULL,
    previousSeriesJson TEXT NOT NULL
  ) STRICT;
`;
