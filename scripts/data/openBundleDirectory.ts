import { closeSync, openSync, readFileSync, readSync } from 'node:fs';
import path from 'node:path';

import { BundleDataError } from '@/engine/bundle/BundleDataError';
import type { BundleManifest, BundleReader } from '@/types/bundle';

export const MANIFEST_FILE_NAME = 'manifest.json';

function readManifest(directory: string): BundleManifest {
  try {
    const manifest: BundleManifest = JSON.parse(
      readFileSync(path.join(directory, MANIFEST_FILE_NAME), 'utf8'),
    );
    if (typeof manifest.bundleId !== 'string' || !Array.isArray(manifest.fileNames)) {
      throw new TypeError(`${MANIFEST_FILE_NAME} lacks bundleId or fileNames`);
    }
    return manifest;
  } catch (cause) {
    throw new BundleDataError(`${directory} holds no data bundle. Build one with "npm run data".`, { cause });
  }
}

/** Throws BundleDataError if `directory` has no valid manifest. */
export function openBundleDirectory(directory: string): BundleReader {
  return {
    manifest: readManifest(directory),
    // Synchronous I/O: for these small reads, thread pool round trips take longer than the reads.
    async readRange(fileName, offset, length) {
      const descriptor = openSync(path.join(directory, fileName), 'r');
      try {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
      } finally {
        closeSync(descriptor);
      }
    },
  };
}
