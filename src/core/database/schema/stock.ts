import type { Instant, Quantity } from '../../lib';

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
    /** The movement that this one reverses. */
    reversedMovementId: string | null;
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
    reversedMovementId TEXT REFERENCES movements,
    CHECK ((source = 'order') = (orderId IS NOT NULL))
  ) STRICT;
  CREATE INDEX movementsByDate ON movements (date, id, type);
  CREATE INDEX movementsByProduct ON movements (productId, date, id);
  CREATE INDEX movementsByOrder ON movements (orderId) WHERE orderId IS NOT NULL;
  CREATE INDEX movementsByOrderLine ON movements (orderLineId) WHERE orderLineId IS NOT NULL;
  CREATE UNIQUE INDEX movementReversals ON movements (reversedMovementId) WHERE reversedMovementId IS NOT NULL;
`;
