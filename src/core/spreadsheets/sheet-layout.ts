import { concatBytes } from '../lib';
import type { SheetJs } from './sheetjs';
import type { Table, TableColumn } from './table';

/** The part of SheetJS's untyped container library that reads and writes ZIP archives. */
interface ZipLibrary {
  read: (bytes: Uint8Array, options: { type: 'array' }) => object;
  find: (container: object, path: string) => { content: Uint8Array };
  write: (container: object, options: { fileType: 'zip'; compression: boolean }) => Uint8Array<ArrayBuffer>;
}

/** A sheet's XML up to its first cell fits in this many bytes, plus this many for each column. */
const HEAD_BYTE_COUNT = 1_024;
const FROZEN_HEADER_XML = '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>';

/**
 * Adds what SheetJS cannot write to its uncompressed `archive` of `tables`, and compresses the result:
 * a frozen header row, and the text format on whole `code` columns, so that new rows keep their leading zeros.
 * Without a JIT, SheetJS compresses several times as fast as fflate.
 */
export function applySheetLayout(
  sheetJs: SheetJs,
  archive: Uint8Array,
  tables: readonly Table[],
): Uint8Array<ArrayBuffer> {
  const zip = sheetJs.CFB as ZipLibrary;
  const container = zip.read(archive, { type: 'array' });
  tables.forEach(({ columns }, sheetIndex) => {
    const entry = zip.find(container, `/xl/worksheets/sheet${sheetIndex + 1}.xml`);
    entry.content = patchSheet(entry.content, columns);
  });
  return new Uint8Array(zip.write(container, { fileType: 'zip', compression: true }));
}

/** With shared strings the sheet's XML is ASCII, so `content` can be split at any byte. */
function patchSheet(content: Uint8Array, columns: readonly TableColumn[]): Uint8Array<ArrayBuffer> {
  const splitIndex = HEAD_BYTE_COUNT * (1 + columns.length);
  const head = new TextEncoder().encode(
    patchHeadXml(new TextDecoder().decode(content.subarray(0, splitIndex)), columns),
  );
  return concatBytes(head, content.subarray(splitIndex));
}

function patchHeadXml(xml: string, columns: readonly TableColumn[]): string {
  // Header cells have the text format.
  const textStyleIndex = /<c r="[A-Z]+1" s="(\d+)"/.exec(xml)?.[1] ?? '0';
  return xml
    .replace(/(<sheetView [^>]*)\/>/, `$1>${FROZEN_HEADER_XML}</sheetView>`)
    .replace(/<col min="(\d+)"/g, (tag, columnNumber: string) =>
      columns[Number(columnNumber) - 1]?.type === 'code' ? `${tag} style="${textStyleIndex}"` : tag,
    );
}
