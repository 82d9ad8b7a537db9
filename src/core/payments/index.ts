export * from './balances';
export * from './commands';
export * from './deposits';
export { type EntryFilter, filterManualEntries, getDefaultMethod, listEntries } from './entries';
export * from './ledger';
export * from './model';
export * from './order-payments';
export * from './settlement';
export * from './statement';
