export * from './commands';
export * from './credit-totals';
export * from './model';
export * from './queries';
