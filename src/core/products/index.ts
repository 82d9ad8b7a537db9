export * from './barcodes';
export * from './categories';
export * from './commands';
export * from './in-store-barcodes';
export * from './model';
export * from './packs';
export * from './prices';
export * from './queries';
