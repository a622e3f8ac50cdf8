import { getCellAddress } from '@/engine/graph/cellGrid';
import { crossesAnySegment, type PlanePoint } from '@/engine/graph/crossesAnySegment';
import type { FeatureKind } from '@/types/graph';

import { EdgeTrait } from '../rules/edgeAttributes';
import type { Terrain } from '../sources/readTerrain';
import { PointGrid } from '../spatial/PointGrid';
import { toDegrees } from '../spatial/units';
import { countDegrees } from './Adjacency';
import type { EdgeList } from './EdgeList';
import type { FeaturePoint } from './FeatureCollector';
import { VertexMark, type VertexList } from './VertexList';
import type { WaterwayIndex } from './WaterwayIndex';

export interface AttachedFeature {
  point: FeaturePoint;
  vertex: number;
}

interface AttachmentRule {
  maxOffsetM: number;
  /** An existing node wins if it is at most this much further away, which saves splitting an edge. */
  splitPenaltyM: number;
}

const DESTINATION_RULE: AttachmentRule = { maxOffsetM: 200, splitPenaltyM: 10 };
const SCENERY_RULE: AttachmentRule = { maxOffsetM: 120, splitPenaltyM: 120 };

/** A path further below or above a summit does not reach it, and the ground between may be a scramble. */
const MAX_SUMMIT_HEIGHT_DIFFERENCE_M = 20;

const RULE_BY_KIND: Record<FeatureKind, AttachmentRule> = {
  pub: DESTINATION_RULE,
  cafe: DESTINATION_RULE,
  car_park: DESTINATION_RULE,
  toilets: DESTINATION_RULE,
  station: DESTINATION_RULE,
  summit: DESTINATION_RULE,
  viewpoint: DESTINATION_RULE,
  settlement: { maxOffsetM: 300, splitPenaltyM: 120 },
  water: SCENERY_RULE,
  wood: SCENERY_RULE,
  park: SCENERY_RULE,
  landmark: SCENERY_RULE,
};

/** Omits bridges and tunnels, since a feature cannot be reached from the middle of one. */
function indexGroundVertices(edges: EdgeList): PointGrid {
  const { vertices } = edges;
  const grid = new PointGrid(vertices.count);
  const isIndexed = new Uint8Array(vertices.count);
  for (let edge = 0; edge < edges.count; edge++) {
    if (edges.hasAnyBit(edge, EdgeTrait.Structure)) continue;
    for (let index = edges.getFirstIndex(edge); index <= edges.getLastIndex(edge); index++) {
      const vertex = edges.getVertex(index);
      if (!isIndexed[vertex]) grid.add(vertex, vertices.getLatUnits(vertex), vertices.getLonUnits(vertex));
      isIndexed[vertex] = 1;
    }
  }
  return grid;
}

function isAcrossWater(
  point: FeaturePoint,
  vertex: number,
  vertices: VertexList,
  waterways: WaterwayIndex,
): boolean {
  const from: PlanePoint = [point.latUnits, point.lonUnits];
  const to: PlanePoint = [vertices.getLatUnits(vertex), vertices.getLonUnits(vertex)];
  return [from, to].some((end) => crossesAnySegment(from, to, waterways.getSegments(getCellAddress(...end))));
}

function isOffSummitHeight(
  point: FeaturePoint,
  vertex: number,
  vertices: VertexList,
  terrain: Terrain,
): boolean {
  if (point.kind !== 'summit') return false;
  const { lat, lon } = vertices.getPosition(vertex);
  const summitElevationM = terrain.getElevationM(toDegrees(point.latUnits), toDegrees(point.lonUnits));
  return Math.abs(summitElevationM - terrain.getElevationM(lat, lon)) > MAX_SUMMIT_HEIGHT_DIFFERENCE_M;
}

/** Pins the nearest vertex on each feature's own bank. Features with no path nearby are dropped. */
export function attachFeatures(
  edges: EdgeList,
  points: FeaturePoint[],
  waterways: WaterwayIndex,
  terrain: Terrain,
): AttachedFeature[] {
  const { vertices } = edges;
  const grid = indexGroundVertices(edges);
  const degrees = countDegrees(edges);

  /** Returns -1 if no vertex qualifies. */
  function findNearestVertex(point: FeaturePoint, isEligible: (vertex: number) => boolean): number {
    const { maxOffsetM, splitPenaltyM } = RULE_BY_KIND[point.kind];
    const nearest = { vertex: -1, costM: Infinity };
    grid.forEachCandidate(point.latUnits, point.lonUnits, maxOffsetM, (vertex) => {
      const offsetM = vertices.getDistanceToPointM(vertex, point.latUnits, point.lonUnits);
      if (offsetM > maxOffsetM || offsetM >= nearest.costM) return;
      const isNode = degrees[vertex] > 0 || vertices.hasMark(vertex, VertexMark.Pinned);
      const costM = isNode ? offsetM : offsetM + splitPenaltyM;
      if (costM >= nearest.costM || !isEligible(vertex)) return;
      nearest.vertex = vertex;
      nearest.costM = costM;
    });
    return nearest.vertex;
  }

  return points.flatMap((point) => {
    const isReachable = (vertex: number): boolean =>
      !isAcrossWater(point, vertex, vertices, waterways) &&
      !isOffSummitHeight(point, vertex, vertices, terrain);
    // This test is slow and rarely fails, so it is first applied to the nearest vertex alone.
    let vertex = findNearestVertex(point, () => true);
    if (vertex >= 0 && !isReachable(vertex)) vertex = findNearestVertex(point, isReachable);
    if (vertex < 0) return [];
    vertices.addMark(vertex, VertexMark.Pinned);
    return { point, vertex };
  });
}
