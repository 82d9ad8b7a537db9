export const TICK_INTERVAL_MS = 200;

/** At least one second: twice the interval at which the camera repeats a motionless barcode. */
const RELEASE_TICK_COUNT = 6;
/** At least 600 ms, which is just over that interval. */
const EMPTY_FRAME_TICK_COUNT = 4;

interface ScanLatch {
  isLatched: (barcode: string) => boolean;
  recordDetection: (barcode: string) => void;
  advanceTick: () => void;
}

/**
 * Holds each detected barcode until it has left the frame. Time is counted in ticks of a running camera, so
 * neither a blocked JavaScript thread nor a visit to another screen releases a barcode.
 *
 * Without `reportsAllBarcodes`, one barcode can mask another, so a release also needs an empty frame.
 */
export function createScanLatch(reportsAllBarcodes: boolean): ScanLatch {
  const detectionTicks = new Map<string, number>();
  let currentTick = 0;
  let lastDetectionTick = 0;
  let lastEmptyFrameTick = 0;

  return {
    isLatched: (barcode) => detectionTicks.has(barcode),
    recordDetection(barcode) {
      detectionTicks.set(barcode, currentTick);
      lastDetectionTick = currentTick;
    },
    advanceTick() {
      currentTick += 1;
      if (currentTick - lastDetectionTick >= EMPTY_FRAME_TICK_COUNT) lastEmptyFrameTick = currentTick;
      for (const [barcode, detectionTick] of detectionTicks) {
        const canBeMasked = !reportsAllBarcodes && lastEmptyFrameTick <= detectionTick;
        if (currentTick - detectionTick >= RELEASE_TICK_COUNT && !canBeMasked) detectionTicks.delete(barcode);
      }
    },
  };
}
