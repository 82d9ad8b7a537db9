import { MailComposerStatus, composeAsync, isAvailableAsync } from 'expo-mail-composer';
import type { Mail } from '../delivery';
import { getExistingFile } from './file-cache';
import { presentSystemDialog } from './system-dialog';

export function createExpoMail(): Mail {
  return {
    isAvailable: isAvailableAsync,
    async composeMail({ recipient, subject, body, attachment }) {
      const { status } = await presentSystemDialog(() =>
        composeAsync({
          recipients: recipient ? [recipient] : [],
          subject,
          body,
          attachments: [getExistingFile(attachment).uri],
        }),
      );
      return status === MailComposerStatus.CANCELLED ? 'cancelled' : 'handedOver';
    },
  };
}
