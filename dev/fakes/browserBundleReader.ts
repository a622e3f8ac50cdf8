import { Asset } from 'expo-asset';

import { BundleDataError } from '@/engine/bundle/BundleDataError';
import type { BundleReader } from '@/types/bundle';

import assetTable from '../generated/bundleAssets';

const filesByName = new Map<string, Promise<ArrayBuffer>>();

async function fetchAsset(fileName: string): Promise<ArrayBuffer> {
  const response = await fetch(Asset.fromModule(assetTable.assets[fileName]()).uri);
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
  return response.arrayBuffer();
}

/** Metro serves assets whole, so each file is fetched once and sliced in memory. */
function loadFile(fileName: string): Promise<ArrayBuffer> {
  const file =
    filesByName.get(fileName) ??
    fetchAsset(fileName).catch((cause: unknown) => {
      filesByName.delete(fileName);
      throw new BundleDataError(`Cannot fetch bundle file ${fileName}.`, { cause });
    });
  filesByName.set(fileName, file);
  return file;
}

export const browserBundleReader: BundleReader = {
  manifest: assetTable.manifest,
  readRange: async (fileName, offset, length) =>
    new Uint8Array((await loadFile(fileName)).slice(offset, offset + length)),
};
