import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AppError } from '../../core/lib';
import { createI18n } from '../i18n';
import { PlatformContext } from './contexts';
import { FeedbackContext } from './useFeedback';
import { useFileDelivery } from './useFileDelivery';

const FILE = { uri: 'file:///cache/Order.pdf', name: 'Order.pdf' };
const MAIL_TEXT = { recipient: 'ann@example.com', subject: 'Order\r\nBcc: eve@example.com' };

async function renderDelivery(mailOverrides, isShareConfirmed = true) {
  const mail = {
    isAvailable: async () => true,
    composeMail: jest.fn(async () => 'handedOver'),
    ...mailOverrides,
  };
  const shareFile = jest.fn();
  const confirmAction = jest.fn(async () => isShareConfirmed);
  const { result } = await renderHook(useFileDelivery, {
    wrapper: ({ children }) => (
      <I18nextProvider i18n={createI18n()}>
        <PlatformContext value={{ mail, sharing: { shareFile } }}>
          <FeedbackContext value={{ confirmAction }}>{children}</FeedbackContext>
        </PlatformContext>
      </I18nextProvider>
    ),
  });
  return { emailFile: () => result.current.emailFile(FILE, MAIL_TEXT), mail, shareFile, confirmAction };
}

test('a line break in the subject cannot start another header', async () => {
  const { emailFile, mail } = await renderDelivery();
  expect(await emailFile()).toBe('mail');
  expect(mail.composeMail).toHaveBeenCalledWith({
    ...MAIL_TEXT,
    subject: 'Order Bcc: eve@example.com',
    attachment: FILE,
  });
});

test.each([
  ['there is no mail app', { isAvailable: async () => false }],
  ['the availability check rejects', { isAvailable: () => Promise.reject(new Error('no activity')) }],
  ['the composer rejects', { composeMail: () => Promise.reject(new Error('no account')) }],
])('Share takes over and shows the recipient when %s', async (_, mail) => {
  const { emailFile, shareFile, confirmAction } = await renderDelivery(mail);
  expect(await emailFile()).toBe('share');
  expect(confirmAction.mock.lastCall[0].message).toContain('ann@example.com');
  expect(shareFile).toHaveBeenCalledWith(FILE);
});

test.each([
  ['the composer', { composeMail: async () => 'cancelled' }, true],
  ['the offer to share', { isAvailable: async () => false }, false],
])('cancelling %s shares nothing', async (_, mail, isShareConfirmed) => {
  const { emailFile, shareFile } = await renderDelivery(mail, isShareConfirmed);
  expect(await emailFile()).toBe('cancelled');
  expect(shareFile).not.toHaveBeenCalled();
});

test('a missing file is not reported as a missing mail app', async () => {
  const { emailFile } = await renderDelivery({
    composeMail: () => Promise.reject(new AppError('fileMissing', {})),
  });
  await expect(emailFile()).rejects.toMatchObject({ code: 'fileMissing' });
});
