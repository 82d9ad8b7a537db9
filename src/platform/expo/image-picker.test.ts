import { File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { createExpoImagePicker } from './image-picker';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const CANCELLED_RESULT = { canceled: true, assets: null };
const { pickImage, takeInterruptedPick } = createExpoImagePicker();

async function createPickerResult() {
  const file = new File(Paths.cache, 'picked.heic');
  await file.write('heic');
  return { canceled: false, assets: [{ uri: file.uri, mimeType: 'image/heic' }] };
}

beforeEach(() => {
  jest.clearAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('the library needs no permission, and a finished pick leaves nothing to recover', async () => {
  launchImageLibraryAsync.mockImplementationOnce(createPickerResult).mockResolvedValueOnce(CANCELLED_RESULT);
  expect(await pickImage('library', 'form')).toMatchObject({ mimeType: 'image/heic', byteCount: 4 });
  expect(await pickImage('library', 'form')).toBeNull();
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(await takeInterruptedPick()).toBeNull();
});

test('the camera does not open without permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(pickImage('camera', 'form')).rejects.toMatchObject({ code: 'cameraDenied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
  expect(await takeInterruptedPick()).toBeNull();
});

test('refusing the storage permission that capture needs below Android 10 counts as denial', async () => {
  launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await expect(pickImage('camera', 'form')).rejects.toMatchObject({ code: 'cameraDenied' });
});

test.each([
  ['kept', createPickerResult, expect.objectContaining({ byteCount: 4 })],
  ['lost', async () => null, null],
  ['an error', async () => ({ code: 'ERR_FAILED_TO_PICK_MEDIA' }), null],
  ['unreadable', () => Promise.reject(new Error('read failed')), null],
])(
  'a launch during capture recovers the form once, with a pending result that is %s',
  async (_, getPendingResult, file) => {
    const recoveredPicks = [];
    getPendingResultAsync.mockImplementation(getPendingResult);
    launchCameraAsync.mockImplementationOnce(async () => {
      const relaunchedPicker = createExpoImagePicker();
      recoveredPicks.push(
        await relaunchedPicker.takeInterruptedPick(),
        await relaunchedPicker.takeInterruptedPick(),
      );
      return CANCELLED_RESULT;
    });
    await pickImage('camera', 'form');
    expect(recoveredPicks).toEqual([{ recoveryState: 'form', file }, null]);
  },
);
