export * from './base';
export * from './dates';
export * from './dialogs';
export * from './forms';
export * from './lists';
export * from './screen';
