import { randomBytes } from 'node:crypto';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import * as XLSX from 'xlsx';
import { createTestStore } from '../../../../../test/core';
import { formatIssues, listValues, previewFile } from '../../../../../test/imports';
import { createWorkbook } from '../../../../../test/spreadsheets';

const ROWS = [
  ['Name', 'Price'],
  ['Mug, blue', 4.5],
  ['Crème', 12],
];
const EXPECTED_VALUES = [
  { name: 'Mug, blue', salePrice: '4.5' },
  { name: 'Crème', salePrice: '12' },
];
const CSV_TEXT = 'Name,Price\n"Mug, blue",4.5\nCrème,12\n';

let store;
beforeEach(async () => {
  store = await createTestStore();
});

function createAlteredWorkbook() {
  const bytes = Buffer.from(zipSync(unzipSync(createWorkbook({ List: ROWS })), { level: 0 }));
  bytes.write('<v>9.5</v>', bytes.indexOf('<v>4.5</v>'));
  return bytes;
}

function createEncryptedWorkbook() {
  const container = XLSX.CFB.utils.cfb_new();
  XLSX.CFB.utils.cfb_add(container, 'EncryptedPackage', new Uint8Array(64));
  return new Uint8Array(XLSX.CFB.write(container, { type: 'buffer' }));
}

function createNameRows(rowCount) {
  return [['Name'], ...Array.from({ length: rowCount }, (_, rowIndex) => [`Product ${rowIndex}`])];
}

function padWorkbook(bytes, megabytes) {
  return zipSync(
    { ...unzipSync(bytes), 'xl/media/image.bin': new Uint8Array(megabytes * 2 ** 20) },
    { level: 0 },
  );
}

/** Overwrites the uncompressed size of the archive's last entry in its central directory. */
function declareEntrySize(bytes, byteCount) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(byteCount, buffer.lastIndexOf('PK\x01\x02') + 24);
  return buffer;
}

test.each([
  ['commas', CSV_TEXT],
  ['semicolons', 'Name;Price\r\nMug, blue;4,5\r\nCrème;12\r\n'],
  ['tabs and mixed line ends', 'Name\tPrice\rMug, blue\t4.5\r\nCrème\t12'],
  ['bars', 'Name|Price\nMug, blue|4.5\nCrème|12\n'],
  ['a declared separator', 'sep=;\nName;Price\nMug, blue;4.5\nCrème;12\n'],
  ['spaces around quoted fields', 'Price, Name\n4.5, "Mug, blue"\n12, "Crème" \n'],
  ['a first header that starts like a SYLK file', 'ID;Name;Price\n1;Mug, blue;4.5\n2;Crème;12\n'],
  [
    'titles with commas',
    'Prices, March\nShop, Cork\n\nName;Price\nMug, blue;4,5\n;\nCrème;12,0\nTotal;16,5\nPrinted today\n',
  ],
  ['a repeated header and a ruled line', 'Name;Price\n---;---\nMug, blue;4.5\nName;Price\nCrème;12\n'],
  ['UTF-8 with a byte order mark', `\uFEFF${CSV_TEXT}`],
  ['decomposed accents', CSV_TEXT.normalize('NFD')],
  ['UTF-16', Buffer.from(`\uFEFF${CSV_TEXT}`, 'utf16le')],
  ['Windows-1252', Buffer.from(CSV_TEXT, 'latin1')],
  ['.xlsx', createWorkbook({ List: ROWS })],
  ['.xls', createWorkbook({ List: ROWS }, 'xls')],
  ['.ods', createWorkbook({ List: ROWS }, 'ods')],
  ['an HTML table', XLSX.utils.sheet_to_html(XLSX.utils.aoa_to_sheet(ROWS))],
  ['a cover sheet', createWorkbook({ Cover: [['Our products']], Blank: [], List: ROWS })],
])('reads a file with %s', async (_, file) => {
  const preview = await previewFile(store, file);
  expect(listValues(preview)).toMatchObject(EXPECTED_VALUES);
  expect([...preview.errors, ...preview.warnings]).toEqual([]);
});

test('reads Windows-1256 where it is chosen', async () => {
  const bytes = Buffer.from('c7e1c7d3e30ad4c7ed0a', 'hex');
  expect(listValues(await previewFile(store, bytes, { encoding: 'windows-1256' }))).toMatchObject([
    { name: 'شاي' },
  ]);
});

test.each([
  ['no bytes', () => '', 'importFileEmpty'],
  ['only separators', () => ' \n;;\n', 'importFileEmpty'],
  ['a blank workbook', () => createWorkbook({ List: [] }), 'importFileEmpty'],
  ['a truncated .xlsx', () => createWorkbook({ List: ROWS }).slice(0, -200), 'importFileDamaged'],
  [
    'a truncated .xls',
    () => createWorkbook({ List: createNameRows(500) }, 'xls').slice(0, 9_000),
    'importFileDamaged',
  ],
  ['one damaged digit in an .xlsx', createAlteredWorkbook, 'importFileDamaged'],
  ['a password', createEncryptedWorkbook, 'importFileEncrypted'],
  ['a PDF', () => '%PDF-1.7\nName,Price\n', 'importFileUnsupported'],
  ['an image', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'importFileUnsupported'],
  ['a Word document', () => zipSync({ 'word/document.xml': new Uint8Array(9) }), 'importFileUnsupported'],
  ['more than 20 MB', () => new Uint8Array(20 * 2 ** 20 + 1), 'importFileTooLarge'],
  [
    'more than 100 MB of content',
    () => declareEntrySize(zipSync({ 'xl/workbook.xml': randomBytes(2 ** 17) }), 101 * 2 ** 20),
    'importContentTooLarge',
  ],
  ['5,001 CSV rows', () => createNameRows(5_001).join('\n'), 'importTooManyRows'],
  [
    'a large workbook with 11,000 rows',
    () => padWorkbook(createWorkbook({ List: createNameRows(11_000) }), 9),
    'importTooManyRows',
  ],
  ['16,385 columns', () => `Name${','.repeat(16_384)}`, 'importTooManyColumns'],
  ['no name column', () => 'SKU,Price\nA,1\n', 'nameColumnMissing'],
])('refuses %s', async (_, createFile, code) => {
  await expect(previewFile(store, createFile())).rejects.toMatchObject({ code });
});

test('accepts exactly 5,000 rows', async () => {
  expect(listValues(await previewFile(store, createNameRows(5_000).join('\n')))).toHaveLength(5_000);
});

test('finds a row far below the others in a large workbook', async () => {
  const rows = Object.assign(createNameRows(1), { 30_000: ['Last'] });
  const { plan } = await previewFile(store, padWorkbook(createWorkbook({ List: rows }), 9));
  expect(plan.rows.map(({ rowNumber }) => rowNumber)).toEqual([2, 30_001]);
});

test('names the row of an unclosed quote, and keeps quotes within a field', async () => {
  await expect(previewFile(store, 'Name,Price\n"Two\nlines",1\n"Mug,2\n"Cup",3\n')).rejects.toMatchObject({
    code: 'quoteUnclosed',
    parameters: { rowNumber: 3 },
  });
  const preview = await previewFile(store, 'Name,Price\nPipe 5",1\n"Oromia" coffee,2\n"A ""B""",3\n');
  expect(listValues(preview).map(({ name }) => name)).toEqual(['Pipe 5"', '"Oromia" coffee', 'A "B"']);
});

test('rejects a row that a stray separator shifts, and one that is cut off', async () => {
  const preview = await previewFile(store, 'Name,Price,Stock\nMug,4,49,\nCup,3,1\nPlate,1');
  expect(formatIssues(preview.errors)).toEqual(['2 null rowTooLong', '4 null rowTruncated']);
  expect(listValues(preview)).toMatchObject([{ name: 'Cup' }]);
});

test('reads workbook cells by their type and format', async () => {
  const preview = await previewFile(
    store,
    createWorkbook({
      List: [
        ['Name', 'SKU', 'Barcode', 'Price', 'VAT'],
        [
          'Mug',
          { t: 'n', v: 7, z: '000' },
          4006381333931,
          { t: 'n', v: 0.1 + 0.2, z: '#,##0.00 "DH"' },
          { t: 'n', v: 0.055, z: '0%' },
        ],
        ['Cup', 'A', null, { t: 'e', v: 0x2a }],
        [],
        ['Pot', { t: 'n', v: 46_054, z: 'd-mmm' }, null, { t: 'n', v: 46_146, z: 'dd. mmm' }],
        ['Pan', 'C', 4800050000000, { t: 'n', f: 'D2*2', v: 0.6 }],
      ],
    }),
  );
  expect(listValues(preview)).toMatchObject([
    { sku: '007', barcode: '4006381333931', salePrice: '0.3', taxPct: '5.5' },
    { sku: 'C', barcode: '', salePrice: '0.6' },
  ]);
  expect(formatIssues(preview.errors)).toEqual([
    '3 salePrice cellError',
    '5 sku cellIsDate',
    '5 salePrice cellIsDate',
  ]);
  expect(preview.errors[0].reason.parameters).toEqual({ text: '#N/A' });
  expect(formatIssues(preview.warnings)).toEqual(['6 barcode codeDamaged']);
});

test('rejects a formula that has no cached result', async () => {
  const entries = unzipSync(createWorkbook({ List: [ROWS[0], ['Mug', { t: 'n', f: '2*3', v: 6 }]] }));
  const sheetPath = 'xl/worksheets/sheet1.xml';
  entries[sheetPath] = strToU8(strFromU8(entries[sheetPath]).replace('<v>6</v>', '<v></v>'));
  expect(formatIssues((await previewFile(store, zipSync(entries))).errors)).toEqual([
    '2 salePrice formulaUncalculated',
  ]);
});

test('gives each row of a merged cell its value', async () => {
  const html =
    '<table><tr><td>Category</td><td>Name</td></tr><tr><td rowspan="2">Tea</td><td>Assam</td></tr><tr><td>Sencha</td></tr></table>';
  expect(listValues(await previewFile(store, html))).toMatchObject([
    { category: 'Tea' },
    { category: 'Tea', name: 'Sencha' },
  ]);
});
