export type StockCountRoutes = { StockCount: undefined; StockCountReview: undefined };
