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
  taxQualifier?: 'net' | 'gross';
}

const BRACKETED_TEXT_PATTERN = /\([^)]*\)|\[[^\]]*\]/g;
/** A letter and its dot within an abbreviation such as P.U. */
const INITIAL_PATTERN = /\b([a-z])\.(?=[a-z]\b)/g;
const ARABIC_ARTICLE_PATTERN = /^ال/;
const ARABIC_TEXT_PATTERN = /[\u0600-\u06FF]+/g;

/** Returns a key that ignores case, accents, spaces and punctuation. */
export function createHeaderKey(text: string): string {
  return splitWords(text).join('');
}

export function createPhraseKeys(phraseList: PhraseList): string[] {
  return splitPhrases(phraseList).map(createHeaderKey);
}

export function createHeaderAnalyzer(): (header: string) => HeaderAnalysis {
  const stopWords = createPhraseKeys(STOP_WORDS);
  const netPattern = createPhrasePattern(NET_QUALIFIERS);
  const grossPattern = createPhrasePattern(GROSS_QUALIFIERS, GROSS_PRICE_NAMES);
  const grossQualifierPattern = createPhrasePattern(GROSS_QUALIFIERS);
  const distinguishingPattern = createPhrasePattern(DISTINGUISHING_WORDS);
  const qualifierPattern = createPhrasePattern(NET_QUALIFIERS, GROSS_QUALIFIERS);

  function findTaxQualifier(words: string): HeaderAnalysis['taxQualifier'] {
    if (!netPattern.test(words)) return grossPattern.test(words) ? 'gross' : undefined;
    // A header that names both modes states neither.
    return grossQualifierPattern.test(words.replace(netPattern, ' ')) ? undefined : 'net';
  }

  /** Also ignores word order, stop words, a currency code and a tax qualifier. */
  function createLooseKey(text: string): string {
    return splitWords(text)
      .join(' ')
      .replace(qualifierPattern, ' ')
      .split(' ')
      .filter((word) => word !== '' && !stopWords.includes(word) && !CURRENCIES.has(word.toUpperCase()))
      .map((word) => word.replace(ARABIC_ARTICLE_PATTERN, ''))
      .sort()
      .join(' ');
  }

  return (header) => {
    const spacedHeader = header.replace(/([a-z])([A-Z])/g, '$1 $2');
    const plainHeader = header.replace(BRACKETED_TEXT_PATTERN, (text) =>
      distinguishingPattern.test(splitWords(text).join(' ')) ? text : ' ',
    );
    const looseTexts = [header, spacedHeader, plainHeader, plainHeader.replace(ARABIC_TEXT_PATTERN, ' ')];
    const words = splitWords(header).join(' ');
    return {
      // "Item #" is an item's number, not the item.
      keys: [createHeaderKey(header.replace(/#$/, 'number')), ...looseTexts.map(createLooseKey)],
      taxQualifier: findTaxQualifier(words),
    };
  };
}

function splitWords(text: string): string[] {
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
