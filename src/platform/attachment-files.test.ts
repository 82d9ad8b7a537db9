import { setNestedObjectValues } from 'formik';
import { toPendingAttachment } from '../core/attachments';
import { readDatasheetAttachment, readImageAttachment } from './attachment-files';

const PDF_TEXT = '%PDF-1.7\n1 0 obj<<>>endobj\nstartxref\n9\n%%EOF\n';
const MAX_BYTE_COUNT = 20 * 2 ** 20;

function createFakeFileCache(text = PDF_TEXT) {
  return { readBytes: jest.fn(async () => new TextEncoder().encode(text)) };
}

test('a data sheet past 20 MB is refused before it is read', async () => {
  const fileCache = createFakeFileCache();
  await expect(
    readDatasheetAttachment(fileCache, { name: 'a.pdf', byteCount: MAX_BYTE_COUNT + 1 }),
  ).rejects.toMatchObject({ code: 'datasheetTooLarge' });
  expect(fileCache.readBytes).not.toHaveBeenCalled();
  await expect(
    readDatasheetAttachment(fileCache, { name: 'a.pdf', byteCount: MAX_BYTE_COUNT }),
  ).resolves.toMatchObject({ fileName: 'a.pdf' });
});

test('a padded PDF is accepted whatever its name and declared type', async () => {
  const fileCache = createFakeFileCache(`\uFEFF\r\n${PDF_TEXT}${'\0'.repeat(4_096)}`);
  const attachment = await readDatasheetAttachment(fileCache, {
    name: 'scan',
    mimeType: 'text/plain',
    byteCount: 1,
  });
  expect(attachment).toMatchObject({ fileName: 'scan.pdf', mimeType: 'application/pdf' });
});

test.each(['', '<html>Not found</html>', PDF_TEXT.slice(0, 20), '%!PS-Adobe-3.0\n%%EOF'])(
  '%j is no data sheet',
  async (text) => {
    await expect(
      readDatasheetAttachment(createFakeFileCache(text), { name: 'a.pdf', byteCount: 1 }),
    ).rejects.toMatchObject({ code: 'datasheetInvalid' });
  },
);

test.each([
  ['plain', 0.1, 320],
  ['detailed', 0.6, 192],
])('a %s photo gets the largest thumbnail within the byte budget', async (_, bytesPerPixel, expectedSize) => {
  const ports = {
    imageEncoder: {
      encodeImage: async (_file, { maxSize, quality }) => ({
        maxSize,
        byteCount: maxSize ** 2 * quality * bytesPerPixel,
      }),
    },
    fileCache: { readBytes: async (file) => file },
  };
  expect(await readImageAttachment(ports, {}, 'photo')).toMatchObject({
    content: { maxSize: 1280 },
    thumbnail: { maxSize: expectedSize },
  });
});

test('Formik does not visit the bytes of a pending attachment', () => {
  const datasheet = toPendingAttachment({ content: new Uint8Array(3) });
  expect(setNestedObjectValues({ datasheet }, true)).toEqual({ datasheet: { getFile: true } });
});
