import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LabelSelection } from '../core/documents';
import type { Amount } from '../core/lib';
import type { OrderFilter, OrderKind } from '../core/orders';
import type { Party, PartyRole } from '../core/parties';
import type { AccountKey, PaymentInput } from '../core/payments';
import type { Product, ProductChoice, ProductFilter } from '../core/products';
import type { SpreadsheetEntity } from '../core/spreadsheets';
import type { MovementType } from '../core/stock';
import type { CachedFile, MailText } from '../platform';

interface PickerParams {
  /** Set where the record narrows a list. The picker then creates none, and offers archived ones too. */
  isFilter?: boolean;
}

/** The parameters of every screen, grouped by feature. `object` leaves room for the key of a result listener. */
export type Routes = {
  Home: undefined;
  Search: undefined;

  Settings: undefined;
  CurrencyPicker: object;
  Backup: undefined;

  CategoryList: undefined;
  CategoryPicker: PickerParams;
  ProductList: { filter?: ProductFilter };
  ProductDetail: { productId: string };
  ProductEdit: { productId?: string; initialValues?: Partial<Product> };
  ProductPicker: PickerParams;

  /** Is replaced by the scanned product's detail screen. */
  Scanner: undefined;
  ProductScanner: object;
  BarcodeScanner: object;

  PartyList: { role?: PartyRole; searchText?: string };
  PartyDetail: { partyId: string };
  PartyEdit:
    | { partyId: string }
    | { initialValues: Partial<Party> & Pick<Party, 'kind'>; isContactsAccessDenied?: boolean };
  PartyPicker: PickerParams & { role?: PartyRole; canCreateWalkIn?: boolean };

  MovementList: undefined;
  MovementEntry: { type: MovementType; productId?: string };
  StockCount: undefined;
  StockCountReview: undefined;
  Reorder: undefined;

  /** `subtitle` names the parts of `filter` that have no chip. */
  OrderList: { filter: OrderFilter; subtitle?: string };
  OrderEdit: { orderId: string } | { kind: OrderKind; partyId?: string };
  /** `isQuickSale` is set on arrival from the editor's Complete, and offers the next sale. */
  OrderDetail: { orderId: string; isQuickSale?: boolean };
  Delivery: { orderId: string };
  Return: { orderId: string };

  BalanceList: { kind: OrderKind };
  Account: { account: AccountKey };
  /** Without `orderId`, the payment or refund is on account. `dueAmount` fills the form. */
  PaymentEntry: { account: AccountKey; type: PaymentInput['type']; dueAmount: Amount; orderId?: string };
  OpeningBalance: { account: AccountKey };

  PdfPreview: PdfDocument;
  Signature: { orderId: string };
  Catalogue: undefined;
  Labels: LabelSelection;

  ImportExport: { entity: SpreadsheetEntity } | undefined;
  ImportPreview: { entity: SpreadsheetEntity; file: CachedFile };

  Statistics: undefined;
  StockValue: { categoryId?: string };
  Margins: undefined;
};

/** What each screen that can be opened for a result returns. A record is returned as its ID. */
export interface RouteResults {
  CurrencyPicker: string;
  CategoryPicker: string;
  ProductEdit: string;
  ProductPicker: ProductChoice;
  ProductScanner: ProductChoice;
  /** The barcode, whether or not a product has it. */
  BarcodeScanner: string;
  PartyEdit: string;
  PartyPicker: string;
}

export interface PdfDocument {
  title: string;
  file: CachedFile;
  /** Set for a document that is addressed to a party. */
  partyMail?: MailText;
  /** The order that records when the file was handed to the mail app. */
  orderId?: string;
}

export type RouteName = keyof Routes;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;
