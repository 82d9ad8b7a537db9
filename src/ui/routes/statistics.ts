export type StatisticsRoutes = Record<never, never>;
