import { readFile } from 'node:fs/promises';
import { getRow, pressButton, pressDialogButton } from './controls';

const WIDE_VIEWPORT = { width: 1280, height: 900 };

/** Runs `action`, and returns the `name`, `path` and `bytes` of the file that it shares. */
export async function captureSharedFile(page, action) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  const path = await download.path();
  return { name: download.suggestedFilename(), path, bytes: await readFile(path) };
}

/** Runs `action`, and answers its file dialog with a path, with `{ name, bytes }`, or with null to cancel. */
export async function answerFileDialog(page, action, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
  if (file === null) await chooser.element().dispatchEvent('cancel');
  else if (typeof file === 'string') await chooser.setFiles(file);
  else
    await chooser.setFiles({
      name: file.name,
      mimeType: file.mimeType ?? '',
      buffer: Buffer.from(file.bytes),
    });
}

/** Picks `file` from the library for the image field titled `title`, such as "Add logo". */
export async function chooseImage(page, title, file) {
  await getRow(page, title).click();
  await answerFileDialog(page, () => pressDialogButton(page, 'Choose from library'), file);
}

/** Waits for the mail composer, reads it, and closes it with `buttonName`: Send or Cancel. */
export async function readComposedMail(page, buttonName = 'Send') {
  const composer = page.getByRole('dialog', { name: 'New message' });
  const attachment = await captureSharedFile(page, () => composer.getByRole('link').click());
  const [recipient, subject, body] = await composer.getByRole('definition').allTextContents();
  await pressButton(composer, buttonName);
  return { recipient, subject, body, attachment };
}

/** Widens the window while `action` uses the panel. */
export async function runInPanel(page, action) {
  const viewport = page.viewportSize();
  await page.setViewportSize(WIDE_VIEWPORT);
  await action(page.getByRole('complementary', { name: 'Simulated phone' }));
  await page.setViewportSize(viewport);
}

/** Sets a switch of the panel, such as "Mail app installed" or "Contacts permission". */
export async function setDeviceSetting(page, name, isOn) {
  await runInPanel(page, (panel) => panel.getByRole('switch', { name }).setChecked(isOn));
}
