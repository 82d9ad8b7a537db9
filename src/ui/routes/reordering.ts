export type ReorderingRoutes = Record<never, 'reordering'>;
