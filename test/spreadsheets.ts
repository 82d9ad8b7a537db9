import * as XLSX from 'xlsx';

export function readWorkbook(bytes) {
  return XLSX.read(bytes, { type: 'array', cellNF: true, cellStyles: true });
}

/** Returns the non-empty rows of a sheet, header included, with null for an empty cell. */
export function readSheetRows(bytes, sheetIndex = 0) {
  const workbook = XLSX.read(bytes, { type: 'array', dense: true });
  const sheet = workbook.Sheets[workbook.SheetNames[sheetIndex]];
  return XLSX.utils.sheet_to_json(sheet, { header: 1, blankrows: false, defval: null });
}

/** Returns the data rows of a sheet as objects keyed by header. */
export function readSheetRecords(bytes, sheetIndex = 0) {
  const [headers, ...rows] = readSheetRows(bytes, sheetIndex);
  return rows.map((row) =>
    Object.fromEntries(headers.map((header, columnIndex) => [header, row[columnIndex]])),
  );
}

/** Decodes UTF-8 `chunks`, and keeps a byte order mark. */
export async function decodeChunks(chunks) {
  let text = '';
  for await (const chunk of chunks) text += Buffer.from(chunk).toString();
  return text;
}

export function parseCsvRows(text) {
  const { Sheets } = XLSX.read(text.replace(/^\uFEFF/, ''), {
    type: 'string',
    raw: true,
    dense: true,
    FS: ',',
  });
  return XLSX.utils.sheet_to_json(Sheets.Sheet1, { header: 1, defval: '' });
}

/** `rowsBySheet` maps each sheet name to rows of values or SheetJS cells. */
export function createWorkbook(rowsBySheet, bookType = 'xlsx') {
  const workbook = XLSX.utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheet))
    XLSX.utils.book_append_sheet(workbook, XLSX.utils.aoa_to_sheet(rows), name);
  return new Uint8Array(XLSX.write(workbook, { type: 'array', bookType, compression: true }));
}

/** Sets cells of the first sheet by address, as a spreadsheet program would. Null empties a cell. */
export function editWorkbook(bytes, valuesByAddress) {
  const workbook = XLSX.read(bytes, { type: 'array' });
  const sheet = workbook.Sheets[workbook.SheetNames[0]];
  for (const [origin, value] of Object.entries(valuesByAddress)) {
    if (value === null) delete sheet[origin];
    else XLSX.utils.sheet_add_aoa(sheet, [[value]], { origin });
  }
  return new Uint8Array(XLSX.write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true }));
}
