const COLOR_TYPE_OFFSET = 25;
const RGBA_COLOR_TYPE = 6;
const RGBA_CHANNEL_COUNT = 4;

/** Composites an RGB or RGBA PNG over white. The result is uncompressed, since it is only an encoder's input. */
export async function flattenPng(bytes: Uint8Array): Promise<Uint8Array> {
  if (bytes[COLOR_TYPE_OFFSET] !== RGBA_COLOR_TYPE) return bytes;
  const { decode, encode } = await import('fast-png');
  const { width, height, depth, data } = decode(bytes);
  const maxValue = 2 ** depth - 1;
  let hasTransparency = false;
  for (let alphaIndex = RGBA_CHANNEL_COUNT - 1; alphaIndex < data.length; alphaIndex += RGBA_CHANNEL_COUNT) {
    const opacity = (data[alphaIndex] ?? 0) / maxValue;
    if (opacity === 1) continue;
    hasTransparency = true;
    for (let index = alphaIndex - RGBA_CHANNEL_COUNT + 1; index < alphaIndex; index++) {
      data[index] = Math.round(maxValue - (maxValue - (data[index] ?? 0)) * opacity);
    }
    data[alphaIndex] = maxValue;
  }
  if (!hasTransparency) return bytes;
  return encode({ width, height, depth, data, channels: RGBA_CHANNEL_COUNT }, { zlib: { level: 0 } });
}
