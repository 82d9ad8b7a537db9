import type { CachedFile } from './files';

export interface Sharing {
  /** Resolves when the share sheet closes. Success and cancellation are indistinguishable. */
  shareFile: (file: CachedFile) => Promise<void>;
}

export interface MailText {
  /** Without it, the address field opens empty. */
  recipient?: string | null;
  subject: string;
  /** Plain text. */
  body?: string;
}

export interface MailMessage extends MailText {
  attachment: CachedFile;
}

/** `handedOver` does not mean sent: Android also reports it for a discarded message. */
export type MailOutcome = 'handedOver' | 'cancelled';

export interface Mail {
  isAvailable: () => Promise<boolean>;
  composeMail: (message: MailMessage) => Promise<MailOutcome>;
}
