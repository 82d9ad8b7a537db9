import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { PAGE_FORMATS } from '../../core/documents';
import { createExpoPrinter } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const DOCUMENT = { html: '<!doctype html><head></head><p>Blue Mug', pageFormat: PAGE_FORMATS.a4 };

const EXPECTED_OPTIONS = {
  ios: {
    html: '<!doctype html><head><style>html { font-size: 12.5px }</style></head><p>Blue Mug',
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  },
  android: {
    html: expect.stringContaining('@page { size: 595pt 842pt; margin: 40pt } html { font-size: 10pt }'),
    textZoom: 100,
  },
};

function writeOutputFile() {
  const file = new File(Paths.cache, 'Print', 'output.pdf');
  file.create({ intermediates: true });
  file.writeSync('%PDF-');
  return file;
}

beforeEach(() => {
  jest.useFakeTimers();
  printToFileAsync.mockReset().mockImplementation(async () => ({ uri: writeOutputFile().uri }));
});

afterEach(() => jest.useRealTimers());

test('prints with the options of the platform, and leaves no file or timer behind', async () => {
  const bytes = await createExpoPrinter().printToPdf(DOCUMENT);
  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    ...EXPECTED_OPTIONS[Platform.OS],
  });
  expect(String.fromCharCode(...bytes)).toBe('%PDF-');
  expect(new File(Paths.cache, 'Print', 'output.pdf').exists).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['rejects', () => Promise.reject(new Error('PdfWriteException'))],
  ['resolves without a file, as iOS does when saving fails', () => Promise.resolve({})],
])('fails with printFailed where the module %s, and prints the next job', async (_, printOnce) => {
  const printer = createExpoPrinter();
  printToFileAsync.mockImplementationOnce(printOnce);
  await expect(printer.printToPdf(DOCUMENT)).rejects.toMatchObject({ code: 'printFailed' });
  expect(await printer.printToPdf(DOCUMENT)).toHaveLength(5);
});

test('starts a job only after the previous one has timed out', async () => {
  const printer = createExpoPrinter();
  printToFileAsync.mockImplementationOnce(() => new Promise(() => {}));
  const results = Promise.allSettled([printer.printToPdf(DOCUMENT), printer.printToPdf(DOCUMENT)]);
  await jest.advanceTimersByTimeAsync(44_000);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(2_000);
  expect(await results).toMatchObject([{ reason: { code: 'printTimedOut' } }, { status: 'fulfilled' }]);
});
