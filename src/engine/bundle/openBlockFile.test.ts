import * as fc from 'fast-check';

import { encodeBlockFile } from '../../../scripts/data/encodeBlockFile';
import { createMemoryBundle } from '../../../test/support/paths/createMemoryBundle';
import { BundleDataError } from './BundleDataError';
import { openBlockFile } from './openBlockFile';

const FILE_NAME = 'blocks.bin';
const BLOCK = Uint8Array.of(1, 2, 3, 4, 5);

function createBundle(file = encodeBlockFile([BLOCK], 'none')) {
  return createMemoryBundle(new Map([[FILE_NAME, file]]));
}

it('returns the blocks that were written, whether empty, compressible or not', async () => {
  const block = fc.oneof(fc.uint8Array(), fc.uint8Array({ max: 1, minLength: 100 }));
  const property = fc.asyncProperty(fc.array(block, { minLength: 1 }), async (blocks) => {
    const file = await openBlockFile(createBundle(encodeBlockFile(blocks, 'deflate')), FILE_NAME);
    expect(await file.readBlocks(0, file.blockCount)).toEqual(blocks);
  });
  await fc.assert(property, { seed: 1 });
});

it('accepts a reader that returns unaligned views', async () => {
  const unalignedFile = Uint8Array.of(0, ...encodeBlockFile([BLOCK], 'none')).subarray(1);
  const file = await openBlockFile(createBundle(unalignedFile), FILE_NAME);
  expect(await file.readBlock(0)).toEqual(BLOCK);
});

it('rejects a block index past the end', async () => {
  const file = await openBlockFile(createBundle(), FILE_NAME);
  await expect(file.readBlock(1)).rejects.toThrow(BundleDataError);
});

it('rejects a missing file', async () => {
  await expect(openBlockFile(createBundle(), 'missing.bin')).rejects.toThrow(BundleDataError);
});

it('rejects a bundle of another format version', async () => {
  const bundle = createBundle();
  bundle.manifest.formatVersion++;
  await expect(openBlockFile(bundle, FILE_NAME)).rejects.toThrow(/formatVersion/);
});
