import { copyFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { createBackup } from '../../src/core/backup';
import { resolveArgumentPath, runScript } from '../run-script';
import { runWithTemporaryStore } from '../temporary-store';
import { replayOrders } from './replay';
import { createReport } from './report';

runScript(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { backup: { type: 'string' } },
  });
  const [inputDirectory] = positionals;
  if (!inputDirectory || positionals.length > 1)
    throw new Error('usage: replay-orders DIRECTORY [--backup FILE]');

  await runWithTemporaryStore({ currencyCode: 'USD', regionCode: 'US' }, async (store) => {
    const ids = await store.runCommand(replayOrders, resolveArgumentPath(inputDirectory));
    if (values.backup) copyFileSync((await createBackup(store)).uri, resolveArgumentPath(values.backup));
    console.log(JSON.stringify(await store.runQuery(createReport, ids), null, 2));
  });
});
