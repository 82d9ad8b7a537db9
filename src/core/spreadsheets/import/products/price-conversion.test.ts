import { createProduct, createTestStore } from '../../../../../test/core';
import { formatIssues, importFile, listValues, previewFile } from '../../../../../test/imports';
import { updateSettings } from '../../../settings';

let store;
beforeEach(async () => {
  store = await createTestStore();
  await store.runCommand(updateSettings, { companyName: 'Harbour Goods', defaultTaxPct: '20' });
});

const listSalePrices = (preview) => listValues(preview).map(({ salePrice }) => salePrice);

test("takes the tax out at the row's rate, else the product's, else the default, and only once", async () => {
  await createProduct(store, { name: 'Book', taxPct: '5' });
  const file = 'Name,Price incl. VAT,Cost incl. VAT,VAT\nTea,11,5.50,10\nBook,21,,\nMug,9.99,,';
  expect(listValues(await importFile(store, file))).toMatchObject([
    { salePrice: '10', purchasePrice: '5' },
    { salePrice: '20' },
    { salePrice: '8.325' },
  ]);
  expect((await previewFile(store, file)).plan).toMatchObject({ rows: [], unchangedRowCount: 3 });
});

test.each([
  ['Prix HT', '10'],
  ['RRP ex VAT', '10'],
  ['Prix TTC', '8.33'],
  ['Price', '8.33'],
  ['Price tax excluded or Price tax included', '8.33'],
])('where sale prices include tax, 8.33 under %s becomes %s', async (header, expectedPrice) => {
  await store.runCommand(updateSettings, { hasTaxInclusivePrices: true });
  const preview = await previewFile(store, `Name,${header},PA HT\nMug,8.33,4`, {
    mapping: { name: [0], salePrice: [1], purchasePrice: [2] },
  });
  expect(listValues(preview)).toMatchObject([{ salePrice: expectedPrice, purchasePrice: '4' }]);
});

test('converts a column that the trader chose, and says so', async () => {
  const preview = await previewFile(store, 'Nom;Prix HT;Prix TTC\nMug;1;12', {
    mapping: { name: [0], salePrice: [2] },
  });
  expect(listSalePrices(preview)).toEqual(['10']);
  expect(formatIssues(preview.warnings)).toEqual(['1 salePrice priceIncludesTax']);
});

test('skips only the rows that cannot be converted', async () => {
  await store.runCommand(updateSettings, { hasTaxInclusivePrices: true });
  const preview = await previewFile(store, 'Name,Net price,VAT\nA,1,-100\nB,99999999999,20\nC,-1,20\nD,1,0');
  expect(formatIssues(preview.errors)).toEqual([
    '2 taxPct numberNegative',
    '3 salePrice numberTooLarge',
    '4 salePrice numberNegative',
  ]);
  expect(listSalePrices(preview)).toEqual(['1']);
});
