import type { Insertable, Kysely, Selectable } from 'kysely';
import { ATTACHMENT_TABLES_SQL, type AttachmentTables } from './attachments';
import { BACKUP_TABLES_SQL, type BackupTables } from './backup';
import { EXPORT_TABLES_SQL, type ExportTables } from './exports';
import { FULFILMENT_TABLES_SQL, type FulfilmentTables } from './fulfilment';
import { IMPORT_TABLES_SQL, type ImportTables } from './imports';
import { ORDER_TABLES_SQL, type OrderTables } from './orders';
import { PARTY_TABLES_SQL, type PartyTables } from './parties';
import { PAYMENT_TABLES_SQL, type PaymentTables } from './payments';
import { PRODUCT_TABLES_SQL, type ProductTables } from './products';
import { REORDERING_TABLES_SQL, type ReorderingTables } from './reordering';
import { SAMPLE_DATA_TABLES_SQL, type SampleDataTables } from './sample-data';
import { SETTINGS_TABLES_SQL, type SettingsTables } from './settings';
import { STOCK_TABLES_SQL, type StockTables } from './stock';
import { STOCK_COUNT_TABLES_SQL, type StockCountTables } from './stock-count';

export type Tables = AttachmentTables &
  SettingsTables &
  PartyTables &
  ProductTables &
  StockTables &
  OrderTables &
  BackupTables &
  ExportTables &
  ImportTables &
  SampleDataTables &
  FulfilmentTables &
  PaymentTables &
  ReorderingTables &
  StockCountTables;

export type Database = Kysely<Tables>;
export type TableName = keyof Tables;
export type TableRow<Name extends TableName> = Selectable<Tables[Name]>;
export type NewTableRow<Name extends TableName> = Insertable<Tables[Name]>;

export const INITIAL_SCHEMA_SQL = [
  ATTACHMENT_TABLES_SQL,
  SETTINGS_TABLES_SQL,
  PARTY_TABLES_SQL,
  PRODUCT_TABLES_SQL,
  STOCK_TABLES_SQL,
  ORDER_TABLES_SQL,
  BACKUP_TABLES_SQL,
  EXPORT_TABLES_SQL,
  IMPORT_TABLES_SQL,
  SAMPLE_DATA_TABLES_SQL,
  FULFILMENT_TABLES_SQL,
  PAYMENT_TABLES_SQL,
  REORDERING_TABLES_SQL,
  STOCK_COUNT_TABLES_SQL,
].join('');
