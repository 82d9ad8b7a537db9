import { createTestStore } from '../../../../../test/core';
import { formatIssues, importFile, listValues, previewFile } from '../../../../../test/imports';
import { createWorkbook } from '../../../../../test/spreadsheets';
import { PARTY_ALIASES } from '../aliases/parties';
import { PRODUCT_ALIASES } from '../aliases/products';
import { splitPhrases } from '../aliases/types';
import { NO_HEADER_ROW } from './header-rows';
import { assignColumn } from './mapping';
import { createColumnMatcher } from './match-columns';

let store;
beforeEach(async () => {
  store = await createTestStore();
});

test.each([
  ['products', PRODUCT_ALIASES],
  ['customers', PARTY_ALIASES],
])('no alias of %s hides another', (entity, aliases) => {
  const matchColumns = createColumnMatcher(entity);
  const hiddenPhrases = Object.entries(aliases).flatMap(([target, phraseLists]) =>
    splitPhrases(...Object.values(phraseLists)).filter((phrase) => !matchColumns([phrase]).mapping[target]),
  );
  expect(hiddenPhrases).toEqual([]);
});

test.each([
  'sku;NAME *;purchase_price;Sale-Price;STOCK',
  'Item #;Item;Price (cost);Price (EUR);QtyOnHand',
  'Réf.;Désignation;Prix achat H.T.;Prix de vente HT (€);Qté',
  'Code / Ref;Product;Cost Rs;Sales Price / Rate;Stock pcs',
  'Référence;Libellé;P.A.;P.U. HT;Quantité en kg',
  'Código;Descripción;Costo;Precio venta;Existencias',
  'Art.-Nr.;Bezeichnung;EK netto;VK in EUR;Bestand [Stk]',
  'prod_ref;Produktname Titel;item_cost_price;Price1;product_qty',
  'كود الصنف;إسم الصنف;سعر شراء;سعر البيع;الكميه',
])('matches the headers %s', async (headerLine) => {
  const preview = await previewFile(store, `${headerLine}\nA1;Mug;2;5;7\n`);
  expect(listValues(preview)).toMatchObject([
    { sku: 'A1', name: 'Mug', purchasePrice: '2', salePrice: '5', stockQty: '7' },
  ]);
  expect(preview.warnings).toEqual([]);
});

test.each([
  [
    'Shopify',
    `Handle,Title,Type,Option1 Value,Option2 Value,Variant SKU,Variant Price,Variant Barcode,Image Src
     tee,Tee,Shirts,S,Red,T-S,9.50,'036000291452,a.png
     tee,,,M,Red,T-M,10,,
     tee,,,,,,,,b.png
     cap,Cap,,Default Title,,C,4,,`,
    [
      { name: 'Tee - S / Red', barcode: '036000291452' },
      { name: 'Tee - M / Red', category: 'Shirts', salePrice: '10' },
      { name: 'Cap', category: '' },
    ],
  ],
  [
    'WooCommerce',
    `ID,SKU,Name,In stock?,Stock,Sale price,Regular price,Categories,Parent,Attribute 1 value(s)
     1,,Tee,1,,,,Shirts,,"Red, Blue"
     2,T-R,Tee - Red,1,,8,10,,id:1,Red
     3,T-B,Tee,1,4,,11,,id:1,Blue`,
    [
      { name: 'Tee' },
      { name: 'Tee - Red', category: 'Shirts', salePrice: '10', stockQty: '0' },
      { name: 'Tee - Blue', stockQty: '4' },
    ],
  ],
  [
    'WooCommerce in Spanish',
    `ID,SKU,"GTIN, UPC, EAN o ISBN",Nombre,¿Existencias?,Inventario,Cantidad de bajo inventario,Precio rebajado,Precio normal,Categorías,Superior,Valor(es) del atributo 1
     1,C,,Gorra,1,,,,,Ropa,,"Roja, Azul"
     2,C-R,96385074,Gorra,1,5,2,8,10,,C,Roja`,
    [
      { name: 'Gorra' },
      {
        name: 'Gorra - Roja',
        barcode: '96385074',
        category: 'Ropa',
        salePrice: '10',
        stockQty: '5',
        minStock: '2',
      },
    ],
  ],
  [
    'Loyverse in Spanish',
    `Handle,REF,Nombre,Vendido por peso,Opción 1 valor,Precio [Centro],En inventario [Centro],Existencias bajas [Centro]
     pan,1,Pan,N,Chico,2,9,3
     pan,2,,,Grande,4,8,`,
    [
      { name: 'Pan - Chico', minStock: '3' },
      { sku: '2', name: 'Pan - Grande', salePrice: '4', stockQty: '8' },
    ],
  ],
  [
    'Square',
    `Item Name,Variation Name,Option Value 1,Price,Current Quantity Shop,New Quantity Shop,Tax (8%)
     Tea,Regular,,3,5,,Y
     Tee,Small,Small,9,5,8,Y`,
    [
      { name: 'Tea', stockQty: '5' },
      { name: 'Tee - Small', stockQty: '8' },
    ],
  ],
  [
    'Loyverse',
    'Handle,Name,Sold by weight,Cost,Price [Shop],In stock [Shop],Low stock [Shop]\nrice,Rice,Y,2,variable,-1.5,3',
    [{ purchasePrice: '2', salePrice: '0', stockQty: '-1.5', minStock: '3' }],
  ],
  [
    'Zoho',
    'Item ID,SKU,Item Name,Rate,Purchase Rate,Purchase Account,Intra State Tax Rate,Opening Stock,Stock On Hand\n71,,Switch,INR 16.60,INR 15.45,Goods,18,4,',
    [{ sku: '', salePrice: '16.6', purchasePrice: '15.45', taxPct: '18', stockQty: '4' }],
  ],
  [
    'Odoo',
    'name,default_code,list_price,standard_price\nDesk,D1,90,60',
    [{ sku: 'D1', salePrice: '90', purchasePrice: '60' }],
  ],
  [
    'PrestaShop',
    'Product ID;Name *;Price tax excluded;Tax rules ID;Wholesale price;Reference #;Quantity;Minimal quantity;Unit price\n1;Desk;90;1;60;D1;3;1;7',
    [{ sku: 'D1', salePrice: '90', purchasePrice: '60', taxPct: '0', stockQty: '3', minStock: '' }],
  ],
])('reads the products of %s', async (_, text, expectedValues) => {
  const preview = await previewFile(store, text);
  expect(listValues(preview)).toMatchObject(expectedValues);
  expect(preview.errors).toEqual([]);
});

test.each([
  [
    'Last Name;First Name;Address 1;Address2;City;State;Zip',
    'Lee;Ann;1 Quay St;Apt 4;Troy;NY;012',
    { name: 'Ann Lee', address: '1 Quay St\nApt 4\nTroy NY 012' },
  ],
  ['Nom;Prénom;Tél;Portable', 'Roux;Léa;;06 12', { name: 'Léa Roux', phone: '06 12' }],
  ['Nombre;Apellidos;NIF', 'Ana;Gil Paz;B12', { name: 'Ana Gil Paz', taxId: 'B12' }],
  [
    'Firma;Straße;Hausnummer;PLZ;Ort',
    'Holz AG;Ring;5;01067;Dresden',
    { name: 'Holz AG', address: 'Ring 5\n01067 Dresden' },
  ],
  ['NOMBRE_PROV;TEL_PROV', 'Ferro;12', { name: 'Ferro', phone: '12' }],
  ['Name;Full address;City;Zip', 'Bo;1 Quay St, Troy 012;Troy;012', { address: '1 Quay St, Troy 012' }],
  ['Name;Street;City', 'Bo;1 York Road;York', { address: '1 York Road\nYork' }],
  [
    'Name;Phone 1 - Value;Address 1 - Formatted;Address 1 - Street;Address 1 - City',
    'Bo;12;;1 Quay St;Troy',
    { address: '1 Quay St\nTroy' },
  ],
  ['اسم العميل;رقم الجوال', 'سعاد;0501', { name: 'سعاد', phone: '0501' }],
  [
    'Display Name;First Name;Last Name;Billing City;Billing Code',
    'Acme;Bo;Li;Pune;411',
    { name: 'Acme', address: 'Pune 411' },
  ],
  [
    'First Name;Last Name;E-mail 1 - Label;E-mail 1 - Value',
    'Bo;Li;* Home;a@example.com ::: b@example.com',
    { name: 'Bo Li', email: 'a@example.com' },
  ],
])('reads a party under %s', async (headerLine, line, expectedValues) => {
  expect(
    listValues(await previewFile(store, `${headerLine}\n${line}`, { entity: 'customers' })),
  ).toMatchObject([expectedValues]);
});

test.each([
  ['Nom;Prix TTC;Prix HT', '2', []],
  ['Nom;Prix de vente TTC;Prix HT', '2', ['1 salePrice columnAmbiguous']],
  ['Name;VK inkl. MwSt.;Listenpreis', '1', ['1 salePrice columnAmbiguous', '1 salePrice priceIncludesTax']],
  ['Name;Price tax included;Unit price;Tax rules ID', '1', ['1 salePrice priceIncludesTax']],
  ['Name;Price;Shop price', '1', ['1 salePrice columnAmbiguous']],
  ['Name;Price;Total price', '1', []],
  ['Name;Sale price;Price', '2', ['1 salePrice columnAmbiguous']],
  ['Name;Sale price;Selling price', '2', ['1 salePrice columnAmbiguous']],
  ['Name;Sale price;MRP', '1', ['1 salePrice columnAmbiguous']],
  ['Nom;Prix TTC;Poids', '1', ['1 salePrice priceIncludesTax']],
  ['Name;Price [North];Price [South]', '1', ['1 salePrice columnAmbiguous']],
  ['Name;Price;Sale price', '2', ['1 salePrice columnAmbiguous']],
])('chooses among the prices of %s', async (headerLine, salePrice, expectedWarnings) => {
  const preview = await previewFile(store, `${headerLine}\nMug;1;2`);
  expect(listValues(preview)).toMatchObject([{ salePrice }]);
  expect(formatIssues(preview.warnings)).toEqual(expectedWarnings);
});

test.each([
  'Stock (value)',
  'Qty (sold)',
  'Tax (amount)',
  'Price (promo)',
  'Qty (per box)',
  'Qty in',
  'StockIn',
  'In stock?',
  'Net quantity',
  'Qty/Box',
  'No.',
  'Total price',
])('does not import the column %s', (header) => {
  expect(createColumnMatcher('products')(['Name', header]).mapping).toEqual({ name: [0] });
});

test('prefers the price with tax where sale prices include it', async () => {
  await store.runCommand(({ transaction }) =>
    transaction.updateTable('settings').set({ hasTaxInclusivePrices: true }).execute(),
  );
  const preview = await previewFile(store, 'Nom;PA HT;PA TTC;Prix HT;Prix TTC\nMug;5;6;10;12');
  expect(listValues(preview)).toMatchObject([{ purchasePrice: '5', salePrice: '12' }]);
  expect(preview.warnings).toEqual([]);
  expect(formatIssues((await previewFile(store, 'Nom;Prix HT\nMug;10')).warnings)).toEqual([
    '1 salePrice priceExcludesTax',
  ]);
});

test('picks the sheet that is named after the entity, unless another is chosen', async () => {
  const bytes = createWorkbook({ Clients: [['Nom', 'Tél'], ['Léa']], Fournisseurs: [['Nom'], ['Bois SA']] });
  expect(listValues(await previewFile(store, bytes, { entity: 'suppliers' }))).toMatchObject([
    { name: 'Bois SA' },
  ]);
  expect(
    listValues(await previewFile(store, bytes, { entity: 'suppliers', sheetName: 'Clients' })),
  ).toMatchObject([{ name: 'Léa' }]);
});

test('does not take a data row with one known word for the header', async () => {
  await expect(previewFile(store, 'Nazwa;Rodzaj\nKubek;Product\nTalerz;Service\n')).rejects.toMatchObject({
    code: 'nameColumnMissing',
  });
});

test('remembers a mapping for the same headers in any order', async () => {
  const mapping = assignColumn(assignColumn({ name: [1] }, 0, 'name'), 1, 'salePrice');
  await importFile(store, 'Nazwa;Cena\nKubek;4\n', { mapping });
  expect(listValues(await previewFile(store, 'Cennik\nCENA;Nazwa\n6;Talerz\n'))).toMatchObject([
    { name: 'Talerz', salePrice: '6' },
  ]);
});

test.each([
  ['Mug;4\nCup;3\n', undefined],
  ['Mug\nCup\n', undefined],
  ['Mug;blue\nCup;red\n', NO_HEADER_ROW],
])('imports the first row of %j, which has no headers', async (text, headerRowNumber) => {
  const preview = await previewFile(store, text, { headerRowNumber, mapping: { name: [0] } });
  expect(listValues(preview)).toMatchObject([{ name: 'Mug' }, { name: 'Cup' }]);
});

test.each([
  ['Name;Price;;Stock\n;Purchase;Sale;\nMug;2;5;7', { purchasePrice: '2', salePrice: '5', stockQty: '7' }],
  [
    'Name;Price;;Stock\nName;Purchase;Sale;Stock\nMug;2;5;7',
    { purchasePrice: '2', salePrice: '5', stockQty: '7' },
  ],
  [
    'Désignation;Prix;;Stock;\n;Achat;Vente;Mini;Actuel\nMug;2;5;1;7',
    { purchasePrice: '2', salePrice: '5', minStock: '1', stockQty: '7' },
  ],
  ['Name;Stock;;\n;In;Out;Balance\nMug;9;2;7', { stockQty: '7' }],
])('joins the two header rows of %j', async (text, expectedValues) => {
  for (const options of [{}, { headerRowNumber: 2 }]) {
    const preview = await previewFile(store, text, options);
    expect(listValues(preview)).toMatchObject([{ name: 'Mug', ...expectedValues }]);
    expect(preview.errors).toEqual([]);
  }
});

test('skips the rows of a second table with other columns, unless its header is chosen', async () => {
  const text =
    'Name;Price;Stock\nMug;5;7\nNAME;PRICE;STOCK\nJar;4;6\n\nName;Stock;Price\nBowl;3;9\nName;Price;Stock\nTray;8;1\n';
  const preview = await previewFile(store, text);
  expect(listValues(preview).map(({ name }) => name)).toEqual(['Mug', 'Jar', 'Tray']);
  expect(formatIssues(preview.errors)).toEqual(['6 null rowInOtherTable', '7 null rowInOtherTable']);
  expect(listValues(await previewFile(store, text, { headerRowNumber: 6 }))).toMatchObject([
    { name: 'Bowl', salePrice: '9', stockQty: '3' },
  ]);
});
