import { getImageUris } from '../attachments';
import type { Database } from '../database';
import { type Amount, type CalendarDate, markParagraph, sumBy } from '../lib';
import { type OrderSnapshot, readCurrentDetails } from '../orders';
import { type EntryFilter, type LedgerEntry, type Statement, getBalance, getStatement } from '../payments';
import { type TotalRow, renderBusinessDocument } from './business-document';
import type { DocumentOptions, PrintableDocument } from './model';
import { type TableColumn, createFigureColumn } from './table';

export interface StatementDocument extends Statement, Pick<OrderSnapshot, 'company' | 'party'> {
  issueDate: CalendarDate;
  logoUri?: string;
  /** Overdue on `issueDate`. It is 0 where the statement closes on an earlier balance than that day's. */
  overdueAmount: Amount;
}

export interface StatementLabels extends Record<
  | 'title'
  | 'recipient'
  | 'date'
  | 'period'
  | 'details'
  | 'charges'
  | 'credits'
  | 'balance'
  | 'broughtForward'
  | 'overdue'
  | 'balanceDue'
  | 'inCredit',
  string
> {
  describeEntry: (entry: LedgerEntry) => { title: string; details: string };
}

interface StatementRow {
  date: CalendarDate;
  title: string;
  details?: string;
  amount: Amount;
  balance: Amount;
}

export async function getStatementDocument(
  database: Database,
  filter: EntryFilter,
  issueDate: CalendarDate,
): Promise<StatementDocument> {
  const statement = await getStatement(database, filter);
  const { balance, overdueAmount } = await getBalance(database, filter.account, issueDate);
  const { company, party, logoId } = await readCurrentDetails(database, filter.account.partyId);
  const imageUris = await getImageUris(database, [logoId], 'content');
  return {
    ...statement,
    company,
    party,
    issueDate,
    logoUri: imageUris[logoId ?? ''],
    overdueAmount: balance === statement.closingBalance ? overdueAmount : 0,
  };
}

export function renderStatementHtml(
  statement: StatementDocument,
  labels: StatementLabels,
  options: DocumentOptions,
): PrintableDocument {
  const { company, party, logoUri, issueDate, dateRange, broughtForward, lines } = statement;
  const { formatDate, formatDateRange } = options.formatters;
  const rows: StatementRow[] = [
    ...(dateRange
      ? [{ date: dateRange.from, title: labels.broughtForward, amount: 0, balance: broughtForward }]
      : []),
    ...lines.map((line) => {
      const { title, details } = labels.describeEntry(line);
      return { ...line, title, details: markParagraph(details, options.direction) };
    }),
  ];
  return renderBusinessDocument(
    {
      company,
      logoUri,
      title: labels.title,
      recipient: party && { ...party, label: labels.recipient },
      facts: [
        { label: labels.date, value: formatDate(issueDate) },
        ...(dateRange ? [{ label: labels.period, value: formatDateRange(dateRange) }] : []),
      ],
      table: { columns: createColumns(statement, labels, options), rows },
      totals: listTotals(statement, labels, options),
    },
    options,
  );
}

function createColumns(
  { account: { currency } }: Statement,
  labels: StatementLabels,
  { formatters: { formatAmount, formatDate } }: DocumentOptions,
): TableColumn<StatementRow>[] {
  return [
    { label: labels.date, getTexts: (row) => [['muted', formatDate(row.date)]] },
    {
      label: labels.details,
      isFlexible: true,
      getTexts: (row) => [
        ['body', row.title],
        ['caption', row.details],
      ],
    },
    createFigureColumn(labels.charges, ({ amount }) => amount > 0 && formatAmount(amount, currency)),
    createFigureColumn(labels.credits, ({ amount }) => amount < 0 && formatAmount(-amount, currency)),
    createFigureColumn(labels.balance, ({ balance }) => formatAmount(balance, currency), 'strong'),
  ];
}

function listTotals(
  { account, dateRange, broughtForward, lines, closingBalance, overdueAmount }: StatementDocument,
  labels: StatementLabels,
  { formatters }: DocumentOptions,
): TotalRow[] {
  function createRow(label: string, amount: Amount): TotalRow {
    return { label, value: formatters.formatAmount(amount, account.currency) };
  }

  const chargeTotal = sumBy(lines, ({ amount }) => Math.max(amount, 0));
  const creditTotal = sumBy(lines, ({ amount }) => Math.min(amount, 0));
  const closingLabel = closingBalance < 0 ? labels.inCredit : labels.balanceDue;
  return [
    ...(dateRange ? [createRow(labels.broughtForward, broughtForward)] : []),
    createRow(labels.charges, chargeTotal),
    createRow(labels.credits, creditTotal),
    { ...createRow(closingLabel, Math.abs(closingBalance)), isEmphasized: true },
    ...(overdueAmount > 0 ? [createRow(labels.overdue, overdueAmount)] : []),
  ];
}
