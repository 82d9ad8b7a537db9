export * from './ArchivedChip';
export * from './CardList';
export * from './CreateRow';
export * from './ListToolbar';
export * from './OptionChip';
export * from './PagedList';
export * from './SearchField';
