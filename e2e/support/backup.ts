import { expect } from '@playwright/test';
import { getRow, openTile, pressButton, pressDialogButton } from './controls';
import { answerFileDialog, captureSharedFile } from './devices';

/** Returns the shared file, and ends on the Backup screen. */
export async function saveBackup(page, answer = 'Yes, it is saved') {
  await openTile(page, 'Backup');
  const file = await captureSharedFile(page, () => pressButton(page, 'Save backup'));
  await pressDialogButton(page, answer);
  return file;
}

export async function chooseBackupFile(page, file) {
  await answerFileDialog(page, () => getRow(page, 'Choose a backup file').click(), file);
}

export async function chooseRestorePoint(page, title, action = 'Restore') {
  await getRow(page, title).first().click();
  await pressDialogButton(page, action);
}

/** Accepts the warning, and ends on Home. */
export async function confirmRestore(page) {
  await pressDialogButton(page, 'Replace');
  await expect(page.getByRole('alert')).toHaveText('Your records are restored');
  await expect(getRow(page, 'Open orders')).toBeVisible();
}

/** Restores a path or `{ name, bytes }` from the first-launch Home. */
export async function restoreOnFirstLaunch(page, file) {
  await answerFileDialog(page, () => pressButton(page, 'Restore from a backup'), file);
  await confirmRestore(page);
}
