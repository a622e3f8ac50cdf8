import { offsetPosition } from '@/engine/geo/measure';
import { EdgeKind } from '@/engine/graph/edgeCodes';
import type { LatLon } from '@/types/geo';

import type { EdgeList } from '../network/EdgeList';
import { EdgeTrait, getKind } from '../rules/edgeAttributes';
import type { Terrain } from '../sources/readTerrain';
import { createGradientSampler } from '../terrain/gradient';
import { createZoneMask } from './createZoneDetector';
import { WAYMARKED_PATH_ZONES } from './hazardZones';
import type { HazardDetector } from './removeHazards';

/**
 * A short steep pitch counts only on a mountain. Lower down it is nearly always a cliff-top path, whose
 * terrain samples include the cliff.
 */
const MIN_MOUNTAIN_ELEVATION_M = 400;
const PITCH = { windowM: 60, minGradient: 0.7 };
const SUSTAINED_SLOPE = { windowM: 150, minGradient: 0.66 };

/** Named scrambles drop 38 m or more at this distance; the usual paths up popular hills drop less. */
const RIDGE_HALF_WIDTH_M = 60;
const MIN_RIDGE_DROP_M = 36;
const RIDGE_BEARINGS_DEG = [0, 30, 60, 90, 120, 150];

function fallsAway(terrain: Terrain, position: LatLon, elevationM: number, bearingDeg: number): boolean {
  const { lat, lon } = offsetPosition(position, bearingDeg, RIDGE_HALF_WIDTH_M);
  return elevationM - terrain.getElevationM(lat, lon) >= MIN_RIDGE_DROP_M;
}

function isOnNarrowRidge(terrain: Terrain, position: LatLon, elevationM: number): boolean {
  return RIDGE_BEARINGS_DEG.some(
    (bearingDeg) =>
      fallsAway(terrain, position, elevationM, bearingDeg) &&
      fallsAway(terrain, position, elevationM, bearingDeg + 180),
  );
}

/** Detects footpaths that climb a face or follow an arête. `elevationsM` holds ground elevations. */
export function createScrambleDetector(
  edges: EdgeList,
  terrain: Terrain,
  elevationsM: Float32Array,
): HazardDetector {
  const getGradient = createGradientSampler(edges, elevationsM);
  const waymarkedMask = createZoneMask(WAYMARKED_PATH_ZONES);

  function isScramble(edge: number, sequenceIndex: number): boolean {
    const vertex = edges.getVertex(sequenceIndex);
    const position = edges.vertices.getPosition(vertex);
    if (waymarkedMask.contains(position.lat, position.lon)) return false;
    if (getGradient(edge, sequenceIndex, SUSTAINED_SLOPE.windowM) >= SUSTAINED_SLOPE.minGradient) return true;
    return (
      elevationsM[vertex] >= MIN_MOUNTAIN_ELEVATION_M &&
      (getGradient(edge, sequenceIndex, PITCH.windowM) >= PITCH.minGradient ||
        isOnNarrowRidge(terrain, position, elevationsM[vertex]))
    );
  }

  return (edge) => {
    const unsafeIndexes: number[] = [];
    const isExempt = edges.hasAnyBit(edge, EdgeTrait.Structure | EdgeTrait.Level | EdgeTrait.GradedAsWalk);
    if (isExempt || getKind(edges.getAttributes(edge)) !== EdgeKind.Footpath) return unsafeIndexes;
    for (let index = edges.getFirstIndex(edge); index <= edges.getLastIndex(edge); index++) {
      if (isScramble(edge, index)) unsafeIndexes.push(index);
    }
    return unsafeIndexes;
  };
}
