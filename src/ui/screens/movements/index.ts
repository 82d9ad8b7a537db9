export { MovementEntryScreen as MovementEntry } from './MovementEntryScreen';
export { MovementListScreen as MovementList } from './MovementListScreen';
