import type { OrderFilter, OrderKind } from '../../core/orders';
import type { Party, PartyRole } from '../../core/parties';
import type { Product, ProductChoice, ProductFilter } from '../../core/products';
import type { MovementType } from '../../core/stock';

export type RecordRoutes = {
  Home: undefined;
  Search: undefined;
  Settings: undefined;
  CurrencyPicker: object;
  CategoryList: undefined;
  CategoryPicker: object;
  ProductList: { filter?: ProductFilter };
  ProductDetail: { productId: string };
  ProductEdit: { productId?: string; initialValues?: Partial<Product> };
  ProductPicker: object;
  PartyList: { role?: PartyRole; searchText?: string };
  PartyDetail: { partyId: string };
  PartyEdit:
    | { partyId: string }
    | { initialValues: Partial<Party> & Pick<Party, 'kind'>; isContactsAccessDenied?: boolean };
  PartyPicker: { role?: PartyRole; canCreateWalkIn?: boolean };
  MovementList: undefined;
  MovementEntry: { type: MovementType; productId?: string };
  /** `subtitle` names the parts of `filter` that have no chip. */
  OrderList: { filter: OrderFilter; subtitle?: string };
  OrderEdit: { orderId: string } | { kind: OrderKind; partyId?: string };
  /** `isQuickSale` is set on arrival from the editor's Complete, and offers the next sale. */
  OrderDetail: { orderId: string; isQuickSale?: boolean };
};

/** Each string is the ID of the record that was picked or saved. */
export interface RecordRouteResults {
  CurrencyPicker: string;
  CategoryPicker: string;
  ProductEdit: string;
  ProductPicker: ProductChoice;
  PartyEdit: string;
  PartyPicker: string;
}
