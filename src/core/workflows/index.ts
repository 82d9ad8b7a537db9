export { eraseAllData, listTableNames } from './erase-all-data';
export * from './launch';
export * from './overviews';
export * from './product-entry';
export * from './quick-sale';
export * from './sample-data/commands';
export * from './sample-data/queries';
export * from './settlement';
