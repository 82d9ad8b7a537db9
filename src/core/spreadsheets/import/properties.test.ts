import fc from 'fast-check';
import { createParty, createProduct, createTestStore, moveStock } from '../../../../test/core';
import { dumpImportedTables, exportFile, importFile, listChanges } from '../../../../test/imports';
import { createWorkbook } from '../../../../test/spreadsheets';
import { MAX_STORED_INTEGER, isAppError, sumBy, toDecimalText } from '../../lib';
import { saveCategory } from '../../products';
import { getSignedQuantity } from '../../stock';
import { readSpreadsheet } from '.';

const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string(),
  fc.constantFrom(
    '007',
    '1-2',
    '4.8E+12',
    '=A1',
    "'=A1",
    '#N/A',
    '-',
    'NULL',
    '0',
    'Total',
    'Name',
    '_x000D_',
    '&amp;',
    'a\n b',
    'e\u0301',
    'a ::: b',
  ),
);

function createDecimalArbitrary(scale, max = MAX_STORED_INTEGER) {
  return fc.oneof(
    fc.constant(''),
    fc.integer({ min: 0, max }).map((value) => toDecimalText(value, scale)),
  );
}

const productInput = fc.record({
  name: text,
  sku: text,
  barcode: text,
  category: text,
  unit: text,
  // Keeps the stock value within the stored limit.
  purchasePrice: createDecimalArbitrary(4, 10 ** 10),
  salePrice: createDecimalArbitrary(4),
  taxPct: createDecimalArbitrary(3, 100_000),
  minStock: createDecimalArbitrary(3),
  maxStock: createDecimalArbitrary(3),
  stockQty: fc.integer().map((value) => value / 1000),
});
const partyInput = fc.record({
  kind: fc.constantFrom('customer', 'supplier', 'both'),
  name: fc.oneof(text, fc.constant('Ann')),
  company: text,
  email: fc.oneof(fc.constant(''), fc.emailAddress()),
  phone: text,
  address: text,
  taxId: text,
  notes: text,
});

/** Resolves to null where `promise` rejects with an expected failure. */
function ignoreAppError(promise) {
  return promise.catch((error) => (isAppError(error) ? null : Promise.reject(error)));
}

async function readExportedRows(store) {
  const { sheets } = await readSpreadsheet(await exportFile(store), 'products');
  return sheets[0].rows.map(({ cells }) => JSON.stringify(cells)).sort();
}

test('importing an export changes nothing, and rebuilds the products in another database', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(productInput, { minLength: 5 }),
      fc.array(partyInput, { minLength: 5 }),
      async (products, parties) => {
        const store = await createTestStore();
        for (const { category, stockQty, ...input } of products) {
          const categoryId = await ignoreAppError(store.runCommand(saveCategory, { name: category }));
          const productId = await ignoreAppError(createProduct(store, { ...input, categoryId }));
          if (productId && stockQty !== 0)
            await moveStock(store, productId, stockQty, { allowNegativeStock: true });
        }
        for (const input of parties) await ignoreAppError(createParty(store, input));

        const tables = await dumpImportedTables(store);
        for (const entity of ['products', 'stock', 'customers', 'suppliers']) {
          const preview = await importFile(store, await exportFile(store, entity), {
            entity,
            useFileValues: true,
          });
          expect([...listChanges(preview), ...preview.errors, ...preview.warnings]).toEqual([]);
        }
        expect(await dumpImportedTables(store)).toEqual(tables);

        const otherStore = await createTestStore();
        await importFile(otherStore, await exportFile(store));
        expect(await readExportedRows(otherStore)).toEqual(await readExportedRows(store));
      },
    ),
    { seed: 3, numRuns: 15 },
  );
});

test('any table imports consistently, and changes nothing the second time', async () => {
  const number = fc.constantFrom('', '', '0', '1', '2,5', '7', '-3', '1,234', 'abc', '999999999999');
  const productRow = fc.tuple(
    fc.constantFrom('', '', 'A', 'a', 'B', 'C', 'P-0001'),
    fc.constantFrom('', 'Mug', 'Cup', 'Jug'),
    fc.constantFrom('', '', '111', '222', '036000291452', '0036000291452'),
    fc.constantFrom('', 'Tea', 'TEA'),
    number,
    number,
  );
  const partyRow = fc.tuple(
    fc.constantFrom('Ann', 'ANN', 'Bo', ''),
    fc.constantFrom('', 'a@example.com', 'b@example.com', 'x'),
    number,
    fc.constantFrom('', '', 'supplier'),
  );
  const file = fc.oneof(
    fc.tuple(
      fc.constantFrom('products', 'products', 'stock'),
      fc.constant('SKU;Name;Barcode;Category;Price;Stock'),
      fc.array(productRow),
    ),
    fc.tuple(
      fc.constantFrom('customers', 'suppliers'),
      fc.constant('Name;Email;Phone;Kind'),
      fc.array(partyRow),
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(file, { minLength: 2, maxLength: 5 }), async (files) => {
      const store = await createTestStore();
      for (const [entity, headerLine, rows] of files) {
        const csvText = [headerLine, ...rows.map((row) => row.join(';'))].join('\n');
        const options = { entity, decimalSeparator: ',', keepStock: false };
        await importFile(store, csvText, options);
        expect(listChanges(await importFile(store, csvText, options))).toEqual([]);
      }
      const { products, movements } = await dumpImportedTables(store);
      for (const { id, stockQty } of products) {
        expect(
          sumBy(
            movements.filter(({ productId }) => productId === id),
            getSignedQuantity,
          ),
        ).toBe(stockQty);
      }
    }),
    { seed: 4, numRuns: 30 },
  );
});

test.each(['csv', 'xlsx', 'xls'])(
  'a damaged .%s file imports or is refused with nothing written',
  async (bookType) => {
    const rows = Array.from({ length: 30 }, (_, index) => [
      `S${index}`,
      `Mug "${index}", blue`,
      index / 4,
      index,
    ]);
    const bytes = createWorkbook({ List: [['SKU', 'Name', 'Price', 'Stock'], ...rows] }, bookType);
    const offset = fc.noBias(fc.nat(bytes.length - 1));
    const store = await createTestStore();
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(offset, fc.nat(255)), { minLength: 1, maxLength: 3 }),
        fc.option(offset, { freq: 2, nil: bytes.length }),
        async (mutations, length) => {
          const damagedBytes = Object.assign(bytes.slice(), Object.fromEntries(mutations)).slice(0, length);
          const previousTables = await dumpImportedTables(store);
          const preview = await ignoreAppError(
            importFile(store, damagedBytes, { decimalSeparator: '.', keepStock: false }),
          );
          const tables = await dumpImportedTables(store);
          const plannedRows = preview?.plan.rows ?? [];
          expect(JSON.stringify(tables) === JSON.stringify(previousTables)).toBe(plannedRows.length === 0);
          expect(tables.products).toHaveLength(
            previousTables.products.length + plannedRows.filter(({ record }) => !record).length,
          );
        },
      ),
      { seed: 5, numRuns: 50 },
    );
  },
);
