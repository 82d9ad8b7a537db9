import type { Amount, CalendarDate, Percent, Quantity } from '../../lib';

export interface FulfilmentTables {
  /** The parts in which an order was received or delivered. An order completed at once has none. */
  deliveries: {
    id: string;
    orderId: string;
    /** Counts the deliveries of the order from 1. */
    sequenceNumber: number;
    date: CalendarDate;
    notes: string | null;
  };
  deliveryLines: {
    deliveryId: string;
    orderLineId: string;
    /** In base units. */
    qty: Quantity;
  };
  /** Amounts are positive. `kind`, `partyId` and `currency` are those of the order. */
  creditNotes: {
    id: string;
    orderId: string;
    kind: 'sale' | 'purchase';
    number: string;
    partyId: string;
    date: CalendarDate;
    currency: string;
    /** A `shortfall` credits what an order that was closed short never delivered. */
    reason: 'return' | 'shortfall';
    /** Whether the quantities of a return were moved back. */
    isRestocked: boolean;
    subtotal: Amount;
    taxTotal: Amount;
    total: Amount;
    notes: string | null;
  };
  creditNoteLines: {
    creditNoteId: string;
    orderLineId: string;
    productId: string;
    /** In base units. */
    qty: Quantity;
    taxPct: Percent;
    netShare: Amount;
    taxShare: Amount;
  };
}

export const FULFILMENT_TABLES_SQL = `
  CREATE TABLE deliveries (
    id TEXT PRIMARY KEY,
    orderId TEXT NOT NULL REFERENCES orders,
    sequenceNumber INTEGER NOT NULL CHECK (sequenceNumber > 0),
    date TEXT NOT NULL CHECK (date IS date(date)),
    notes TEXT,
    UNIQUE (orderId, sequenceNumber)
  ) STRICT;

  CREATE TABLE deliveryLines (
    deliveryId TEXT NOT NULL REFERENCES deliveries,
    orderLineId TEXT NOT NULL REFERENCES orderLines (id),
    qty INTEGER NOT NULL CHECK (qty > 0),
    PRIMARY KEY (deliveryId, orderLineId)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX deliveryLinesByOrderLine ON deliveryLines (orderLineId);

  CREATE TABLE creditNotes (
    id TEXT PRIMARY KEY,
    orderId TEXT NOT NULL REFERENCES orders,
    kind TEXT NOT NULL CHECK (kind IN ('sale', 'purchase')),
    number TEXT NOT NULL UNIQUE,
    partyId TEXT NOT NULL REFERENCES parties,
    date TEXT NOT NULL CHECK (date IS date(date)),
    currency TEXT NOT NULL,
    reason TEXT NOT NULL CHECK (reason IN ('return', 'shortfall')),
    isRestocked INTEGER NOT NULL CHECK (isRestocked IN (0, reason = 'return')),
    subtotal INTEGER NOT NULL,
    taxTotal INTEGER NOT NULL,
    total INTEGER NOT NULL CHECK (total = subtotal + taxTotal AND total >= 0),
    notes TEXT
  ) STRICT;
  CREATE INDEX creditNotesByOrder ON creditNotes (orderId, id);
  CREATE INDEX creditNotesByDate ON creditNotes (kind, date, id, currency, partyId, subtotal, total);
  CREATE INDEX creditNotesByParty ON creditNotes (partyId, date, id);

  CREATE TABLE creditNoteLines (
    creditNoteId TEXT NOT NULL REFERENCES creditNotes,
    orderLineId TEXT NOT NULL REFERENCES orderLines (id),
    productId TEXT NOT NULL REFERENCES products,
    qty INTEGER NOT NULL CHECK (qty > 0),
    taxPct INTEGER NOT NULL,
    netShare INTEGER NOT NULL,
    taxShare INTEGER NOT NULL,
    PRIMARY KEY (creditNoteId, orderLineId)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX creditNoteLinesByOrderLine ON creditNoteLines (orderLineId);
  CREATE INDEX creditNoteLinesByProduct ON creditNoteLines (productId);
`;
