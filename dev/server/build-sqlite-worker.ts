import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';

/** Writes the SQLite worker to `public/`. sqlite-wasm needs a module worker, which Metro cannot emit. */
export function buildSqliteWorker(): void {
  const outputDirectory = join(__dirname, '../public/sqlite');
  buildSync({
    entryPoints: [join(__dirname, '../platform/sqlite/worker.ts')],
    outdir: outputDirectory,
    bundle: true,
    format: 'esm',
    minify: true,
  });
  copyFileSync(
    require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
    join(outputDirectory, 'sqlite3.wasm'),
  );
}
