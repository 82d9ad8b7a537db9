export { getAverageCost } from './accounts';
export * from './commands';
export { toUnitCost } from './costing';
export * from './ledger';
export * from './model';
export * from './queries';
