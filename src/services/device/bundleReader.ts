import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';

import { BundleDataError } from '@/engine/bundle/BundleDataError';
import type { BundleAssetTable, BundleReader } from '@/types/bundle';

/**
 * iOS reads an asset in place from the app bundle. Android copies it on first use to a cache file named
 * and checked by its content hash, so an updated app never reads the previous bundle's copy.
 */
export function createDeviceBundleReader({ manifest, assets }: BundleAssetTable): BundleReader {
  const filesByName = new Map<string, Promise<File>>();

  async function loadAssetFile(fileName: string): Promise<File> {
    const { localUri } = await Asset.fromModule(assets[fileName]()).downloadAsync();
    if (localUri === null) throw new BundleDataError(`Asset ${fileName} has no localUri.`);
    return new File(localUri);
  }

  /** Concurrent reads share one load, since two would write the same cache file. A failure is not cached. */
  function getCachedFile(fileName: string): Promise<File> {
    let file = filesByName.get(fileName);
    if (!file) {
      file = loadAssetFile(fileName);
      filesByName.set(fileName, file);
      file.catch(() => filesByName.delete(fileName));
    }
    return file;
  }

  /** Android can empty the cache directory while the app is running. */
  async function getExistingFile(fileName: string): Promise<File> {
    const file = getCachedFile(fileName);
    if ((await file).exists) return file;
    if (filesByName.get(fileName) === file) filesByName.delete(fileName);
    return getCachedFile(fileName);
  }

  return {
    manifest,
    async readRange(fileName, offset, length) {
      if (!(fileName in assets)) throw new BundleDataError(`The bundle has no file named ${fileName}.`);
      // The default mode is read-write, which the iOS app bundle refuses.
      const handle = (await getExistingFile(fileName)).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}
