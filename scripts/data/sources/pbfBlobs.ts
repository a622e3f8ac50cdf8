import { statSync } from 'node:fs';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';

import { PbfReader } from 'pbf';

import { readFileRange } from '../readFileRange';

/** Field numbers from the OSM PBF schema, fileformat.proto. */
const BlobHeaderField = { Type: 1, DataSize: 3 } as const;
const BlobField = { Raw: 1, ZlibData: 3 } as const;

const LENGTH_PREFIX_BYTES = 4;
const MAX_BLOB_HEADER_BYTES = 64 * 1024;
/** Holds a typical block, so that inflating it is one thread pool task. */
const INFLATE_CHUNK_BYTES = 1 << 20;

const inflateAsync = promisify(inflate);

export interface BlobLocation {
  filePath: string;
  type: string;
  offset: number;
  length: number;
}

function readExactRange(filePath: string, offset: number, length: number): Uint8Array {
  const bytes = readFileRange(filePath, offset, length);
  if (bytes.length < length) throw new Error(`unexpected end of file at byte ${offset + bytes.length}`);
  return bytes;
}

function readBlobHeader(filePath: string, offset: number): BlobLocation {
  const headerLength = Buffer.from(readExactRange(filePath, offset, LENGTH_PREFIX_BYTES)).readUInt32BE();
  if (headerLength === 0 || headerLength > MAX_BLOB_HEADER_BYTES) {
    throw new Error(offset === 0 ? 'not in OSM PBF format' : `invalid PBF blob header at byte ${offset}`);
  }
  const headerOffset = offset + LENGTH_PREFIX_BYTES;
  return new PbfReader(readExactRange(filePath, headerOffset, headerLength)).readFields(
    (field, location, reader) => {
      if (field === BlobHeaderField.Type) location.type = reader.readString();
      else if (field === BlobHeaderField.DataSize) location.length = reader.readVarint();
    },
    { filePath, type: '', offset: headerOffset + headerLength, length: 0 },
  );
}

/** Walks the file's framing without decompressing it, so that a truncated file fails at once. */
export function listBlobs(filePath: string): BlobLocation[] {
  const { size } = statSync(filePath);
  const blobs: BlobLocation[] = [];
  for (let offset = 0; offset < size;) {
    const blob = readBlobHeader(filePath, offset);
    offset = blob.offset + blob.length;
    if (offset > size) throw new Error(`unexpected end of file at byte ${size}`);
    blobs.push(blob);
  }
  if (blobs[0]?.type !== 'OSMHeader') throw new Error('missing OSMHeader block');
  return blobs;
}

export async function readBlob({ filePath, offset, length }: BlobLocation): Promise<Uint8Array> {
  const reader = new PbfReader(readExactRange(filePath, offset, length));
  for (let field = reader.nextField(); field !== 0; field = reader.nextField()) {
    if (field === BlobField.Raw) return reader.readBytes();
    if (field === BlobField.ZlibData)
      return inflateAsync(reader.readBytes(), { chunkSize: INFLATE_CHUNK_BYTES });
  }
  throw new Error(`unsupported blob compression at byte ${offset}`);
}
