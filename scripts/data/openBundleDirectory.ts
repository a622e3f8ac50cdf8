import { readFileSync } from 'node:fs';
import path from 'node:path';

import { BundleDataError } from '@/engine/bundle/BundleDataError';
import type { BundleManifest, BundleReader } from '@/types/bundle';

import { readFileRange } from './readFileRange';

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
    readRange: async (fileName, offset, length) =>
      readFileRange(path.join(directory, fileName), offset, length),
  };
}
