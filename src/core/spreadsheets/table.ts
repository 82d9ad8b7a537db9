import type { Instant } from '../lib';

/** Null is an empty cell. */
export type CellValue = string | number | null;
/** Values past the table's last column are ignored. */
export type CellRow = readonly CellValue[];

/**
 * A `code` is text that can look like a number, such as a SKU or a phone number. `money` is a number that
 * shows its decimals: those of its `scale`, or else of the row's `currency`. A `date` holds a `CalendarDate`, and an
 * `instant` an `Instant`.
 */
export type ColumnType = 'text' | 'code' | 'currency' | 'number' | 'money' | 'date' | 'instant';

export interface TableColumn {
  header: string;
  type: ColumnType;
  /** The cells of a `number` or `money` column hold `value × 10^scale`; without it, the value itself. */
  scale?: number;
}

export interface Table {
  /** The name of its sheet. */
  name: string;
  columns: readonly TableColumn[];
  rows: readonly CellRow[];
}

const MS_PER_MINUTE = 60_000;

export function findCurrencyIndex(columns: readonly TableColumn[]): number {
  return columns.findIndex(({ type }) => type === 'currency');
}

/** Each result prints as the exact decimal, because a stored integer has at most 15 digits. */
export function createScaleRemover({ scale = 0 }: TableColumn): (value: number) => number {
  const divisor = 10 ** scale;
  return (value) => value / divisor;
}

/** Shifts `instant` so that its UTC fields read as the device's local time; spreadsheets have no time zones. */
export function shiftToLocalTime(instant: Instant): number {
  return instant - new Date(instant).getTimezoneOffset() * MS_PER_MINUTE;
}
