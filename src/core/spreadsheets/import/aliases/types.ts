import type { ColumnTarget } from '../columns/mapping';

/** Comma-separated phrases, the preferred one first. Case, accents, spaces and punctuation do not count. */
export type PhraseList = string;

type LocalizedPhrases = Partial<Record<'en' | 'fr' | 'es' | 'de' | 'ar', PhraseList>>;

/** `generic` names, in any language, apply only where no column has a more specific one. */
export type CommonAliases = Partial<Record<ColumnTarget, LocalizedPhrases & { generic?: PhraseList }>>;

/** In a system's phrases, `*` stands for any text, and `|` separates the alternative names of one column. */
export interface SystemAliases {
  /** The headers that together identify the system's files. */
  signature: PhraseList;
  /** These win over the common aliases, and later ones back up an empty cell. `''` leaves a target unmapped. */
  aliases: Partial<Record<ColumnTarget, PhraseList>>;
}

export function splitPhrases(...phraseLists: PhraseList[]): string[] {
  return phraseLists.flatMap((phraseList) => phraseList.split(/,\s*/)).filter(Boolean);
}
