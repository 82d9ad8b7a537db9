import { ensureString } from 'ensure-string';
import { AppError } from '../../../lib';
import type { SpreadsheetEntity } from '../../entities';
import { createColumnMatcher } from '../columns/match-columns';
import { inflateWorkbookArchive } from './archive';
import { readCsv } from './csv';
import type { Spreadsheet } from './sheet';
import { readWorkbook } from './workbook';

/** The encodings that the trader can choose where the detected one is wrong. */
export const TEXT_ENCODINGS = [
  'utf-8',
  'utf-16le',
  'windows-1252',
  'windows-1256',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'macintosh',
] as const;
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

const MAX_FILE_MEGABYTE_COUNT = 20;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** Many systems save an HTML table or Excel 2003 XML under the name .xls. */
const MARKUP_TABLE_PATTERN = /<(?:table|(?:ss:)?Workbook)\b/i;
/** PDF, vCard, RTF, JSON, XML and HTML. */
const OTHER_FORMAT_PATTERN = /^(?:%PDF|BEGIN:VCARD|\{\s*["\\]|\[\s*[{[]|<[?!]|<html)/i;
const CONTROL_CHARACTER_PATTERN = /[^\P{Cc}\s\u0080-\u009F]/gu;
const SAMPLE_LENGTH = 1_000;
const MAX_CONTROL_CHARACTER_SHARE = 0.03;

/** Lets a caller refuse a file before loading it. */
export function assertImportFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTE_COUNT * 2 ** 20) {
    throw new AppError('importFileTooLarge', { maxMegabyteCount: MAX_FILE_MEGABYTE_COUNT });
  }
}

/** Reads `bytes` by their content, whatever the file's name. `encoding` overrides the detected one. */
export async function readSpreadsheet(
  bytes: Uint8Array,
  entity: SpreadsheetEntity,
  encoding?: TextEncoding,
): Promise<Spreadsheet> {
  assertImportFileSize(bytes.length);
  if (hasSignature(bytes, ZIP_SIGNATURE)) return readWorkbook(await inflateWorkbookArchive(bytes));
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) return readWorkbook(bytes);

  const text = ensureString(bytes, { encoding });
  const sample = text.slice(0, SAMPLE_LENGTH).trim();
  if (sample.startsWith('<') && MARKUP_TABLE_PATTERN.test(text)) return readWorkbook(text.trim());
  const controlCharacterCount = sample.match(CONTROL_CHARACTER_PATTERN)?.length ?? 0;
  if (
    OTHER_FORMAT_PATTERN.test(sample) ||
    controlCharacterCount > sample.length * MAX_CONTROL_CHARACTER_SHARE
  ) {
    throw new AppError('importFileUnsupported', {});
  }
  const matchColumns = createColumnMatcher(entity);
  return readCsv(text, (fields) => Object.keys(matchColumns(fields).mapping).length);
}

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}
