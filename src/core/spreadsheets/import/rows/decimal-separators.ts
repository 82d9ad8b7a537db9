import type { DecimalSeparator } from '../../../lib';
import type { SheetRow } from '../reading/sheet';
import { type NumberText, parseNumberText } from './number-text';

/** A cell such as `1,234` that nothing else in the file explains. */
export interface AmbiguousNumber extends Pick<NumberText, 'readings'> {
  text: string;
}

interface DecimalSeparators {
  separatorsByColumn: Map<number, DecimalSeparator | undefined>;
  ambiguousNumber: AmbiguousNumber | null;
}

/** A column's own unambiguous values decide its separator; without any, those of all `columnIndexes` do. */
export function detectDecimalSeparators(
  rows: readonly SheetRow[],
  columnIndexes: readonly number[],
): DecimalSeparators {
  const columns = columnIndexes.map((columnIndex) => {
    const separators = new Set<DecimalSeparator>();
    let example: AmbiguousNumber | undefined;
    for (const { cells } of rows) {
      const text = cells[columnIndex];
      if (typeof text !== 'string' || !/[.,]/.test(text)) continue;
      const { separator, readings } = parseNumberText(text) ?? {};
      if (separator) separators.add(separator);
      else if (readings && readings['.'] !== readings[',']) example ??= { text, readings };
    }
    return { columnIndex, separators: [...separators], example };
  });

  const fileSeparators = [...new Set(columns.flatMap(({ separators }) => separators))];
  const result: DecimalSeparators = { separatorsByColumn: new Map(), ambiguousNumber: null };
  for (const { columnIndex, separators, example } of columns) {
    const evidence = separators.length > 0 ? separators : fileSeparators;
    if (evidence.length === 1) result.separatorsByColumn.set(columnIndex, evidence[0]);
    else result.ambiguousNumber ??= example ?? null;
  }
  return result;
}
