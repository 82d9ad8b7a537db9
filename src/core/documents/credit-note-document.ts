import type { Database } from '../database';
import { type CreditLine, type CreditNote, getCreditNote } from '../fulfilment';
import { groupBy, indexBy, sumBy } from '../lib';
import type { OrderSums } from '../orders';
import { renderBusinessDocument } from './business-document';
import { type LineTableLabels, createPricedTable } from './line-table';
import type { DocumentOptions, PrintableDocument } from './model';
import { type OrderDocument, getOrderDocument } from './order-document';

export interface CreditNoteDocument extends OrderDocument {
  creditNote: CreditNote;
  lines: CreditLine[];
}

export type CreditNoteLabels = LineTableLabels &
  Record<'title' | 'recipient' | 'date' | 'order' | 'reason' | 'reasonText', string>;

export async function getCreditNoteDocument(
  database: Database,
  creditNoteId: string,
): Promise<CreditNoteDocument> {
  const creditNote = await getCreditNote(database, creditNoteId);
  const document = await getOrderDocument(database, creditNote.orderId);
  const rows = await database
    .selectFrom('creditNoteLines')
    .selectAll()
    .where('creditNoteId', '=', creditNoteId)
    .execute();
  const rowsByLineId = indexBy(rows, (row) => row.orderLineId);
  const lines = document.order.lines.flatMap((line) => {
    const row = rowsByLineId.get(line.id);
    return row ? { ...row, line } : [];
  });
  return { ...document, creditNote, lines };
}

export function renderCreditNoteHtml(
  document: CreditNoteDocument,
  labels: CreditNoteLabels,
  options: DocumentOptions,
): PrintableDocument {
  const { creditNote, lines, order, party, company, logoUri, stampUri } = document;
  const { formatters } = options;
  const rows = lines.map(({ line, qty, netShare, taxShare }) => ({
    line,
    qty,
    amount: order.isTaxInclusive ? netShare + taxShare : netShare,
  }));
  return renderBusinessDocument(
    {
      ...createPricedTable({ rows, sums: getSums(document), currency: order.currency }, labels, formatters),
      company,
      logoUri,
      stampUri,
      title: labels.title,
      number: creditNote.number,
      recipient: party && { ...party, label: labels.recipient },
      facts: [
        { label: labels.date, value: formatters.formatDate(creditNote.date) },
        { label: labels.order, value: `${order.number ?? ''}\n${formatters.formatDate(order.date)}` },
        { label: labels.reason, value: labels.reasonText },
      ],
      notes: creditNote.notes,
    },
    options,
  );
}

function getSums({ creditNote, lines, order }: CreditNoteDocument): OrderSums {
  const taxRates = [...groupBy(lines, ({ line }) => line.taxPct)]
    .map(([taxPct, rateLines]) => ({
      taxPct,
      netAmount: sumBy(rateLines, (line) => line.netShare),
      taxAmount: sumBy(rateLines, (line) => line.taxShare),
    }))
    .sort((a, b) => a.taxPct - b.taxPct);
  return { ...creditNote, isTaxInclusive: order.isTaxInclusive, rounding: 0, taxRates };
}
