import { z } from 'zod';
import { AppError, type ProgressReporter, listFieldErrors } from '../../../lib';
import type { EntityField } from '../../entities';
import { BATCH_ROW_COUNT, type ImportRow } from '../model';
import { compareRow } from './compare-row';
import type { EntityRules, PlanRequest, RowPlan, StoredRecord } from './model';
import { type RowPairing, pairRows } from './pair-rows';
import { createKeyClaimer } from './repeats';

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
  const schema = z.compile(rules.schema);
  const claimKeys = createKeyClaimer();

  function addIssue(type: 'errors' | 'warnings', { rowNumber }: ImportRow, reason: AppError): void {
    plan[type].push({ rowNumber, field: (reason.field as EntityField | undefined) ?? null, reason });
  }

  /** Returns why the row does not stand for exactly one record of its own. */
  function findIdentityError({ row, exported, candidates }: RowPairing<Item>): AppError | undefined {
    const { sku, barcode, name } = row.values;
    const field = sku ? 'sku' : name ? 'name' : barcode ? 'barcode' : 'sku';
    const text = row.values[field] ?? '';
    const repeatError = claimKeys(row, rules.listUniqueKeys(row.values, Boolean(exported)));
    if (repeatError) return repeatError;
    if (candidates.length > 1) return new AppError('matchAmbiguous', { text }, field);
    if (candidates[0] || rules.defaults) return claimKeys(row, [{ field, key: candidates[0]?.id }]);
    return text ? new AppError('productUnknown', { text }, field) : new AppError('required', {}, field);
  }

  function planRow(pairing: RowPairing<Item>): void {
    const {
      row,
      exported,
      candidates: [record],
    } = pairing;
    const { rowNumber } = row;
    if (exported && !record) {
      plan.staleRowCount++;
      if (!useFileValues)
        return addIssue('warnings', row, new AppError('recordDeleted', { name: exported.values.name ?? '' }));
    }

    const stored = record?.values ?? rules.defaults ?? {};
    const file = rules.convertValues?.(row.values, stored) ?? row.values;
    if (file instanceof AppError) return addIssue('errors', row, file);
    const applied = exported && knownExport?.appliedEdits[exported.id];
    const { changes, edits, isStale } = compareRow(
      { file, stored, exported: exported?.values, applied },
      comparisonOptions,
    );
    const revisionError = record && rules.reviseChanges(changes, record, pairing);
    if (revisionError) return addIssue('errors', row, revisionError);

    if (record && Object.keys(changes).length === 0) plan.unchangedRowCount++;
    else {
      const values = { ...stored, ...changes };
      const result = schema.safeParse(values);
      if (!result.success)
        return listFieldErrors(result.error).forEach((reason) => addIssue('errors', row, reason));
      plan.rows.push({ rowNumber, record, changes, values, parsed: result.data });
      if (record?.isArchived)
        addIssue('warnings', row, new AppError('recordArchived', { name: values.name ?? '' }));
    }
    if (record && isStale) plan.staleRowCount++;
    if (exported && Object.keys(edits).length > 0)
      plan.exportEdits.push({ rowNumber, recordId: exported.id, edits });
  }

  for (const [rowIndex, pairing] of pairRows(rows, records, knownExport?.records ?? [], rules).entries()) {
    if (rowIndex % BATCH_ROW_COUNT === 0) await reportProgress(rowIndex / rows.length);
    const identityError = findIdentityError(pairing);
    if (pairing.row.hasErrors) continue;
    if (identityError) addIssue('errors', pairing.row, identityError);
    else planRow(pairing);
  }
  return plan;
}
