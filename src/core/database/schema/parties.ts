import type { Generated } from 'kysely';
import type { Instant } from '../../lib';

export interface PartyTables {
  parties: {
    id: string;
    kind: 'customer' | 'supplier' | 'both';
    name: string;
    company: string | null;
    email: string | null;
    phone: string | null;
    address: string | null;
    taxId: string | null;
    notes: string | null;
    /** Days from an order's date to its due date. Null gives no due date. */
    paymentTermDays: number | null;
    isArchived: Generated<boolean>;
    /** Marks the one customer that sales without a chosen customer are issued to. */
    isWalkIn: Generated<boolean>;
    searchKey: string;
    updatedAt: Instant;
  };
}

export const PARTY_TABLES_SQL = `
  CREATE TABLE parties (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('customer', 'supplier', 'both')),
    name TEXT NOT NULL CHECK (name <> ''),
    company TEXT,
    email TEXT,
    phone TEXT,
    address TEXT,
    taxId TEXT,
    notes TEXT,
    paymentTermDays INTEGER CHECK (paymentTermDays >= 0),
    isArchived INTEGER NOT NULL DEFAULT 0 CHECK (isArchived IN (0, 1)),
    isWalkIn INTEGER NOT NULL DEFAULT 0 CHECK (isWalkIn IN (0, 1)),
    searchKey TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    CHECK (isWalkIn = 0 OR (kind = 'customer' AND isArchived = 0))
  ) STRICT;
  CREATE INDEX partiesByName ON parties (isArchived, searchKey, id, kind, isWalkIn);
  CREATE UNIQUE INDEX walkInCustomer ON parties (isWalkIn) WHERE isWalkIn = 1;
`;
