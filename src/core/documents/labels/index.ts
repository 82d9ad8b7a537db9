export * from './label-document';
export * from './model';
export * from './queries';
export * from './sheets';
