export type CostingRoutes = Record<never, 'costing'>;
