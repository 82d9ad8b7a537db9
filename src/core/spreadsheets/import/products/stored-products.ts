import { type Database, selectValues } from '../../../database';
import type { Percent } from '../../../lib';
import type { Category, Product } from '../../../products';
import { getSettings } from '../../../settings';
import { createValueKey } from '../planning/compare-row';
import type { PlanRequest } from '../planning/model';

/** Everything in the database that the plan of a product or stock import depends on. */
export interface ProductState {
  products: (Product & { hasMovements: boolean })[];
  categories: Pick<Category, 'id' | 'name' | 'nameKey'>[];
  defaultTaxPct: Percent;
  currency: string;
  hasTaxInclusivePrices: boolean;
}

/** Loads only the products that a row can match or conflict with. */
export async function loadProductState(
  database: Database,
  { rows, knownExport }: PlanRequest,
): Promise<ProductState> {
  const ids = knownExport?.records.map(({ id }) => id) ?? [];
  const skuKeys = rows.map(({ values }) => createValueKey('sku', values.sku));
  const barcodeKeys = rows.map(({ values }) => createValueKey('barcode', values.barcode));
  const names = rows.flatMap(({ values: { sku, name } }) =>
    !sku && name ? [name, name.normalize('NFD')] : [],
  );
  const products = await database
    .selectFrom('products')
    .leftJoin('categories', 'categories.id', 'products.categoryId')
    .selectAll('products')
    .select('categories.name as categoryName')
    .select((builder) =>
      builder
        .exists(
          builder
            .selectFrom('movements')
            .select('movements.productId')
            .whereRef('movements.productId', '=', 'products.id'),
        )
        .$castTo<boolean>()
        .as('hasMovements'),
    )
    .where((builder) =>
      builder.or([
        builder('products.id', 'in', selectValues(ids)),
        builder('skuKey', 'in', selectValues(skuKeys)),
        builder('barcodeKey', 'in', selectValues(barcodeKeys)),
        builder('packBarcodeKey', 'in', selectValues(barcodeKeys)),
        // Names have no index, so this condition makes the query scan the table.
        ...(names.length > 0 ? [builder('products.name', 'in', selectValues(names))] : []),
      ]),
    )
    .execute();
  const categories = await database.selectFrom('categories').select(['id', 'name', 'nameKey']).execute();
  const { defaultTaxPct, currency, hasTaxInclusivePrices } = await getSettings(database);
  return { products, categories, defaultTaxPct, currency, hasTaxInclusivePrices };
}
