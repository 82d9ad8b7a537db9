import type { z } from 'zod';
import type { AppError } from '../../../lib';
import type { EntityField, SpreadsheetEntity } from '../../entities';
import type { PriceField } from '../columns/tax-modes';
import type { FieldTexts, ImportIssues, ImportRow } from '../model';
import type { ComparisonOptions } from './compare-row';
import type { KnownExport } from './known-export';
import type { TextRecord } from './match-rows';
import type { PairingRules, RowPairing } from './pair-rows';

export interface PlanRequest {
  entity: SpreadsheetEntity;
  rows: readonly ImportRow[];
  knownExport: KnownExport | null;
  otherTaxModeFields: readonly PriceField[];
  /** Applies the cells of a known export that were not edited, too. */
  useFileValues: boolean;
  /** Leaves the stock of existing products as it is. */
  keepStock: boolean;
}

export interface StoredRecord<Values extends FieldTexts = FieldTexts> extends TextRecord<Values> {
  isArchived: boolean;
}

/** A row that creates a record, or changes `record`. */
export interface PlannedRow<Parsed = unknown> {
  rowNumber: number;
  record: StoredRecord | undefined;
  changes: FieldTexts;
  /** All of the record's values after the import. */
  values: FieldTexts;
  /** The output of the entity's schema for `values`. */
  parsed: Parsed;
}

export interface RowPlan<Parsed = unknown> extends ImportIssues {
  rows: PlannedRow<Parsed>[];
  unchangedRowCount: number;
  /** The rows of a known export whose record has changed since, in a field that the file does not edit. */
  staleRowCount: number;
  exportEdits: { rowNumber: number; recordId: string; edits: FieldTexts }[];
}

/** A value that only one row may have. With `isShared`, the row claims it but tolerates an earlier claim. */
export interface UniqueKey {
  field: EntityField;
  key: string | undefined;
  isShared?: boolean;
}

export interface EntityRules<Item extends StoredRecord, Parsed>
  extends PairingRules, Omit<ComparisonOptions, 'useFileValues'> {
  schema: z.ZodType<Parsed>;
  /** The values of a new record, or null where the import creates none. */
  defaults: Item['values'] | null;
  listUniqueKeys: (values: FieldTexts, isExported: boolean) => UniqueKey[];
  /** Restates the `file` values as the app stores them, before they are compared with `stored`. */
  convertValues?: (file: FieldTexts, stored: FieldTexts) => FieldTexts | AppError;
  /** Amends `changes` to a stored record in place, and returns an error where they are not allowed. */
  reviseChanges: (changes: FieldTexts, record: Item, pairing: RowPairing<Item>) => AppError | undefined;
}
