export * from './colors';
export * from './layout-mode';
export * from './styles';
export * from './tokens';
