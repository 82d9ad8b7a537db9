export * from './commands';
export * from './credit-totals';
export * from './model';
export * from './quantities';
export * from './queries';
