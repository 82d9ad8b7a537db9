import { type ReactNode, useRef } from 'react';
import type { Camera } from '../../../src/platform';
import { PanelSection, SettingSwitch } from '../../shell/PanelSection';
import { createDeviceSetting, useSharedState } from '../../shell/state';
import { BrowserScannerView, cameraAvailability } from './BrowserScannerView';
import { barcodeQueue } from './simulated-frames';

const cameraPermission = createDeviceSetting('cameraPermission');

export function createBrowserCamera(): Camera {
  return {
    requestPermission: hasPermission,
    hasPermission,
    reportsAllBarcodes: true,
    ScannerView: BrowserScannerView,
  };
}

export function CameraSection(): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  const queuedBarcodes = useSharedState(barcodeQueue);

  function enqueueBarcode(event: { preventDefault: () => void }): void {
    event.preventDefault();
    const barcode = inputRef.current?.value.trim();
    if (barcode) barcodeQueue.setValue([...barcodeQueue.getValue(), barcode]);
  }

  return (
    <PanelSection title="Camera">
      <SettingSwitch label="Camera permission" setting={cameraPermission} />
      <SettingSwitch label="Camera available" setting={cameraAvailability} />
      <form className="dev-row" onSubmit={enqueueBarcode}>
        <input
          ref={inputRef}
          aria-label="Barcode to scan"
          placeholder="Barcode to scan"
          defaultValue="4006381333931"
        />
        <button>Show to camera</button>
      </form>
      <p className="dev-hint">
        {queuedBarcodes.length > 0
          ? `Waiting for the app’s scanner: ${queuedBarcodes.join(', ')}`
          : 'The app’s scanner reads this barcode, and real ones if this computer has a camera.'}
      </p>
    </PanelSection>
  );
}

function hasPermission(): Promise<boolean> {
  return Promise.resolve(cameraPermission.getValue());
}
