import { EdgeFlag, EdgeKind } from '@/engine/graph/edgeCodes';

import type { EdgeList } from '../network/EdgeList';
import { indexSegments } from '../network/indexSegments';
import { getCoverFlags } from '../network/markSurroundings';
import { MAX_SEGMENT_LENGTH_M } from '../network/WayCollector';
import { EdgeTrait, getKind } from '../rules/edgeAttributes';
import { MAX_JUNCTION_LENGTH_M } from '../rules/trafficTags';
import type { AreaMask } from '../spatial/AreaMask';

/** Between the centre lines of the two carriageways. */
const MAX_CARRIAGEWAY_SEPARATION_M = 30;

/**
 * Matches A roads with no pavement that are tagged as high-speed, or that are one half of a rural
 * dual carriageway. The latter are found by their geometry, since some sources have no `oneway` tags.
 */
export function createHighSpeedRoadPredicate(
  edges: EdgeList,
  builtUpMask: AreaMask,
): (edge: number) => boolean {
  const { vertices } = edges;
  const isARoad = (edge: number): boolean => getKind(edges.getAttributes(edge)) === EdgeKind.ARoad;
  const grid = indexSegments(edges, isARoad);
  const builtUpLayers = [{ mask: builtUpMask, flags: EdgeFlag.BuiltUp }];
  const searchRadiusM = MAX_CARRIAGEWAY_SEPARATION_M + MAX_SEGMENT_LENGTH_M / 2;

  function isBesideOtherARoad(edge: number, sequenceIndex: number): boolean {
    const vertex = edges.getVertex(sequenceIndex);
    let separationM = Infinity;
    grid.forEachCandidate(
      vertices.getLatUnits(vertex),
      vertices.getLonUnits(vertex),
      searchRadiusM,
      (index) => {
        const isOwnSegment = index >= edges.getFirstIndex(edge) && index < edges.getLastIndex(edge);
        if (!isOwnSegment) separationM = Math.min(separationM, edges.getDistanceToSegmentM(vertex, index));
      },
    );
    return separationM <= MAX_CARRIAGEWAY_SEPARATION_M;
  }

  function getParallelLengthM(edge: number): number {
    let lengthM = 0;
    let wasBeside = false;
    for (let index = edges.getFirstIndex(edge); index <= edges.getLastIndex(edge); index++) {
      const isBeside = isBesideOtherARoad(edge, index);
      if (wasBeside && isBeside) lengthM += edges.getSegmentLengthM(index - 1);
      wasBeside = isBeside;
    }
    return lengthM;
  }

  return (edge) => {
    if (edges.hasAnyBit(edge, EdgeTrait.HighSpeed)) return true;
    if (!isARoad(edge) || edges.hasAnyBit(edge, EdgeFlag.BuiltUp)) return false;
    const isRural = getCoverFlags(edges, edge, builtUpLayers) === 0;
    return isRural && getParallelLengthM(edge) > MAX_JUNCTION_LENGTH_M;
  };
}
