import { deflateRawSync } from 'node:zlib';

import {
  alignToWord,
  computeChecksum,
  HEADER_BYTES,
  INDEX_ENTRY_WORDS,
  MAGIC_NUMBER,
  WORD_BYTES,
} from '@/engine/bundle/blockFormat';

function compressIfSmaller(block: Uint8Array): Uint8Array {
  const compressed = deflateRawSync(block);
  return compressed.length < block.length ? compressed : block;
}

/** Serialises `blocks`, which may be empty, for `openBlockFile`. */
export function encodeBlockFile(blocks: Uint8Array[], compression: 'deflate' | 'none'): Uint8Array {
  const storedBlocks = compression === 'deflate' ? blocks.map(compressIfSmaller) : blocks;
  const indexEnd = HEADER_BYTES + blocks.length * INDEX_ENTRY_WORDS * WORD_BYTES;
  const file = new Uint8Array(storedBlocks.reduce((sum, block) => sum + alignToWord(block.length), indexEnd));
  const index = new Uint32Array(file.buffer, HEADER_BYTES, blocks.length * INDEX_ENTRY_WORDS);

  let offset = indexEnd;
  storedBlocks.forEach((block, blockIndex) => {
    const end = offset + alignToWord(block.length);
    file.set(block, offset);
    const checksum = computeChecksum(file.subarray(offset, end));
    index.set([offset, block.length, blocks[blockIndex].length, checksum], blockIndex * INDEX_ENTRY_WORDS);
    offset = end;
  });

  const indexChecksum = computeChecksum(file.subarray(HEADER_BYTES, indexEnd));
  new Uint32Array(file.buffer).set([MAGIC_NUMBER, blocks.length, indexChecksum]);
  return file;
}
