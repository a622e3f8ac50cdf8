import type { LatLon } from '@/types/geo';

import type { Network } from './network';

/** Metres east and north of the graph's origin. */
export interface Point {
  x: number;
  y: number;
}

export function projectPosition({ projection }: Pick<Network, 'projection'>, position: LatLon): Point {
  return { x: projection.toX(position.lon), y: projection.toY(position.lat) };
}

export function getNodePoint({ graph }: Network, node: number): Point {
  return { x: graph.nodeX[node], y: graph.nodeY[node] };
}

export function getNodePosition({ graph, projection }: Network, node: number): LatLon {
  return projection.toLatLon(graph.nodeX[node], graph.nodeY[node]);
}

export function getPointDistanceM(from: Point, to: Point): number {
  const east = to.x - from.x;
  const north = to.y - from.y;
  return Math.sqrt(east * east + north * north);
}

export function getNodeDistanceM({ graph }: Network, node: number, point: Point): number {
  const east = graph.nodeX[node] - point.x;
  const north = graph.nodeY[node] - point.y;
  return Math.sqrt(east * east + north * north);
}

/** The first `count` of `items` whose nodes are at least `spacingM` from those of the items taken before. */
export function takeSpacedItems<Item>(
  network: Network,
  items: Item[],
  getNode: (item: Item) => number,
  { count, spacingM }: { count: number; spacingM: number },
): Item[] {
  const takenItems: Item[] = [];
  for (const item of items) {
    if (takenItems.length === count) break;
    const point = getNodePoint(network, getNode(item));
    if (takenItems.every((other) => getNodeDistanceM(network, getNode(other), point) >= spacingM))
      takenItems.push(item);
  }
  return takenItems;
}
