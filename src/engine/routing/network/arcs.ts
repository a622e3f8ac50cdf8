import type { PathGraph } from '@/types/graph';

export function reverseArcs(arcs: number[]): number[] {
  return arcs.map((arc) => arc ^ 1).reverse();
}

export function sumLengthM({ edgeLengthM }: PathGraph, arcs: number[]): number {
  return arcs.reduce((lengthM, arc) => lengthM + edgeLengthM[arc >> 1], 0);
}

export function sumMatchingLengthM(
  graph: PathGraph,
  arcs: number[],
  isMatch: (edge: number) => boolean,
): number {
  return sumLengthM(
    graph,
    arcs.filter((arc) => isMatch(arc >> 1)),
  );
}
