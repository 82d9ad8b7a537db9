import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import {
  type Database,
  type Page,
  type PageRequest,
  type Tuple,
  type TupleElement,
  aggregateTuples,
  countRows,
  selectTuplePage,
} from '../../database';
import { type PartyRole, filterParties } from '../../parties';
import { filterProducts } from '../../products';
import { MAX_IMPORT_ROW_COUNT, type SpreadsheetEntity } from '../entities';

const ROLES_BY_ENTITY: Partial<Record<SpreadsheetEntity, PartyRole>> = {
  customers: 'customer',
  suppliers: 'supplier',
};

/** Like every query here, leaves out archived records. */
export function countEntityRecords(database: Database, entity: SpreadsheetEntity): Promise<number> {
  return countRows(database.selectFrom(selectRecords(database, entity).as('records')));
}

/** Lists by name. `elements` can refer to the entity's fields. */
export function listEntityTuples(
  database: Database,
  entity: SpreadsheetEntity,
  elements: readonly TupleElement[],
  page: Required<PageRequest>,
): Promise<Page<Tuple>> {
  const query = database.selectFrom(selectRecords(database, entity).as('records'));
  return selectTuplePage(
    database,
    query,
    elements,
    { table: 'records', columns: ['searchKey', 'id'], direction: 'asc' },
    page,
  );
}

/**
 * Sorts one part by name. Parts are cut in order of creation, so importing an edited part, which can rename and add
 * records, moves no record out of a part that is still to be exported.
 */
export function aggregatePart(
  database: Database,
  entity: SpreadsheetEntity,
  partIndex: number,
  fields: readonly string[],
): Expression<string> {
  // The unary plus makes SQLite read in the order of the IDs, instead of sorting every product.
  const products = database.selectFrom('products').where(sql`+isArchived`, '=', 0);
  const part = selectRecords(database, entity, products).modifyEnd(
    sql`order by id limit ${sql.lit(MAX_IMPORT_ROW_COUNT)} offset ${sql.lit(partIndex * MAX_IMPORT_ROW_COUNT)}`,
  );
  return aggregateTuples(database.selectFrom(part.as('part')).orderBy(sql`searchKey`), fields);
}

function selectRecords(
  database: Database,
  entity: SpreadsheetEntity,
  products = filterProducts(database, {}),
): Pick<SelectQueryBuilder<object, never, object>, 'as' | 'modifyEnd'> {
  const role = ROLES_BY_ENTITY[entity];
  if (role) return filterParties(database, { role }).selectAll();
  return products.selectAll().select(sql`(select name from categories where id = categoryId)`.as('category'));
}
