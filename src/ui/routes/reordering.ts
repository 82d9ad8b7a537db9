export type ReorderingRoutes = { Reorder: undefined };
