import type { z } from 'zod';
import { AppError, type ProgressReporter, listFieldErrors } from '../../../lib';
import type { EntityField, SpreadsheetEntity } from '../../entities';
import { BATCH_ROW_COUNT, type FieldTexts, type ImportIssues, type ImportRow } from '../model';
import { type ComparisonOptions, compareRow } from './compare-row';
import type { KnownExport } from './known-export';
import type { TextRecord } from './match-rows';
import { type PairingRules, type RowPairing, pairRows } from './pair-rows';

export interface PlanRequest {
  entity: SpreadsheetEntity;
  rows: readonly ImportRow[];
  knownExport: KnownExport | null;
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
  isExported: boolean;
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
  listUniqueKeys: (values: FieldTexts) => UniqueKey[];
  /** Amends `changes` to a stored record in place, and returns an error where they are not allowed. */
  reviseChanges: (changes: FieldTexts, record: Item, pairing: RowPairing<Item>) => AppError | undefined;
}

/** Decides what each row does to `records`, and writes nothing. */
export async function planRows<Item extends StoredRecord, Parsed>(
  { rows, knownExport, useFileValues }: PlanRequest,
  records: readonly Item[],
  rules: EntityRules<Item, Parsed>,
  reportProgress: ProgressReporter,
): Promise<RowPlan<Parsed>> {
  const plan: RowPlan<Parsed> = {
    rows: [],
    errors: [],
    warnings: [],
    unchangedRowCount: 0,
    staleRowCount: 0,
    exportEdits: [],
  };
  const comparisonOptions = { ...rules, useFileValues };
  const firstRowNumbers = new Map<string, number>();

  /** Adds the row to `plan`, or returns the errors that reject it. */
  function planRow(pairing: RowPairing<Item>): AppError[] {
    const {
      row: { rowNumber, values: file },
      exported,
      candidates,
    } = pairing;
    const [record] = candidates;
    const identityField = file.sku ? 'sku' : file.barcode && !file.name ? 'barcode' : 'name';
    const text = file[identityField] ?? '';
    if (candidates.length > 1) return [new AppError('matchAmbiguous', { text }, identityField)];
    if (exported && !record) {
      plan.staleRowCount++;
      if (!useFileValues) {
        plan.warnings.push({
          rowNumber,
          field: null,
          reason: new AppError('recordDeleted', { name: file.name ?? text }),
        });
        return [];
      }
    }
    const stored = record?.values ?? rules.defaults;
    if (!stored)
      return [
        text ? new AppError('productUnknown', { text }, identityField) : new AppError('required', {}, 'sku'),
      ];

    const uniqueKeys: UniqueKey[] = [
      ...rules.listUniqueKeys(file),
      { field: identityField, key: record?.id },
    ];
    for (const { field, key, isShared } of uniqueKeys) {
      // Records with one name are distinct where their export tells them apart.
      if (!key || isShared || (exported && field === 'name' && key !== record?.id)) continue;
      const firstRowNumber = firstRowNumbers.get(key);
      if (firstRowNumber)
        return [new AppError('rowRepeated', { text: file[field] ?? '', firstRowNumber }, field)];
    }

    const applied = exported && knownExport?.appliedEdits[exported.id];
    const { changes, edits, isStale } = compareRow(
      { file, stored, exported: exported?.values, applied },
      comparisonOptions,
    );
    const revisionError = record && rules.reviseChanges(changes, record, pairing);
    if (revisionError) return [revisionError];
    if (record && Object.keys(changes).length === 0) plan.unchangedRowCount++;
    else {
      const values = { ...stored, ...changes };
      const result = rules.schema.safeParse(values);
      if (!result.success) return listFieldErrors(result.error);
      plan.rows.push({
        rowNumber,
        record,
        isExported: Boolean(exported),
        changes,
        values,
        parsed: result.data,
      });
      if (record?.isArchived) {
        plan.warnings.push({
          rowNumber,
          field: null,
          reason: new AppError('recordArchived', { name: values.name ?? '' }),
        });
      }
    }

    for (const { key } of uniqueKeys)
      if (key && !firstRowNumbers.has(key)) firstRowNumbers.set(key, rowNumber);
    if (record && isStale) plan.staleRowCount++;
    if (exported && Object.keys(edits).length > 0)
      plan.exportEdits.push({ rowNumber, recordId: exported.id, edits });
    return [];
  }

  for (const [rowIndex, pairing] of pairRows(rows, records, knownExport?.records ?? [], rules).entries()) {
    if (rowIndex % BATCH_ROW_COUNT === 0) await reportProgress(rowIndex / rows.length);
    for (const reason of planRow(pairing)) {
      plan.errors.push({ rowNumber: pairing.row.rowNumber, field: reason.field as EntityField, reason });
    }
  }
  return plan;
}
