export type ScannerRoutes = Record<never, never>;
export type ScannerRouteResults = Record<never, never>;
