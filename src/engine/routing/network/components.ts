import FlatQueue from 'flatqueue';

import type { LatLon } from '@/types/geo';

import { extendRoadLinkM, MAX_MAIN_ROAD_LINK_M } from './mainRoads';
import { NO_ARC, type Network } from './network';
import { getNodeDistanceM, projectPosition } from './points';

/** `connected` leaves the area round the start, `isolated` does not, and `fragment` is too short to walk. */
export type ComponentClass = 'connected' | 'isolated' | 'fragment';

const MAX_FRAGMENT_LENGTH_M = 1000;
const CONNECTED_LENGTH_M = 50_000;
const CONNECTED_DISTANCE_M = 4000;
const CONNECTED_SHARE_OF_RADIUS = 0.9;

/**
 * Classifies the connected component of a node, exploring no more of it than the answer needs.
 * A stretch of main road that is too long to walk connects nothing.
 */
export function createComponentClassifier(
  network: Network,
  start: LatLon,
  graphRadiusM: number,
): (node: number) => ComponentClass {
  const { graph, firstArc, nextArc, arcTarget } = network;
  const startPoint = projectPosition(network, start);
  const connectedDistanceM = Math.min(CONNECTED_DISTANCE_M, graphRadiusM * CONNECTED_SHARE_OF_RADIUS);
  const classByNode = new Map<number, ComponentClass>();

  /** Adds each node that it reaches to `linkMByNode`, with the stretch of main road that leads to it. */
  function exploreComponent(seedNode: number, linkMByNode: Map<number, number>): ComponentClass {
    const queue = new FlatQueue<number>();
    let lengthM = 0;
    for (let node: number | undefined = seedNode; node !== undefined; node = queue.pop()) {
      const isDistant = getNodeDistanceM(network, node, startPoint) >= connectedDistanceM;
      const isLargeEnough = lengthM > (isDistant ? MAX_FRAGMENT_LENGTH_M : CONNECTED_LENGTH_M);
      if (isLargeEnough || classByNode.get(node) === 'connected') return 'connected';
      for (let arc = firstArc[node]; arc !== NO_ARC; arc = nextArc[arc]) {
        const linkM = extendRoadLinkM(graph, linkMByNode.get(node) ?? 0, arc >> 1);
        if (linkM === 0) lengthM += graph.edgeLengthM[arc >> 1] / 2;
        if (linkM > MAX_MAIN_ROAD_LINK_M || linkMByNode.has(arcTarget[arc])) continue;
        linkMByNode.set(arcTarget[arc], linkM);
        queue.push(arcTarget[arc], linkM);
      }
    }
    return lengthM > MAX_FRAGMENT_LENGTH_M ? 'isolated' : 'fragment';
  }

  return (seedNode) => {
    const linkMByNode = new Map([[seedNode, 0]]);
    const componentClass = classByNode.get(seedNode) ?? exploreComponent(seedNode, linkMByNode);
    // A node part-way along a main road can reach further than the seed does, so it needs its own result.
    linkMByNode.forEach((linkM, node) => {
      if (linkM === 0) classByNode.set(node, componentClass);
    });
    return componentClass;
  };
}
