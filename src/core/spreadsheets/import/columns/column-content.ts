import { PRODUCT_WORDS } from '../aliases/products';
import { splitPhrases } from '../aliases/types';
import { CONTACT_WORDS, FLAG_VALUES } from '../aliases/vocabulary';
import { findBest } from '../ranking';
import { type SheetRow, isFilled } from '../reading/sheet';
import { estimateNumber } from '../rows/number-text';
import type { AliasMatch } from './alias-index';
import { createHeaderKey, createPhraseKeys } from './header-keys';
import { type ColumnTarget, listCellTexts } from './mapping';
import { isPriceField } from './tax-modes';

/** A column whose header has an alias. */
export interface Candidate extends AliasMatch {
  columnIndex: number;
  header: string;
}

const SAMPLE_ROW_COUNT = 50;
/** A column with more distinct values holds tax amounts. */
const MAX_TAX_RATE_COUNT = 6;
const FLAGS = splitPhrases(FLAG_VALUES);
const CONTACT_KEYS = createPhraseKeys(CONTACT_WORDS);
const PRODUCT_KEYS = createPhraseKeys(PRODUCT_WORDS);
const CODE_PATTERN = /^(?=\D*\d)\S+$|^[\d\s+()/.-]+$/;
const DIGITS_PATTERN = /^[\p{Nd}\s+()/.,-]+$/u;

/** Returns what the values in `rows` show `candidate` to hold, where its header allows several meanings. */
export function resolveTarget(
  candidate: Candidate,
  candidates: readonly Candidate[],
  rows: readonly SheetRow[],
): ColumnTarget | undefined {
  const { target, isGeneric, words, header, columnIndex } = candidate;
  if (rows.length === 0) return target;

  function findOther(...targets: ColumnTarget[]): Candidate | undefined {
    return findBest(
      candidates.filter((other) => other !== candidate && targets.includes(other.target)),
      ({ rank }) => [-rank],
    );
  }

  const texts = listSampleTexts(rows, columnIndex);
  const isFlag = matchesAll(texts, (text) => FLAGS.includes(text.toLowerCase()));
  if (isFlag && (target === 'stockQty' || target === 'minStock' || target === 'taxPct')) return undefined;
  if (!isGeneric) return target;

  if (target === 'taxPct' && ![header, ...texts].join().includes('%')) {
    const priceIndexes = candidates
      .filter((other) => other.target === 'salePrice')
      .map((other) => other.columnIndex);
    return containsTaxAmounts(rows, columnIndex, priceIndexes) ? undefined : target;
  }
  if (target === 'optionValue') {
    // A size or colour joins the name only where nothing else tells the rows apart.
    const name = !findOther('sku', 'barcode') && findOther('name');
    const names = name ? rows.flatMap((row) => listCellTexts(row, [name.columnIndex])) : [];
    return new Set(names).size < names.length ? target : undefined;
  }
  if (words.some((word) => CONTACT_KEYS.includes(word))) {
    if (matchesAll(texts, (text) => DIGITS_PATTERN.test(text))) return 'phone';
    if (matchesAll(texts, (text) => text.includes('@'))) return 'email';
  }
  if (target !== 'name' || !(isFlag || containsOnlyCodes(rows, columnIndex))) return target;
  const otherName = findOther('name', 'company', 'firstName', 'lastName');
  if (!otherName || containsOnlyCodes(rows, otherName.columnIndex)) return target;
  // Beside the names, "Item" holds the SKU, unless it numbers the rows.
  return PRODUCT_KEYS.includes(createHeaderKey(header)) && !isFlag && texts[0] !== '1' && !findOther('sku')
    ? 'sku'
    : undefined;
}

/** True where the values in `rows` show that any other column of the same target is the better one. */
export function isUnsuitable(
  candidate: Candidate,
  candidates: readonly Candidate[],
  rows: readonly SheetRow[],
): boolean {
  const { target, header, columnIndex } = candidate;
  // "Nombre" is a name in Spanish and a count in French.
  if (target === 'name')
    return matchesAll(listSampleTexts(rows, columnIndex), (text) => DIGITS_PATTERN.test(text));
  if (isPriceField(target) && !rows.some(({ cells }) => isFilled(cells[columnIndex]))) return true;
  // A "Sale price" that never exceeds "Price" or "Selling price" is a promotion. A lower "Price" is the cost.
  return (
    createHeaderKey(header) === 'saleprice' &&
    candidates.some(
      (other) =>
        other !== candidate &&
        other.target === target &&
        !other.taxQualifier &&
        (!other.isGeneric || createHeaderKey(other.header) === 'price') &&
        rows.every(
          ({ cells }) =>
            !estimateNumber(cells[columnIndex]) ||
            estimateNumber(cells[columnIndex]) <= estimateNumber(cells[other.columnIndex]),
        ),
    )
  );
}

/** A column such as "VAT" holds amounts where it is the difference of two prices, or varies with the price. */
function containsTaxAmounts(rows: readonly SheetRow[], columnIndex: number, priceIndexes: number[]): boolean {
  const samples = rows.slice(0, SAMPLE_ROW_COUNT).flatMap(({ cells }) => {
    const [tax, price, otherPrice = NaN] = [columnIndex, ...priceIndexes].map((index) =>
      estimateNumber(cells[index]),
    );
    // At a price of 100, the amount equals the rate.
    return tax && price && price !== 100 ? [{ tax, price, otherPrice }] : [];
  });
  const valueCount = new Set(samples.map(({ tax }) => tax)).size;
  const ratioCount = new Set(samples.map(({ tax, price }) => (tax / price).toPrecision(2))).size;
  return (
    valueCount > Math.min(ratioCount + 1, MAX_TAX_RATE_COUNT) ||
    matchesAll(
      samples,
      ({ tax, price, otherPrice }) => Math.abs(otherPrice - price).toFixed(2) === tax.toFixed(2),
    )
  );
}

/** True for an empty column too. */
function containsOnlyCodes(rows: readonly SheetRow[], columnIndex: number): boolean {
  return listSampleTexts(rows, columnIndex).every((text) => CODE_PATTERN.test(text));
}

function listSampleTexts(rows: readonly SheetRow[], columnIndex: number): string[] {
  return rows.slice(0, SAMPLE_ROW_COUNT).flatMap((row) => listCellTexts(row, [columnIndex]));
}

function matchesAll<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): boolean {
  return items.length > 0 && items.every(isMatch);
}
