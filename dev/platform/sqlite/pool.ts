import initializeSqlite from '@sqlite.org/sqlite-wasm';

// OPFS access handles are exclusive. The lock is never released, so a second tab waits for the first to close.
const lockPromise = new Promise<void>((resolve) => {
  void navigator.locks.request('database', () => new Promise(() => resolve()));
});

export const sqlitePromise = initializeSqlite();
export const poolPromise = Promise.all([sqlitePromise, lockPromise]).then(([sqlite]) =>
  sqlite.installOpfsSAHPoolVfs({}),
);

const SPARE_FILE_COUNT = 6;

/** The pool cannot grow while SQLite runs, so it keeps slots for a database, a snapshot and their journals. */
export async function reserveSpareFiles(): Promise<void> {
  const pool = await poolPromise;
  await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILE_COUNT);
}
