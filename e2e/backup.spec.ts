import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  chooseBackupFile,
  chooseRestorePoint,
  confirmRestore,
  restoreOnFirstLaunch,
  saveBackup,
} from './support/backup';
import {
  chooseMenuAction,
  getHeading,
  getRow,
  getText,
  openTile,
  pressButton,
  pressDialogButton,
} from './support/controls';
import { runInPanel, setDeviceSetting } from './support/devices';
import { expect, test } from './support/fixtures';
import { createParty } from './support/records';

const FIXTURE_PATH = join(__dirname, `../test-results/populated-backup-${process.pid}.db`);
const DAY_MS = 24 * 60 * 60 * 1000;

function readRows(path, tableName) {
  const database = new Sqlite(path, { readonly: true });
  const rows = database.prepare(`SELECT * FROM ${tableName}`).all();
  database.close();
  return rows;
}

async function relaunchAfterDays(page, dayCount) {
  await page.clock.setSystemTime(Date.now() + dayCount * DAY_MS);
  await page.reload();
}

/** Overwrites the header of `fileName` in SQLite's OPFS pool, whose files start with their name and 4,096 bytes of metadata. */
async function damageDatabase(page, fileName) {
  await page.route('/blank', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto('/blank');
  await page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    const directory = await (await root.getDirectoryHandle('.opfs-sahpool')).getDirectoryHandle('.opaque');
    await navigator.locks.request('database', async () => {
      for (const handle of await Array.fromAsync(directory.values())) {
        if (!(await (await handle.getFile()).slice(0, 100).text()).includes(name)) continue;
        const stream = await handle.createWritable({ keepExistingData: true });
        await stream.write({ type: 'write', position: 4096, data: 'x'.repeat(100) });
        await stream.close();
      }
    });
  }, fileName);
  await page.goto('/');
}

test.beforeAll(() => {
  mkdirSync(dirname(FIXTURE_PATH), { recursive: true });
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/format-fixture/run.ts', FIXTURE_PATH]);
});

test('acceptance 12: a restore brings a deleted customer back, and a text file is refused', async ({
  page,
}) => {
  await createParty(page, 'Customers', { Name: 'Corner Café' });
  const backup = await saveBackup(page);
  await expect(getText(page, 'Everything is backed up')).toBeVisible();
  await openTile(page, 'Customers');
  await getRow(page, 'Corner Café').click();
  await chooseMenuAction(page, 'Delete');
  await pressDialogButton(page, 'Delete');
  await expect(getText(page, 'No customers yet')).toBeVisible();

  await openTile(page, 'Backup');
  await chooseBackupFile(page, backup);
  await expect(page.getByRole('row', { name: 'Contacts' }).getByRole('cell')).toHaveText(['0', '1']);
  await confirmRestore(page);
  await openTile(page, 'Customers');
  await expect(getRow(page, 'Corner Café')).toBeVisible();

  await openTile(page, 'Backup');
  await chooseBackupFile(page, { name: 'notes.txt', bytes: 'Call the supplier' });
  await expect(page.getByRole('dialog')).toContainText('This file is not a backup.');
  await page.reload();
  await openTile(page, 'Customers');
  await expect(getRow(page, 'Corner Café')).toBeVisible();
});

test('a fresh profile gets every attachment and signature byte for byte', async ({ page, browser }) => {
  await restoreOnFirstLaunch(page, FIXTURE_PATH);
  const backup = await saveBackup(page);

  const freshPage = await browser.newPage();
  await freshPage.goto('/');
  await expect(freshPage.getByText('your own backup is the only copy')).toBeVisible();
  await restoreOnFirstLaunch(freshPage, backup);
  await freshPage.reload();
  const { path } = await saveBackup(freshPage);
  for (const tableName of ['attachments', 'orderSignatures']) {
    expect(readRows(path, tableName)).not.toEqual([]);
    expect(readRows(path, tableName)).toEqual(readRows(FIXTURE_PATH, tableName));
  }
  await freshPage.close();
});

test('restore points undo an erasure and recover a database that fails to open', async ({ page }) => {
  await restoreOnFirstLaunch(page, FIXTURE_PATH);
  await openTile(page, 'Backup');
  await getRow(page, 'Erase all data').click();
  await pressDialogButton(page, 'Erase everything');
  await expect(getRow(page, 'Set up your company')).toBeVisible();
  await openTile(page, 'Backup');
  await chooseRestorePoint(page, 'Before erasing all data');
  await confirmRestore(page);
  await expect(getHeading(page, 'Harbour Goods')).toBeVisible();

  await damageDatabase(page, 'stock-orders-2.db');
  await expect(getText(page, 'Your records could not be opened')).toBeVisible();
  await chooseRestorePoint(page, 'Before erasing all data');
  await confirmRestore(page);
  await expect(getHeading(page, 'Harbour Goods')).toBeVisible();

  await openTile(page, 'Backup');
  await chooseRestorePoint(page, 'Replaced by a restore', 'Delete');
  await pressDialogButton(page, 'Delete');
  await expect(getText(page, 'Replaced by a restore')).toBeHidden();
});

test('only a confirmation or a verified automatic backup clears the reminder', async ({ page }) => {
  const reminder = page.getByText('exist only on this phone');
  await createParty(page, 'Customers', { Name: 'Corner Café' });
  await relaunchAfterDays(page, 8);
  await pressButton(page, 'Save backup');
  await pressDialogButton(page, 'Not yet');
  await pressButton(page, 'Save backup');
  await expect(reminder).toBeVisible();
  await pressDialogButton(page, 'Yes, it is saved');
  await expect(reminder).toBeHidden();

  await openTile(page, 'Backup');
  await getRow(page, 'Automatic backup').click();
  await pressButton(page, 'Use this folder');
  await expect(getRow(page, 'Daily, to “Memory card”')).toBeVisible();
  await createParty(page, 'Customers', { Name: 'Maple & Co' });
  await setDeviceSetting(page, 'Memory card inserted', false);
  await relaunchAfterDays(page, 16);
  await expect(page.getByRole('alert')).toContainText('Your backup folder is missing', { timeout: 20_000 });
  await expect(reminder).toBeVisible();

  await setDeviceSetting(page, 'Memory card inserted', true);
  await page.reload();
  await expect(reminder).toBeVisible();
  await expect(reminder).toBeHidden({ timeout: 20_000 });
  await runInPanel(page, (panel) => expect(getRow(panel, 'stock-orders-auto-')).toHaveCount(2));
});
