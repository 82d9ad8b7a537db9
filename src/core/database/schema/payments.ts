import type { Generated } from 'kysely';
import type { Amount, CalendarDate } from '../../lib';

export interface PaymentTables {
  /** A party's sales or purchases in one currency. */
  accounts: {
    id: string;
    partyId: string;
    kind: 'sale' | 'purchase';
    currency: string;
    /** The sum of the account's entries. Positive where the buyer owes the seller. */
    balance: Amount;
  };
  /** Append-only. */
  ledgerEntries: {
    id: string;
    accountId: string;
    /** A settlement covers the rest of an order that had a deposit and was completed with tracking off. */
    type: 'order' | 'creditNote' | 'settlement' | 'payment' | 'refund' | 'openingBalance';
    date: CalendarDate;
    /** The signed change of the balance. */
    amount: Amount;
    /** Fixed when a debt is posted. Null where the party had no payment terms. */
    dueDate: CalendarDate | null;
    orderId: string | null;
    creditNoteId: string | null;
    method: 'cash' | 'card' | 'transfer' | 'cheque' | 'other' | null;
    note: string | null;
    /** A reversal has the type of this entry and the opposite amount. */
    reversedEntryId: string | null;
  };
  /** The orders and opening balances that are not paid in full. */
  openItems: {
    entryId: string;
    accountId: string;
    orderId: string | null;
    dueDate: CalendarDate | null;
    unpaidAmount: Amount;
    isPartPaid: boolean;
  };
  /** The documents that the running transaction has yet to settle. Empty after every commit. */
  pendingSettlements: {
    orderId: string;
    creditNoteId: string | null;
    commitGuard: Generated<0>;
  };
}

// `commitGuard` references a row that cannot exist, so a transaction that skips a settlement cannot commit.
export const PAYMENT_TABLES_SQL = `
  CREATE TABLE accounts (
    id TEXT PRIMARY KEY,
    partyId TEXT NOT NULL REFERENCES parties,
    kind TEXT NOT NULL CHECK (kind IN ('sale', 'purchase')),
    currency TEXT NOT NULL,
    balance INTEGER NOT NULL,
    UNIQUE (partyId, kind, currency)
  ) STRICT;
  CREATE INDEX accountsWithBalance ON accounts (kind, currency, balance, id) WHERE balance <> 0;

  CREATE TABLE ledgerEntries (
    id TEXT PRIMARY KEY,
    accountId TEXT NOT NULL REFERENCES accounts,
    type TEXT NOT NULL
      CHECK (type IN ('order', 'creditNote', 'settlement', 'payment', 'refund', 'openingBalance')),
    date TEXT NOT NULL CHECK (date IS date(date)),
    amount INTEGER NOT NULL CHECK (amount <> 0),
    dueDate TEXT,
    orderId TEXT REFERENCES orders,
    creditNoteId TEXT REFERENCES creditNotes,
    method TEXT CHECK (method IN ('cash', 'card', 'transfer', 'cheque', 'other')),
    note TEXT,
    reversedEntryId TEXT REFERENCES ledgerEntries
  ) STRICT;
  CREATE INDEX ledgerEntriesByAccount ON ledgerEntries (accountId, date, id);
  CREATE INDEX ledgerEntriesByOrder ON ledgerEntries (orderId, type, amount) WHERE orderId IS NOT NULL;
  CREATE INDEX ledgerOpeningBalances ON ledgerEntries (accountId) WHERE type = 'openingBalance';
  CREATE UNIQUE INDEX ledgerEntriesByCreditNote ON ledgerEntries (creditNoteId) WHERE creditNoteId IS NOT NULL;
  CREATE UNIQUE INDEX ledgerReversals ON ledgerEntries (reversedEntryId) WHERE reversedEntryId IS NOT NULL;

  CREATE TABLE openItems (
    entryId TEXT PRIMARY KEY REFERENCES ledgerEntries,
    accountId TEXT NOT NULL REFERENCES accounts,
    orderId TEXT UNIQUE REFERENCES orders,
    dueDate TEXT,
    unpaidAmount INTEGER NOT NULL CHECK (unpaidAmount > 0),
    isPartPaid INTEGER NOT NULL CHECK (isPartPaid IN (0, 1))
  ) STRICT;
  CREATE INDEX openItemsByAccount ON openItems (accountId, dueDate, unpaidAmount);

  CREATE TABLE pendingSettlements (
    orderId TEXT NOT NULL,
    creditNoteId TEXT,
    commitGuard INTEGER NOT NULL DEFAULT 0 REFERENCES settings DEFERRABLE INITIALLY DEFERRED
  ) STRICT;

  CREATE TRIGGER queueOrderSettlement AFTER UPDATE OF status ON orders
  WHEN OLD.status = 'confirmed' AND NEW.status <> 'confirmed' AND (
    (NEW.status = 'completed' AND (SELECT hasPaymentTracking FROM settings))
    OR EXISTS (SELECT 1 FROM ledgerEntries WHERE orderId = NEW.id)
  )
  BEGIN INSERT INTO pendingSettlements (orderId) VALUES (NEW.id); END;

  CREATE TRIGGER queueCreditNoteSettlement AFTER INSERT ON creditNotes
  WHEN (SELECT hasPaymentTracking FROM settings)
  BEGIN INSERT INTO pendingSettlements (orderId, creditNoteId) VALUES (NEW.orderId, NEW.id); END;
`;
