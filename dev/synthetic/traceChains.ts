import { greatest } from 'd3-array';
import FlatQueue from 'flatqueue';

import { getOppositeJunction, type Junction, type MeshEdge } from './createJunctionMesh';

/** Cosine of the sharpest turn that a chain takes at a junction. */
const MIN_TURN_COSINE = 0.3;

/** Dijkstra's algorithm. */
export function findCheapestEdges(
  start: Junction,
  end: Junction,
  getCost: (edge: MeshEdge) => number,
): MeshEdge[] {
  const routes = new Map([[start, { cost: 0, edges: [] as MeshEdge[] }]]);
  const queue = new FlatQueue<Junction>();
  for (let junction: Junction | undefined = start; junction; junction = queue.pop()) {
    const route = routes.get(junction)!;
    if (junction === end) return route.edges;
    for (const edge of junction.edges) {
      const neighbor = getOppositeJunction(edge, junction);
      const cost = route.cost + getCost(edge);
      if (cost >= (routes.get(neighbor)?.cost ?? Infinity)) continue;
      routes.set(neighbor, { cost, edges: [...route.edges, edge] });
      queue.push(neighbor, cost);
    }
  }
  throw new Error(`No mesh route from (${start.x}, ${start.y}) to (${end.x}, ${end.y}).`);
}

function findStraightestEdge(
  previous: Junction,
  current: Junction,
  edges: Set<MeshEdge>,
): MeshEdge | undefined {
  const heading = Math.atan2(current.y - previous.y, current.x - previous.x);
  const getTurnCosine = (edge: MeshEdge): number => {
    const next = getOppositeJunction(edge, current);
    return Math.cos(Math.atan2(next.y - current.y, next.x - current.x) - heading);
  };
  const candidates = current.edges.filter(
    (edge) => edges.has(edge) && getTurnCosine(edge) >= MIN_TURN_COSINE,
  );
  return greatest(candidates, getTurnCosine);
}

function extendChain(chain: Junction[], remainingEdges: Set<MeshEdge>): Junction[] {
  const [previous, current] = chain.slice(-2);
  const edge = findStraightestEdge(previous, current, remainingEdges);
  if (!edge) return chain;
  remainingEdges.delete(edge);
  return extendChain([...chain, getOppositeJunction(edge, current)], remainingEdges);
}

/** Partitions `edges` into chains that continue as straight as possible through each junction. */
export function traceChains(edges: MeshEdge[]): Junction[][] {
  const remainingEdges = new Set(edges);
  const chains: Junction[][] = [];
  for (const edge of remainingEdges) {
    remainingEdges.delete(edge);
    const forwardChain = extendChain([edge.from, edge.to], remainingEdges);
    chains.push(extendChain(forwardChain.reverse(), remainingEdges));
  }
  return chains;
}
