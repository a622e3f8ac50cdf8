import { isUniformJpeg, parseJpeg } from './jpeg';
import { isUniformPng, parsePng } from './png';

/** A `uniform` tile has one colour: open sea, featureless ground, or a provider's placeholder. */
export type TileImageKind = 'invalid' | 'uniform' | 'detailed';

/** One colour compresses to less than this, so larger files need no decompression. */
const MAX_UNIFORM_PNG_BYTES = 4096;
const MAX_UNIFORM_JPEG_BYTES = 8192;

/** A structural check whose cost does not depend on the file size. */
export function isCompleteImage(bytes: Uint8Array): boolean {
  return parsePng(bytes) !== null || parseJpeg(bytes) !== null;
}

export function classifyTileImage(bytes: Uint8Array): TileImageKind {
  const jpeg = parseJpeg(bytes);
  if (jpeg) return bytes.length <= MAX_UNIFORM_JPEG_BYTES && isUniformJpeg(jpeg) ? 'uniform' : 'detailed';

  const png = parsePng(bytes);
  if (!png) return 'invalid';
  try {
    return bytes.length <= MAX_UNIFORM_PNG_BYTES && isUniformPng(png) ? 'uniform' : 'detailed';
  } catch {
    return 'invalid';
  }
}
