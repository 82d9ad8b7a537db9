import { createSharedState } from '../../shell/state';

const FRAME_INTERVAL_MS = 200;
const VISIBLE_FRAME_COUNT = 3;
/** Longer than the app needs to notice that a barcode has left the frame. */
const REPEAT_DELAY_FRAME_COUNT = 9;

/** The barcodes that are yet to be shown to the camera. */
export const barcodeQueue = createSharedState<string[]>([]);

const lastFrameIndexes = new Map<string, number>();
let frameIndex = 0;

/** Shows each queued barcode for several frames, as a hand would. Returns a function that stops the frames. */
export function startSimulatedFrames(onDetect: (barcode: string) => void): () => void {
  const pendingFrames: string[] = [];

  function dequeueBarcode(): void {
    const [barcode, ...otherBarcodes] = barcodeQueue.getValue();
    if (!barcode || frameIndex - (lastFrameIndexes.get(barcode) ?? -Infinity) < REPEAT_DELAY_FRAME_COUNT)
      return;
    barcodeQueue.setValue(otherBarcodes);
    pendingFrames.push(...Array<string>(VISIBLE_FRAME_COUNT).fill(barcode));
  }

  const timer = setInterval(() => {
    frameIndex += 1;
    if (pendingFrames.length === 0) dequeueBarcode();
    const barcode = pendingFrames.shift();
    if (!barcode) return;
    lastFrameIndexes.set(barcode, frameIndex);
    onDetect(barcode);
  }, FRAME_INTERVAL_MS);
  return () => clearInterval(timer);
}
