export { HomeScreen as Home } from './HomeScreen';
export { SearchScreen as Search } from './search/SearchScreen';
