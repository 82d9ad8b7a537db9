export * from './csv-writer';
export * from './entities';
export * from './export';
export * from './import';
export * from './remembered-exports';
export * from './sheetjs';
export * from './table';
export * from './workbook-writer';
