import { type SelectQueryBuilder, sql } from 'kysely';
import { type Database, type TableRow, type Tables, isInDateRange } from '../database';
import { indexBy } from '../lib';
import { filterOrders } from '../orders';
import { EMPTY_SUM, type OrderSum, type StatisticsScope, toOrderFilter } from './model';

export interface SourceScope extends Partial<StatisticsScope> {
  /** Selects the credit notes that are dated in the range, instead of the completed orders. */
  isCredit?: boolean;
  rowLimit?: number;
}

const CREDIT_NOTES = sql<TableRow<'orders'>>`creditNotes`;
const CREDIT_NOTE_LINES = sql<
  TableRow<'orderLines'>
>`(select *, creditNoteId as orderId, qty as baseQty from creditNoteLines)`;

/** Credit notes take the names of the order tables and of their summed columns, so that one query serves both. */
export function filterDocuments(
  database: Database,
  scope: SourceScope,
): SelectQueryBuilder<Tables, 'orders', object> {
  const { isCredit, kind, currency, dateRange } = scope;
  if (!isCredit) return filterOrders(database, toOrderFilter(scope));
  let query = database.selectFrom(CREDIT_NOTES.as('orders'));
  if (kind) query = query.where('kind', '=', kind);
  if (currency) query = query.where('currency', '=', currency);
  if (dateRange) query = query.where(isInDateRange('date', dateRange));
  return query;
}

export function filterOrderLines(
  database: Database,
  scope: SourceScope,
): SelectQueryBuilder<Tables, 'orders' | 'orderLines', object> {
  const documents = filterDocuments(database, scope);
  return scope.isCredit
    ? documents.innerJoin(CREDIT_NOTE_LINES.as('orderLines'), 'orderLines.orderId', 'orders.id')
    : documents.innerJoin('orderLines', 'orderLines.orderId', 'orders.id');
}

interface GroupQuery<Sum> {
  /** Identifies a group. */
  key: keyof NoInfer<Sum>;
  /** The figures beyond `OrderSum` of a group without orders. */
  emptyFigures?: Partial<NoInfer<Sum>>;
  sumGroups: (scope: SourceScope) => Promise<Sum[]>;
}

/** Sums the orders, and gives each group the sum of its credit notes. Groups that have only those come last. */
export async function sumWithCredits<Sum extends OrderSum>(
  scope: SourceScope,
  { key, emptyFigures, sumGroups }: GroupQuery<Sum>,
): Promise<Sum[]> {
  const sumsByKey = indexBy(await sumGroups(scope), (sum) => sum[key]);
  for (const credit of await sumGroups({ ...scope, isCredit: true, rowLimit: undefined })) {
    const sum = sumsByKey.get(credit[key]) ?? { ...credit, ...EMPTY_SUM, ...emptyFigures };
    sumsByKey.set(credit[key], { ...sum, credit });
  }
  return [...sumsByKey.values()].slice(0, scope.rowLimit);
}
