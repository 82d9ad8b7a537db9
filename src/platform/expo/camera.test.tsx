import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { notificationAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { createBarcodeKey } from '../../core/products';
import { createExpoCamera } from './camera';
import { playExpoHaptic } from './haptics';

jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

async function renderScannerView(props = {}) {
  const { ScannerView } = createExpoCamera();
  const handlers = { onReady: jest.fn(), onDetect: jest.fn(), onError: jest.fn() };
  await render(<ScannerView isTorchOn={false} {...handlers} {...props} />);
  return { ...handlers, cameraProps: CameraView.mock.lastCall[0] };
}

test('requests the retail symbologies and the torch, and keeps continuous focus', async () => {
  const { cameraProps } = await renderScannerView({ isTorchOn: true });
  expect(cameraProps.barcodeScannerSettings.barcodeTypes).toEqual([
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'code128',
    'qr',
  ]);
  expect(cameraProps.enableTorch).toBe(true);
  expect(cameraProps).not.toHaveProperty('autofocus');
});

test.each([
  ['4006381333931', { type: 'ean13', data: '4006381333931' }],
  ['04252614', { type: 'upc_e', data: '425261' }],
  ['04252614', { type: 'upc_e', data: '0042100005264' }],
  ['042100005264', { type: 'upc_e', data: '04252614' }],
  ['425261', { type: 'code128', data: '425261' }],
  ...Platform.select({
    ios: [
      ['0036000291452', { type: 'ean13', data: '036000291452' }],
      ['10AB21CD', { type: 'code128', data: '10AB\u001D21CD' }],
    ],
    android: [
      ['0036000291452', { type: 'upc_a', data: '036000291452', raw: '036000291452' }],
      ['10AB21CD', { type: 'code128', data: '10AB21CD', raw: ']C110AB\u001D21CD' }],
      ['tel:5550100', { type: 'qr', data: '5550100', raw: 'tel:5550100' }],
      ['MUG-01', { type: 'qr', data: 'MUG-01', raw: 'null' }],
    ],
  }),
])('the stored barcode %s matches the event %j', async (storedBarcode, event) => {
  const { cameraProps, onDetect } = await renderScannerView();
  cameraProps.onBarcodeScanned(event);
  expect(createBarcodeKey(onDetect.mock.lastCall[0])).toBe(createBarcodeKey(storedBarcode));
});

test('discards an event without a value', async () => {
  const { cameraProps, onDetect } = await renderScannerView();
  cameraProps.onBarcodeScanned({
    type: 'qr',
    ...Platform.select({ ios: { data: '' }, android: { data: 'null', raw: 'null' } }),
  });
  expect(onDetect).not.toHaveBeenCalled();
});

test('reports that the camera started or failed', async () => {
  const { cameraProps, onReady, onError } = await renderScannerView();
  cameraProps.onCameraReady();
  expect(onReady).toHaveBeenCalledTimes(1);
  cameraProps.onMountError({ message: 'Camera component could not be rendered' });
  expect(onError).toHaveBeenCalledTimes(1);
});

test('prompts in requestPermission only', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await createExpoCamera().hasPermission()).toBe(false);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(await createExpoCamera().requestPermission()).toBe(true);
});

test.each(['success', 'warning'])('plays the %s haptic, also where the module rejects', (pattern) => {
  notificationAsync.mockRejectedValue(new Error('vibrator is unavailable'));
  playExpoHaptic(pattern);
  expect(notificationAsync).toHaveBeenLastCalledWith(pattern);
});
