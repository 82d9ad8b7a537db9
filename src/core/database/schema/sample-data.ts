export type SampleDataTables = Record<never, 'sample-data'>;

export const SAMPLE_DATA_TABLES_SQL = '';
