export type StockCountRoutes = Record<never, 'stock-count'>;
