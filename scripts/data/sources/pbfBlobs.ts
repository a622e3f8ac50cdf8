import { open, type FileHandle } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';

import { PbfReader } from 'pbf';

/** Field numbers from the OSM PBF schema, fileformat.proto. */
const BlobHeaderField = { Type: 1, DataSize: 3 } as const;
const BlobField = { Raw: 1, ZlibData: 3 } as const;

const LENGTH_PREFIX_BYTES = 4;
const MAX_BLOB_HEADER_BYTES = 64 * 1024;
const INFLATE_CHUNK_BYTES = 1 << 20;

const inflateAsync = promisify(inflate);

export interface BlobLocation {
  filePath: string;
  type: string;
  offset: number;
  length: number;
}

async function readExactRange(file: FileHandle, offset: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, offset);
  if (bytesRead < length) throw new Error(`unexpected end of file at byte ${offset + bytesRead}`);
  return buffer;
}

async function readBlobHeader(file: FileHandle, filePath: string, offset: number): Promise<BlobLocation> {
  const headerLength = (await readExactRange(file, offset, LENGTH_PREFIX_BYTES)).readUInt32BE();
  if (headerLength > MAX_BLOB_HEADER_BYTES) throw new Error(`invalid PBF blob header at byte ${offset}`);
  const headerOffset = offset + LENGTH_PREFIX_BYTES;
  return new PbfReader(await readExactRange(file, headerOffset, headerLength)).readFields(
    (field, location, reader) => {
      if (field === BlobHeaderField.Type) location.type = reader.readString();
      else if (field === BlobHeaderField.DataSize) location.length = reader.readVarint();
    },
    { filePath, type: '', offset: headerOffset + headerLength, length: 0 },
  );
}

/** Walks the file's framing without decompressing it, so that a truncated file fails at once. */
export async function listBlobs(filePath: string): Promise<BlobLocation[]> {
  const file = await open(filePath);
  try {
    const { size } = await file.stat();
    const blobs: BlobLocation[] = [];
    for (let offset = 0; offset < size;) {
      const blob = await readBlobHeader(file, filePath, offset);
      if (blob.type === '') throw new Error(`invalid PBF blob header at byte ${offset}`);
      offset = blob.offset + blob.length;
      if (offset > size) throw new Error(`unexpected end of file at byte ${size}`);
      blobs.push(blob);
    }
    if (blobs[0]?.type !== 'OSMHeader') throw new Error('missing OSMHeader block');
    return blobs;
  } finally {
    await file.close();
  }
}

export async function readBlob({ filePath, offset, length }: BlobLocation): Promise<Uint8Array> {
  const file = await open(filePath);
  const reader = new PbfReader(await readExactRange(file, offset, length).finally(() => file.close()));
  for (let field = reader.nextField(); field !== 0; field = reader.nextField()) {
    if (field === BlobField.Raw) return reader.readBytes();
    if (field === BlobField.ZlibData)
      return inflateAsync(reader.readBytes(), { chunkSize: INFLATE_CHUNK_BYTES });
  }
  throw new Error(`unsupported blob compression at byte ${offset}`);
}
