/**
 * A block file is a header, an index and the blocks, all in little-endian 32-bit words:
 *
 *     header       magic number, block count, checksum of the index
 *     index entry  offset, stored length, decoded length, checksum of the padded block
 *     block        zero-padded to a whole word; DEFLATE if its two lengths differ, otherwise raw
 */

/** Increment when the layout of any bundle file changes. */
export const BUNDLE_FORMAT_VERSION = 1;

/** "FPBK" in ASCII. */
export const MAGIC_NUMBER = 0x4b425046;
export const WORD_BYTES = 4;
export const HEADER_BYTES = 3 * WORD_BYTES;
export const INDEX_ENTRY_WORDS = 4;

export function alignToWord(byteCount: number): number {
  return Math.ceil(byteCount / WORD_BYTES) * WORD_BYTES;
}

/**
 * Rotate-and-add checksum of word-aligned `bytes`. It detects every change to a single word, and takes a
 * quarter of the iterations of a CRC, which matters without a JIT.
 */
export function computeChecksum(bytes: Uint8Array): number {
  const wordCount = bytes.length / WORD_BYTES;
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, wordCount);
  let checksum = wordCount;
  for (let index = 0; index < wordCount; index++) {
    checksum = (((checksum << 5) | (checksum >>> 27)) + words[index]) | 0;
  }
  return checksum >>> 0;
}
