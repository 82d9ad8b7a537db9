import type { Database, Query } from '../../core/database';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the record `id` once loaded, and undefined while there is no ID. */
export function useRecord<Row extends { id: string }>(
  getRecord: Query<[id: string], Row>,
  id: string | null | undefined,
): Row | undefined {
  const { data } = useDatabaseQuery(findRecord<Row>, getRecord, id);
  return data && data.id === id ? data : undefined;
}

async function findRecord<Row>(
  database: Database,
  getRecord: Query<[id: string], Row>,
  id: string | null | undefined,
): Promise<Row | null> {
  return id ? getRecord(database, id) : null;
}
