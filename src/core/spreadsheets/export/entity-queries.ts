import { sql } from 'kysely';
import { type Database, type Page, type PageRequest, selectManyRows } from '../../database';
import { type PartyRole, countParties, filterParties, listParties } from '../../parties';
import { countProducts, listProducts } from '../../products';
import { MAX_IMPORT_ROW_COUNT, PARTY_COLUMNS, PRODUCT_COLUMNS, type SpreadsheetEntity } from '../entities';
import type { ExportedRecord } from '../remembered-exports';

const ROLES_BY_ENTITY: Partial<Record<SpreadsheetEntity, PartyRole>> = {
  customers: 'customer',
  suppliers: 'supplier',
};

/** Like every query here, leaves out archived records. */
export function countEntityRecords(database: Database, entity: SpreadsheetEntity): Promise<number> {
  const role = ROLES_BY_ENTITY[entity];
  return role ? countParties(database, { role }) : countProducts(database, {});
}

export async function listEntityRecords(
  database: Database,
  entity: SpreadsheetEntity,
  page: PageRequest,
): Promise<Page<ExportedRecord>> {
  const role = ROLES_BY_ENTITY[entity];
  if (role) return listParties(database, { role }, page);
  const { rows, nextCursor } = await listProducts(database, {}, page);
  return { rows: rows.map((product) => ({ ...product, category: product.categoryName })), nextCursor };
}

/**
 * Lists one part by name. Parts are cut in order of creation, so importing an edited part, which can rename
 * and add records, moves no record out of a part that is still to be exported.
 */
export function listPartRecords(
  database: Database,
  entity: SpreadsheetEntity,
  partIndex: number,
): Promise<ExportedRecord[]> {
  const role = ROLES_BY_ENTITY[entity];
  const offset = partIndex * MAX_IMPORT_ROW_COUNT;
  const partClause = sql`order by id limit ${sql.lit(MAX_IMPORT_ROW_COUNT)} offset ${sql.lit(offset)}`;
  if (role) {
    const partyIds = filterParties(database, { role }).select('id');
    const parties = database
      .selectFrom('parties')
      .select(['id', ...PARTY_COLUMNS.map(({ field }) => field)])
      .where('id', 'in', partyIds.modifyEnd(partClause));
    return selectManyRows(database, parties.orderBy('searchKey'));
  }
  const fields = PRODUCT_COLUMNS.map(({ field }) => field);
  const part = database
    .selectFrom('products')
    .leftJoin('categories', 'categories.id', 'products.categoryId')
    .select(['products.id as id', 'products.searchKey'])
    .select(
      fields.map((field) =>
        field === 'category' ? ('categories.name as category' as const) : (`products.${field}` as const),
      ),
    )
    // The unary plus makes SQLite read in the order of the IDs, instead of sorting every product.
    .where(sql`+isArchived`, '=', 0)
    .modifyEnd(partClause);
  const products = database.selectFrom(part.as('part')).select(['id', ...fields]);
  return selectManyRows(database, products.orderBy('searchKey'));
}
