import type { Generated } from 'kysely';
import type { Amount, CalendarDate, Instant, Percent, Price, Quantity } from '../../lib';

export interface OrderTables {
  orders: {
    id: string;
    kind: 'sale' | 'purchase';
    status: 'draft' | 'confirmed' | 'completed' | 'cancelled';
    /** Assigned on confirmation. */
    number: string | null;
    /** Null only before confirmation, so that a draft can be stored before its party is chosen. */
    partyId: string | null;
    date: CalendarDate;
    currency: string;
    /** Whether the unit prices of the lines include tax. */
    isTaxInclusive: Generated<boolean>;
    subtotal: Amount;
    taxTotal: Amount;
    total: Amount;
    notes: string | null;
    /** When the order was last handed to the mail app. */
    sentAt: Instant | null;
    /** The cancelled order that this one replaces. */
    revisedOrderId: string | null;
    searchKey: string;
    updatedAt: Instant;
  };
  orderLines: {
    id: string;
    orderId: string;
    lineIndex: number;
    productId: string;
    productName: string;
    productSku: string;
    /** The product's base unit, also where the line is in packs. */
    unit: string;
    packName: string | null;
    /** The base units in one pack. Where set, `qty` counts packs and `unitPrice` is the price of one. */
    packSize: Quantity | null;
    qty: Quantity;
    /** `qty` in base units. */
    baseQty: Quantity;
    /** The base units received or delivered so far. */
    deliveredQty: Generated<Quantity>;
    /** The cost of `deliveredQty`; null where it was costed in another currency than the order's. */
    deliveredCost: Generated<Amount | null>;
    unitPrice: Price;
    discountPct: Percent;
    taxPct: Percent;
    /** This line's apportioned share of the order's subtotal. */
    netShare: Amount;
    /** This line's apportioned share of the order's tax total. */
    taxShare: Amount;
  };
  /** The party and company details at confirmation. */
  orderSnapshots: {
    orderId: string;
    partyJson: string;
    companyJson: string;
    logoId: string | null;
    stampId: string | null;
  };
  orderSignatures: {
    orderId: string;
    /** SVG path data within a `width` × `height` view box. */
    svgPath: string;
    width: number;
    height: number;
    signedAt: Instant;
  };
}

export const ORDER_TABLES_SQL = `
  CREATE TABLE orders (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('sale', 'purchase')),
    status TEXT NOT NULL CHECK (status IN ('draft', 'confirmed', 'completed', 'cancelled')),
    number TEXT UNIQUE,
    partyId TEXT REFERENCES parties,
    date TEXT NOT NULL CHECK (date IS date(date)),
    currency TEXT NOT NULL,
    isTaxInclusive INTEGER NOT NULL DEFAULT 0 CHECK (isTaxInclusive IN (0, kind = 'sale')),
    subtotal INTEGER NOT NULL,
    taxTotal INTEGER NOT NULL,
    total INTEGER NOT NULL CHECK (total = subtotal + taxTotal),
    notes TEXT,
    sentAt INTEGER,
    revisedOrderId TEXT REFERENCES orders ON DELETE SET NULL,
    searchKey TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    CHECK (status <> 'draft' OR number IS NULL),
    CHECK (status IN ('draft', 'cancelled') OR (number IS NOT NULL AND partyId IS NOT NULL))
  ) STRICT;
  CREATE INDEX ordersByDate ON orders (date, id, kind, partyId, searchKey);
  CREATE INDEX ordersByStatus ON orders (status, kind, date, id, currency, partyId, subtotal, total);
  CREATE INDEX ordersByParty ON orders (partyId, date, id);
  CREATE INDEX ordersByUpdate ON orders (updatedAt, id);
  CREATE INDEX ordersByRevisedOrder ON orders (revisedOrderId) WHERE revisedOrderId IS NOT NULL;

  CREATE TABLE orderLines (
    id TEXT NOT NULL UNIQUE,
    orderId TEXT NOT NULL REFERENCES orders ON DELETE CASCADE,
    lineIndex INTEGER NOT NULL,
    productId TEXT NOT NULL REFERENCES products,
    productName TEXT NOT NULL,
    productSku TEXT NOT NULL,
    unit TEXT NOT NULL,
    packName TEXT,
    packSize INTEGER CHECK ((packSize IS NULL) = (packName IS NULL)),
    qty INTEGER NOT NULL CHECK (qty > 0),
    baseQty INTEGER NOT NULL CHECK (baseQty > 0 AND baseQty * 1000 = qty * coalesce(packSize, 1000)),
    deliveredQty INTEGER NOT NULL DEFAULT 0 CHECK (deliveredQty BETWEEN 0 AND baseQty),
    deliveredCost INTEGER DEFAULT 0,
    unitPrice INTEGER NOT NULL CHECK (unitPrice >= 0),
    discountPct INTEGER NOT NULL CHECK (discountPct BETWEEN 0 AND 100000),
    taxPct INTEGER NOT NULL CHECK (taxPct BETWEEN 0 AND 100000),
    netShare INTEGER NOT NULL,
    taxShare INTEGER NOT NULL,
    PRIMARY KEY (orderId, lineIndex)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX orderLinesByProduct ON orderLines (productId);

  CREATE TABLE orderSnapshots (
    orderId TEXT PRIMARY KEY REFERENCES orders ON DELETE CASCADE,
    partyJson TEXT NOT NULL,
    companyJson TEXT NOT NULL,
    logoId TEXT REFERENCES attachments,
    stampId TEXT REFERENCES attachments
  ) STRICT;
  CREATE INDEX orderSnapshotsByLogo ON orderSnapshots (logoId) WHERE logoId IS NOT NULL;
  CREATE INDEX orderSnapshotsByStamp ON orderSnapshots (stampId) WHERE stampId IS NOT NULL;

  CREATE TABLE orderSignatures (
    orderId TEXT PRIMARY KEY REFERENCES orders ON DELETE CASCADE,
    svgPath TEXT NOT NULL CHECK (svgPath <> ''),
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0),
    signedAt INTEGER NOT NULL
  ) STRICT;
`;
