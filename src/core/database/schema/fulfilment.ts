export type FulfilmentTables = Record<never, 'fulfilment'>;

export const FULFILMENT_TABLES_SQL = '';
