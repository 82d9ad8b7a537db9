import { indexBy } from '../../../lib';
import type { ImportRow } from '../model';
import { type MatchRule, type TextRecord, matchRows } from './match-rows';

export interface RowPairing<Item> {
  row: ImportRow;
  /** The row as it was exported. */
  exported: TextRecord | undefined;
  /** The stored records that the row can mean. */
  candidates: readonly Item[];
}

export interface PairingRules {
  matchRules: readonly MatchRule[];
  /** Match a row to the row that it was in a known export. */
  exportMatchRules: readonly MatchRule[];
}

/** A row of a known export follows its record by ID, even if that has been renamed since. Others match by value. */
export function pairRows<Item extends TextRecord>(
  rows: readonly ImportRow[],
  records: readonly Item[],
  exportedRecords: readonly TextRecord[],
  { matchRules, exportMatchRules }: PairingRules,
): RowPairing<Item>[] {
  const recordsById = indexBy(records, ({ id }) => id);
  const unpairedRecords = new Set(records);
  const exportMatches = matchRows(rows, exportedRecords, exportMatchRules);
  const pairings = rows.map((row) => {
    const exportedMatches = exportMatches.get(row) ?? [];
    const candidates = exportedMatches.flatMap(({ id }) => recordsById.get(id) ?? []);
    for (const record of candidates) unpairedRecords.delete(record);
    const exported = exportedMatches.find(({ id }) => recordsById.has(id)) ?? exportedMatches[0];
    return { row, exported, candidates };
  });

  const unpairedRows = pairings.filter(({ candidates }) => candidates.length === 0).map(({ row }) => row);
  const matches = matchRows(unpairedRows, [...unpairedRecords], matchRules);
  for (const pairing of pairings) pairing.candidates = matches.get(pairing.row) ?? pairing.candidates;
  return pairings;
}
