import type { TableRow } from '../database';
import { PERCENT_SCALE, PRICE_SCALE, QUANTITY_SCALE } from '../lib';
import type { TableColumn } from './table';

/** A kind of record that can be exported and imported. */
export type SpreadsheetEntity = TableRow<'rememberedExports'>['entity'];

export const SPREADSHEET_ENTITIES: readonly SpreadsheetEntity[] = [
  'products',
  'stock',
  'customers',
  'suppliers',
];

/** Also the size of each part of a larger re-importable export. */
export const MAX_IMPORT_ROW_COUNT = 5_000;

export type ProductField =
  | 'sku'
  | 'name'
  | 'barcode'
  | 'category'
  | 'unit'
  | 'purchasePrice'
  | 'salePrice'
  | 'taxPct'
  | 'stockQty'
  | 'minStock'
  | 'maxStock';
export type PartyField = 'name' | 'company' | 'email' | 'phone' | 'address' | 'taxId' | 'notes' | 'kind';
export type EntityField = ProductField | PartyField;

/** Its `header` is part of the file format, and is the same in every language. */
export interface EntityColumn<Field extends EntityField = EntityField> extends TableColumn {
  field: Field;
  type: 'text' | 'code' | 'number' | 'money';
}

export const PRODUCT_COLUMNS: readonly EntityColumn<ProductField>[] = [
  { field: 'sku', header: 'SKU', type: 'code' },
  { field: 'name', header: 'Name', type: 'text' },
  { field: 'barcode', header: 'Barcode', type: 'code' },
  { field: 'category', header: 'Category', type: 'text' },
  { field: 'unit', header: 'Unit', type: 'text' },
  { field: 'purchasePrice', header: 'PurchasePrice', type: 'money', scale: PRICE_SCALE },
  { field: 'salePrice', header: 'SalePrice', type: 'money', scale: PRICE_SCALE },
  { field: 'taxPct', header: 'TaxPct', type: 'number', scale: PERCENT_SCALE },
  { field: 'stockQty', header: 'Stock', type: 'number', scale: QUANTITY_SCALE },
  { field: 'minStock', header: 'MinStock', type: 'number', scale: QUANTITY_SCALE },
  { field: 'maxStock', header: 'MaxStock', type: 'number', scale: QUANTITY_SCALE },
];

export const PARTY_COLUMNS: readonly EntityColumn<PartyField>[] = [
  { field: 'name', header: 'Name', type: 'text' },
  { field: 'company', header: 'Company', type: 'text' },
  { field: 'email', header: 'Email', type: 'text' },
  { field: 'phone', header: 'Phone', type: 'code' },
  { field: 'address', header: 'Address', type: 'text' },
  { field: 'taxId', header: 'TaxNumber', type: 'code' },
  { field: 'notes', header: 'Notes', type: 'text' },
  { field: 'kind', header: 'Kind', type: 'text' },
];

/** A stock import writes only `stockQty`; the other fields identify the product. */
const STOCK_FIELDS: readonly ProductField[] = ['sku', 'name', 'barcode', 'category', 'unit', 'stockQty'];

/** The columns of each entity's export, template and import. */
export const ENTITY_COLUMNS: Record<SpreadsheetEntity, readonly EntityColumn[]> = {
  products: PRODUCT_COLUMNS,
  stock: PRODUCT_COLUMNS.filter(({ field }) => STOCK_FIELDS.includes(field)),
  customers: PARTY_COLUMNS,
  suppliers: PARTY_COLUMNS,
};
