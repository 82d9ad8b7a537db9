export * from './business-document';
export * from './catalogue-document';
export * from './catalogue-queries';
export * from './labels';
export * from './model';
export * from './order-document';
export * from './statement-document';
export { type TableColumn, createFigureColumn } from './table';
