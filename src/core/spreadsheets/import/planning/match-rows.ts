import { groupBy } from '../../../lib';
import type { FieldTexts, ImportRow } from '../model';

export interface TextRecord<Values extends FieldTexts = FieldTexts> {
  id: string;
  values: Values;
}

type KeyFunction = (values: FieldTexts) => string | false | undefined;

/** A row matches the records that have its key. A rule does not apply where a key is empty. */
export interface MatchRule {
  getRowKey: KeyFunction;
  /** Defaults to `getRowKey`. */
  getRecordKey?: KeyFunction;
  /** Set where equal keys mean equal records, so that each row can take the next one. */
  isInterchangeable?: boolean;
  /** Set where rows with one key can be distinct records, so that only the first one matches. */
  isExclusive?: boolean;
}

/**
 * Applies `rules` in order to the rows and records that earlier rules left over. Several records for one
 * row are an ambiguous match.
 */
export function matchRows<Item extends TextRecord>(
  rows: readonly ImportRow[],
  records: readonly Item[],
  rules: readonly MatchRule[],
): Map<ImportRow, Item[]> {
  const matches = new Map<ImportRow, Item[]>();
  const unmatchedRecords = new Set(records);
  for (const { getRowKey, getRecordKey = getRowKey, isInterchangeable, isExclusive } of rules) {
    if (unmatchedRecords.size === 0 || matches.size === rows.length) break;
    const recordsByKey = groupBy(unmatchedRecords, ({ values }) => getRecordKey(values));
    for (const row of rows) {
      const key = !matches.has(row) && getRowKey(row.values);
      const group = (key && recordsByKey.get(key)) || [];
      const candidates =
        isInterchangeable || (isExclusive && group.length === 1) ? group.splice(0, 1) : group;
      if (!candidates[0]) continue;
      matches.set(row, candidates);
      if (candidates.length === 1) unmatchedRecords.delete(candidates[0]);
    }
  }
  return matches;
}
