import { EdgeKind } from '@/engine/graph/edgeCodes';

import { extendRoadLinkM } from '../network/mainRoads';
import type { Point } from '../network/points';
import type { SearchContext } from '../searchContext';

export interface PathMeasures {
  lengthM: number;
  verticalM: number;
  cost: number;
  shoelaceSum: number;
  /** Metres on a second or later pass. */
  repeatedM: number;
  /** Times that the path meets itself again, other than by returning to its start. */
  crossingCount: number;
  mainRoadM: number;
  longestMainRoadLinkM: number;
  /** Union of the NodeFeature bits of its nodes. */
  featureBits: number;
  centroid: Point;
}

export type MeasurePath = (arcs: number[]) => PathMeasures;

/** The returned function reuses its visit marks between calls. */
export function createPathMeasurer(context: SearchContext): MeasurePath {
  const edgeMarks = new Int32Array(context.network.graph.edgeCount);
  const nodeMarks = new Int32Array(context.network.graph.nodeCount);
  let callCount = 0;
  return (arcs) => measurePath(context, arcs, edgeMarks, nodeMarks, ++callCount);
}

/** One pass gathers every measure, because this runs for each of several hundred traced paths. */
function measurePath(
  { network, edgeCosts, nodeFeatures, startNode }: SearchContext,
  arcs: number[],
  edgeMarks: Int32Array,
  nodeMarks: Int32Array,
  mark: number,
): PathMeasures {
  const { arcTarget } = network;
  const { nodeX, nodeY, edgeLengthM, edgeAscentM, edgeDescentM, edgeKind } = network.graph;
  const { ARoad, BRoad } = EdgeKind;
  let lengthM = 0;
  let verticalM = 0;
  let cost = 0;
  let shoelaceSum = 0;
  let repeatedM = 0;
  let crossingCount = 0;
  let mainRoadM = 0;
  let mainRoadLinkM = 0;
  let longestMainRoadLinkM = 0;
  let featureBits = nodeFeatures[startNode];
  let momentX = 0;
  let momentY = 0;
  let previousX = nodeX[startNode];
  let previousY = nodeY[startNode];

  for (let index = 0; index < arcs.length; index++) {
    const edge = arcs[index] >> 1;
    const node = arcTarget[arcs[index]];
    const arcLengthM = edgeLengthM[edge];
    const x = nodeX[node];
    const y = nodeY[node];
    lengthM += arcLengthM;
    verticalM += edgeAscentM[edge] + edgeDescentM[edge];
    cost += edgeCosts[edge];
    featureBits |= nodeFeatures[node];
    shoelaceSum += previousX * y - x * previousY;
    momentX += x * arcLengthM;
    momentY += y * arcLengthM;
    previousX = x;
    previousY = y;

    if (edgeMarks[edge] === mark) repeatedM += arcLengthM;
    else if (nodeMarks[node] === mark) crossingCount++;
    edgeMarks[edge] = mark;
    nodeMarks[node] = mark;

    const kind = edgeKind[edge];
    if (kind === ARoad || kind === BRoad) {
      mainRoadM += arcLengthM;
      mainRoadLinkM = extendRoadLinkM(network.graph, mainRoadLinkM, edge);
      longestMainRoadLinkM = Math.max(longestMainRoadLinkM, mainRoadLinkM);
    } else {
      mainRoadLinkM = 0;
    }
  }

  const centroid = { x: momentX / lengthM, y: momentY / lengthM };
  return {
    lengthM,
    verticalM,
    cost,
    shoelaceSum,
    repeatedM,
    crossingCount,
    mainRoadM,
    longestMainRoadLinkM,
    featureBits,
    centroid,
  };
}
