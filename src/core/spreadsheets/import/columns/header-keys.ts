import { CURRENCIES, normalizeText } from '../../../lib';
import { type PhraseList, splitPhrases } from '../aliases/types';
import {
  DISTINGUISHING_WORDS,
  STOP_WORDS,
  GROSS_PRICE_NAMES,
  GROSS_QUALIFIERS,
  NET_QUALIFIERS,
} from '../aliases/vocabulary';

export interface HeaderAnalysis {
  /** The keys under which the header can match an alias, the most literal one first. */
  keys: string[];
  /** Sorted, and without stop words, a currency code, a tax qualifier and a remark in brackets. */
  words: string[];
  taxQualifier?: 'net' | 'gross';
}

const BRACKETED_TEXT_PATTERN = /\([^)]*\)|\[[^\]]*\]/g;
/** A letter and its dot within an abbreviation such as P.U. */
const INITIAL_PATTERN = /\b([a-z])\.(?=[a-z]\b)/g;
/** The end of a word within a header such as `QtyOnHand` or `Price1`. */
const WORD_END_PATTERN = /[a-zß](?=[A-Z\d])|[A-Z](?=\d)/g;
const ARABIC_ARTICLE_PATTERN = /^ال/;
const ARABIC_TEXT_PATTERN = /[\u0600-\u06FF]+/g;
const STOP_WORD_KEYS = createPhraseKeys(STOP_WORDS);
const DISTINGUISHING_PATTERN = createPhrasePattern(DISTINGUISHING_WORDS);
const NET_PATTERN = createPhrasePattern(NET_QUALIFIERS);
const GROSS_PATTERN = createPhrasePattern(GROSS_QUALIFIERS, GROSS_PRICE_NAMES);
const GROSS_QUALIFIER_PATTERN = createPhrasePattern(GROSS_QUALIFIERS);
const QUALIFIER_PATTERN = createPhrasePattern(NET_QUALIFIERS, GROSS_QUALIFIERS);

/** Returns a key that ignores case, accents, spaces and punctuation. */
export function createHeaderKey(text: string): string {
  return splitWords(text).join('');
}

export function createPhraseKeys(phraseList: PhraseList): string[] {
  return splitPhrases(phraseList).map(createHeaderKey);
}

export function hasDistinguishingWord(text: string): boolean {
  return DISTINGUISHING_PATTERN.test(splitWords(text).join(' '));
}

export function analyzeHeader(header: string): HeaderAnalysis {
  const spacedHeader = header.replace(WORD_END_PATTERN, '$& ');
  const plainHeader = header
    .replace(BRACKETED_TEXT_PATTERN, (text) => (hasDistinguishingWord(text) ? text : ' '))
    .replace(WORD_END_PATTERN, '$& ');
  const plainKey = createLooseKey(plainHeader);
  const looseTexts = [header, spacedHeader, plainHeader, plainHeader.replace(ARABIC_TEXT_PATTERN, ' ')];
  return {
    keys: [
      // "Item #" is an item's number, not the item.
      createHeaderKey(header.replace(/#$/, 'number')),
      ...looseTexts.map((text) => (text === plainHeader ? plainKey : createLooseKey(text))),
    ],
    words: plainKey.split(' '),
    taxQualifier: findTaxQualifier(header) ?? findTaxQualifier(spacedHeader),
  };
}

function findTaxQualifier(text: string): HeaderAnalysis['taxQualifier'] {
  const words = splitWords(text).join(' ');
  if (!NET_PATTERN.test(words)) return GROSS_PATTERN.test(words) ? 'gross' : undefined;
  // A header that names both modes states neither.
  return GROSS_QUALIFIER_PATTERN.test(words.replace(NET_PATTERN, ' ')) ? undefined : 'net';
}

/** Also ignores word order, stop words, a currency code and a tax qualifier. */
function createLooseKey(text: string): string {
  return splitWords(text)
    .join(' ')
    .replace(QUALIFIER_PATTERN, ' ')
    .split(' ')
    .filter((word) => word !== '' && !STOP_WORD_KEYS.includes(word) && !CURRENCIES.has(word.toUpperCase()))
    .map((word) => word.replace(ARABIC_ARTICLE_PATTERN, ''))
    .sort()
    .join(' ');
}

export function splitWords(text: string): string[] {
  return (
    normalizeText(text)
      .replace(INITIAL_PATTERN, '$1')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

function createPhrasePattern(...phraseLists: PhraseList[]): RegExp {
  const phrases = splitPhrases(...phraseLists).map((phrase) => splitWords(phrase).join(' '));
  return new RegExp(`(?:^| )(?:${phrases.join('|')})(?: |$)`);
}
