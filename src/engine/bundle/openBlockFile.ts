import { inflateSync } from 'fflate';

import type { BundleReader } from '@/types/bundle';

import {
  alignToWord,
  BUNDLE_FORMAT_VERSION,
  computeChecksum,
  HEADER_BYTES,
  INDEX_ENTRY_WORDS,
  MAGIC_NUMBER,
  WORD_BYTES,
} from './blockFormat';
import { BundleDataError } from './BundleDataError';

/** Bounds the index read when the header's block count is corrupt. */
const MAX_BLOCK_COUNT = 1 << 20;

/** Blocks are verified, decompressed and word-aligned. Methods reject with BundleDataError. */
export interface BlockFile {
  blockCount: number;
  readBlock(blockIndex: number): Promise<Uint8Array>;
  /** Reads consecutive blocks with one I/O call. */
  readBlocks(firstIndex: number, count: number): Promise<Uint8Array[]>;
}

interface IndexEntry {
  offset: number;
  storedLength: number;
  decodedLength: number;
  checksum: number;
}

function viewWords(bytes: Uint8Array): Uint32Array {
  return new Uint32Array(bytes.buffer, bytes.byteOffset, bytes.length / WORD_BYTES);
}

async function readAlignedRange(
  bundle: BundleReader,
  fileName: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (length === 0) return new Uint8Array(0);
  let bytes: Uint8Array;
  try {
    bytes = await bundle.readRange(fileName, offset, length);
  } catch (cause) {
    throw new BundleDataError(`Cannot read ${fileName}: ${String(cause)}`, { cause });
  }
  if (bytes.length !== length) {
    throw new BundleDataError(`${fileName} is truncated: expected ${length} bytes at offset ${offset}`);
  }
  return bytes.byteOffset % WORD_BYTES === 0 ? bytes : new Uint8Array(bytes);
}

async function readIndex(bundle: BundleReader, fileName: string): Promise<Uint32Array> {
  const header = await readAlignedRange(bundle, fileName, 0, HEADER_BYTES);
  const [magicNumber, blockCount, checksum] = viewWords(header);
  if (magicNumber !== MAGIC_NUMBER || blockCount > MAX_BLOCK_COUNT) {
    throw new BundleDataError(`${fileName} has an invalid header`);
  }
  const indexLength = blockCount * INDEX_ENTRY_WORDS * WORD_BYTES;
  const index = await readAlignedRange(bundle, fileName, HEADER_BYTES, indexLength);
  if (computeChecksum(index) !== checksum) {
    throw new BundleDataError(`${fileName} has a checksum mismatch in its index`);
  }
  return viewWords(index);
}

function getIndexEntry(index: Uint32Array, blockIndex: number): IndexEntry {
  const start = blockIndex * INDEX_ENTRY_WORDS;
  return {
    offset: index[start],
    storedLength: index[start + 1],
    decodedLength: index[start + 2],
    checksum: index[start + 3],
  };
}

/** `bytes` starts at the block's first byte. */
function decodeBlock(fileName: string, entry: IndexEntry, bytes: Uint8Array): Uint8Array {
  if (computeChecksum(bytes.subarray(0, alignToWord(entry.storedLength))) !== entry.checksum) {
    throw new BundleDataError(`${fileName} has a checksum mismatch in the block at offset ${entry.offset}`);
  }
  const storedBytes = bytes.subarray(0, entry.storedLength);
  if (entry.storedLength === entry.decodedLength) return storedBytes;
  return inflateSync(storedBytes, { out: new Uint8Array(entry.decodedLength) });
}

/** Reads the index of a file written by `encodeBlockFile`. Rejects with BundleDataError. */
export async function openBlockFile(bundle: BundleReader, fileName: string): Promise<BlockFile> {
  const { formatVersion } = bundle.manifest;
  if (formatVersion !== BUNDLE_FORMAT_VERSION) {
    throw new BundleDataError(`Bundle formatVersion is ${formatVersion}, expected ${BUNDLE_FORMAT_VERSION}`);
  }
  const index = await readIndex(bundle, fileName);
  const blockCount = index.length / INDEX_ENTRY_WORDS;

  async function readBlocks(firstIndex: number, count: number): Promise<Uint8Array[]> {
    if (firstIndex < 0 || count < 1 || firstIndex + count > blockCount) {
      throw new BundleDataError(
        `${fileName} has ${blockCount} blocks; requested ${count} from ${firstIndex}`,
      );
    }
    const entries = Array.from({ length: count }, (_, offset) => getIndexEntry(index, firstIndex + offset));
    const start = entries[0].offset;
    const end = entries[count - 1].offset + alignToWord(entries[count - 1].storedLength);
    const bytes = await readAlignedRange(bundle, fileName, start, end - start);
    return entries.map((entry) => decodeBlock(fileName, entry, bytes.subarray(entry.offset - start)));
  }

  return { blockCount, readBlocks, readBlock: async (blockIndex) => (await readBlocks(blockIndex, 1))[0] };
}
