import type { TFunction } from 'i18next';
import type { CatalogueLabels, DocumentOptions, OrderLabels } from '../../core/documents';
import { type Order, PARTY_ROLES } from '../../core/orders';

export function createDocumentLabels(t: TFunction): DocumentOptions['labels'] {
  return {
    sender: t('documents.sender'),
    notes: t('common.notes'),
    formatTaxId: (taxId) => t('documents.taxId', { taxId }),
    formatSignedAt: (dateTime) => t('documents.signature.signedAt', { dateTime }),
    formatPageNumber: (pageNumber, pageCount) => t('documents.pageNumber', { pageNumber, pageCount }),
  };
}

export function createOrderLabels(
  t: TFunction,
  { kind, isTaxInclusive }: Pick<Order, 'kind' | 'isTaxInclusive'>,
): OrderLabels {
  return {
    title: t(`documents.order.title.${kind}`),
    recipient: t(`parties.kind.${PARTY_ROLES[kind]}`),
    date: t('orders.orderDate'),
    draft: t('orders.status.draft'),
    cancelled: t('orders.status.cancelled'),
    product: t('products.product'),
    quantity: t('documents.order.quantity'),
    unitPrice: t(isTaxInclusive ? 'pricing.taxInclusive.unitPrice' : 'orders.unitPrice'),
    discount: t('documents.order.discount'),
    tax: t('products.tax'),
    amount: t('documents.order.amount'),
    rounding: t('orders.rounding'),
    subtotal: t(isTaxInclusive ? 'pricing.taxInclusive.subtotal' : 'orders.subtotal'),
    total: t('orders.total'),
    formatTaxRate: (rate, netAmount) =>
      t(isTaxInclusive ? 'pricing.taxInclusive.taxOnAmount' : 'documents.order.taxOnAmount', {
        rate,
        netAmount,
      }),
  };
}

export function createCatalogueLabels(t: TFunction): CatalogueLabels {
  return {
    title: t('documents.catalogue.title'),
    date: t('common.date'),
    prices: t('products.prices'),
    taxExcluded: t('documents.catalogue.taxExcluded'),
    taxIncluded: t('pricing.taxInclusive.included'),
    uncategorized: t('documents.catalogue.uncategorized'),
    product: t('products.product'),
    sku: t('products.sku'),
    price: t('documents.catalogue.price'),
    formatUnitPrice: (price, unit) => t('documents.catalogue.unitPrice', { price, unit }),
  };
}
