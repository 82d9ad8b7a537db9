import {
  PERCENT_SCALE,
  PRICE_SCALE,
  QUANTITY_SCALE,
  getCurrencyScale,
  removeBidiControls,
} from '../../../core/lib';
import type { Table, TableColumn } from '../../../core/spreadsheets';
import type { ReportColumn, ReportTable } from '../../../core/statistics';

/** Drops the direction marks that formatted labels carry for the screen. */
export function toSpreadsheetTable(name: string, table: ReportTable): Table {
  const rows = Array.from({ length: table.rowCount }, (_, rowIndex) => table.getRow(rowIndex));
  if (table.totalRow) rows.push(table.totalRow);
  return {
    name,
    columns: [
      { header: table.labelTitle, type: 'text' },
      ...table.columns.map((column) =>
        toSpreadsheetColumn({ ...column, title: removeBidiControls(column.title) }, table.currency),
      ),
    ],
    rows: rows.map(({ label, note, values }) => [
      removeBidiControls(note ? `${label} (${note})` : label),
      ...values,
    ]),
  };
}

function toSpreadsheetColumn({ title, type }: ReportColumn, currency: string): TableColumn {
  if (type === 'amount')
    return { header: `${title} (${currency})`, type: 'money', scale: getCurrencyScale(currency) };
  if (type === 'price') return { header: `${title} (${currency})`, type: 'money', scale: PRICE_SCALE };
  if (type === 'percent' || type === 'variation')
    return { header: `${title} (%)`, type: 'number', scale: PERCENT_SCALE };
  if (type === 'quantity') return { header: title, type: 'number', scale: QUANTITY_SCALE };
  return { header: title, type: type === 'count' ? 'number' : type };
}
