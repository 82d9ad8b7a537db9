import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { createExpoFileCache } from './file-cache';
import { createExpoFilePicker } from './file-picker';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const fileCache = createExpoFileCache();
const { pickFile } = createExpoFilePicker();

function writeCacheFile(path, text = '') {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.writeSync(text);
  return file;
}

async function* generateChunks(error) {
  yield Uint8Array.of(1, 2);
  if (error) throw error;
  yield Uint8Array.of(3);
}

test('files of one name do not overwrite each other, and chunks are appended in order', async () => {
  const first = await fileCache.createFile('Order 26/1.csv', 'text/csv', generateChunks());
  const second = await fileCache.createFile('Order 26/1.csv', 'text/csv', Uint8Array.of(9));
  expect(first).toMatchObject({ name: 'Order 26-1.csv', mimeType: 'text/csv', byteCount: 3 });
  expect(first.uri.startsWith(Paths.cache.uri)).toBe(true);
  expect([...(await fileCache.readBytes(first))]).toEqual([1, 2, 3]);
  expect([...(await fileCache.readBytes(second))]).toEqual([9]);
});

test('content that fails part-way leaves no file', async () => {
  const openSpy = jest.spyOn(File.prototype, 'open');
  await expect(
    fileCache.createFile('a.csv', 'text/csv', generateChunks(new Error('query failed'))),
  ).rejects.toThrow('query failed');
  expect(openSpy.mock.contexts[0].exists).toBe(false);
  openSpy.mockRestore();
});

test('clearStaleFiles removes only the files of earlier launches', async () => {
  const staleFile = writeCacheFile('files/1700000000000/directory/Products.xlsx');
  const foreignFile = writeCacheFile('fonts/icons.ttf');
  const currentFile = new File((await fileCache.createFile('a.csv', 'text/csv', Uint8Array.of(1))).uri);
  fileCache.clearStaleFiles();
  expect([staleFile.exists, foreignFile.exists, currentFile.exists]).toEqual([false, true, true]);
});

test('a picked file keeps its own name, is measured, and leaves no second copy', async () => {
  const copy = writeCacheFile('DocumentPicker/generated-name.csv', 'a;b');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: 'Price list.csv' }],
  });
  expect(await pickFile('any')).toMatchObject({ name: 'Price list.csv', byteCount: 3 });
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
  expect(copy.exists).toBe(false);
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile('pdf')).toBeNull();
});
