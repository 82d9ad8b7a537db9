import { AppError, isAppError } from '../../../lib';

const MAX_CONTENT_MEGABYTES = 100;
/** The main part of an Excel, OpenDocument or Numbers file. */
const WORKBOOK_ENTRY_PATTERN = /workbook\d*\.(?:xml|bin)$|^content\.xml$|^Index\/Document\.iwa$/i;

/**
 * Checks that the ZIP archive in `bytes` is an intact workbook within the limit, and returns its
 * uncompressed size. SheetJS inflates without a limit, and does not terminate on some damaged streams.
 */
export async function assertWorkbookArchive(bytes: Uint8Array): Promise<number> {
  const { unzipSync } = await import('fflate');
  const entryNames: string[] = [];
  let byteCount = 0;
  try {
    unzipSync(bytes, {
      filter({ name, originalSize }) {
        entryNames.push(name);
        byteCount += originalSize;
        return false;
      },
    });
    if (!entryNames.some((name) => WORKBOOK_ENTRY_PATTERN.test(name))) {
      throw new AppError('importFileUnsupported', {});
    }
    if (byteCount > MAX_CONTENT_MEGABYTES * 2 ** 20) {
      throw new AppError('importContentTooLarge', { maxMegabytes: MAX_CONTENT_MEGABYTES });
    }
    unzipSync(bytes);
  } catch (error) {
    throw isAppError(error) ? error : new AppError('importFileDamaged', {});
  }
  return byteCount;
}
