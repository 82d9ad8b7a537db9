import type { Generated } from 'kysely';
import type { Amount, Instant, Price, Quantity } from '../../lib';

export interface StockTables {
  movements: {
    id: string;
    productId: string;
    type: 'input' | 'output';
    qty: Quantity;
    date: Instant;
    note: string | null;
    source: 'manual' | 'order' | 'import';
    orderId: string | null;
    orderLineId: string | null;
    /** The credit note of a return. */
    creditNoteId: string | null;
    /** The movement that this one reverses. */
    reversedMovementId: string | null;
    isFromStockCount: Generated<boolean>;
    currency: string;
    unitCost: Price;
    /** The cost of all of `qty`. Reports sum this, because `unitCost` is rounded. */
    cost: Amount;
  };
  /**
   * The signed changes of stock value that are no movement's cost: a reset of the average, or a
   * transfer of `qty` from one currency to another.
   */
  revaluations: {
    productId: string;
    date: Instant;
    currency: string;
    qty: Quantity;
    value: Amount;
  };
}

export const STOCK_TABLES_SQL = `
  CREATE TABLE movements (
    id TEXT PRIMARY KEY,
    productId TEXT NOT NULL REFERENCES products ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('input', 'output')),
    qty INTEGER NOT NULL CHECK (qty > 0),
    date INTEGER NOT NULL,
    note TEXT,
    source TEXT NOT NULL CHECK (source IN ('manual', 'order', 'import')),
    orderId TEXT REFERENCES orders,
    orderLineId TEXT REFERENCES orderLines (id),
    creditNoteId TEXT REFERENCES creditNotes,
    reversedMovementId TEXT REFERENCES movements,
    isFromStockCount INTEGER NOT NULL DEFAULT 0 CHECK (isFromStockCount IN (0, 1)),
    currency TEXT NOT NULL,
    unitCost INTEGER NOT NULL CHECK (unitCost >= 0),
    cost INTEGER NOT NULL CHECK (cost >= 0),
    CHECK ((source = 'order') = (orderId IS NOT NULL))
  ) STRICT;
  CREATE INDEX movementsByDate ON movements (date, id, type);
  CREATE INDEX movementsByProduct ON movements (productId, date, id, type, qty, currency, cost);
  CREATE INDEX movementsByOrder ON movements (orderId) WHERE orderId IS NOT NULL;
  CREATE INDEX movementsByOrderLine ON movements (orderLineId) WHERE orderLineId IS NOT NULL;
  CREATE INDEX movementsByCreditNote ON movements (creditNoteId, orderLineId) WHERE creditNoteId IS NOT NULL;
  CREATE UNIQUE INDEX movementReversals ON movements (reversedMovementId) WHERE reversedMovementId IS NOT NULL;

  CREATE TABLE revaluations (
    productId TEXT NOT NULL REFERENCES products ON DELETE CASCADE,
    date INTEGER NOT NULL,
    currency TEXT NOT NULL,
    qty INTEGER NOT NULL,
    value INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX revaluationsByProduct ON revaluations (productId, date, currency, qty, value);
`;
