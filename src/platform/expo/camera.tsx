import {
  type BarcodeScanningResult,
  type BarcodeSettings,
  CameraView,
  Camera as ExpoCamera,
} from 'expo-camera';
import type { ReactNode } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { completeUpcE } from '../../core/products';
import type { Camera, ScannerViewProps } from '../camera';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'qr'],
};
/** GS1-128's symbology identifier and group separator, which only some decoders report. */
const GS1_MARKER_PATTERN = /^\]C1|\u001D/g;

export function createExpoCamera(): Camera {
  return {
    requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
    hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
    openSettings: () => Linking.openSettings(),
    // Android's analyzer passes on only the first barcode of each frame.
    reportsAllBarcodes: Platform.OS !== 'android',
    ScannerView: ExpoScannerView,
  };
}

export function ExpoScannerView({ isTorchOn, onReady, onDetect, onError }: ScannerViewProps): ReactNode {
  function reportBarcode({ type, raw, data }: BarcodeScanningResult): void {
    // Android's `data` is a display value, and it serializes a missing value as "null".
    const text = [raw, data].find((value) => value && value !== 'null')?.replace(GS1_MARKER_PATTERN, '');
    if (text?.trim()) onDetect(type === 'upc_e' ? completeUpcE(text) : text);
  }

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={reportBarcode}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
