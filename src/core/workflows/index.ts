export * from './erase-all-data';
export * from './launch';
