export { ReorderScreen as Reorder } from './ReorderScreen';
