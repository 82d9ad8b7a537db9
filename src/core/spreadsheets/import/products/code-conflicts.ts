import { AppError, indexBy } from '../../../lib';
import type { PackInput } from '../../../products';
import type { FieldTexts } from '../model';
import { createValueKey } from '../planning/compare-row';
import type { PlannedRow, RowPlan, StoredRecord } from '../planning/model';

/**
 * Moves each row of `plan` that takes another product's SKU or barcode, or any pack's barcode, to its errors.
 * A barcode is free where an accepted row gives its owner another one, so that two products can swap theirs.
 */
export function rejectTakenCodes(
  plan: RowPlan,
  records: readonly StoredRecord<FieldTexts & PackInput>[],
): void {
  const owners = {
    sku: indexBy(records, ({ values }) => createValueKey('sku', values.sku)),
    barcode: indexBy(records, ({ values }) => createValueKey('barcode', values.barcode)),
  };
  const packOwners = indexBy(
    records.filter(({ values }) => values.packBarcode),
    ({ values }) => createValueKey('barcode', values.packBarcode),
  );

  function findOwner({ changes }: PlannedRow, field: 'sku' | 'barcode'): StoredRecord | undefined {
    return changes[field] && records.length > 0
      ? owners[field].get(createValueKey(field, changes[field]))
      : undefined;
  }

  const barcodeRows = plan.rows.filter(({ changes }) => changes.barcode !== undefined);
  const releasingRecords = new Set(barcodeRows.map(({ record }) => record));
  const rowsByBarcodeOwner = indexBy(barcodeRows, (row) => findOwner(row, 'barcode'));
  const rejections = new Map<PlannedRow, { field: 'sku' | 'barcode'; owner: StoredRecord }>();
  for (const row of plan.rows) {
    const skuOwner = findOwner(row, 'sku');
    const owner = findOwner(row, 'barcode');
    const packOwner = packOwners.size > 0 && packOwners.get(createValueKey('barcode', row.changes.barcode));
    if (skuOwner) rejections.set(row, { field: 'sku', owner: skuOwner });
    else if (packOwner) rejections.set(row, { field: 'barcode', owner: packOwner });
    else if (owner && !releasingRecords.has(owner)) rejections.set(row, { field: 'barcode', owner });
  }
  // A rejected row keeps its barcode, which rejects the row that takes it. The loop visits added entries too.
  for (const [{ rowNumber, record }, { field, owner }] of rejections) {
    plan.errors.push({
      rowNumber,
      field,
      reason: new AppError(`${field}Taken`, { name: owner.values.name ?? '' }),
    });
    const dependentRow = record && rowsByBarcodeOwner.get(record);
    if (dependentRow && !rejections.has(dependentRow))
      rejections.set(dependentRow, { field: 'barcode', owner: record });
  }
  plan.rows = plan.rows.filter((row) => !rejections.has(row));
}
