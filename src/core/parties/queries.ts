import type { SelectQueryBuilder } from 'kysely';
import {
  type Database,
  type Page,
  type PageRequest,
  type Tables,
  countRows,
  getRowById,
  hasRows,
  matchesSearch,
  selectPage,
} from '../database';
import type { Party, PartyRole } from './model';

export interface PartyFilter {
  role?: PartyRole;
  searchText?: string;
  isArchived?: boolean;
}

/** Lists parties by name, without the walk-in customer. */
export function listParties(
  database: Database,
  filter: PartyFilter,
  page?: PageRequest,
): Promise<Page<Party>> {
  return selectPage(
    filterParties(database, filter).selectAll(),
    { table: 'parties', columns: ['searchKey', 'id'], direction: 'asc' },
    page,
  );
}

export function countParties(database: Database, filter: PartyFilter): Promise<number> {
  return countRows(filterParties(database, filter));
}

export function getParty(database: Database, id: string): Promise<Party> {
  return getRowById(database, 'parties', id);
}

/** Returns the code of the error that deleting the party would cause, if any. */
export async function findPartyDeletionError(
  database: Database,
  partyId: string,
): Promise<'partyHasOrders' | 'partyHasPayments' | null> {
  if (await hasRows(database.selectFrom('orders').where('partyId', '=', partyId))) return 'partyHasOrders';
  if (await hasRows(database.selectFrom('accounts').where('partyId', '=', partyId)))
    return 'partyHasPayments';
  return null;
}

export function filterParties(
  database: Database,
  { role, searchText, isArchived = false }: PartyFilter,
): SelectQueryBuilder<Tables, 'parties', object> {
  const query = database
    .selectFrom('parties')
    .where('isArchived', '=', isArchived)
    .where('isWalkIn', '=', false)
    .where(matchesSearch('searchKey', searchText));
  return role ? query.where('kind', 'in', [role, 'both']) : query;
}
