export * from './commands';
export * from './ledger';
export * from './model';
export * from './queries';
