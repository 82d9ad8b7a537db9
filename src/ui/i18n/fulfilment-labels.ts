import type { TFunction } from 'i18next';
import type {
  CreditNoteDocument,
  CreditNoteLabels,
  DeliveryNoteDocument,
  DeliveryNoteLabels,
} from '../../core/documents';
import { createOrderLabels } from './document-labels';

export function createDeliveryNoteLabels(t: TFunction, { order }: DeliveryNoteDocument): DeliveryNoteLabels {
  return {
    ...createOrderLabels(t, order),
    title: t('fulfilment.delivery.documentTitle'),
    date: t('fulfilment.delivery.date'),
    order: t('orders.order'),
    ordered: t('fulfilment.delivery.ordered'),
    earlier: t('fulfilment.delivery.earlier'),
    delivered: t(`fulfilment.delivery.delivered.${order.kind}`),
    outstanding: t('fulfilment.delivery.outstanding'),
  };
}

export function createCreditNoteLabels(
  t: TFunction,
  { order, creditNote }: CreditNoteDocument,
): CreditNoteLabels {
  return {
    ...createOrderLabels(t, order),
    title: t(`fulfilment.creditNote.documentTitle.${order.kind}`),
    date: t('common.date'),
    order: t('orders.order'),
    reason: t('fulfilment.creditNote.reasonLabel'),
    reasonText: t(`fulfilment.creditNote.documentReason.${creditNote.reason}`),
    total: t('fulfilment.creditNote.total'),
  };
}
