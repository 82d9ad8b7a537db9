import { ENTITY_COLUMNS, type EntityField, type SpreadsheetEntity } from '../../entities';
import { isPartyEntity } from '../model';
import { type SheetRow, getCellText, isFilled } from '../reading/sheet';

/** `handle` is shared by the variants of one product; `parent` names the row of a variant's product. */
const PRODUCT_PARTS = ['optionValue', 'handle', 'parent'] as const;
/** `locality` is a city, region or postcode. */
const PARTY_PARTS = ['firstName', 'lastName', 'houseNumber', 'locality', 'country'] as const;

/** What a column holds: a field, or a part from which a field is put together. */
export type ColumnTarget = EntityField | (typeof PRODUCT_PARTS)[number] | (typeof PARTY_PARTS)[number];

/** Each target's column indexes. The first filled cell counts, unless the target's cells are joined. */
export type ColumnMapping = Partial<Record<ColumnTarget, number[]>>;

export const JOINED_TARGETS: readonly ColumnTarget[] = [
  'optionValue',
  'firstName',
  'lastName',
  'address',
  'locality',
  'notes',
];

export function listColumnTargets(entity: SpreadsheetEntity): ColumnTarget[] {
  if (entity === 'stock') return ['sku', 'barcode', 'name', 'stockQty', ...PRODUCT_PARTS];
  const fields = ENTITY_COLUMNS[entity].map(({ field }) => field);
  return [...fields, ...(isPartyEntity(entity) ? PARTY_PARTS : PRODUCT_PARTS)];
}

export function listMappingEntries(mapping: ColumnMapping): [ColumnTarget, number[]][] {
  return Object.entries(mapping) as [ColumnTarget, number[]][];
}

export function findColumnTarget(mapping: ColumnMapping, columnIndex: number): ColumnTarget | undefined {
  return listMappingEntries(mapping).find(([, columnIndexes]) => columnIndexes.includes(columnIndex))?.[0];
}

/** Maps the column to `target`, or to nothing. It replaces the target's other columns unless they are joined. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  target: ColumnTarget | undefined,
): ColumnMapping {
  const result: ColumnMapping = {};
  for (const [otherTarget, columnIndexes] of listMappingEntries(mapping)) {
    const otherIndexes = columnIndexes.filter((index) => index !== columnIndex);
    if (otherIndexes.length > 0) result[otherTarget] = otherIndexes;
  }
  if (target) {
    const keptIndexes = JOINED_TARGETS.includes(target) ? (result[target] ?? []) : [];
    result[target] = [...keptIndexes, columnIndex].sort((a, b) => a - b);
  }
  return result;
}

/** Returns the texts of the filled cells of `row` in `columnIndexes`. */
export function listCellTexts({ cells }: SheetRow, columnIndexes: readonly number[] = []): string[] {
  return columnIndexes.map((columnIndex) => getCellText(cells[columnIndex])).filter(isFilled);
}
