export type StockCountTables = Record<never, 'stock-count'>;

export const STOCK_COUNT_TABLES_SQL = '';
