import { ENTITY_COLUMNS, type SpreadsheetEntity } from '../../entities';
import { PARTY_ALIASES } from '../aliases/parties';
import { PRODUCT_ALIASES } from '../aliases/products';
import { PARTY_SYSTEMS, PRODUCT_SYSTEMS } from '../aliases/systems';
import { type PhraseList, splitPhrases } from '../aliases/types';
import { isPartyEntity } from '../model';
import { type HeaderAnalysis, createHeaderKey } from './header-keys';
import type { ColumnTarget } from './mapping';

/** Among the columns of one target, the lowest `rank` wins. */
export interface Alias {
  target: ColumnTarget;
  rank: number;
}

/** The patterns match header keys. */
export interface SystemPatterns {
  signature: RegExp[];
  patternsByTarget: Map<ColumnTarget, RegExp[]>;
}

/** Exceeds the rank of every specific alias. */
export const GENERIC_RANK = 10_000;

/** Indexes the app's own headers and the common aliases by their literal and their loose key. */
export function indexCommonAliases(
  entity: SpreadsheetEntity,
  analyzeHeader: (header: string) => HeaderAnalysis,
): Map<string, Alias> {
  const index = new Map<string, Alias>();

  function addAliases(target: ColumnTarget, phrases: string[], firstRank: number): void {
    phrases.forEach((phrase, phraseIndex) => {
      for (const key of analyzeHeader(phrase).keys) {
        if (key && !index.has(key)) index.set(key, { target, rank: firstRank + phraseIndex });
      }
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
    (phrase) => new RegExp(`^${phrase.split('*').map(createHeaderKey).join('.*')}$`),
  );
}
