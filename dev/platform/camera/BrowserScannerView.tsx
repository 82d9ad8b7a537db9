import { type ReactNode, Suspense, lazy, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { ScannerViewProps } from '../../../src/platform';
import { createDeviceSetting, useSharedState } from '../../shell/state';
import { startSimulatedFrames } from './simulated-frames';

export const cameraAvailability = createDeviceSetting('cameraAvailability');

const WebcamView = lazy(() => import('./webcam'));

/** Reads the panel's barcodes, and also real ones where the computer has a camera that may be used. */
export function BrowserScannerView(props: ScannerViewProps): ReactNode {
  const isAvailable = useSharedState(cameraAvailability);
  const [hasWebcam, setHasWebcam] = useState<boolean>();
  const [isReady, setIsReady] = useState(false);
  // expo-camera's web scanner keeps the callback of its first render.
  const propsRef = useRef(props);
  useLayoutEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    if (!isAvailable) return propsRef.current.onError();
    void navigator.mediaDevices
      .enumerateDevices()
      .then((devices) => setHasWebcam(devices.some(({ kind }) => kind === 'videoinput')));
  }, [isAvailable]);

  const isRunning = isReady || hasWebcam === false;
  useEffect(() => {
    if (!isRunning) return;
    propsRef.current.onReady();
    return startSimulatedFrames((barcode) => propsRef.current.onDetect(barcode));
  }, [isRunning]);

  if (!hasWebcam) return null;
  return (
    <Suspense>
      <WebcamView
        isTorchOn={props.isTorchOn}
        onReady={() => setIsReady(true)}
        onDetect={(barcode) => propsRef.current.onDetect(barcode)}
        onError={() => setHasWebcam(false)}
      />
    </Suspense>
  );
}
