import { unzlibSync } from 'fflate';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const CHUNK_TYPE = { header: 0x49484452, data: 0x49444154, end: 0x49454e44 };
/** A chunk is its data length and type (4 bytes each), its data, and a 4-byte CRC. */
const CHUNK_PREFIX_BYTES = 8;
const CHUNK_CRC_BYTES = 4;
const HEADER_DATA_BYTES = 13;
const FILTER_TYPE_BYTES = 1;
const CHANNELS_BY_COLOR_TYPE: Partial<Record<number, number>> = { 0: 1, 2: 3, 3: 1, 4: 2, 6: 4 };

interface PngHeader {
  width: number;
  bitsPerPixel: number;
}

export interface Png extends PngHeader {
  dataChunks: Uint8Array[];
}

function parseHeader(view: DataView, offset: number): PngHeader | null {
  const width = view.getUint32(offset);
  const height = view.getUint32(offset + 4);
  const bitDepth = view.getUint8(offset + 8);
  const channelCount = CHANNELS_BY_COLOR_TYPE[view.getUint8(offset + 9)];
  return width > 0 && width === height && channelCount
    ? { width, bitsPerPixel: bitDepth * channelCount }
    : null;
}

/** Follows the chunk lengths without reading pixels. Null unless `bytes` is a complete, square PNG. */
export function parsePng(bytes: Uint8Array): Png | null {
  if (!SIGNATURE.every((byte, index) => bytes[index] === byte)) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const dataChunks: Uint8Array[] = [];
  let header: PngHeader | null = null;
  let offset = SIGNATURE.length;
  while (offset + CHUNK_PREFIX_BYTES <= bytes.length) {
    const dataLength = view.getUint32(offset);
    const type = view.getUint32(offset + 4);
    const dataOffset = offset + CHUNK_PREFIX_BYTES;
    offset = dataOffset + dataLength + CHUNK_CRC_BYTES;
    if (offset > bytes.length) return null;
    if (type === CHUNK_TYPE.header && dataLength === HEADER_DATA_BYTES)
      header = parseHeader(view, dataOffset);
    if (type === CHUNK_TYPE.data) dataChunks.push(bytes.subarray(dataOffset, dataOffset + dataLength));
    if (type === CHUNK_TYPE.end) return header && dataChunks.length > 0 ? { ...header, dataChunks } : null;
  }
  return null;
}

function isPeriodic(bytes: Uint8Array, period: number): boolean {
  const length = bytes.length;
  for (let index = period; index < length; index++) {
    if (bytes[index] !== bytes[index - period]) return false;
  }
  return true;
}

/**
 * True for an image of one colour. Under every PNG filter, equal pixels stay equal except for the first
 * column and the first row, so the scanlines need no unfiltering. Throws on invalid zlib data.
 */
export function isUniformPng({ width, bitsPerPixel, dataChunks }: Png): boolean {
  const scanlines = unzlibSync(Uint8Array.from(dataChunks.flatMap((chunk) => Array.from(chunk))));
  const pixelBytes = Math.ceil(bitsPerPixel / 8);
  const scanlineBytes = FILTER_TYPE_BYTES + Math.ceil((width * bitsPerPixel) / 8);
  return (
    isPeriodic(scanlines.subarray(FILTER_TYPE_BYTES + pixelBytes, scanlineBytes), pixelBytes) &&
    isPeriodic(scanlines.subarray(scanlineBytes), scanlineBytes)
  );
}
