import type { Network } from '../network/network';

/** Points count as close when they share a cell of this size, relative to the length of the path. */
const CELL_SIZE_SHARE = 1 / 60;
/** Cell coordinates wrap at this power of two, which is wider than any path. */
const GRID_SIZE = 64;

/**
 * Length of the longest stretch after which a path comes back close to where it has been: a side loop,
 * or an excursion out and back on parallel paths. Walkers notice these as padding.
 */
export function measureLongestSideLoopM(
  { graph, arcTarget }: Network,
  arcs: number[],
  pathLengthM: number,
): number {
  const { nodeX, nodeY, edgeLengthM } = graph;
  const cellSizeM = pathLengthM * CELL_SIZE_SHARE;
  const firstVisitMByCell = new Map<number, number>();
  let alongM = 0;
  let previousCell = -1;
  let longestM = 0;
  for (let index = 0; index < arcs.length; index++) {
    const node = arcTarget[arcs[index]];
    const row = Math.floor(nodeY[node] / cellSizeM) & (GRID_SIZE - 1);
    const cell = row * GRID_SIZE + (Math.floor(nodeX[node] / cellSizeM) & (GRID_SIZE - 1));
    alongM += edgeLengthM[arcs[index] >> 1];
    if (cell === previousCell) continue;
    previousCell = cell;

    const firstVisitM = firstVisitMByCell.get(cell);
    if (firstVisitM === undefined) {
      firstVisitMByCell.set(cell, alongM);
    } else {
      const stretchM = alongM - firstVisitM;
      longestM = Math.max(longestM, Math.min(stretchM, pathLengthM - stretchM));
    }
  }
  return longestM;
}
