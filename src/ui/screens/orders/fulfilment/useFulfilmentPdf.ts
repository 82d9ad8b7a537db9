import { useTranslation } from 'react-i18next';
import {
  getCreditNoteDocument,
  getDeliveryNoteDocument,
  renderCreditNoteHtml,
  renderDeliveryNoteHtml,
} from '../../../../core/documents';
import { formatDeliveryNumber } from '../../../../core/fulfilment';
import { useFormatters, usePdfDocuments, useStore } from '../../../hooks';
import { createCreditNoteLabels, createDeliveryNoteLabels } from '../../../i18n/fulfilment-labels';

interface FulfilmentPdfActions {
  previewDeliveryNote: (deliveryId: string) => Promise<void>;
  previewCreditNote: (creditNoteId: string) => Promise<void>;
}

export function useFulfilmentPdf(): FulfilmentPdfActions {
  const { t } = useTranslation();
  const store = useStore();
  const { formatAmount, formatDate } = useFormatters();
  const { previewPdf } = usePdfDocuments();

  async function previewDeliveryNote(deliveryId: string): Promise<void> {
    const document = await store.runQuery(getDeliveryNoteDocument, deliveryId);
    const { order, delivery, company, recipientEmail } = document;
    const title = t('fulfilment.delivery.documentName', { number: formatDeliveryNumber(order, delivery) });
    const body = t('fulfilment.delivery.mailBody', {
      date: formatDate(delivery.date),
      orderNumber: order.number ?? '',
      companyName: company.companyName,
    });
    await previewPdf({
      title,
      partyMail: { recipient: recipientEmail, subject: title, body },
      renderHtml: (options) =>
        renderDeliveryNoteHtml(document, createDeliveryNoteLabels(t, document), options),
    });
  }

  async function previewCreditNote(creditNoteId: string): Promise<void> {
    const document = await store.runQuery(getCreditNoteDocument, creditNoteId);
    const { order, creditNote, company, recipientEmail } = document;
    const title = t('fulfilment.creditNote.documentName', { number: creditNote.number });
    const body = t('fulfilment.creditNote.mailBody', {
      orderNumber: order.number ?? '',
      companyName: company.companyName,
      total: formatAmount(creditNote.total, creditNote.currency),
    });
    await previewPdf({
      title,
      partyMail: { recipient: recipientEmail, subject: title, body },
      renderHtml: (options) => renderCreditNoteHtml(document, createCreditNoteLabels(t, document), options),
    });
  }

  return { previewDeliveryNote, previewCreditNote };
}
