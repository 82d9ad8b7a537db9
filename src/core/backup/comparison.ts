import { sql } from 'kysely';
import { type Database, countRows } from '../database';
import { filterManualEntries } from '../payments';
import { getSettings } from '../settings';

export const COUNTED_TABLES = ['products', 'parties', 'orders', 'movements', 'attachments'] as const;

const MAX_LISTED_ORDER_COUNT = 3;

export interface DatabaseSummary {
  databaseId: string;
  companyName: string;
  counts: Record<(typeof COUNTED_TABLES)[number] | 'payments', number>;
}

export interface OrderLosses {
  /** Orders that the backup lacks. */
  lostOrderCount: number;
  /** The numbers of the newest of them, drafts aside. */
  lostOrderNumbers: string[];
  /** Orders that the backup holds in another state. */
  changedOrderCount: number;
}

export async function summarizeDatabase(database: Database): Promise<DatabaseSummary> {
  const { databaseId, companyName } = await getSettings(database);
  const counts = { payments: await countRows(filterManualEntries(database)) } as DatabaseSummary['counts'];
  for (const table of COUNTED_TABLES) counts[table] = await countRows(database.selectFrom(table));
  return { databaseId, companyName, counts };
}

/** Finds the orders of `database` that restoring the file at `backupPath` would remove or change. */
export async function findOrderLosses(database: Database, backupPath: string): Promise<OrderLosses> {
  await sql`attach ${backupPath} as backup`.execute(database);
  try {
    const counts = await sql<Omit<OrderLosses, 'lostOrderNumbers'>>`
      select
        count(*) filter (where saved.id is null) as lostOrderCount,
        count(*) filter (where (saved.updatedAt, saved.status) <> (live.updatedAt, live.status)) as changedOrderCount
      from main.orders as live left join backup.orders as saved using (id)`.execute(database);
    const { lostOrderCount = 0, changedOrderCount = 0 } = counts.rows[0] ?? {};
    const lostOrders = await sql<{ number: string }>`
      select number from main.orders
      where number is not null and id not in (select id from backup.orders)
      order by updatedAt desc, id desc
      limit ${sql.lit(Math.min(lostOrderCount, MAX_LISTED_ORDER_COUNT))}`.execute(database);
    return {
      lostOrderCount,
      changedOrderCount,
      lostOrderNumbers: lostOrders.rows.map(({ number }) => number),
    };
  } finally {
    await sql`detach backup`.execute(database);
  }
}
