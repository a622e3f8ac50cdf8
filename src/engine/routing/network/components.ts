import type { LatLon } from '@/types/geo';

import { NO_ARC, type Network } from './network';
import { getNodeDistanceM, projectPosition } from './points';

/** `connected` leaves the area round the start, `isolated` does not, and `fragment` is too short to walk. */
export type ComponentClass = 'connected' | 'isolated' | 'fragment';

const MAX_FRAGMENT_LENGTH_M = 1000;
const CONNECTED_LENGTH_M = 50_000;
const CONNECTED_DISTANCE_M = 4000;
const CONNECTED_SHARE_OF_RADIUS = 0.9;

/** Classifies the connected component of a node, exploring no more of it than the answer needs. */
export function createComponentClassifier(
  network: Network,
  start: LatLon,
  graphRadiusM: number,
): (node: number) => ComponentClass {
  const { graph, firstArc, nextArc, arcTarget } = network;
  const startPoint = projectPosition(network, start);
  const connectedDistanceM = Math.min(CONNECTED_DISTANCE_M, graphRadiusM * CONNECTED_SHARE_OF_RADIUS);
  const classByNode = new Map<number, ComponentClass>();

  function exploreComponent(visitedNodes: Set<number>): ComponentClass {
    const stack = [...visitedNodes];
    let lengthM = 0;
    for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
      const isDistant = getNodeDistanceM(network, node, startPoint) >= connectedDistanceM;
      const isLargeEnough = lengthM > (isDistant ? MAX_FRAGMENT_LENGTH_M : CONNECTED_LENGTH_M);
      // Only a connected component is left partly explored, so a classified node belongs to one.
      if (isLargeEnough || classByNode.has(node)) return 'connected';
      for (let arc = firstArc[node]; arc !== NO_ARC; arc = nextArc[arc]) {
        lengthM += graph.edgeLengthM[arc >> 1] / 2;
        if (visitedNodes.has(arcTarget[arc])) continue;
        visitedNodes.add(arcTarget[arc]);
        stack.push(arcTarget[arc]);
      }
    }
    return lengthM > MAX_FRAGMENT_LENGTH_M ? 'isolated' : 'fragment';
  }

  return (node) => {
    const visitedNodes = new Set([node]);
    const componentClass = classByNode.get(node) ?? exploreComponent(visitedNodes);
    visitedNodes.forEach((visitedNode) => classByNode.set(visitedNode, componentClass));
    return componentClass;
  };
}
