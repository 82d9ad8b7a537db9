import { copyFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createBackup } from '../../src/core/backup';
import { openStore } from '../../src/core/workflows';
import { createNodePorts } from '../node-ports';
import { createScratchDirectory, runScript } from '../run-script';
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

  const store = await openStore(createNodePorts(createScratchDirectory()), {
    currencyCode: 'USD',
    regionCode: 'US',
  });
  try {
    const ids = await store.runCommand(replayOrders, resolveArgumentPath(inputDirectory));
    if (values.backup) copyFileSync((await createBackup(store)).uri, resolveArgumentPath(values.backup));
    console.log(JSON.stringify(await store.runQuery(createReport, ids), null, 2));
  } finally {
    await store.close();
  }
});

/** npm runs a script in the package root, and passes the caller's directory as `INIT_CWD`. */
function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
