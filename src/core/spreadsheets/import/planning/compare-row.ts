import { createCaseKey } from '../../../lib';
import { createBarcodeKey } from '../../../products';
import type { EntityField } from '../../entities';
import type { FieldTexts } from '../model';

interface RowVersions {
  file: FieldTexts;
  stored: FieldTexts;
  /** Set where the row comes from a known export. */
  exported: FieldTexts | undefined;
  /** The row's edits that an earlier import applied. */
  applied: FieldTexts | undefined;
}

interface RowComparison {
  /** The values to write. */
  changes: FieldTexts;
  /** The cells that differ from the export. */
  edits: FieldTexts;
  /** True where a cell was left out because the stored value is newer. */
  isStale: boolean;
}

export interface ComparisonOptions {
  fields: readonly EntityField[];
  /** What each optional field becomes where its cell in a known export was emptied. */
  clearedValues: FieldTexts;
  useFileValues: boolean;
}

export function compareRow(
  { file, stored, exported, applied }: RowVersions,
  { fields, clearedValues, useFileValues }: ComparisonOptions,
): RowComparison {
  const comparison: RowComparison = { changes: {}, edits: {}, isStale: false };
  for (const field of fields) {
    const text = file[field];
    if (text === undefined) continue;
    const wasExported = exported?.[field] !== undefined;
    const isEdited = !isSameValue(field, text, exported?.[field]);
    if (exported && isEdited) comparison.edits[field] = text;

    const value = text || (wasExported ? clearedValues[field] : undefined);
    if (value === undefined || isSameValue(field, value, stored[field])) continue;
    if (!exported && hasLostPrefix(field, value, stored[field])) continue;
    if (useFileValues || (isEdited && !isSameValue(field, text, applied?.[field])))
      comparison.changes[field] = value;
    if (!isEdited || isSameValue(field, text, applied?.[field])) comparison.isStale = true;
  }
  return comparison;
}

/** Returns a key that is equal for two spellings of one value of `field`. */
export function createValueKey(field: EntityField, text = ''): string {
  if (field === 'barcode') return createBarcodeKey(text);
  return field === 'sku' || field === 'category' ? createCaseKey(text) : text.normalize('NFC');
}

/** A spreadsheet that takes a code for a number drops its leading zeros and plus sign. */
function hasLostPrefix(field: EntityField, text: string, storedText = ''): boolean {
  return (field === 'barcode' || field === 'phone') && storedText.replace(/^[+0]+/, '') === text;
}

function isSameValue(field: EntityField, text: string, otherText: string | undefined): boolean {
  if (!text || !otherText || text === otherText) return text === otherText;
  return createValueKey(field, text) === createValueKey(field, otherText);
}
