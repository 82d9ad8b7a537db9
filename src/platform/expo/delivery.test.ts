import { File } from 'expo-file-system';
import { composeAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createExpoFileCache } from './file-cache';
import { createExpoMail } from './mail';
import { createExpoSharing } from './sharing';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn(),
}));

const { shareFile } = createExpoSharing();
const { composeMail } = createExpoMail();
let file;

beforeEach(async () => {
  jest.clearAllMocks();
  file = await createExpoFileCache().createFile(
    'Records.backup',
    'application/octet-stream',
    Uint8Array.of(1),
  );
});

afterEach(() => jest.useRealTimers());

test('sharing declares the type only on Android, so that iOS appends no second extension', async () => {
  await shareFile(file);
  const expectedOptions = Platform.select({ ios: {}, android: { mimeType: 'application/octet-stream' } });
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*\/Records\.backup$/),
    expectedOptions,
  );
  // The receiving app may read the file after the sheet has closed.
  expect(new File(file.uri).exists).toBe(true);
});

test.each([
  ['sent', 'handedOver'],
  ['saved', 'handedOver'],
  ['undetermined', 'handedOver'],
  ['cancelled', 'cancelled'],
])('the composer status %s is reported as %s', async (status, expectedOutcome) => {
  composeAsync.mockResolvedValue({ status });
  expect(await composeMail({ subject: 'Order', attachment: file })).toBe(expectedOutcome);
});

test.each([
  ['ann@example.com', ['ann@example.com']],
  [null, []],
])('mail to %j is composed as plain text with the file attached', async (recipient, recipients) => {
  composeAsync.mockResolvedValue({ status: 'sent' });
  await composeMail({ recipient, subject: 'Order', body: '<b>', attachment: file });
  expect(composeAsync).toHaveBeenCalledWith({
    recipients,
    subject: 'Order',
    body: '<b>',
    attachments: [file.uri],
  });
});

test('a file that the system has purged is neither mailed nor shared', async () => {
  new File(file.uri).delete();
  await expect(composeMail({ subject: 'Order', attachment: file })).rejects.toMatchObject({
    code: 'fileMissing',
  });
  await expect(shareFile(file)).rejects.toMatchObject({ code: 'fileMissing' });
  expect(composeAsync).not.toHaveBeenCalled();
});

test('one system dialog opens at a time, and one that never settles does not block later ones', async () => {
  jest.useFakeTimers();
  shareAsync.mockReturnValueOnce(new Promise(() => {}));
  void shareFile(file);
  await expect(shareFile(file)).rejects.toMatchObject({ code: 'cancelled' });
  await expect(composeMail({ subject: 'Order', attachment: file })).rejects.toMatchObject({
    code: 'cancelled',
  });
  jest.advanceTimersByTime(5_000);
  await shareFile(file);
  expect(shareAsync).toHaveBeenCalledTimes(2);
});
