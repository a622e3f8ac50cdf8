import type { Network } from '../network/network';

/** Points count as close when they share a grid cell of this size, relative to the length of the path. */
const CELL_SIZE_SHARE = 1 / 80;
/** Cell coordinates wrap at this power of two, which is wider than any path. */
const GRID_SIZE = 128;
/** A path that re-enters a cell within this many samples has only turned a corner. */
const MIN_SAMPLE_GAP = 4;

/** Where a path comes back close to where it has been. Walkers notice both as padding. */
interface Revisits {
  /** The longest stretch between two close points, measured the shorter way round. */
  longestSideLoopM: number;
  /** Length that runs on or beside an earlier part. */
  parallelM: number;
}

export function measureRevisits(
  { graph, arcTarget }: Network,
  arcs: number[],
  pathLengthM: number,
): Revisits {
  const { nodeX, nodeY, edgeLengthM } = graph;
  const cellSizeM = pathLengthM * CELL_SIZE_SHARE;
  const firstVisitMByCell = new Map<number, number>();
  let longestSideLoopM = 0;
  let parallelM = 0;
  let arcEndM = 0;
  let sampleM = cellSizeM / 2;
  for (let index = 0; index < arcs.length; index++) {
    const arcLengthM = edgeLengthM[arcs[index] >> 1];
    for (arcEndM += arcLengthM; sampleM < arcEndM; sampleM += cellSizeM) {
      const from = arcTarget[arcs[index] ^ 1];
      const to = arcTarget[arcs[index]];
      const remainingShare = (arcEndM - sampleM) / arcLengthM;
      const column = Math.floor((nodeX[to] + (nodeX[from] - nodeX[to]) * remainingShare) / cellSizeM);
      const row = Math.floor((nodeY[to] + (nodeY[from] - nodeY[to]) * remainingShare) / cellSizeM);
      const cell = (row & (GRID_SIZE - 1)) * GRID_SIZE + (column & (GRID_SIZE - 1));
      const firstVisitM = firstVisitMByCell.get(cell);
      if (firstVisitM === undefined) firstVisitMByCell.set(cell, sampleM);
      const stretchM = sampleM - (firstVisitM ?? sampleM);
      if (stretchM < cellSizeM * MIN_SAMPLE_GAP) continue;
      parallelM += cellSizeM;
      longestSideLoopM = Math.max(longestSideLoopM, Math.min(stretchM, pathLengthM - stretchM));
    }
  }
  return { longestSideLoopM, parallelM };
}
