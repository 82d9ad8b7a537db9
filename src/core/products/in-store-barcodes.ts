import { type SqlBool, sql } from 'kysely';
import type { CommandContext, Database } from '../database';
import { parseInput } from '../lib';
import { appendCheckDigit, createBarcodeKey } from './barcodes';
import { type ProductWrite, writeProducts } from './commands';
import { type Product, productSchema, toProductInput } from './model';
import { getProducts } from './queries';

/** GS1 reserves this prefix for use within one company, so no manufacturer's product has it. */
const IN_STORE_PREFIX = '20';
const SERIAL_DIGIT_COUNT = 10;
/** The hexadecimal digits at the end of a UUID v7 that are random. */
const RANDOM_ID_DIGIT_COUNT = 10;

/** Returns the EAN-13 in the in-store range for the last ten digits of `serialNumber`. */
export function createInStoreBarcode(serialNumber: number): string {
  return appendCheckDigit(
    IN_STORE_PREFIX + String(serialNumber % 10 ** SERIAL_DIGIT_COUNT).padStart(SERIAL_DIGIT_COUNT, '0'),
  );
}

/**
 * Gives an unused in-store EAN-13 to each of the products that has no barcode. The code derives from the product's
 * ID. A counter would reissue a code after a deletion or a restore, and old labels would scan as another product.
 */
export async function assignInStoreBarcodes(
  context: CommandContext,
  productIds: readonly string[],
): Promise<void> {
  const products = await getProducts(context.transaction, productIds);
  const usedKeys = await listInStoreKeys(context.transaction);

  function assignBarcode(product: Product): ProductWrite {
    let serialNumber = parseInt(product.id.slice(-RANDOM_ID_DIGIT_COUNT), 16);
    let barcode: string;
    do barcode = createInStoreBarcode(serialNumber++);
    while (usedKeys.has(createBarcodeKey(barcode)));
    usedKeys.add(createBarcodeKey(barcode));
    const { photo, datasheet, ...values } = parseInput(
      productSchema,
      toProductInput({ ...product, barcode }),
    );
    return { ...values, id: product.id, photoId: product.photoId, datasheetId: product.datasheetId };
  }

  await writeProducts(context, products.filter(({ barcode }) => barcode === null).map(assignBarcode));
}

async function listInStoreKeys(database: Database): Promise<Set<string | null>> {
  const pattern = sql.lit(`0${IN_STORE_PREFIX}*`);
  const rows = await database
    .selectFrom('products')
    .select(['barcodeKey', 'packBarcodeKey'])
    .where(sql<SqlBool>`barcodeKey glob ${pattern} or packBarcodeKey glob ${pattern}`)
    .execute();
  return new Set(rows.flatMap((row) => [row.barcodeKey, row.packBarcodeKey]));
}
