export * from './entity-export';
export { countEntityRecords } from './entity-queries';
export * from './movement-source';
export * from './order-sources';
export { type TableSource, exportCsv, exportWorkbook, toTableSource } from './table-source';
