import type { Formatters, Percent } from '../../../core/lib';
import type { ReportColumn, ReportTable, ReportValue } from '../../../core/statistics';
import type { Tone } from '../../theme';

export interface CellLine {
  title: string;
  text: string;
  tone?: Tone;
}

/** A value followed by its sublines. */
export type Cell = CellLine[];

export function getVariationTone(variation: Percent | null): Tone {
  if (!variation) return 'neutral';
  return variation > 0 ? 'success' : 'danger';
}

/** Formats the `values` of one row as the cells that the screen shows. */
export function formatCells(
  { columns, currency }: ReportTable,
  values: readonly ReportValue[],
  formatters: Formatters,
): Cell[] {
  const cells: Cell[] = [];
  columns.forEach(({ title, type, placement }, columnIndex) => {
    if (placement === 'exportOnly') return;
    const value = values[columnIndex] ?? null;
    const hasTone = type === 'variation' || !value || (type === 'percent' && Number(value) < 0);
    const tone = hasTone ? getVariationTone(Number(value)) : undefined;
    const line = { title, text: formatValue(value, type, currency, formatters), tone };
    if (placement === 'subline') cells.at(-1)?.push(line);
    else cells.push([line]);
  });
  return cells;
}

export function listHeaderCells(table: ReportTable, formatters: Formatters): Cell[] {
  return formatCells(table, [], formatters).map((cell) => cell.map(({ title }) => ({ title, text: title })));
}

function formatValue(
  value: ReportValue,
  type: ReportColumn['type'],
  currency: string,
  formatters: Formatters,
): string {
  if (value === null) return '—';
  if (typeof value === 'string') return type === 'date' ? formatters.formatDate(value) : value;
  if (type === 'amount') return formatters.formatPlainAmount(value, currency);
  if (type === 'price') return formatters.formatPrice(value, currency);
  if (type === 'percent') return formatters.formatPercent(value);
  if (type === 'variation') return formatters.formatVariation(value);
  return type === 'quantity' ? formatters.formatQuantity(value) : formatters.formatCount(value);
}
