import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { createBackup } from '../../src/core/backup';
import { MIGRATIONS, type Store } from '../../src/core/database';
import { commitImport } from '../../src/core/spreadsheets';
import { trackSampleRecords } from '../../src/core/workflows';
import { runScript } from '../run-script';
import { runWithTemporaryStore } from '../temporary-store';
import { createFixtureRecords } from './records';
import { previewEditedExport } from './spreadsheets';

const FIXTURE_CLOCK = { getTime: () => Date.UTC(2026, 2, 10, 12) };

/** Writes a backup of the newest format version with rows in every table, by default to that version's test fixture. */
async function writeFixture(store: Store): Promise<void> {
  const outputPath = process.argv[2] ?? join(__dirname, `../../test/fixtures/format-${MIGRATIONS.length}.db`);
  await store.runCommand(trackSampleRecords, createFixtureRecords);
  await store.runCommand(commitImport, await previewEditedExport(store));
  copyFileSync((await createBackup(store)).uri, outputPath);
  console.log(`Wrote ${outputPath}`);
}

runScript(() =>
  runWithTemporaryStore({ currencyCode: 'EUR', regionCode: 'IE' }, writeFixture, { clock: FIXTURE_CLOCK }),
);
