import { EdgeAccess, EdgeFlag, EdgeKind } from '@/engine/graph/edgeCodes';

import {
  EdgeTrait,
  getAccess,
  getKind,
  isMainRoad,
  isPublicRoad,
  replaceClass,
} from '../rules/edgeAttributes';
import type { EdgeList } from './EdgeList';
import { indexSegments } from './indexSegments';
import { MAX_SEGMENT_LENGTH_M } from './WayCollector';

/** The furthest that a pavement lies from a road's centre line. */
const MAX_STREET_OFFSET_M = 12;
const MAX_MAIN_ROAD_OFFSET_M = 18;
const MIN_ROADSIDE_SHARE = 0.8;
/** Anything shorter beside a main road is a crossing. */
const MIN_MAIN_ROAD_PAVEMENT_M = 60;

/** Returns the highest EdgeKind of the roads beside a vertex, or -1 if there are none. */
type RoadFinder = (vertex: number) => number;

function createRoadFinder(ways: EdgeList): RoadFinder {
  const { vertices } = ways;
  const grid = indexSegments(ways, (way) => isPublicRoad(getKind(ways.getAttributes(way))));
  const segmentKinds = new Uint8Array(ways.sequence.length);
  for (let way = 0; way < ways.count; way++) {
    const kind = getKind(ways.getAttributes(way));
    for (let index = ways.getFirstIndex(way); index < ways.getLastIndex(way); index++)
      segmentKinds[index] = kind;
  }

  const searchRadiusM = MAX_MAIN_ROAD_OFFSET_M + MAX_SEGMENT_LENGTH_M / 2;
  return (vertex) => {
    let roadKind = -1;
    grid.forEachCandidate(
      vertices.getLatUnits(vertex),
      vertices.getLonUnits(vertex),
      searchRadiusM,
      (index) => {
        const kind = segmentKinds[index];
        if (kind <= roadKind) return;
        const offsetM = ways.getDistanceToSegmentM(vertex, index);
        if (offsetM <= (isMainRoad(kind) ? MAX_MAIN_ROAD_OFFSET_M : MAX_STREET_OFFSET_M)) roadKind = kind;
      },
    );
    return roadKind;
  };
}

/** A right of way, towpath or promenade keeps its character even where a road runs beside it. */
function isPossiblePavement(attributes: number): boolean {
  const kind = getKind(attributes);
  if (kind !== EdgeKind.Footpath && kind !== EdgeKind.Cycleway) return kind === EdgeKind.Pavement;
  const hasOwnCharacter = (attributes & (EdgeFlag.Waterside | EdgeFlag.Park | EdgeTrait.Level)) !== 0;
  return !hasOwnCharacter && getAccess(attributes) !== EdgeAccess.RightOfWay;
}

/** The highest EdgeKind such that most of the edge has a road of at least that class beside it, or -1. */
function findParallelRoadKind(edges: EdgeList, edge: number, findRoadKind: RoadFinder): number {
  const vertices = edges.listVertices(edge);
  const maxMissCount = Math.floor(vertices.length * (1 - MIN_ROADSIDE_SHARE));
  const roadKinds: number[] = [];
  let missCount = 0;
  for (const vertex of vertices) {
    const roadKind = findRoadKind(vertex);
    if (roadKind < 0 && ++missCount > maxMissCount) return -1;
    roadKinds.push(roadKind);
  }
  return roadKinds.sort((first, second) => first - second)[maxMissCount];
}

/**
 * Most pavements are mapped as plain footways. One beside a street becomes a Pavement. One beside an A or B
 * road takes that road's kind, exactly as if the road were tagged with a sidewalk. `sourceWays` still has the
 * roads that were removed as unsafe.
 */
export function reclassifyPavements(edges: EdgeList, sourceWays: EdgeList): void {
  const findRoadKind = createRoadFinder(sourceWays);
  for (let edge = 0; edge < edges.count; edge++) {
    const attributes = edges.getAttributes(edge);
    const roadKind = isPossiblePavement(attributes) ? findParallelRoadKind(edges, edge, findRoadKind) : -1;
    if (roadKind < 0) continue;
    const access = Math.min(getAccess(attributes), EdgeAccess.Open);
    if (isMainRoad(roadKind) && edges.getLengthM(edge) >= MIN_MAIN_ROAD_PAVEMENT_M) {
      edges.setAttributes(edge, replaceClass(attributes, roadKind, access) | EdgeFlag.BuiltUp);
    } else {
      edges.setAttributes(edge, replaceClass(attributes, EdgeKind.Pavement, access));
    }
  }
}
