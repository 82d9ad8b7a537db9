import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { createBackup } from '../../src/core/backup';
import { MIGRATIONS } from '../../src/core/database';
import { exportEntity } from '../../src/core/spreadsheets';
import { openStore } from '../../src/core/workflows';
import { createNodePorts } from '../node-ports';
import { createScratchDirectory, runScript } from '../run-script';
import { createFixtureRecords } from './records';

const FIXTURE_TIME = Date.UTC(2026, 2, 10, 12);

// Writes a populated backup of the newest format version, by default to that version's test fixture.
runScript(async () => {
  const outputPath = process.argv[2] ?? join(__dirname, `../../test/fixtures/format-${MIGRATIONS.length}.db`);
  const ports = { ...createNodePorts(createScratchDirectory()), clock: { getTime: () => FIXTURE_TIME } };
  const store = await openStore(ports, { currencyCode: 'EUR', regionCode: 'IE' });
  try {
    await store.runCommand(createFixtureRecords);
    await exportEntity(store, { entity: 'products', sheetName: 'Products' });
    copyFileSync((await createBackup(store)).uri, outputPath);
  } finally {
    await store.close();
  }
  console.log(`Wrote ${outputPath}`);
});
