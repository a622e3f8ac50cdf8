import type { PathGraph } from '@/types/graph';

const CELLS_PER_ROW = 4096;

export interface RankedNode {
  node: number;
  penalty: number;
}

/** Thins `nodes` to the one with the least finite penalty in each square of a grid. */
export function findBestPerCell(
  { nodeX, nodeY }: PathGraph,
  nodes: number[],
  cellSizeM: number,
  getPenalty: (node: number) => number,
): RankedNode[] {
  const bestByCell = new Map<number, RankedNode>();
  nodes.forEach((node) => {
    const penalty = getPenalty(node);
    if (penalty === Infinity) return;
    const cell = Math.floor(nodeY[node] / cellSizeM) * CELLS_PER_ROW + Math.floor(nodeX[node] / cellSizeM);
    const best = bestByCell.get(cell);
    if (!best || penalty < best.penalty) bestByCell.set(cell, { node, penalty });
  });
  return [...bestByCell.values()];
}
