export * from './commands';
export * from './limits';
export * from './model';
export * from './queries';
