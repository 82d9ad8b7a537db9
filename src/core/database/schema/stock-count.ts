import type { Generated } from 'kysely';
import type { Instant, Quantity } from '../../lib';

export interface StockCountTables {
  /** Holds the count in progress, if there is one. */
  stockCounts: {
    id: Generated<1>;
    /** Null for a count of all products. */
    categoryId: string | null;
    startedAt: Instant;
  };
  stockCountLines: {
    productId: string;
    stockCountId: Generated<1>;
    /** Null once the entry is cleared, which makes the product uncounted. */
    countedQty: Quantity | null;
    /** The product's stock when it was counted. */
    expectedQty: Quantity;
    /** Orders the lines by their last scan. */
    scanNumber: number | null;
    enteredAt: Instant;
  };
}

export const STOCK_COUNT_TABLES_SQL = `
  CREATE TABLE stockCounts (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    categoryId TEXT UNIQUE REFERENCES categories ON DELETE CASCADE,
    startedAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE stockCountLines (
    productId TEXT PRIMARY KEY REFERENCES products ON DELETE CASCADE,
    stockCountId INTEGER NOT NULL DEFAULT 1 REFERENCES stockCounts ON DELETE CASCADE,
    countedQty INTEGER CHECK (countedQty >= 0),
    expectedQty INTEGER NOT NULL,
    scanNumber INTEGER,
    enteredAt INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;
  CREATE UNIQUE INDEX stockCountLinesByScan ON stockCountLines (scanNumber) WHERE scanNumber IS NOT NULL;
`;
