export type CostingRoutes = {
  StockValue: { categoryId?: string };
  Margins: undefined;
};
