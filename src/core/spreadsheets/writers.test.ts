import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { decodeChunks, parseCsvRows, readSheetRows, readWorkbook } from '../../../test/spreadsheets';
import { MAX_STORED_INTEGER, createRequiredField, parseLongText, toDecimalText } from '../lib';
import { escapeFormula, unescapeFormula, writeCsv, writeWorkbook } from '.';

const COLUMNS = [
  { header: 'Code', type: 'code' },
  { header: 'Name', type: 'text' },
  { header: 'Price', type: 'money', scale: 4 },
  { header: 'Stock', type: 'number', scale: 3 },
  { header: 'Day', type: 'date' },
  { header: 'Time', type: 'instant' },
];
const ROWS = [
  ['007', 'Crème "brûlée", large', 45_000, -1_250, '2026-03-01', new Date(2026, 6, 31, 23, 30, 5).getTime()],
  [null, '=1+1', 1, 0, null, null],
];
const TEXT_COLUMNS = [
  { header: 'Name', type: 'text' },
  { header: 'Code', type: 'code' },
];
const SPECIAL_TOKENS = [
  '_x000D_',
  '_x005F_',
  'x0041_',
  '_',
  '&amp;',
  '&#65;',
  '<![CDATA[',
  ']]>',
  '<t>',
  '$&',
  'Ã©',
  '12E3',
  '007',
  ...'=+-@\'",; \n\t',
];

const textArbitrary = fc.string({
  unit: fc.oneof(fc.constantFrom(...SPECIAL_TOKENS), fc.string({ unit: 'binary', maxLength: 1 })),
});
const storedTextArbitrary = textArbitrary
  .map((text) => createRequiredField(parseLongText).safeParse(text).data)
  .filter(Boolean);
const textRowsArbitrary = fc.array(fc.tuple(storedTextArbitrary, storedTextArbitrary), {
  minLength: 20,
  maxLength: 30,
});

describe('writeWorkbook', () => {
  test('writes typed cells, column widths and an autofilter', async () => {
    const sheet = readWorkbook(await writeWorkbook([{ name: 'Items', columns: COLUMNS, rows: ROWS }])).Sheets
      .Items;
    expect(sheet).toMatchObject({
      A2: { t: 's', v: '007', z: '@' },
      C2: { t: 'n', v: 4.5, w: '4.50' },
      D2: { t: 'n', v: -1.25 },
      E2: { t: 'n', v: 46_082, w: '2026-03-01' },
      F2: { t: 'n', w: '2026-07-31 23:30' },
      B3: { t: 's', v: '=1+1' },
      C3: { w: '0.0001' },
      D3: { t: 'n', v: 0 },
      '!autofilter': { ref: 'A1:F3' },
    });
    expect(sheet.B3.f).toBeUndefined();
    expect(sheet['!cols'][1].wch).toBeGreaterThan(ROWS[0][1].length);
  });

  test.each([
    [0, '4500'],
    [2, '45.00'],
    [3, '4.500'],
  ])('shows every decimal of an amount of scale %i', async (scale, expected) => {
    const columns = [{ header: 'Total', type: 'money', scale }];
    const { Sheets } = readWorkbook(await writeWorkbook([{ name: 'Sales', columns, rows: [[4500]] }]));
    expect(Sheets.Sales.A2.w).toBe(expected);
  });

  test('compresses, freezes the header and formats whole code columns, on every sheet', async () => {
    const rows = Array.from({ length: 500 }, () => ROWS[0]);
    const bytes = await writeWorkbook([
      { name: 'First', columns: TEXT_COLUMNS, rows: [] },
      { name: 'Second', columns: COLUMNS, rows },
    ]);
    const xml = strFromU8(unzipSync(bytes)['xl/worksheets/sheet2.xml']);
    const [, textStyleIndex] = /<c r="A501" s="(\d+)"/.exec(xml);
    expect(xml.match(/<col min="\d+" style="\d+"/g)).toEqual([`<col min="1" style="${textStyleIndex}"`]);
    expect(xml).toContain('state="frozen"');
    expect(bytes.length).toBeLessThan(xml.length / 2);
  });

  test('writes one sheet per table, under a name that Excel accepts', async () => {
    const tables = ["'Sales' 1/2", 'x'.repeat(40)].map((name) => ({ name, columns: COLUMNS, rows: [] }));
    expect(readWorkbook(await writeWorkbook(tables)).SheetNames).toEqual(['’Sales’ 1 2', 'x'.repeat(31)]);
  });

  test.each([
    ['among others', textRowsArbitrary, 40],
    ['alone', storedTextArbitrary.map((text) => [[text, text]]), 300],
  ])('keeps any stored text %s', async (_, rowsArbitrary, numRuns) => {
    await fc.assert(
      fc.asyncProperty(rowsArbitrary, async (rows) => {
        const bytes = await writeWorkbook([{ name: 'Items', columns: TEXT_COLUMNS, rows }]);
        expect(readSheetRows(bytes).slice(1)).toEqual(rows);
      }),
      { seed: 1, numRuns },
    );
  });
});

describe('writeCsv', () => {
  test('writes UTF-8 with a byte order mark, commas, plain numbers and escaped formulas', async () => {
    expect(
      await decodeChunks(
        writeCsv(
          COLUMNS,
          ROWS.map((row) => [row]),
        ),
      ),
    ).toBe(
      '\uFEFFCode,Name,Price,Stock,Day,Time\r\n' +
        '007,"Crème ""brûlée"", large",4.5,-1.25,2026-03-01,2026-07-31 23:30:05\r\n' +
        ",'=1+1,0.0001,0,,\r\n",
    );
  });

  test('keeps any stored text', async () => {
    await fc.assert(
      fc.asyncProperty(textRowsArbitrary, async (rows) => {
        const parsedRows = parseCsvRows(await decodeChunks(writeCsv(TEXT_COLUMNS, [rows])));
        expect(parsedRows.slice(1).map((row) => row.map(unescapeFormula))).toEqual(rows);
      }),
      { seed: 2, numRuns: 40 },
    );
  });

  test('unescapeFormula inverts escapeFormula, whose result never starts a formula', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(escapeFormula(text)).not.toMatch(/^\s*[=+\-@]/);
        expect(unescapeFormula(escapeFormula(text))).toBe(text);
      }),
      { seed: 3, numRuns: 1_000, examples: [["'=1"], ["''+1"], ["'t Hoekje"]] },
    );
  });
});

test('both writers keep every digit of a stored number', async () => {
  const valuesArbitrary = fc.array(fc.integer({ min: -MAX_STORED_INTEGER, max: MAX_STORED_INTEGER }), {
    minLength: 50,
  });
  await fc.assert(
    fc.asyncProperty(valuesArbitrary, fc.nat(4), async (values, scale) => {
      const columns = [{ header: 'Value', type: 'number', scale }];
      const rows = values.map((value) => [value]);
      const expectedTexts = ['Value', ...values.map((value) => toDecimalText(value, scale))];
      expect(readSheetRows(await writeWorkbook([{ name: 'Values', columns, rows }])).map(String)).toEqual(
        expectedTexts,
      );
      expect(parseCsvRows(await decodeChunks(writeCsv(columns, [rows]))).flat()).toEqual(expectedTexts);
    }),
    { seed: 4, numRuns: 20 },
  );
});
