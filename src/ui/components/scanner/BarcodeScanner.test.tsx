import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { AppState, Linking } from 'react-native';
import { createExpoCamera } from '../../../platform/expo/camera';
import { FeedbackContext, PlatformContext } from '../../hooks';
import { LocaleProvider } from '../../shell/LocaleProvider';
import { BarcodeScanner } from './BarcodeScanner';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));
jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
}));

const platform = { camera: createExpoCamera(), locale: { languageTags: ['en-IE'] } };

function Providers({ children }) {
  return (
    <PlatformContext value={platform}>
      <LocaleProvider>
        <FeedbackContext value={{ showError: jest.fn() }}>{children}</FeedbackContext>
      </LocaleProvider>
    </PlatformContext>
  );
}

async function detectBarcodes(...barcodes) {
  const { onBarcodeScanned } = CameraView.mock.lastCall[0];
  await act(() => barcodes.forEach((data) => onBarcodeScanned({ type: 'code128', data })));
}

beforeEach(() => {
  Camera.requestCameraPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
});

test('after a denial, the camera starts on return from the system settings, with no second prompt', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await render(<BarcodeScanner onScan={jest.fn()} />, { wrapper: Providers });
  await fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;
  await act(() => changeAppState('active'));
  await fireEvent.press(await screen.findByRole('button', { name: 'Turn torch on' }));
  expect(CameraView.mock.lastCall[0].enableTorch).toBe(true);
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('two barcodes in the same frames count once each, and none while paused', async () => {
  const onScan = jest.fn().mockResolvedValue(undefined);
  await render(<BarcodeScanner isPaused onScan={onScan} />, { wrapper: Providers });
  await screen.findByLabelText('Camera view');
  await detectBarcodes('A', 'B');
  expect(onScan).not.toHaveBeenCalled();

  await screen.rerender(<BarcodeScanner onScan={onScan} />);
  for (let frameIndex = 0; frameIndex < 4; frameIndex++) await detectBarcodes('A', 'B');
  expect(onScan.mock.calls).toEqual([['A'], ['B']]);
});
