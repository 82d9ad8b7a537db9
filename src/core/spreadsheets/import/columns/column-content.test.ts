import { createTestStore } from '../../../../../test/core';
import { listValues, previewFile } from '../../../../../test/imports';

test.each([
  ['row numbers under Item', 'Item,Description\n1,Blue Mug', [{ sku: '', name: 'Blue Mug' }]],
  ['codes under Item', 'Item,Description\nAB-7,Blue Mug', [{ sku: 'AB-7', name: 'Blue Mug' }]],
  ['a model number under Name', 'Name,Description\nX200,A laptop', [{ name: 'X200' }]],
  ['counts under Nombre', 'Article,Nombre\nSavon,4', [{ name: 'Savon' }]],
  ['an empty price column', 'Name,Selling price,Unit price\nMug,,4', [{ salePrice: '4' }]],
  ['flags', 'Name,In stock,Tax\nMug,Yes,N', [{ stockQty: '0', taxPct: '0' }]],
  ['tax amounts between two prices', 'Nom;Prix HT;TVA;Prix TTC\nSavon;10;2;12', [{ taxPct: '0' }]],
  [
    'tax amounts that follow the price',
    'Name,Price,VAT\nMug,10,2\nCup,15,3\nJug,20,4',
    [{ taxPct: '0' }, {}, {}],
  ],
  ['a tax rate that equals its amount', 'Nom;Prix HT;TVA;Prix TTC\nSavon;100;20;120', [{ taxPct: '20' }]],
  ['tax rates', 'Name,Price,VAT\nMug,10,20\nTea,5,10', [{ taxPct: '20' }, { taxPct: '10' }]],
  ['sizes of one name', 'Name,Size\nTee,S\nTee,M', [{ name: 'Tee - S' }, { name: 'Tee - M' }]],
  ['sizes of distinct names', 'Name,Size\nTee,S\nCap,M', [{ name: 'Tee' }, { name: 'Cap' }]],
])('reads products with %s', async (_, text, expectedValues) => {
  expect(listValues(await previewFile(await createTestStore(), text))).toMatchObject(expectedValues);
});

test.each([
  ['Contact', '0712 345678', { name: 'Acme', phone: '0712 345678' }],
  ['Contact', 'a@example.com', { name: 'Acme', email: 'a@example.com' }],
  ['Contact', 'Bo Li', { name: 'Bo Li', phone: '', email: '' }],
  ['Customer', '1041', { name: 'Acme', phone: '' }],
])('reads a party whose %s is %s', async (header, text, expectedValues) => {
  const preview = await previewFile(await createTestStore(), `Company,${header}\nAcme,${text}`, {
    entity: 'customers',
  });
  expect(listValues(preview)).toMatchObject([expectedValues]);
});
