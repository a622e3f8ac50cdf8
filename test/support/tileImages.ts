import { crc32, deflateSync } from 'node:zlib';

const TILE_SIZE = 256;
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** One filter byte, then 1 bit per pixel. */
const SCANLINE_BYTES = 1 + TILE_SIZE / 8;

type Rgb = [red: number, green: number, blue: number];

function encodeChunk(type: string, data: Uint8Array): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

function encodePalettePng(
  palette: Rgb[],
  scanlines: Uint8Array,
  extraChunks: Buffer[] = [],
): Uint8Array<ArrayBuffer> {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 1, 3, 0, 0, 0]);
  header.writeUInt32BE(TILE_SIZE, 0);
  header.writeUInt32BE(TILE_SIZE, 4);
  return new Uint8Array(
    Buffer.concat([
      PNG_SIGNATURE,
      encodeChunk('IHDR', header),
      encodeChunk('PLTE', Buffer.from(palette.flat())),
      ...extraChunks,
      encodeChunk('IDAT', deflateSync(scanlines)),
      encodeChunk('IEND', Buffer.alloc(0)),
    ]),
  );
}

/** A one-colour tile, encoded as Mapnik encodes both open sea and empty placeholders. */
export function createUniformPng(color: Rgb): Uint8Array<ArrayBuffer> {
  return encodePalettePng([color], new Uint8Array(SCANLINE_BYTES * TILE_SIZE));
}

/** A tile crossed by a diagonal line. `comment` is stored in the file, to identify it or to set its size. */
export function createDetailedPng(comment = ''): Uint8Array<ArrayBuffer> {
  const scanlines = new Uint8Array(SCANLINE_BYTES * TILE_SIZE);
  for (let row = 0; row < TILE_SIZE; row++)
    scanlines[row * SCANLINE_BYTES + 1 + (row >> 3)] = 0x80 >> (row % 8);
  const white: Rgb = [255, 255, 255];
  const black: Rgb = [0, 0, 0];
  return encodePalettePng([white, black], scanlines, [
    encodeChunk('tEXt', Buffer.from(`Comment\0${comment}`)),
  ]);
}
