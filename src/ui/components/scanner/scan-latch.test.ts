import { createScanLatch } from './scan-latch';

/** `frames` has one word per tick, with a letter for each reported barcode, or a dot for none. */
function collectScans(frames, reportsAllBarcodes) {
  const latch = createScanLatch(reportsAllBarcodes);
  let scans = '';
  for (const frame of frames.split(' ')) {
    for (const barcode of frame.replace('.', '')) {
      if (!latch.isLatched(barcode)) scans += barcode;
      latch.recordDetection(barcode);
    }
    latch.advanceTick();
  }
  return scans;
}

describe.each([true, false])('reportsAllBarcodes %s', (reportsAllBarcodes) => {
  test.each([
    ['a throttled, motionless barcode', 'A . . A . . A . . A . . A', 'A'],
    ['a barcode that leaves and returns', 'A A . . . . . A A', 'AA'],
    ['two barcodes that alternate', 'A B A B B A A B A B A B', 'AB'],
    ['two barcodes in each frame', 'AB AB AB AB AB AB AB AB', 'AB'],
    ['a barcode that returns after another', 'A . . . B . . A', 'ABA'],
  ])('%s', (_, frames, expectedScans) => {
    expect(collectScans(frames, reportsAllBarcodes)).toBe(expectedScans);
  });
});

test('a barcode that is unreported beside another has left only if all barcodes are reported', () => {
  const frames = 'A B B B B B B B B A';
  expect(collectScans(frames, true)).toBe('ABA');
  expect(collectScans(frames, false)).toBe('AB');
});
