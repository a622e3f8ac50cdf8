import { CELLS_PER_FILE_SIDE, locateCell } from '@/engine/graph/cellGrid';

import { encodeBlockFile } from '../encodeBlockFile';
import type { Network } from '../network/compileNetwork';
import { encodeCell } from './encodeCell';
import { partitionNetwork } from './partitionNetwork';

/** The contents of each path file, by name. Cells are stored raw: on Hermes, inflating takes five times as long as loading. */
export function encodePathFiles(
  network: Network,
  onProgress?: (fraction: number) => void,
): Map<string, Uint8Array> {
  const { cells, nodeIndexByVertex } = partitionNetwork(network);
  const blocksByFile = new Map<string, Uint8Array[]>();
  cells.forEach((cell, index) => {
    const { fileName, blockIndex } = locateCell(cell);
    const blocks =
      blocksByFile.get(fileName) ?? new Array<Uint8Array>(CELLS_PER_FILE_SIDE ** 2).fill(new Uint8Array(0));
    blocks[blockIndex] = encodeCell(cell, network, nodeIndexByVertex);
    blocksByFile.set(fileName, blocks);
    onProgress?.((index + 1) / cells.length);
  });
  return new Map([...blocksByFile].map(([fileName, blocks]) => [fileName, encodeBlockFile(blocks, 'none')]));
}
