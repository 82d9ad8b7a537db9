import type { ComponentType } from 'react';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called once the camera delivers frames. */
  onReady: () => void;
  /** Called repeatedly, about twice a second or more often, while `barcode` is in the frame. */
  onDetect: (barcode: string) => void;
  /** Called when there is no camera, or it cannot start. */
  onError: () => void;
}

export interface Camera {
  /** Shows the system prompt where the system still allows one. Resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  /** Opens the app's page in the system settings, where there is one. */
  openSettings?: () => Promise<void>;
  /** False where only one of several barcodes in a frame is reported. */
  reportsAllBarcodes: boolean;
  /** The live picture. It fills its parent, and uses the camera while mounted. */
  ScannerView: ComponentType<ScannerViewProps>;
}
