export * from './QueryScreen';
export * from './Screen';
export * from './ScrollContent';
