import type { Formatters, Percent } from '../../../core/lib';
import type { ReportColumn, ReportTable, ReportValue } from '../../../core/statistics';
import type { Tone } from '../../theme';

interface CellLine {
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
  let hasAdjustment = false;
  return groupCells(columns, ({ title, type, placement }, columnIndex) => {
    const value = values[columnIndex] ?? null;
    if (placement !== 'adjustment') hasAdjustment = Boolean(values[columnIndex + 1]);
    else if (!hasAdjustment) return null;
    const hasTone = type === 'variation' || !value || (type === 'percent' && Number(value) < 0);
    const tone = hasTone ? getVariationTone(Number(value)) : undefined;
    return { title, text: formatValue(value, type, currency, formatters), tone };
  });
}

export function listHeaderCells({ columns }: ReportTable): Cell[] {
  return groupCells(columns, ({ title }) => ({ title, text: title }));
}

function groupCells(
  columns: ReportColumn[],
  createLine: (column: ReportColumn, columnIndex: number) => CellLine | null,
): Cell[] {
  const cells: Cell[] = [];
  columns.forEach((column, columnIndex) => {
    const line = column.placement === 'exportOnly' ? null : createLine(column, columnIndex);
    if (!line) return;
    if (column.placement) cells.at(-1)?.push(line);
    else cells.push([line]);
  });
  return cells;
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
