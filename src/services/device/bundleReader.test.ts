import { Asset } from 'expo-asset';
import { File, FileMode, Paths } from 'expo-file-system';

import { BundleDataError } from '@/engine/bundle/BundleDataError';

import { createDeviceBundleReader } from './bundleReader';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

const ASSET_MODULE_ID = 42;
const cacheFile = new File(Paths.cache, 'ExponentAsset-hash.bin');
const downloadAsync = jest.fn();
let reader;

beforeEach(() => {
  downloadAsync.mockReset().mockImplementation(async () => {
    cacheFile.write(Uint8Array.of(10, 11, 12, 13, 14));
    return { localUri: cacheFile.uri };
  });
  jest.mocked(Asset.fromModule).mockReset().mockReturnValue({ downloadAsync });
  reader = createDeviceBundleReader({ manifest: {}, assets: { 'paths.bin': () => ASSET_MODULE_ID } });
});

test('no asset is loaded before it is read', () => {
  expect(Asset.fromModule).not.toHaveBeenCalled();
});

test('a read returns the requested range', async () => {
  expect(await reader.readRange('paths.bin', 1, 3)).toEqual(Uint8Array.of(11, 12, 13));
});

test('a range past the end of the file is shortened', async () => {
  expect(await reader.readRange('paths.bin', 3, 100)).toEqual(Uint8Array.of(13, 14));
});

test('a file is opened read-only, as the iOS app bundle requires', async () => {
  const open = jest.spyOn(File.prototype, 'open');

  await reader.readRange('paths.bin', 0, 1);

  expect(open).toHaveBeenCalledWith(FileMode.ReadOnly);
});

test('concurrent reads load their asset once', async () => {
  await Promise.all([reader.readRange('paths.bin', 0, 1), reader.readRange('paths.bin', 1, 1)]);

  expect(jest.mocked(Asset.fromModule).mock.calls).toEqual([[ASSET_MODULE_ID]]);
});

test('an asset is loaded again after the system empties the cache', async () => {
  await reader.readRange('paths.bin', 0, 1);
  cacheFile.delete();

  expect(await reader.readRange('paths.bin', 0, 1)).toEqual(Uint8Array.of(10));
});

test('a failed load is tried again on the next read', async () => {
  downloadAsync.mockRejectedValueOnce(new Error('No space left on device'));
  await expect(reader.readRange('paths.bin', 0, 1)).rejects.toThrow();

  expect(await reader.readRange('paths.bin', 0, 1)).toEqual(Uint8Array.of(10));
});

test('an unknown file name is a BundleDataError', async () => {
  await expect(reader.readRange('missing.bin', 0, 1)).rejects.toThrow(BundleDataError);
});
