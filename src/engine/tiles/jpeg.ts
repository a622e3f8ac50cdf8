const MARKER = { startOfImage: 0xffd8, startOfScan: 0xffda, endOfImage: 0xffd9 };
/** Baseline, extended and progressive frames. */
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const MARKER_PREFIX = 0xff;
const MARKER_BYTES = 2;
/** Equal blocks repeat one short bit pattern, whereas any drawn feature gives near-random bytes. */
const MAX_UNIFORM_DISTINCT_BYTES = 64;

export interface Jpeg {
  scanData: Uint8Array;
}

function readUint16(bytes: Uint8Array, offset: number): number {
  return (bytes[offset] << 8) | bytes[offset + 1];
}

/** Follows the segment lengths without reading pixels. Null unless `bytes` is a complete JPEG. */
export function parseJpeg(bytes: Uint8Array): Jpeg | null {
  const endOffset = bytes.length - MARKER_BYTES;
  if (readUint16(bytes, 0) !== MARKER.startOfImage || readUint16(bytes, endOffset) !== MARKER.endOfImage)
    return null;
  let hasFrame = false;
  let offset = MARKER_BYTES;
  while (bytes[offset] === MARKER_PREFIX) {
    const marker = readUint16(bytes, offset);
    offset += MARKER_BYTES + readUint16(bytes, offset + MARKER_BYTES);
    if (offset >= endOffset) return null;
    if (FRAME_MARKERS.includes(marker)) hasFrame = true;
    if (marker === MARKER.startOfScan)
      return hasFrame ? { scanData: bytes.subarray(offset, endOffset) } : null;
  }
  return null;
}

export function isUniformJpeg({ scanData }: Jpeg): boolean {
  return new Set(scanData).size <= MAX_UNIFORM_DISTINCT_BYTES;
}
