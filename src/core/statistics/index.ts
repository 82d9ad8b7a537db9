export * from './comparison';
export * from './dashboard';
export * from './model';
export * from './periods';
export * from './rankings';
export * from './report';
export * from './report-table';
export type * from './table-model';
export * from './tax-summary';
