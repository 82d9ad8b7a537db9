import { type CalendarDate, type CalendarUnit, getPeriodRange } from '../lib';
import type { OrderFilter, OrderKind } from '../orders';
import { type Period, containsDate } from './periods';
import type { PartyGroup, ProductGroup } from './model';
import type { ReportColumn, ReportLocale, ReportRow } from './table-model';

/** The part of a table that precedes its figures. */
export interface GroupDescription<Group> {
  labelTitle: string;
  exportColumns: ReportColumn[];
  describeRow: (group: Group) => Omit<ReportRow, 'links'> & { filter: OrderFilter; filterLabel?: string };
}

export function describeParties(kind: OrderKind, { labels }: ReportLocale): GroupDescription<PartyGroup> {
  return {
    labelTitle: labels.party[kind],
    exportColumns: [{ title: labels.company, type: 'text' }],
    describeRow: ({ id, name, company }) => ({
      label: name,
      detail: company,
      values: [company],
      filter: { partyId: id },
    }),
  };
}

export function describeProducts({ labels, formatters }: ReportLocale): GroupDescription<ProductGroup> {
  return {
    labelTitle: labels.product,
    exportColumns: [
      { title: labels.sku, type: 'text' },
      { title: labels.quantity, type: 'quantity' },
      { title: labels.unit, type: 'text' },
    ],
    describeRow: ({ id, name, sku, qty, unit }) => ({
      label: name,
      detail: `${sku} · ${formatters.formatQuantity(qty, unit)}`,
      values: [sku, qty, unit],
      filter: { productId: id },
      filterLabel: name,
    }),
  };
}

export function describePeriods(
  unit: CalendarUnit,
  today: CalendarDate,
  { labels, formatters }: ReportLocale,
): GroupDescription<Period> {
  return {
    labelTitle: labels[unit],
    exportColumns: [
      { title: labels.from, type: 'date' },
      { title: labels.to, type: 'date' },
    ],
    describeRow({ dateRange }) {
      const label = formatters.formatDateRange(getPeriodRange(dateRange.from, unit));
      const coveredDays = formatters.formatDateRange(dateRange);
      return {
        label,
        detail: coveredDays === label ? null : coveredDays,
        note: containsDate(dateRange, today) ? labels.unfinished : null,
        values: [dateRange.from, dateRange.to],
        filter: { dateRange },
      };
    },
  };
}
