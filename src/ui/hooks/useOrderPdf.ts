import { useTranslation } from 'react-i18next';
import { getOrderDocument, renderOrderHtml } from '../../core/documents';
import { createOrderLabels } from '../i18n/document-labels';
import { useFormatters, useStore } from './contexts';
import { type PdfRequest, usePdfDocuments } from './usePdfDocuments';

interface OrderPdfActions {
  previewOrder: (orderId: string) => Promise<void>;
  /** Opens the mail app with the order's PDF, addressed to its party. It continues if the screen closes. */
  emailOrder: (orderId: string) => Promise<void>;
}

export function useOrderPdf(): OrderPdfActions {
  const { t } = useTranslation();
  const store = useStore();
  const { formatAmount, formatDate } = useFormatters();
  const { createPdf, emailPdf, previewPdf } = usePdfDocuments();

  async function createRequest(orderId: string): Promise<PdfRequest> {
    const document = await store.runQuery(getOrderDocument, orderId);
    const { order, company, recipientEmail } = document;
    const title = t('documents.order.name', { number: order.number ?? t(`orders.status.${order.status}`) });
    const body = t('documents.order.mailBody', {
      date: formatDate(order.date),
      total: formatAmount(order.total, order.currency),
      companyName: company.companyName,
    });
    return {
      title,
      partyMail: { recipient: recipientEmail, subject: title, body },
      // An emailed draft must not make the order that it later becomes look emailed.
      orderId: order.status === 'draft' ? undefined : orderId,
      renderHtml: (options) => renderOrderHtml(document, createOrderLabels(t, order), options),
    };
  }

  return {
    previewOrder: (orderId) => createRequest(orderId).then(previewPdf),
    emailOrder: (orderId) => createRequest(orderId).then(createPdf).then(emailPdf),
  };
}
