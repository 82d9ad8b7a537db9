import type { CachedFile, MailMessage } from '../../platform';

export interface PdfDocument {
  title: string;
  file: CachedFile;
  /** Set for a document that is addressed to a party. */
  partyMail?: Omit<MailMessage, 'attachment'>;
  /** The order that records when the file was handed to the mail app. */
  orderId?: string;
}

export type DocumentRoutes = {
  PdfPreview: PdfDocument;
  Signature: { orderId: string };
  Catalogue: undefined;
};
