import type { OrderSnapshot } from '../orders';
import {
  type Block,
  type Cell,
  type StyledText,
  createImage,
  createSpacer,
  createTextCell,
  layOutRow,
  layOutText,
} from './blocks';
import { type DocumentOptions, getContentWidth } from './model';

export interface LabelledValue {
  label: string;
  value: string;
}

type Company = OrderSnapshot['company'];

export interface Letterhead {
  company: Company;
  logoUri?: string;
  title: string;
  number?: string | null;
  /** Marks a document that is not in force, such as a draft. */
  status?: string;
  recipient?: (NonNullable<OrderSnapshot['party']> & { label: string }) | null;
  facts: LabelledValue[];
}

export const SECTION_GAP = 20;
const LOGO_WIDTH = 180;
const LOGO_HEIGHT = 56;
const FACTS_WIDTH = 110;
const FACT_GAP = 6;

/** Returns the logo and the title, above the sender, the recipient and the facts. */
export function layOutLetterhead(
  { company, logoUri, title, number, status, recipient, facts }: Letterhead,
  options: DocumentOptions,
): Block[] {
  const width = getContentWidth(options);
  const halfWidth = (width - SECTION_GAP) / 2;
  const brandCell = logoUri
    ? { width: LOGO_WIDTH, blocks: [createImage(logoUri, LOGO_HEIGHT)] }
    : createTextCell(halfWidth, [['brand', company.companyName]]);
  const titleCell = createTextCell(
    halfWidth,
    [
      ['title', title],
      ['heading', number],
      ['alert', status],
    ],
    'end',
  );

  const addresses = [
    company.companyName && listAddressTexts(options.labels.sender, [company.companyName], company, options),
    recipient && listAddressTexts(recipient.label, [recipient.name, recipient.company], recipient, options),
  ].filter((texts) => Array.isArray(texts));
  const addressWidth = (width - FACTS_WIDTH) / addresses.length - SECTION_GAP;
  const factsCell: Cell = {
    width: FACTS_WIDTH,
    alignment: addresses.length > 0 ? 'end' : 'start',
    blocks: facts
      .flatMap(({ label, value }) => [
        createSpacer(FACT_GAP),
        ...layOutText(FACTS_WIDTH, [
          ['label', label],
          ['body', value],
        ]),
      ])
      .slice(1),
  };

  return [
    ...layOutRow([brandCell, titleCell]),
    createSpacer(14, 'ruled'),
    createSpacer(16),
    ...layOutRow([...addresses.map((texts) => createTextCell(addressWidth, texts)), factsCell]),
  ];
}

function listAddressTexts(
  label: string,
  [name, secondName]: (string | null)[],
  { address, phone, email, taxId }: Omit<Company, 'companyName'>,
  { labels }: DocumentOptions,
): StyledText[] {
  return [
    ['label', label],
    ['strong', name],
    ['body', secondName !== name && secondName],
    ['body', address],
    ['muted', phone],
    ['muted', email],
    ['muted', taxId && labels.formatTaxId(taxId)],
  ];
}
