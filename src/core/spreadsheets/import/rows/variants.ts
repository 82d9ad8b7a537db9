import { splitPhrases } from '../aliases/types';
import { DEFAULT_OPTION_VALUES } from '../aliases/vocabulary';
import { type ColumnMapping, listCellTexts, listMappingEntries } from '../columns/mapping';
import { type SheetRow, isFilled } from '../reading/sheet';

const DEFAULT_OPTIONS = splitPhrases(DEFAULT_OPTION_VALUES);

/**
 * Copies the name and category of a product's first row into its variant rows, and leaves out the rows
 * that hold only a handle, which Shopify writes for each further image.
 */
export function expandVariantRows(rows: readonly SheetRow[], mapping: ColumnMapping): readonly SheetRow[] {
  if (!mapping.handle && !mapping.parent) return rows;
  const inheritedIndexes = [...(mapping.name ?? []), ...(mapping.category ?? [])];
  const valueIndexes = listMappingEntries(mapping).flatMap(([target, indexes]) =>
    target === 'handle' ? [] : indexes,
  );

  /** WooCommerce names a parent by its SKU or as `id:12`. */
  function listHandleKeys(row: SheetRow): string[] {
    return listCellTexts(row, mapping.handle).map((handle) => `id:${handle}`);
  }

  const productRows = new Map<string | undefined, SheetRow>();
  for (const row of rows) {
    for (const key of [...listHandleKeys(row), ...listCellTexts(row, mapping.sku)]) {
      if (!productRows.has(key)) productRows.set(key, row);
    }
  }
  return rows
    .filter(
      (row) => valueIndexes.some((index) => isFilled(row.cells[index])) || listHandleKeys(row).length === 0,
    )
    .map((row) => {
      const productRow = productRows.get(listCellTexts(row, mapping.parent)[0] ?? listHandleKeys(row)[0]);
      const cells = [...row.cells];
      for (const index of inheritedIndexes)
        if (!isFilled(cells[index])) cells[index] = productRow?.cells[index] ?? '';
      return { ...row, cells };
    });
}

/** Returns a name such as "T-Shirt - Small / Green". WooCommerce's names already end in their options. */
export function joinVariantName(name: string, optionValues: readonly string[]): string {
  const isDefault = optionValues.every((value) => DEFAULT_OPTIONS.includes(value));
  if (name === '' || isDefault || name.endsWith(` - ${optionValues.join(', ')}`)) return name;
  return `${name} - ${optionValues.join(' / ')}`;
}
