import type { BundleReader } from '@/types/bundle';

import { LruCache } from '../bundle/LruCache';
import { openBlockFile, type BlockFile } from '../bundle/openBlockFile';
import type { TimeSlicer } from '../scheduling/createTimeSlicer';
import { decodeCell, type Cell } from './cellFormat';
import { getCellKey, locateCell, type CellAddress } from './cellGrid';

/** Holds the cells of the largest request, 40 km from central London, with room to spare. */
const MAX_CACHED_BYTES = 16 * 1024 * 1024;
/** Approximate memory of a cache entry's objects, so that empty cells count too. */
const CACHE_ENTRY_OVERHEAD_BYTES = 2048;
const MAX_OPEN_FILE_COUNT = 32;

interface CellStore {
  /** Resolves to the cells at `addresses` that have paths, in the same order. */
  loadCells(addresses: CellAddress[], slicer: TimeSlicer): Promise<Cell[]>;
}

interface CacheEntry {
  cell: Cell | null;
  byteCount: number;
}

/** Cells whose blocks are consecutive in one file. */
interface BlockRun {
  fileName: string;
  firstIndex: number;
  addresses: CellAddress[];
}

function groupIntoRuns(addresses: CellAddress[]): BlockRun[] {
  const runs: BlockRun[] = [];
  for (const address of addresses) {
    const { fileName, blockIndex } = locateCell(address);
    const run: BlockRun | undefined = runs[runs.length - 1];
    if (run?.fileName === fileName && run.firstIndex + run.addresses.length === blockIndex) {
      run.addresses.push(address);
    } else {
      runs.push({ fileName, firstIndex: blockIndex, addresses: [address] });
    }
  }
  return runs;
}

export function createCellStore(bundle: BundleReader): CellStore {
  const fileNames = new Set(bundle.manifest.fileNames);
  const fileCache = new LruCache<string, BlockFile>(MAX_OPEN_FILE_COUNT);
  const cellCache = new LruCache<number, CacheEntry>(MAX_CACHED_BYTES, (entry) => entry.byteCount);

  async function readRun({ fileName, firstIndex, addresses }: BlockRun): Promise<CacheEntry[]> {
    const file = fileCache.get(fileName) ?? (await openBlockFile(bundle, fileName));
    fileCache.set(fileName, file);
    const blocks = await file.readBlocks(firstIndex, addresses.length);
    return blocks.map((block, index) => ({
      cell: block.length > 0 ? decodeCell(addresses[index], block) : null,
      byteCount: block.length + CACHE_ENTRY_OVERHEAD_BYTES,
    }));
  }

  return {
    async loadCells(addresses, slicer) {
      const entries = new Map(addresses.map((address) => [address, cellCache.get(getCellKey(address))]));
      const runs = groupIntoRuns(addresses.filter((address) => !entries.get(address)));
      for (const run of runs.filter(({ fileName }) => fileNames.has(fileName))) {
        (await readRun(run)).forEach((entry, index) => {
          entries.set(run.addresses[index], entry);
          cellCache.set(getCellKey(run.addresses[index]), entry);
        });
        if (slicer.isExpired()) await slicer.yieldMacrotask();
      }
      return addresses.flatMap((address) => entries.get(address)?.cell ?? []);
    },
  };
}
