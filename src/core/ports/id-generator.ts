import { v7 as createUuidV7 } from 'uuid';

export type IdGenerator = () => string;

const RANDOM_BYTE_COUNT = 16;
/** Each request for random bytes is a native call, so one request serves many IDs. */
const RANDOM_POOL_BYTE_COUNT = 1_024;

/** Returns a generator of UUID v7 values that sort in creation order, also within one millisecond. */
export function createIdGenerator(getRandomBytes: (byteCount: number) => Uint8Array): IdGenerator {
  let sequenceNumber = 0;
  let timestampMs = 0;
  let randomPool: Uint8Array;
  return () => {
    timestampMs = Math.max(timestampMs, Date.now());
    const offset = (sequenceNumber * RANDOM_BYTE_COUNT) % RANDOM_POOL_BYTE_COUNT;
    if (offset === 0) randomPool = getRandomBytes(RANDOM_POOL_BYTE_COUNT);
    const random = randomPool.subarray(offset, offset + RANDOM_BYTE_COUNT);
    return createUuidV7({ msecs: timestampMs, seq: sequenceNumber++, random });
  };
}
