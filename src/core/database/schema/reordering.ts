import type { Quantity } from '../../lib';

export interface ReorderingTables {
  /** What was last suggested for a draft. Where the draft differs from it, the trader has edited the draft. */
  suggestedLines: {
    orderId: string;
    productId: string;
    /** The product's own supplier at that time; the trader may have addressed the draft to another. */
    supplierId: string | null;
    baseQty: Quantity;
  };
}

export const REORDERING_TABLES_SQL = `
  CREATE TABLE suggestedLines (
    orderId TEXT NOT NULL REFERENCES orders ON DELETE CASCADE,
    productId TEXT NOT NULL REFERENCES products ON DELETE CASCADE,
    supplierId TEXT REFERENCES parties ON DELETE SET NULL,
    baseQty INTEGER NOT NULL CHECK (baseQty > 0),
    PRIMARY KEY (orderId, productId)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX suggestedLinesByProduct ON suggestedLines (productId);
  CREATE INDEX suggestedLinesBySupplier ON suggestedLines (supplierId);
`;
