import { BUNDLE_FORMAT_VERSION } from '@/engine/bundle/blockFormat';
import type { BundleReader } from '@/types/bundle';

export function createMemoryBundle(files: Map<string, Uint8Array>): BundleReader {
  return {
    manifest: {
      formatVersion: BUNDLE_FORMAT_VERSION,
      bundleId: 'test',
      coverage: 'synthetic',
      credits: [],
      fileNames: [...files.keys()],
    },
    async readRange(fileName, offset, length) {
      const file = files.get(fileName);
      if (!file) throw new Error(`No file named ${fileName}`);
      return file.subarray(offset, offset + length);
    },
  };
}
