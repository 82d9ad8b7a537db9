export * from './colors';
export * from './paper-theme';
export * from './styles';
export * from './tokens';
