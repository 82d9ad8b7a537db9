export { OrderDetailScreen as OrderDetail } from './detail/OrderDetailScreen';
export { OrderEditScreen as OrderEdit } from './editor/OrderEditScreen';
export { DeliveryScreen as Delivery } from './fulfilment/DeliveryScreen';
export { ReturnScreen as Return } from './fulfilment/ReturnScreen';
export { OrderListScreen as OrderList } from './OrderListScreen';
