/** Letters that Unicode does not decompose but that people type without their stroke or ligature. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ى: 'ي',
  ة: 'ه',
  ـ: '',
  '’': "'",
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');
const PRINTABLE_ASCII_PATTERN = /^[\t\n -~]*$/;

export function isPrintableAscii(text: string): boolean {
  return PRINTABLE_ASCII_PATTERN.test(text);
}

/** Replaces Arabic-Indic and Persian digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Folds case, accents and digit scripts. SQLite on the phone folds ASCII only. */
export function normalizeText(text: string): string {
  if (isPrintableAscii(text)) return text.toLowerCase();
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter] ?? letter);
}

/** Returns a key that is equal for texts that differ only in letter case. */
export function createCaseKey(text: string): string {
  return text.normalize('NFC').toLowerCase();
}

/** Joins `texts` for searching. Tab sorts below space, so the key also sorts by the first text. */
export function createSearchKey(...texts: (string | null)[]): string {
  return normalizeText(texts.filter(Boolean).join('\t'));
}

export function splitSearchTerms(searchText: string): string[] {
  return [...new Set(normalizeText(searchText).split(/\s+/))].filter(Boolean);
}

/** Keeps the items whose search key contains every word of `searchText`, in any order. */
export function filterBySearch<Item>(
  items: readonly Item[],
  searchText: string,
  getSearchKey: (item: Item) => string,
): readonly Item[] {
  const terms = splitSearchTerms(searchText);
  if (terms.length === 0) return items;
  return items.filter((item) => {
    const searchKey = getSearchKey(item);
    return terms.every((term) => searchKey.includes(term));
  });
}
