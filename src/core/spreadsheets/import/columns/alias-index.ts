import { ENTITY_COLUMNS, type SpreadsheetEntity } from '../../entities';
import { PARTY_ALIASES, PARTY_WORDS } from '../aliases/parties';
import { PRODUCT_ALIASES, PRODUCT_WORDS } from '../aliases/products';
import { PARTY_SYSTEMS, PRODUCT_SYSTEMS } from '../aliases/systems';
import { type PhraseList, splitPhrases } from '../aliases/types';
import { isPartyEntity } from '../model';
import { type HeaderAnalysis, analyzeHeader, createHeaderKey } from './header-keys';
import type { ColumnTarget } from './mapping';
import { isPriceField } from './tax-modes';

/** Among the columns of one target, the lowest `rank` wins. */
interface Alias {
  target: ColumnTarget;
  rank: number;
  isGeneric: boolean;
}

export interface AliasMatch extends Alias, Omit<HeaderAnalysis, 'keys'> {}

/** The patterns match header keys. */
interface SystemPatterns {
  signature: RegExp[];
  patternsByTarget: Map<ColumnTarget, RegExp[]>;
}

/** Exceeds the rank of every specific alias. */
export const GENERIC_RANK = 10_000;
/** Added to a rank for each step by which a header differs from its alias. */
const LOOSE_MATCH_PENALTY = 100;
/** "In stock?" holds a flag and "Stock in" what was received, but their keys are those of "In stock". */
const MISLEADING_HEADER_PATTERN = /\?$|(?:stock|qty|quantity)[\s_-]*in\s*(?:\(|$)/i;

/** Returns a function that looks a header up among the app's own headers and the common aliases. */
export function createAliasFinder(entity: SpreadsheetEntity): (header: string) => AliasMatch | undefined {
  const index = indexAliases(entity);
  const recordWords = analyzeHeader(isPartyEntity(entity) ? PARTY_WORDS : PRODUCT_WORDS).words;

  return function findAlias(header: string): AliasMatch | undefined {
    if (MISLEADING_HEADER_PATTERN.test(header)) return undefined;
    const { keys: headerKeys, words, taxQualifier } = analyzeHeader(header);
    const keys = [...headerKeys, words.filter((word) => !recordWords.includes(word)).join(' ')];
    const keyIndex = keys.findIndex((key) => index.has(key));
    const alias =
      index.get(keys[keyIndex] ?? '') ??
      mergeSynonyms(
        header.includes('/') ? header.split('/').map(findAlias) : words.map((word) => index.get(word)),
      );
    // "Net quantity" is the content of a package, not a stock level.
    if (!alias || (taxQualifier && !isPriceField(alias.target))) return undefined;
    const stepCount = keyIndex < 0 ? keys.length : keyIndex;
    return { ...alias, rank: alias.rank + stepCount * LOOSE_MATCH_PENALTY, words, taxQualifier };
  };
}

/** Matches a header such as "EAN / Barcode", whose parts all mean the same. */
function mergeSynonyms([alias, ...otherAliases]: (Alias | undefined)[]): Alias | undefined {
  return otherAliases.every((other) => other?.target === alias?.target) ? alias : undefined;
}

function indexAliases(entity: SpreadsheetEntity): Map<string, Alias> {
  const index = new Map<string, Alias>();

  function addAliases(target: ColumnTarget, phrases: string[], firstRank: number): void {
    phrases.forEach((phrase, phraseIndex) => {
      const alias = { target, rank: firstRank + phraseIndex, isGeneric: firstRank === GENERIC_RANK };
      for (const key of analyzeHeader(phrase).keys) if (key && !index.has(key)) index.set(key, alias);
    });
  }

  const isParty = isPartyEntity(entity);
  for (const { field, header } of ENTITY_COLUMNS[isParty ? entity : 'products'])
    addAliases(field, [header, field], 0);
  for (const [target, { generic = '', ...languages }] of Object.entries(
    isParty ? PARTY_ALIASES : PRODUCT_ALIASES,
  )) {
    for (const phraseList of Object.values(languages))
      addAliases(target as ColumnTarget, splitPhrases(phraseList), 2);
    addAliases(target as ColumnTarget, splitPhrases(generic), GENERIC_RANK);
  }
  return index;
}

export function listSystemPatterns(entity: SpreadsheetEntity): SystemPatterns[] {
  return Object.values(isPartyEntity(entity) ? PARTY_SYSTEMS : PRODUCT_SYSTEMS).map(
    ({ signature, aliases }) => ({
      signature: createPatterns(signature),
      patternsByTarget: new Map(
        Object.entries(aliases).map(([target, phraseList]) => [
          target as ColumnTarget,
          createPatterns(phraseList),
        ]),
      ),
    }),
  );
}

function createPatterns(phraseList: PhraseList): RegExp[] {
  return splitPhrases(phraseList).map(
    (phrase) => new RegExp(`^(?:${phrase.replace(/[^*|]+/g, createHeaderKey).replaceAll('*', '.*')})$`),
  );
}
