export { ProductDetailScreen as ProductDetail } from './ProductDetailScreen';
export { ProductEditScreen as ProductEdit } from './ProductEditScreen';
export { ProductListScreen as ProductList } from './ProductListScreen';
export { ProductPickerScreen as ProductPicker } from './ProductPickerScreen';
