export type SpreadsheetRoutes = Record<never, never>;
