import { type SelectQueryBuilder, sql } from 'kysely';
import { type Database, type Page, type PageRequest, type Tables, countRows, selectPage } from '../database';
import { type DateRange, getEndOfDay, getStartOfDay, requireRow } from '../lib';
import type { Movement, MovementType } from './model';

export interface MovementFilter {
  productId?: string;
  type?: MovementType;
  dateRange?: DateRange;
}

type MovementQuery = SelectQueryBuilder<Tables, 'movements', object>;

/** Lists movements, newest first. */
export function listMovements(
  database: Database,
  filter: MovementFilter,
  page?: PageRequest,
): Promise<Page<Movement>> {
  const query = selectMovementColumns(filterMovements(database, filter, page));
  return selectPage(query, { table: 'movements', columns: ['date', 'id'], direction: 'desc' }, page);
}

export function countMovements(database: Database, filter: MovementFilter): Promise<number> {
  return countRows(filterMovements(database, filter));
}

export async function getMovement(database: Database, id: string): Promise<Movement> {
  return requireRow(
    await selectMovementColumns(database.selectFrom('movements'))
      .where('movements.id', '=', id)
      .executeTakeFirst(),
  );
}

/** Starts a query on the movements that match `filter`. A `page` must be read newest first. */
export function filterMovements(
  database: Database,
  { productId, type, dateRange }: MovementFilter,
  page?: PageRequest,
): MovementQuery {
  let query = database.selectFrom('movements');
  if (productId) query = query.where('movements.productId', '=', productId);
  if (type) query = query.where('movements.type', '=', type);
  if (dateRange) query = query.where('movements.date', '>=', getStartOfDay(dateRange.from));
  // A cursor is the tighter upper bound, and SQLite seeks by only one.
  if (dateRange && !page?.cursor) query = query.where('movements.date', '<=', getEndOfDay(dateRange.to));
  return query;
}

function selectMovementColumns(
  query: MovementQuery,
): SelectQueryBuilder<Tables, 'movements' | 'products', Movement> {
  return query
    .innerJoin('products', 'products.id', 'movements.productId')
    .selectAll('movements')
    .select([
      'products.name as productName',
      'products.sku as productSku',
      'products.unit',
      sql<string | null>`(select number from orders where id = movements.orderId)`.as('orderNumber'),
      sql<boolean>`exists (select 1 from movements as reversal where reversal.reversedMovementId = movements.id)`.as(
        'isReversed',
      ),
    ]);
}
