import { type SqlBool, sql } from 'kysely';
import { deleteUnusedAttachments, storeAttachment } from '../attachments';
import { type CommandContext, type Database, upsertRows } from '../database';
import { AppError, createCaseKey, createSearchKey, parseInput } from '../lib';
import { getSettings } from '../settings';
import { createBarcodeKey } from './barcodes';
import { type Product, type ProductInput, type ProductValues, productSchema } from './model';
import { findProductByBarcode, getProduct, getProductUsage } from './queries';

export type ProductWrite = Omit<ProductValues, 'photo' | 'datasheet'> &
  Pick<Product, 'id' | 'photoId' | 'datasheetId'>;

const GENERATED_SKU_PREFIX = 'P-';
const GENERATED_SKU_DIGIT_COUNT = 4;

/** Creates the product, or updates it where `input.id` is set. Returns its ID. */
export async function saveProduct(context: CommandContext, input: ProductInput): Promise<string> {
  const { photo, datasheet, ...values } = parseInput(productSchema, input);
  const previous = values.id ? await getProduct(context.transaction, values.id) : undefined;
  const product: ProductWrite = {
    ...values,
    id: previous?.id ?? context.generateId(),
    photoId: await storeAttachment(context, photo),
    datasheetId: await storeAttachment(context, datasheet),
  };
  await assertUniqueCodes(context.transaction, product);
  await writeProducts(context, [product]);
  await deleteUnusedAttachments(context, [previous?.photoId, previous?.datasheetId]);
  return product.id;
}

/**
 * Creates or updates any number of products with a constant number of statements.
 * The caller has validated them and found their SKUs and barcodes unused. No generated SKU is one of `reservedSkus`.
 */
export async function writeProducts(
  { transaction, clock }: CommandContext,
  products: readonly ProductWrite[],
  reservedSkus: readonly string[] = [],
): Promise<void> {
  const { defaultTaxPct } = await getSettings(transaction);
  const generateSku = await createSkuGenerator(transaction, products, reservedSkus);
  const updatedAt = clock.getTime();
  const rows = products.map((product) => {
    const sku = product.sku ?? generateSku();
    const barcodeKey = product.barcode && createBarcodeKey(product.barcode);
    const packBarcodeKey = product.packBarcode && createBarcodeKey(product.packBarcode);
    const searchKey = createSearchKey(
      product.name,
      sku,
      ...listBarcodeTerms(product.barcode, barcodeKey),
      ...listBarcodeTerms(product.packBarcode, packBarcodeKey),
    );
    return {
      skuKey: createCaseKey(sku),
      barcodeKey,
      packBarcodeKey,
      searchKey,
      updatedAt,
      ...product,
      sku,
      taxPct: product.taxPct ?? defaultTaxPct,
    };
  });
  await upsertRows(transaction, 'products', rows);
}

export async function setProductArchived(
  { transaction, clock }: CommandContext,
  id: string,
  isArchived: boolean,
): Promise<void> {
  await transaction
    .updateTable('products')
    .set({ isArchived, updatedAt: clock.getTime() })
    .where('id', '=', id)
    .execute();
}

/** Deletes the product together with its movements and attachments. */
export async function deleteProduct(context: CommandContext, id: string): Promise<void> {
  const { transaction } = context;
  const { name, photoId, datasheetId } = await getProduct(transaction, id);
  const { orderLineCount } = await getProductUsage(transaction, id);
  if (orderLineCount > 0) throw new AppError('productHasOrders', { name });
  await transaction.deleteFrom('products').where('id', '=', id).execute();
  await deleteUnusedAttachments(context, [photoId, datasheetId]);
}

/** The key contains the digits of every barcode except a UPC-E. */
function listBarcodeTerms(barcode: string | null, key: string | null): (string | null)[] {
  return key?.includes(barcode ?? '') ? [key] : [key, barcode];
}

async function assertUniqueCodes(database: Database, product: ProductWrite): Promise<void> {
  const { id, sku, barcode, packBarcode } = product;
  const otherProducts = database.selectFrom('products').select('name').where('id', '<>', id);
  const skuOwner = sku && (await otherProducts.where('skuKey', '=', createCaseKey(sku)).executeTakeFirst());
  if (skuOwner) throw new AppError('skuTaken', skuOwner, 'sku');
  for (const field of ['barcode', 'packBarcode'] as const) {
    const owner = product[field] && (await findProductByBarcode(database, product[field]));
    if (owner && owner.id !== id) throw new AppError('barcodeTaken', { name: owner.name }, field);
  }
  if (barcode && packBarcode && createBarcodeKey(barcode) === createBarcodeKey(packBarcode))
    throw new AppError('packBarcodeSameAsProduct', {}, 'packBarcode');
}

/** Returns a generator of SKUs that neither the database nor `products` uses. */
async function createSkuGenerator(
  database: Database,
  products: readonly ProductWrite[],
  reservedSkus: readonly string[],
): Promise<() => string> {
  const usedKeys = new Set(products.map(({ sku }) => sku && createCaseKey(sku)));
  let counter = 0;
  if (usedKeys.has(null)) {
    const prefixPattern = sql.lit(`${createCaseKey(GENERATED_SKU_PREFIX)}*`);
    const rows = await database
      .selectFrom('products')
      .select('skuKey')
      .where(sql<SqlBool>`skuKey glob ${prefixPattern}`)
      .execute();
    for (const { skuKey } of rows) usedKeys.add(skuKey);
    for (const sku of reservedSkus) usedKeys.add(createCaseKey(sku));
    counter = rows.length;
  }
  return () => {
    let sku: string;
    do sku = GENERATED_SKU_PREFIX + String(++counter).padStart(GENERATED_SKU_DIGIT_COUNT, '0');
    while (usedKeys.has(createCaseKey(sku)));
    return sku;
  };
}
