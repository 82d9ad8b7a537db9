import { type SelectQueryBuilder, sql } from 'kysely';
import { getImageUris } from '../attachments';
import { type Database, type Tables, countRows, selectValues } from '../database';
import { AppError, type CalendarDate, type NoParameters, groupBy } from '../lib';
import type { OrderSnapshot } from '../orders';
import type { Product } from '../products';
import { getSettings } from '../settings';

declare module '../lib/errors' {
  interface ErrorParameters {
    catalogueEmpty: NoParameters;
    catalogueTooLong: { maxProductCount: number };
    cataloguePhotosTooLarge: { maxMegabyteCount: number };
  }
}

export const MAX_CATALOGUE_PRODUCT_COUNT = 5_000;
/** Base64 adds a third, which keeps the HTML that a phone's print view must hold near 25 MB. */
const MAX_CATALOGUE_PHOTO_MEGABYTE_COUNT = 18;

export interface CatalogueCategory {
  /** Empty for the products without a category, whose `name` is null. */
  id: string;
  name: string | null;
  productCount: number;
}

export interface CatalogueRequest {
  categoryIds: readonly string[];
  date: CalendarDate;
  hasPrices: boolean;
  hasPhotos: boolean;
}

export type CatalogueProduct = Pick<
  Product,
  'name' | 'sku' | 'unit' | 'salePrice' | 'taxPct' | 'packName' | 'packSize' | 'packSalePrice'
> & {
  photoUri?: string;
};

export interface CatalogueSection {
  name: string | null;
  products: CatalogueProduct[];
}

export interface Catalogue extends Pick<CatalogueRequest, 'date' | 'hasPrices'> {
  company: OrderSnapshot['company'];
  logoUri?: string;
  currency: string;
  hasTaxInclusivePrices: boolean;
  sections: CatalogueSection[];
}

const CATEGORY_ID = sql<string>`coalesce(categoryId, '')`;

/** Lists the categories that have active products, by name, and then the products without one. */
export function listCatalogueCategories(database: Database): Promise<CatalogueCategory[]> {
  const productCounts = database
    .selectFrom('products')
    .select(['categoryId', sql<number>`count(*) filter (where not isArchived)`.as('productCount')])
    .groupBy('categoryId');
  return database
    .selectFrom(productCounts.as('counts'))
    .leftJoin('categories', 'categories.id', 'counts.categoryId')
    .select([CATEGORY_ID.as('id'), 'name', 'productCount'])
    .where('productCount', '>', 0)
    .orderBy('searchKey', (order) => order.asc().nullsLast())
    .execute();
}

/** Reads no purchase price and no archived product. */
export async function getCatalogue(
  database: Database,
  { categoryIds, hasPhotos, date, hasPrices }: CatalogueRequest,
): Promise<Catalogue> {
  const productQuery = database
    .selectFrom('products')
    .where('isArchived', '=', false)
    .where(CATEGORY_ID, 'in', selectValues(categoryIds));
  await assertPrintable(productQuery, hasPhotos);

  const products = await productQuery
    .select([CATEGORY_ID.as('categoryId'), 'name', 'sku', 'unit', 'salePrice', 'taxPct', 'photoId'])
    .select(['packName', 'packSize', 'packSalePrice'])
    .orderBy('searchKey')
    .execute();
  const photoUris = await getImageUris(
    database,
    hasPhotos ? products.map((product) => product.photoId) : [],
    'thumbnail',
  );
  const productsByCategory = groupBy(products, (product) => product.categoryId);
  const sections = (await listCatalogueCategories(database))
    .map(({ id, name }) => ({
      name,
      products: (productsByCategory.get(id) ?? []).map((product) => ({
        ...product,
        photoUri: photoUris[product.photoId ?? ''],
      })),
    }))
    .filter((section) => section.products.length > 0);

  const settings = await getSettings(database);
  const [logoUri] = Object.values(await getImageUris(database, [settings.logoId], 'content'));
  const { currency, hasTaxInclusivePrices } = settings;
  return { company: settings, logoUri, currency, hasTaxInclusivePrices, date, hasPrices, sections };
}

async function assertPrintable(
  productQuery: SelectQueryBuilder<Tables, 'products', object>,
  hasPhotos: boolean,
): Promise<void> {
  const productCount = await countRows(productQuery);
  if (productCount === 0) throw new AppError('catalogueEmpty', {});
  if (productCount > MAX_CATALOGUE_PRODUCT_COUNT)
    throw new AppError('catalogueTooLong', { maxProductCount: MAX_CATALOGUE_PRODUCT_COUNT });
  if (!hasPhotos) return;
  const { byteCount } = await productQuery
    .innerJoin('attachments', 'attachments.id', 'products.photoId')
    .select(sql<number>`total(coalesce(length(thumbnail), length(content)))`.as('byteCount'))
    .executeTakeFirstOrThrow();
  if (byteCount > MAX_CATALOGUE_PHOTO_MEGABYTE_COUNT * 1e6)
    throw new AppError('cataloguePhotosTooLarge', { maxMegabyteCount: MAX_CATALOGUE_PHOTO_MEGABYTE_COUNT });
}
