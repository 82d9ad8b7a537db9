import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { decode, encode } from 'fast-png';
import { Platform } from 'react-native';
import { createExpoFileCache } from './file-cache';
import { createExpoImageEncoder } from './image-encoder';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

/** Opaque red, transparent black and 20% blue. */
const PIXELS = [255, 0, 0, 255, 0, 0, 0, 0, 0, 0, 255, 51];
const FLATTENED_PIXELS = [255, 0, 0, 255, 255, 255, 255, 255, 204, 204, 255, 255];
const JPEG_ENCODING = { mimeType: 'image/jpeg', maxSize: 1280, quality: 0.8 };

const fileCache = createExpoFileCache();
let context;
let image;

// The fake module saves its input unchanged, which shows the pixels that the native encoder would receive.
beforeEach(() => {
  ImageManipulator.manipulate.mockClear().mockImplementation((uri) => {
    const output = new File(Paths.cache, 'manipulated');
    const saveAsync = jest.fn(() => new File(uri).copy(output).then(() => ({ uri: output.uri })));
    image = { saveAsync, release: jest.fn() };
    context = { renderAsync: async () => decode(await new File(uri).bytes()) && image, release: jest.fn() };
    return context;
  });
});

async function encodeImage(
  mimeType,
  encoding,
  bytes = encode({ width: 3, height: 1, data: Uint8Array.from(PIXELS) }),
) {
  const file = await createExpoImageEncoder().encodeImage(
    await fileCache.createFile('source', mimeType, bytes),
    encoding,
  );
  return { ...file, pixels: [...decode(await fileCache.readBytes(file)).data] };
}

test('a HEIC photo is decoded within bounds, saved as JPEG and released', async () => {
  expect(await encodeImage('image/heic', JPEG_ENCODING)).toMatchObject({
    name: 'image.jpg',
    mimeType: 'image/jpeg',
  });
  expect(ImageManipulator.manipulate.mock.calls).toEqual([
    [expect.any(String), { maxWidth: 1280, maxHeight: 1280 }],
  ]);
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(1);
});

test('PNG output keeps transparency', async () => {
  expect((await encodeImage('image/png', { mimeType: 'image/png', maxSize: 1280 })).pixels).toEqual(PIXELS);
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'png', compress: 1 });
});

test('only the JPEG encoder of Android receives pixels composited over white', async () => {
  const expectedPixels = Platform.select({ android: FLATTENED_PIXELS, ios: PIXELS });
  expect((await encodeImage('image/png', JPEG_ENCODING)).pixels).toEqual(expectedPixels);
});

test('a file that cannot be decoded is refused, and its context is released', async () => {
  await expect(encodeImage('image/png', JPEG_ENCODING, new Uint8Array(64))).rejects.toMatchObject({
    code: 'imageInvalid',
  });
  expect(context.release).toHaveBeenCalledTimes(1);
});
