import { AppError } from '../../../lib';
import type { ImportRow } from '../model';
import type { UniqueKey } from './model';

/** Returns a function that claims `keys` for a row, or returns an error that names the row that has one. */
export function createKeyClaimer(): (row: ImportRow, keys: readonly UniqueKey[]) => AppError | undefined {
  const firstRowNumbers = new Map<string, number>();
  return ({ rowNumber, values }, keys) => {
    for (const { field, key, isShared } of keys) {
      const firstRowNumber = key && !isShared && firstRowNumbers.get(key);
      if (firstRowNumber)
        return new AppError('rowRepeated', { text: values[field] ?? '', firstRowNumber }, field);
    }
    for (const { key } of keys) if (key && !firstRowNumbers.has(key)) firstRowNumbers.set(key, rowNumber);
    return undefined;
  };
}
