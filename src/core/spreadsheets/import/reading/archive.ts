import { AppError, isAppError } from '../../../lib';

const MAX_CONTENT_MEGABYTE_COUNT = 100;
const DIRECTORY_HEADER = { signature: 0x02014b50, checksumOffset: 16, byteCount: 46 };
/** The main part of an Excel, OpenDocument or Numbers file. */
const WORKBOOK_ENTRY_PATTERN = /workbook\d*\.(?:xml|bin)$|^content\.xml$|^Index\/Document\.iwa$/i;

/**
 * Checks that the ZIP archive in `bytes` is an intact workbook within the limit, and returns it
 * uncompressed. SheetJS inflates without a limit, and does not terminate on some damaged streams.
 * Neither it nor fflate verifies checksums, so a damaged digit would be imported.
 */
export async function inflateWorkbookArchive(bytes: Uint8Array): Promise<Uint8Array> {
  const { unzipSync, zipSync } = await import('fflate');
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
    if (byteCount > MAX_CONTENT_MEGABYTE_COUNT * 2 ** 20) {
      throw new AppError('importContentTooLarge', { maxMegabyteCount: MAX_CONTENT_MEGABYTE_COUNT });
    }
    const checksums = readChecksums(bytes, entryNames.length);
    const archive = zipSync(unzipSync(bytes), { level: 0 });
    for (const checksum of readChecksums(archive, new Set(entryNames).size))
      if (!checksums.has(checksum)) throw new AppError('importFileDamaged', {});
    return archive;
  } catch (error) {
    throw isAppError(error) ? error : new AppError('importFileDamaged', {});
  }
}

/** Returns the signed CRC-32 of each entry from the central directory, which ends the archive. */
function readChecksums(bytes: Uint8Array, entryCount: number): Set<number> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const checksums: number[] = [];
  for (
    let offset = bytes.length - DIRECTORY_HEADER.byteCount;
    offset >= 0 && checksums.length < entryCount;
    offset--
  ) {
    if (view.getUint32(offset, true) === DIRECTORY_HEADER.signature)
      checksums.push(view.getInt32(offset + DIRECTORY_HEADER.checksumOffset, true));
  }
  return new Set(checksums);
}
