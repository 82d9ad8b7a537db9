export * from './commands';
export * from './contacts';
export * from './model';
export * from './queries';
export * from './walk-in';
