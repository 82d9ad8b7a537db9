import Mustache from 'mustache';
import type { Signature } from '../orders';
import {
  type Block,
  type Cell,
  appendClosing,
  createImage,
  createSpacer,
  createTextCell,
  keepTogether,
  layOutRow,
  layOutText,
  prependHeading,
} from './blocks';
import { type LabelledValue, type Letterhead, SECTION_GAP, layOutLetterhead } from './letterhead';
import { type DocumentOptions, type PrintableDocument, getContentWidth, toCssLength } from './model';
import { renderPages } from './pages';
import { COLORS } from './stylesheet';
import { TABLE_PADDING, type Table, layOutTable } from './table';

export interface TotalRow extends LabelledValue {
  isEmphasized?: boolean;
}

/** The content of an order or of any other document that a business addresses to a party. */
export interface BusinessDocument<Row> extends Letterhead {
  table: Table<Row>;
  totals: TotalRow[];
  notes?: string | null;
  stampUri?: string;
  signature?: Omit<Signature, 'orderId'> | null;
}

const TOTALS_WIDTH = 280;
const TOTAL_VALUE_WIDTH = 120;
const EMPHASIZED_VALUE_WIDTH = 180;
const SIGNING_HEIGHT = 76;
const STAMP_WIDTH = 110;
const SIGNATURE_WIDTH = 160;

const SIGNATURE_TEMPLATE =
  '<svg viewBox="0 0 {{width}} {{height}}" style="height:{{cssHeight}}"><path fill="{{color}}" d="{{svgPath}}"/></svg>';

export function renderBusinessDocument<Row>(
  document: BusinessDocument<Row>,
  options: DocumentOptions,
): PrintableDocument {
  const { title, number, status, table, totals, notes } = document;
  const width = getContentWidth(options);
  const tableBlocks = layOutTable(table, width);
  const totalBlocks = alignWithTotals(totals.flatMap(layOutTotal), width);
  // Totals and a signature stay with what they refer to, rather than alone on a page.
  const endBlocks = appendClosing(
    [
      ...appendClosing(tableBlocks.slice(-1), [createSpacer(6), ...totalBlocks]),
      ...(notes ? layOutNotes(notes, options) : []),
    ],
    alignWithTotals(layOutSigning(document, options), width),
  );
  const blocks = [
    ...layOutLetterhead(document, options),
    createSpacer(SECTION_GAP),
    ...tableBlocks.slice(0, -1),
    ...keepTogether(endBlocks),
  ];
  return renderPages(
    { title: [title, number, status].filter(Boolean).join(' · '), watermark: status, blocks },
    options,
  );
}

function alignWithTotals(blocks: Block[], width: number): Block[] {
  return layOutRow([
    { width: width - TOTALS_WIDTH, blocks: [] },
    { width: TOTALS_WIDTH, blocks },
  ]);
}

function layOutTotal({ label, value, isEmphasized }: TotalRow): Block[] {
  const valueWidth = isEmphasized ? EMPHASIZED_VALUE_WIDTH : TOTAL_VALUE_WIDTH;
  const cells = [
    createTextCell(TOTALS_WIDTH - 2 * TABLE_PADDING - valueWidth, [
      [isEmphasized ? 'accent' : 'muted', label],
    ]),
    createTextCell(valueWidth, [[isEmphasized ? 'accent' : 'body', value]], 'end'),
  ];
  return isEmphasized
    ? [
        createSpacer(4),
        ...layOutRow(cells, { decoration: 'tinted', paddingBlock: 7, paddingInline: TABLE_PADDING }),
      ]
    : layOutRow(cells, { paddingBlock: 2, paddingInline: TABLE_PADDING });
}

function layOutNotes(notes: string, options: DocumentOptions): Block[] {
  const width = getContentWidth(options);
  return prependHeading(
    [createSpacer(SECTION_GAP), ...layOutText(width, [['label', options.labels.notes]])],
    layOutText(width, [['body', notes]]),
  );
}

function layOutSigning(
  { stampUri, signature }: Pick<BusinessDocument<never>, 'stampUri' | 'signature'>,
  { labels, formatters }: DocumentOptions,
): Block[] {
  const stampCell: Cell = {
    width: STAMP_WIDTH,
    blocks: stampUri ? [createImage(stampUri, SIGNING_HEIGHT + SECTION_GAP)] : [],
  };
  const signatureBlocks = signature
    ? [
        {
          html: Mustache.render(SIGNATURE_TEMPLATE, {
            ...signature,
            cssHeight: toCssLength(SIGNING_HEIGHT),
            color: COLORS.ink,
          }),
          height: SIGNING_HEIGHT,
        },
        createSpacer(4, 'ruled'),
        createSpacer(3),
        ...layOutText(SIGNATURE_WIDTH, [
          ['caption', labels.formatSignedAt(formatters.formatDateTime(signature.signedAt))],
        ]),
      ]
    : [];
  const row = layOutRow([
    stampCell,
    { width: SIGNATURE_WIDTH, alignment: 'center', blocks: signatureBlocks },
  ]);
  return row.length > 0 ? prependHeading([createSpacer(SECTION_GAP)], row) : [];
}
