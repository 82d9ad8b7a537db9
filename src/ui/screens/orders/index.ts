export { OrderDetailScreen as OrderDetail } from './detail/OrderDetailScreen';
export { OrderEditScreen as OrderEdit } from './editor/OrderEditScreen';
export { OrderListScreen as OrderList } from './OrderListScreen';
