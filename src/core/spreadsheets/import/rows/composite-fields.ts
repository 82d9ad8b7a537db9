import { AppError } from '../../../lib';
import type { EntityField } from '../../entities';
import { PARTY_KIND_NAMES } from '../aliases/vocabulary';
import { createHeaderKey, createPhraseKeys } from '../columns/header-keys';
import type { ColumnMapping, ColumnTarget } from '../columns/mapping';
import { joinVariantName } from './variants';

/** `readTexts` returns the values of a row's filled cells for one target. */
type FieldComposer = (readTexts: (target: ColumnTarget) => string[], mapping: ColumnMapping) => string;
type FieldComposers = Partial<Record<EntityField, FieldComposer>>;

const PARTY_KINDS_BY_KEY = new Map(
  Object.entries(PARTY_KIND_NAMES).flatMap(([kind, names]) =>
    createPhraseKeys(names).map((key) => [key, kind] as const),
  ),
);

export const PRODUCT_COMPOSERS: FieldComposers = {
  name(readTexts, mapping) {
    // Where a file names parents, the options of a row without one list what its variants offer.
    const isVariant = !mapping.parent || readTexts('parent').length > 0;
    return joinVariantName(readTexts('name')[0] ?? '', isVariant ? readTexts('optionValue') : []);
  },
};

export const PARTY_COMPOSERS: FieldComposers = {
  name(readTexts, mapping) {
    const [name = ''] = readTexts('name');
    if (name && mapping.firstName && mapping.lastName) return name;

    // Beside only one of the two parts, a column such as "Nom" or "Nombre" holds the other.
    function readMissingParts(target: ColumnTarget): string[] {
      return readTexts(target).filter((part) => part === name || !` ${name} `.includes(` ${part} `));
    }

    const parts = [...readMissingParts('firstName'), name, ...readMissingParts('lastName')];
    return joinParts(parts, ' ') || (readTexts('company')[0] ?? '');
  },
  address(readTexts) {
    const [street = '', ...otherLines] = new Set(readTexts('address'));
    const localityParts = readTexts('locality');
    const countries = readTexts('country');
    // A full address can stand beside its parts. One part alone proves nothing, as with "York Road" in York.
    const parts = [...otherLines, ...localityParts, ...countries];
    if (parts.length > 1 && parts.every((part) => street.includes(part))) return street;
    const firstLine = joinParts([street, ...readTexts('houseNumber')], ' ');
    return joinParts([firstLine, ...otherLines, localityParts.join(' '), ...countries], '\n');
  },
  notes: (readTexts) => readTexts('notes').join('\n'),
  kind(readTexts) {
    const [text] = readTexts('kind');
    if (!text) return '';
    const kind = PARTY_KINDS_BY_KEY.get(createHeaderKey(text));
    if (!kind) throw new AppError('partyKindInvalid', { text });
    return kind;
  },
};

function joinParts(parts: readonly string[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
