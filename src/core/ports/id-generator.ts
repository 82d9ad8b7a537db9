import { v7 as createUuidV7 } from 'uuid';

export type IdGenerator = () => string;

/** Returns a generator of UUID v7 values that sort in creation order, also within one millisecond. */
export function createIdGenerator(getRandomBytes: (byteCount: number) => Uint8Array): IdGenerator {
  let sequenceNumber = 0;
  let timestampMs = 0;
  return () => {
    timestampMs = Math.max(timestampMs, Date.now());
    return createUuidV7({ msecs: timestampMs, seq: sequenceNumber++, random: getRandomBytes(16) });
  };
}
