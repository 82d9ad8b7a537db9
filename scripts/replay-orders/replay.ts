import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { CommandContext } from '../../src/core/database';
import { PERCENT_SCALE, QUANTITY_SCALE, parseDecimal, parseInput, toDecimalText } from '../../src/core/lib';
import { type OrderLineInput, confirmOrder, orderLineSchema, saveDraft } from '../../src/core/orders';
import { type PartyRole, saveParty, toPartyInput } from '../../src/core/parties';
import { saveCategory, saveProduct, toProductInput } from '../../src/core/products';
import { updateSettings } from '../../src/core/settings';
import { postMovements, splitSignedQuantity } from '../../src/core/stock';
import { completeOrderAndSettle } from '../../src/core/workflows';
import { type CsvRow, forEachRow, readCsvRows } from './csv-table';

/** Maps an ID in the CSV files to the ID of the stored record. */
type IdMap = ReadonlyMap<string, string>;

export interface ReplayedIds {
  productIds: IdMap;
  customerIds: IdMap;
  orderIds: IdMap;
}

const OPTIONAL_FILE_NAMES = ['categories.csv', 'suppliers.csv'];

/** Stores the records of the Northwind-style CSV files in `directory`, and completes every order. */
export async function replayOrders(context: CommandContext, directory: string): Promise<ReplayedIds> {
  async function storeRows(
    fileName: string,
    keyColumn: string,
    storeRow: (row: CsvRow) => Promise<string>,
  ): Promise<IdMap> {
    const ids = new Map<string, string>();
    const path = join(directory, fileName);
    if (OPTIONAL_FILE_NAMES.includes(fileName) && !existsSync(path)) return ids;
    await forEachRow(readCsvRows(path, keyColumn), async (row) => {
      const key = row.requireText(keyColumn);
      if (ids.has(key)) throw new Error(`${keyColumn} ${key} is repeated`);
      ids.set(key, await storeRow(row));
    });
    return ids;
  }

  await updateSettings(context, { companyName: 'Northwind Traders' });
  const categoryIds = await storeRows('categories.csv', 'categoryID', (row) =>
    saveCategory(context, { name: row.requireText('categoryName') }),
  );
  const productIds = await storeRows('products.csv', 'productID', (row) =>
    storeProduct(context, row, categoryIds),
  );
  await storeRows('suppliers.csv', 'supplierID', (row) => storeParty(context, row, 'supplier'));
  const customerIds = await storeRows('customers.csv', 'customerID', (row) =>
    storeParty(context, row, 'customer'),
  );
  const linesByOrder = await readOrderLines(directory, productIds);
  const orderIds = await storeRows('orders.csv', 'orderID', async (row) => {
    const id = await saveDraft(context, {
      kind: 'sale',
      partyId: resolveReference(row, 'customerID', customerIds),
      date: row.requireText('orderDate').replace(/[ T]\d\d:.*/, ''),
      notes: '',
      lines: linesByOrder.get(row.getText('orderID')) ?? [],
    });
    await confirmOrder(context, id);
    await completeOrderAndSettle(context, id, { allowNegativeStock: true });
    return id;
  });
  const unknownOrderKey = [...linesByOrder.keys()].find((key) => !orderIds.has(key));
  if (unknownOrderKey) throw new Error(`order_details.csv: orderID ${unknownOrderKey} is unknown`);
  return { productIds, customerIds, orderIds };
}

async function storeProduct(context: CommandContext, row: CsvRow, categoryIds: IdMap): Promise<string> {
  const productId = await saveProduct(context, {
    ...toProductInput({ name: row.requireText('productName'), sku: row.getText('productID') }),
    categoryId: categoryIds.get(row.getText('categoryID')) ?? null,
    salePrice: row.getText('unitPrice'),
    minStock: row.getText('reorderLevel'),
  });
  const openingQty = parseDecimal(row.getText('unitsInStock') || '0', QUANTITY_SCALE);
  if (openingQty !== 0)
    await postMovements(context, [{ productId, source: 'import', ...splitSignedQuantity(openingQty) }], {
      allowNegativeStock: true,
    });
  return productId;
}

function storeParty(context: CommandContext, row: CsvRow, kind: PartyRole): Promise<string> {
  const address = ['address', 'city', 'region', 'postalCode', 'country']
    .map(row.getText)
    .filter(Boolean)
    .join(', ');
  return saveParty(
    context,
    toPartyInput({ kind, name: row.requireText('companyName'), phone: row.getText('phone'), address }),
  );
}

async function readOrderLines(directory: string, productIds: IdMap): Promise<Map<string, OrderLineInput[]>> {
  const linesByOrder = new Map<string, OrderLineInput[]>();
  await forEachRow(readCsvRows(join(directory, 'order_details.csv'), 'orderID'), (row) => {
    const line = {
      productId: resolveReference(row, 'productID', productIds),
      qty: row.requireText('quantity'),
      unitPrice: row.requireText('unitPrice'),
      // `discount` is a fraction of 1.
      discountPct: toDecimalText(
        parseDecimal(row.getText('discount') || '0', PERCENT_SCALE + 2),
        PERCENT_SCALE,
      ),
      taxPct: row.getText('taxPct'),
    };
    // Validated here as well, so that an error names the line's row and not its order's.
    parseInput(orderLineSchema, line);
    const orderKey = row.requireText('orderID');
    linesByOrder.set(orderKey, [...(linesByOrder.get(orderKey) ?? []), line]);
  });
  return linesByOrder;
}

function resolveReference(row: CsvRow, column: string, ids: IdMap): string {
  const id = ids.get(row.requireText(column));
  if (!id) throw new Error(`${column} ${row.getText(column)} is unknown`);
  return id;
}
