import { closeSync, openSync, readSync } from 'node:fs';

/**
 * Returns fewer than `length` bytes when the range passes the end of the file. It is synchronous because,
 * for small ranges, round trips to the thread pool take longer than the read.
 */
export function readFileRange(filePath: string, offset: number, length: number): Uint8Array {
  const descriptor = openSync(filePath, 'r');
  try {
    const bytes = new Uint8Array(length);
    return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
  } finally {
    closeSync(descriptor);
  }
}
