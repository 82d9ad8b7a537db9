export { createHeaderKey } from './columns/header-keys';
export { NO_HEADER_ROW } from './columns/header-rows';
export type { ImportTable } from './columns/locate-table';
export {
  type ColumnMapping,
  type ColumnTarget,
  assignColumn,
  findColumnTarget,
  listColumnTargets,
} from './columns/mapping';
export * from './commit';
export { createRejectedRowTable, listUnmappedColumnNames } from './issues';
export type { FieldTexts, ImportIssue } from './model';
export type { PlannedRow } from './planning/model';
export * from './preview';
export { getStockDifference } from './products/commit-products';
export * from './reading/read-spreadsheet';
export { type Spreadsheet, getCellText, getColumnLetter } from './reading/sheet';
