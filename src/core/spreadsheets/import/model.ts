import type { AppError, NoParameters } from '../../lib';
import type { EntityField, SpreadsheetEntity } from '../entities';

declare module '../../lib/errors' {
  interface ErrorParameters {
    // Refusals of a whole file or sheet.
    importFileEmpty: NoParameters;
    importFileTooLarge: { maxMegabyteCount: number };
    importContentTooLarge: { maxMegabyteCount: number };
    importFileDamaged: NoParameters;
    importFileEncrypted: NoParameters;
    importFileUnsupported: NoParameters;
    importTooManyRows: { maxRowCount: number };
    importTooManyColumns: { maxColumnCount: number };
    quoteUnclosed: { rowNumber: number };
    nameColumnMissing: NoParameters;
    skuColumnMissing: NoParameters;
    stockColumnMissing: NoParameters;
    previewOutdated: NoParameters;

    // Errors, which skip a row.
    cellError: { text: string };
    cellIsDate: { text: string };
    formulaUncalculated: { text: string };
    rowTooLong: NoParameters;
    rowTruncated: NoParameters;
    rowIsSubtotal: NoParameters;
    rowInOtherTable: { headerRowNumber: number };
    rowRepeated: { text: string; firstRowNumber: number };
    matchAmbiguous: { text: string };
    productUnknown: { text: string };
    partyKindInvalid: { text: string };

    // Warnings.
    rowIsHeading: { text: string };
    numberRounded: { text: string; roundedText: string };
    numberOmitted: { text: string };
    codeDamaged: { text: string };
    currencyDiffers: { currency: string };
    taxRateBelowOne: { text: string };
    priceIncludesTax: NoParameters;
    priceExcludesTax: NoParameters;
    columnAmbiguous: { otherHeader: string };
    recordArchived: { name: string };
    recordDeleted: { name: string };
  }
}

/**
 * Field values as form text, with a dot as the decimal separator and no trailing zeros.
 * An empty cell is `''`; a field that the file does not give is undefined.
 */
export type FieldTexts = Partial<Record<EntityField, string>>;

export interface ImportRow {
  rowNumber: number;
  values: FieldTexts;
  /** A row with an unreadable cell is skipped, but its other values still identify a record. */
  hasErrors: boolean;
}

export interface ImportIssue {
  rowNumber: number;
  /** Null where the issue concerns the whole row. */
  field: EntityField | null;
  /** Set where one cell caused the issue. */
  columnIndex?: number;
  reason: AppError;
}

export interface ImportIssues {
  errors: ImportIssue[];
  warnings: ImportIssue[];
}

/** The number of rows between two progress reports. */
export const BATCH_ROW_COUNT = 250;

export function isPartyEntity(entity: SpreadsheetEntity): entity is 'customers' | 'suppliers' {
  return entity === 'customers' || entity === 'suppliers';
}
