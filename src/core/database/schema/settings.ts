import type { Generated } from 'kysely';
import type { Percent } from '../../lib';

export interface SettingsTables {
  settings: {
    id: Generated<1>;
    /** Made at first launch; identifies the backups of this database. */
    databaseId: string;
    companyName: Generated<string>;
    address: string | null;
    taxId: string | null;
    email: string | null;
    phone: string | null;
    logoId: string | null;
    stampId: string | null;
    /** A language code; null follows the device. */
    language: string | null;
    currency: string;
    defaultTaxPct: Generated<Percent>;
    /** Whether the sale prices of products, and of new sales orders, include tax. */
    hasTaxInclusivePrices: Generated<boolean>;
    paperSize: 'a4' | 'letter';
    /** The sheet that barcode labels were last made for. */
    labelSheetId: string | null;
    hasStockAlerts: Generated<boolean>;
    hasPaymentTracking: Generated<boolean>;
  };
  numberSeries: {
    name: 'sale' | 'purchase' | 'saleCredit' | 'purchaseCredit';
    prefix: string;
    nextNumber: Generated<number>;
    lastIssuedNumber: Generated<number>;
  };
}

export const SETTINGS_TABLES_SQL = `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    databaseId TEXT NOT NULL,
    companyName TEXT NOT NULL DEFAULT '',
    address TEXT,
    taxId TEXT,
    email TEXT,
    phone TEXT,
    logoId TEXT REFERENCES attachments,
    stampId TEXT REFERENCES attachments,
    language TEXT,
    currency TEXT NOT NULL,
    defaultTaxPct INTEGER NOT NULL DEFAULT 0 CHECK (defaultTaxPct BETWEEN 0 AND 100000),
    hasTaxInclusivePrices INTEGER NOT NULL DEFAULT 0 CHECK (hasTaxInclusivePrices IN (0, 1)),
    paperSize TEXT NOT NULL CHECK (paperSize IN ('a4', 'letter')),
    hasPaymentTracking INTEGER NOT NULL DEFAULT 0 CHECK (hasPaymentTracking IN (0, 1)),
    labelSheetId TEXT,
    hasStockAlerts INTEGER NOT NULL DEFAULT 1 CHECK (hasStockAlerts IN (0, 1))
  ) STRICT;

  CREATE TABLE numberSeries (
    name TEXT PRIMARY KEY,
    prefix TEXT NOT NULL,
    nextNumber INTEGER NOT NULL DEFAULT 1,
    lastIssuedNumber INTEGER NOT NULL DEFAULT 0,
    CHECK (nextNumber > lastIssuedNumber)
  ) STRICT;
`;
