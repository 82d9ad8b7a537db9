export * from './commands';
export * from './model';
export { type OpenQuantities, getOpenQuantities } from './open-quantities';
export * from './suggestions';
export { findLastSupplier } from './suppliers';
