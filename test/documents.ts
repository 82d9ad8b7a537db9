import {
  renderCatalogueHtml,
  renderCreditNoteHtml,
  renderDeliveryNoteHtml,
  renderOrderHtml,
} from '../src/core/documents';
import { createFormatters } from '../src/core/lib';
import { createI18n } from '../src/ui/i18n';
import {
  createCatalogueLabels,
  createDocumentLabels,
  createOrderLabels,
} from '../src/ui/i18n/document-labels';
import { createCreditNoteLabels, createDeliveryNoteLabels } from '../src/ui/i18n/fulfilment-labels';

const { t } = createI18n();

const DEFAULT_OPTIONS = {
  paperSize: 'a4',
  language: 'en',
  direction: 'ltr',
  formatters: createFormatters('en-IE'),
  labels: createDocumentLabels(t),
};

export const PRODUCT_NAMES = [
  'Blue Mug',
  'Théière en céramique émaillée, décor « Fleurs d’été », avec filtre inoxydable et dessous-de-plat en liège, 1,2 l',
  'فنجان قهوة من السيراميك المصنوع يدويًا مع صحن صغير مزخرف باللون الأزرق، سعة 250 مل',
  'Große Rührschüssel Øresund',
  'WOODEN WORKSHOP MALLET WITH MAHOGANY HANDLE AND WAXED COWHIDE WRAP, 450 MM',
];

export const COMPANY = {
  companyName: 'Harbour Goods',
  address: '4 Dock Road\nGalway H91 X2K4',
  phone: '+353 91 555 010',
  email: 'shop@example.com',
  taxId: 'IE1234567T',
};

/** Returns what `getOrderDocument` reads for a confirmed sale. Each of `lines` overrides a line's defaults. */
export function createOrderDocument({ lines, order = {}, ...content }) {
  return {
    company: COMPANY,
    party: {
      name: 'Zoë Müller',
      company: 'Corner Café',
      address: '12 Quay Street\nGalway',
      email: 'cafe@example.com',
    },
    signature: null,
    ...content,
    order: {
      kind: 'sale',
      status: 'confirmed',
      number: 'SO-00042',
      date: '2026-03-10',
      currency: 'EUR',
      notes: null,
      ...order,
      lines: lines.map((line, lineIndex) => ({
        lineIndex,
        productName: PRODUCT_NAMES[lineIndex % PRODUCT_NAMES.length],
        productSku: `SKU-${lineIndex + 1}`,
        unit: 'pcs',
        packName: null,
        packSize: null,
        qty: 1_000,
        unitPrice: 100_000,
        discountPct: 0,
        taxPct: 20_000,
        ...line,
      })),
    },
  };
}

export function renderOrder(document, options = {}) {
  return renderOrderHtml(document, createOrderLabels(t, document.order), {
    ...DEFAULT_OPTIONS,
    ...options,
  });
}

export function renderCatalogue(catalogue, options = {}) {
  return renderCatalogueHtml(catalogue, createCatalogueLabels(t), { ...DEFAULT_OPTIONS, ...options });
}

export function renderDeliveryNote(document) {
  return renderDeliveryNoteHtml(document, createDeliveryNoteLabels(t, document), DEFAULT_OPTIONS);
}

export function renderCreditNote(document) {
  return renderCreditNoteHtml(document, createCreditNoteLabels(t, document), DEFAULT_OPTIONS);
}
