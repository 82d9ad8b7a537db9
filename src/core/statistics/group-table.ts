import { requireRow } from '../lib';
import type { OrderFilter } from '../orders';
import type { GroupDescription } from './group-descriptions';
import { type StatisticsScope, toCreditFilter, toOrderFilter } from './model';
import type { ReportColumn, ReportTable, ReportValue } from './table-model';

/** The part of a table that follows its `GroupDescription`. */
interface GroupFigures<Sum> {
  columns: ReportColumn[];
  totalLabel: string;
  listValues: (sum: Sum) => ReportValue[];
  /** Where true, the row links to the orders of its credit notes. */
  hasOnlyCredits: (sum: Sum) => boolean;
}

/** Builds a table with one row for each group, and their total. */
export function buildGroupTable<Sum, Group extends Sum>(
  { scope, rows, total }: { scope: StatisticsScope; rows: Group[]; total: NoInfer<Sum> },
  { labelTitle, exportColumns, describeRow }: GroupDescription<NoInfer<Group>>,
  { columns, totalLabel, listValues, hasOnlyCredits }: GroupFigures<Sum>,
): ReportTable {
  function createFilter(sum: Sum, groupFilter?: OrderFilter): OrderFilter {
    const filter = { ...toOrderFilter(scope), ...groupFilter };
    return hasOnlyCredits(sum) ? toCreditFilter(filter) : filter;
  }

  return {
    currency: scope.currency,
    labelTitle,
    columns: [
      ...exportColumns.map((column): ReportColumn => ({ ...column, placement: 'exportOnly' })),
      ...columns,
    ],
    rowCount: rows.length,
    getRow(rowIndex) {
      const group = requireRow(rows[rowIndex]);
      const { values, filter, filterLabel, ...texts } = describeRow(group);
      const link = { filter: createFilter(group, filter), label: filterLabel };
      return { ...texts, values: [...values, ...listValues(group)], links: [link] };
    },
    totalRow: {
      label: totalLabel,
      values: [...exportColumns.map(() => null), ...listValues(total)],
      links: [{ filter: createFilter(total) }],
    },
  };
}
