import type { Generated, GeneratedAlways } from 'kysely';
import type { Amount, Instant, Percent, Price, Quantity } from '../../lib';

export interface ProductTables {
  categories: {
    id: string;
    name: string;
    nameKey: string;
    searchKey: string;
    createdAt: Instant;
  };
  products: {
    id: string;
    name: string;
    sku: string;
    skuKey: string;
    barcode: string | null;
    barcodeKey: string | null;
    categoryId: string | null;
    unit: string;
    purchasePrice: Price;
    salePrice: Price;
    taxPct: Percent;
    packName: string | null;
    /** The base units in one pack. */
    packSize: Quantity | null;
    /** Where null, a pack costs as much as its contents; likewise `packSalePrice`. */
    packPurchasePrice: Price | null;
    packSalePrice: Price | null;
    packBarcode: string | null;
    packBarcodeKey: string | null;
    preferredSupplierId: string | null;
    stockQty: Generated<Quantity>;
    /** `stockQty` at moving average cost. */
    stockValue: Generated<Amount>;
    /** The currency of `stockValue` and of the average cost; null before the first movement. */
    costCurrency: string | null;
    /** The average cost as an exact fraction: `averageCostQty` costs this amount. */
    averageCostAmount: Amount | null;
    averageCostQty: Quantity | null;
    minStock: Quantity | null;
    maxStock: Quantity | null;
    /** Set whether or not the trader has alerts turned on. */
    alert: GeneratedAlways<'low' | 'over' | null>;
    photoId: string | null;
    datasheetId: string | null;
    isArchived: Generated<boolean>;
    searchKey: string;
    updatedAt: Instant;
  };
}

export const PRODUCT_TABLES_SQL = `
  CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    nameKey TEXT NOT NULL UNIQUE,
    searchKey TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE products (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    sku TEXT NOT NULL CHECK (sku <> ''),
    skuKey TEXT NOT NULL UNIQUE,
    barcode TEXT,
    barcodeKey TEXT UNIQUE,
    categoryId TEXT REFERENCES categories,
    unit TEXT NOT NULL,
    purchasePrice INTEGER NOT NULL CHECK (purchasePrice >= 0),
    salePrice INTEGER NOT NULL CHECK (salePrice >= 0),
    taxPct INTEGER NOT NULL CHECK (taxPct BETWEEN 0 AND 100000),
    packName TEXT CHECK ((packName IS NULL) = (packSize IS NULL)),
    packSize INTEGER CHECK (packSize > 0),
    packPurchasePrice INTEGER CHECK (packPurchasePrice >= 0),
    packSalePrice INTEGER CHECK (packSalePrice >= 0),
    packBarcode TEXT,
    packBarcodeKey TEXT,
    preferredSupplierId TEXT REFERENCES parties ON DELETE SET NULL,
    stockQty INTEGER NOT NULL DEFAULT 0,
    stockValue INTEGER NOT NULL DEFAULT 0,
    costCurrency TEXT,
    averageCostAmount INTEGER CHECK (averageCostAmount >= 0),
    averageCostQty INTEGER CHECK (averageCostQty > 0),
    minStock INTEGER CHECK (minStock >= 0),
    maxStock INTEGER CHECK (maxStock >= 0),
    alert TEXT AS (CASE WHEN stockQty <= minStock THEN 'low' WHEN stockQty >= maxStock THEN 'over' END),
    photoId TEXT REFERENCES attachments,
    datasheetId TEXT REFERENCES attachments,
    isArchived INTEGER NOT NULL DEFAULT 0 CHECK (isArchived IN (0, 1)),
    searchKey TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    CHECK (minStock <= maxStock)
  ) STRICT;
  CREATE INDEX productsByName ON products (isArchived, searchKey, id);
  CREATE INDEX productsByCategory ON products (categoryId, isArchived, searchKey, id);
  CREATE INDEX productsWithAlert ON products (isArchived, searchKey, id) WHERE alert IS NOT NULL;
  CREATE UNIQUE INDEX productsByPackBarcode ON products (packBarcodeKey) WHERE packBarcodeKey IS NOT NULL;
  CREATE INDEX productsByPreferredSupplier ON products (preferredSupplierId) WHERE preferredSupplierId IS NOT NULL;
  CREATE INDEX productsByPhoto ON products (photoId) WHERE photoId IS NOT NULL;
  CREATE INDEX productsByDatasheet ON products (datasheetId) WHERE datasheetId IS NOT NULL;
`;
