export * from './colors';
export * from './layout-mode';
export * from './paper-theme';
export * from './styles';
export * from './tokens';
