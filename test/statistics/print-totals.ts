// Prints one period's sales total from every place that shows it. A test runs this in a child process,
// because the Jest sandbox ignores a changed TZ.
import { read, utils } from 'xlsx';
import { createNodePorts } from '../../scripts/node-ports';
import { openDatabase } from '../../src/core/database';
import { createFormatters, getPeriodRange, sumBy, toCalendarDate } from '../../src/core/lib';
import { listOrders, sumOrders } from '../../src/core/orders';
import { writeWorkbook } from '../../src/core/spreadsheets';
import {
  GROUPINGS,
  buildReportTable,
  getDashboard,
  getReport,
  toOrderFilter,
} from '../../src/core/statistics';
import { toSpreadsheetTable } from '../../src/ui/components/reports/spreadsheet-table';
import { statistics } from '../../src/ui/i18n/en/statistics';

const locale = { labels: statistics.table, formatters: createFormatters('en-IE') };

/** Returns the data rows of the exported workbook, without its header and total. */
async function readExportedRows(table) {
  const workbook = read(await writeWorkbook([toSpreadsheetTable('Sales', table)]));
  return utils.sheet_to_json(workbook.Sheets.Sales, { header: 1, raw: false }).slice(1, -1);
}

async function printTotals(directory, isoInstant) {
  const store = await openDatabase(createNodePorts(directory));
  const today = toCalendarDate(Date.parse(isoInstant));
  const scope = { kind: 'sale', currency: 'EUR', dateRange: getPeriodRange(today, 'month') };
  const dashboard = await store.runQuery(getDashboard, today);
  const totals = {
    home: dashboard.monthSales[0].total,
    homeChart: dashboard.salesTrend.at(-1).amount,
    orderListSum: (await store.runQuery(sumOrders, toOrderFilter(scope)))[0].total,
    orderListRows: sumBy(
      (await store.runQuery(listOrders, toOrderFilter(scope))).rows,
      (order) => order.total,
    ),
  };
  const exports = {};
  for (const grouping of GROUPINGS) {
    const table = buildReportTable(await store.runQuery(getReport, { ...scope, today, grouping }), locale);
    const rows = Array.from({ length: table.rowCount }, (_, rowIndex) => table.getRow(rowIndex));
    exports[grouping] = await readExportedRows(table);
    totals[grouping] = sumBy(rows, (row) => row.values.at(-1));
    totals[`${grouping}Export`] = sumBy(exports[grouping], (row) => Number(row.at(-1).replace('.', '')));
  }
  await store.close();
  console.log(JSON.stringify({ today, totals, firstExportedDay: exports.day[0] }));
}

void printTotals(...process.argv.slice(2));
