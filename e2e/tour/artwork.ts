import { encode as encodePng } from 'fast-png';

const LOGO_SIZE = 512;
const LOGO_COLOR = [11, 107, 93, 255];

function sampleCurve(pointCount, getPoint) {
  return Array.from({ length: pointCount }, (_, index) => getPoint(index / (pointCount - 1)));
}

/** Slanted loops of falling height, and an underline, within 240 × 130 pixels. */
export const SIGNATURE_STROKES = [
  sampleCurve(60, (fraction) => {
    const angle = fraction * 10 * Math.PI;
    const height = (1 - Math.cos(angle)) * (14 + 34 * Math.cos(fraction * 4.6) ** 4);
    return [10 + fraction * 200 + 14 * Math.sin(angle) + height * 0.3, 100 - height - fraction * 16];
  }),
  sampleCurve(8, (fraction) => [20 + fraction * 215, 126 - 26 * Math.sin(fraction * 1.8)]),
];

/** Returns a disc with three waves cut out of it. */
export function createLogoFile() {
  const data = new Uint8Array(LOGO_SIZE ** 2 * 4);
  for (let pixelIndex = 0; pixelIndex < LOGO_SIZE ** 2; pixelIndex++) {
    const x = (pixelIndex % LOGO_SIZE) / LOGO_SIZE - 0.5;
    const y = pixelIndex / LOGO_SIZE ** 2 - 0.5;
    const isWave = [-0.08, 0.08, 0.24].some(
      (offset) => Math.abs(y - offset - 0.035 * Math.sin(x * 18)) < 0.03,
    );
    if (Math.hypot(x, y) < 0.5 && !isWave) data.set(LOGO_COLOR, pixelIndex * 4);
  }
  const content = encodePng({ width: LOGO_SIZE, height: LOGO_SIZE, data }).slice();
  return { fileName: 'logo.png', mimeType: 'image/png', thumbnail: content, content };
}
