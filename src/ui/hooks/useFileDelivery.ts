import { useTranslation } from 'react-i18next';
import { isAppError, removeBidiControls } from '../../core/lib';
import type { CachedFile, MailText } from '../../platform';
import { usePlatform } from './contexts';
import { useFeedback } from './useFeedback';

/** Where the file was handed over. Whether it then left the phone is unknown. */
type DeliveryOutcome = 'mail' | 'share' | 'cancelled';

interface FileDelivery {
  shareFile: (file: CachedFile) => Promise<void>;
  /** Opens the mail app. Where there is none or it rejects, offers Share and shows the recipient. */
  emailFile: (file: CachedFile, text: MailText) => Promise<DeliveryOutcome>;
  /** Shows a sheet with Share and Email. The subject defaults to the file's name. */
  offerFile: (file: CachedFile, text?: MailText) => void;
}

export function useFileDelivery(): FileDelivery {
  const { t } = useTranslation();
  const { mail, sharing } = usePlatform();
  const { confirmAction, showActions } = useFeedback();

  async function emailFile(
    file: CachedFile,
    { recipient, subject, body }: MailText,
  ): Promise<DeliveryOutcome> {
    const headers = { recipient: recipient && toHeaderText(recipient), subject: toHeaderText(subject) };
    try {
      if (await mail.isAvailable()) {
        const outcome = await mail.composeMail({ ...headers, body, attachment: file });
        return outcome === 'cancelled' ? 'cancelled' : 'mail';
      }
    } catch (error) {
      if (isAppError(error)) throw error;
    }
    return offerShareFallback(file, headers.recipient);
  }

  async function offerShareFallback(file: CachedFile, recipient?: string | null): Promise<DeliveryOutcome> {
    const isConfirmed = await confirmAction({
      title: t('devices.noMailTitle'),
      message: recipient
        ? t('devices.noMailMessageWithRecipient', { recipient })
        : t('devices.noMailMessage'),
      confirmLabel: t('devices.share'),
    });
    if (!isConfirmed) return 'cancelled';
    await sharing.shareFile(file);
    return 'share';
  }

  function offerFile(file: CachedFile, text?: MailText): void {
    showActions({
      title: file.name,
      actions: [
        { label: t('devices.share'), icon: 'share-variant-outline', onPress: () => sharing.shareFile(file) },
        {
          label: t('devices.email'),
          icon: 'email-outline',
          onPress: () => emailFile(file, text ?? { subject: file.name }),
        },
      ],
    });
  }

  return { shareFile: sharing.shareFile, emailFile, offerFile };
}

/** A line break in a header value would start another header. */
function toHeaderText(text: string): string {
  return removeBidiControls(text)
    .replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ')
    .trim();
}
