import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useAsyncHandler, usePlatform } from '../../hooks';
import { ColorsContext, DARK_COLORS, RADIUS, SPACING, createStyleHook } from '../../theme';
import { BarcodeEntry } from './BarcodeEntry';
import { createScanLatch } from './scan-latch';
import { useCameraStatus } from './useCameraStatus';
import { Viewfinder } from './Viewfinder';

interface BarcodeScannerProps {
  /** Called for each typed code, and each that enters the frame. The camera waits for a returned promise. */
  onScan: (barcode: string) => unknown;
  /** Leaves most of the height to a sibling with `flex: 1`, such as a list of what was scanned. */
  isCompact?: boolean;
  /** Keeps the picture, and ignores new codes. */
  isPaused?: boolean;
  /** Replaces the hint in the viewfinder. */
  caption?: string;
}

/** A viewfinder that can be switched to typing. The camera runs only while its screen is focused. */
export function BarcodeScanner({ onScan, isCompact, isPaused, caption }: BarcodeScannerProps): ReactNode {
  const styles = useStyles();
  const { camera } = usePlatform();
  const isFocused = useIsFocused();
  const { cameraStatus, markUnavailable } = useCameraStatus();
  const [latch] = useState(() => createScanLatch(camera.reportsAllBarcodes));
  const [isTyping, setIsTyping] = useState(false);
  const [scanCount, setScanCount] = useState(0);
  // A code that is ignored while another is handled stays unlatched, and counts in a later frame.
  const { runHandler: acceptBarcode } = useAsyncHandler((barcode: string) => {
    latch.recordDetection(barcode);
    setScanCount((count) => count + 1);
    return onScan(barcode);
  });

  function handleDetection(barcode: string): void {
    if (latch.isLatched(barcode)) latch.recordDetection(barcode);
    else if (!isPaused) acceptBarcode(barcode);
  }

  if (isTyping || cameraStatus === 'denied' || cameraStatus === 'unavailable') {
    return (
      <BarcodeEntry cameraStatus={cameraStatus} onSubmit={onScan} onUseCamera={() => setIsTyping(false)} />
    );
  }
  return (
    <View style={[styles.frame, isCompact && styles.compactFrame]}>
      {isFocused && cameraStatus === 'granted' && (
        <ColorsContext value={DARK_COLORS}>
          <Viewfinder
            caption={caption}
            scanCount={scanCount}
            onDetect={handleDetection}
            onTick={latch.advanceTick}
            onError={markUnavailable}
            onStartTyping={() => setIsTyping(true)}
          />
        </ColorsContext>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    flex: 1,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.xl,
    backgroundColor: DARK_COLORS.neutralContainer,
  },
  compactFrame: { maxHeight: 220, borderRadius: RADIUS.lg },
}));
