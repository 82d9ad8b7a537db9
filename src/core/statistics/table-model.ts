import type { Formatters } from '../lib';
import type { OrderFilter, OrderKind } from '../orders';

/** Numbers are stored integers, dates are calendar dates, and null is an empty cell. */
export type ReportValue = number | string | null;

export interface ReportColumn {
  title: string;
  type: 'text' | 'date' | 'count' | 'quantity' | 'amount' | 'price' | 'percent' | 'variation';
  /**
   * A `subline` shares the screen cell of the column before it. So does a run of `adjustment` columns,
   * which the screen leaves out where the first of them is 0 or empty.
   */
  placement?: 'subline' | 'adjustment' | 'exportOnly';
}

/** Selects the orders behind a figure. */
export interface OrderLink {
  filter: OrderFilter;
  /** Names a product, category or tax rate in `filter`. */
  label?: string;
}

export interface ReportRow {
  label: string;
  /** Shown below the label. An export leaves it out, and has columns for its facts. */
  detail?: string | null;
  /** Qualifies the figures, on the screen and in an export. */
  note?: string | null;
  /** Marks a total that precedes the table's last row. */
  isTotal?: boolean;
  /** One for each column. */
  values: ReportValue[];
  links: OrderLink[];
  /** The product that the row opens instead of orders. */
  productId?: string;
}

/** The one source of a table on the screen and in its export. Rows are built on demand, as there can be 50,000. */
export interface ReportTable {
  currency: string;
  labelTitle: string;
  columns: ReportColumn[];
  rowCount: number;
  getRow: (rowIndex: number) => ReportRow;
  totalRow?: ReportRow;
}

export type ReportLabels = Record<
  | 'day'
  | 'month'
  | 'year'
  | 'product'
  | 'category'
  | 'taxRate'
  | 'from'
  | 'to'
  | 'company'
  | 'sku'
  | 'quantity'
  | 'unit'
  | 'orders'
  | 'net'
  | 'tax'
  | 'gross'
  | 'credited'
  | 'afterCredits'
  | 'change'
  | 'total'
  | 'noCategory'
  | 'unfinished',
  string
> & { party: Record<OrderKind, string> };

export interface ReportLocale {
  labels: ReportLabels;
  formatters: Formatters;
}
