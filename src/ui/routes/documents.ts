export type DocumentRoutes = Record<never, never>;
