export { CategoryListScreen as CategoryList } from './CategoryListScreen';
export { CategoryPickerScreen as CategoryPicker } from './CategoryPickerScreen';
