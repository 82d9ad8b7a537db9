export * from './commands';
export * from './model';
export { getOpenQuantities } from './open-quantities';
export * from './suggestions';
export { findLastSupplier } from './suppliers';
