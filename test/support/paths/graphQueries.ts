import type { PathGraph } from '@/types/graph';

import type { Point } from './testMap';

export function listEdges(graph: PathGraph): number[] {
  return [...graph.edgeFrom.keys()];
}

export function getTotalLengthM(
  graph: PathGraph,
  isIncluded: (edge: number) => boolean = () => true,
): number {
  return listEdges(graph)
    .filter(isIncluded)
    .reduce((sum, edge) => sum + graph.edgeLengthM[edge], 0);
}

export function getFlaggedLengthM(graph: PathGraph, flag: number): number {
  return getTotalLengthM(graph, (edge) => (graph.edgeFlags[edge] & flag) !== 0);
}

/** The climb of walking `edges` there and back. */
export function getReturnClimbM(graph: PathGraph, edges = listEdges(graph)): number {
  return edges.reduce((sum, edge) => sum + graph.edgeAscentM[edge] + graph.edgeDescentM[edge], 0);
}

function findNearestNode(graph: PathGraph, [x, y]: Point): { node: number; distanceM: number } {
  const distancesM = Array.from(graph.nodeX, (nodeX, node) => Math.hypot(nodeX - x, graph.nodeY[node] - y));
  const distanceM = Math.min(...distancesM);
  return { node: distancesM.indexOf(distanceM), distanceM };
}

/** The edges of the cheapest path (Bellman-Ford), or null if there is none or a point is off the network. */
export function findPath(
  graph: PathGraph,
  from: Point,
  to: Point,
  { maxOffsetM = 5, getCost = (edge: number) => graph.edgeLengthM[edge] } = {},
): number[] | null {
  const [source, target] = [from, to].map((point) => findNearestNode(graph, point));
  if (Math.max(source.distanceM, target.distanceM) > maxOffsetM) return null;
  const paths = new Map([[source.node, { cost: 0, edges: [] as number[] }]]);
  function relaxEdge(edge: number, start: number, end: number): boolean {
    const path = paths.get(start);
    if (!path || path.cost + getCost(edge) >= (paths.get(end)?.cost ?? Infinity)) return false;
    paths.set(end, { cost: path.cost + getCost(edge), edges: [...path.edges, edge] });
    return true;
  }

  const { edgeFrom, edgeTo } = graph;
  let improvedEdges: number[];
  do {
    improvedEdges = listEdges(graph).filter(
      (edge) =>
        relaxEdge(edge, edgeFrom[edge], edgeTo[edge]) || relaxEdge(edge, edgeTo[edge], edgeFrom[edge]),
    );
  } while (improvedEdges.length > 0);
  return paths.get(target.node)?.edges ?? null;
}
