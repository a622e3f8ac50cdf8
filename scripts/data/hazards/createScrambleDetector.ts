import { offsetPosition } from '@/engine/geo/measure';
import { EdgeKind } from '@/engine/graph/edgeCodes';
import type { Zone } from '@/engine/places/hazardZones';
import type { LatLon, LatLonTuple } from '@/types/geo';

import type { EdgeList } from '../network/EdgeList';
import type { FeaturePoint } from '../network/FeatureCollector';
import { EdgeTrait, getKind } from '../rules/edgeAttributes';
import type { Terrain } from '../sources/readTerrain';
import { toDegrees } from '../spatial/units';
import { createGradientSampler, getElevationRange } from '../terrain/gradient';
import { createZoneMask } from './createZoneMask';
import { isOnWalkingRoute } from './isOnWalkingRoute';
import type { HazardDetector } from './removeHazards';

/**
 * A short steep pitch counts only on a mountain. Lower down it is nearly always a cliff-top path, whose
 * terrain samples include the cliff.
 */
const MIN_MOUNTAIN_ELEVATION_M = 400;
const PITCH = { windowM: 60, minGradient: 0.7 };
const SUSTAINED_SLOPE = { windowM: 150, minGradient: 0.66 };
const MIN_SUSTAINED_RISE_M = SUSTAINED_SLOPE.windowM * SUSTAINED_SLOPE.minGradient;

/** Named scrambles drop 38 m or more at this distance; the usual paths up popular hills drop less. */
const RIDGE_HALF_WIDTH_M = 60;
const MIN_RIDGE_DROP_M = 36;
const RIDGE_BEARINGS_DEG = [0, 30, 60, 90, 120, 150];
/** The ground falls away on all sides of a pointed summit, however easy its ascent. */
const SUMMIT_RADIUS_M = 40;

function getSummitZone({ name, latUnits, lonUnits }: FeaturePoint): Zone {
  const point: LatLonTuple = [toDegrees(latUnits), toDegrees(lonUnits)];
  return { name, bufferM: SUMMIT_RADIUS_M, line: [point, point] };
}

function hasSteepDrop(terrain: Terrain, position: LatLon, elevationM: number, bearingDeg: number): boolean {
  const { lat, lon } = offsetPosition(position, bearingDeg, RIDGE_HALF_WIDTH_M);
  return elevationM - terrain.getElevationM(lat, lon) >= MIN_RIDGE_DROP_M;
}

function isOnNarrowRidge(terrain: Terrain, position: LatLon, elevationM: number): boolean {
  return RIDGE_BEARINGS_DEG.some(
    (bearingDeg) =>
      hasSteepDrop(terrain, position, elevationM, bearingDeg) &&
      hasSteepDrop(terrain, position, elevationM, bearingDeg + 180),
  );
}

/** Detects footpaths that climb a face or follow an arête. `elevationsM` holds ground elevations. */
export function createScrambleDetector(
  edges: EdgeList,
  terrain: Terrain,
  elevationsM: Float32Array,
  featurePoints: FeaturePoint[],
): HazardDetector {
  const getGradient = createGradientSampler(edges, elevationsM);
  const summitMask = createZoneMask(featurePoints.filter(({ kind }) => kind === 'summit').map(getSummitZone));

  function isScramble(edge: number, sequenceIndex: number): boolean {
    const vertex = edges.getVertex(sequenceIndex);
    const position = edges.vertices.getPosition(vertex);
    if (isOnWalkingRoute(position)) return false;
    if (getGradient(edge, sequenceIndex, SUSTAINED_SLOPE.windowM) >= SUSTAINED_SLOPE.minGradient) return true;
    if (elevationsM[vertex] < MIN_MOUNTAIN_ELEVATION_M) return false;
    if (getGradient(edge, sequenceIndex, PITCH.windowM) >= PITCH.minGradient) return true;
    return (
      isOnNarrowRidge(terrain, position, elevationsM[vertex]) &&
      !summitMask.contains(position.lat, position.lon)
    );
  }

  return (edge, markUnsafe) => {
    const isExempt = edges.hasAnyBit(edge, EdgeTrait.Structure | EdgeTrait.Level | EdgeTrait.GradedAsWalk);
    if (isExempt || getKind(edges.getAttributes(edge)) !== EdgeKind.Footpath) return;
    const { minM, maxM } = getElevationRange(edges, edge, elevationsM);
    const hasEnoughRelief = maxM >= MIN_MOUNTAIN_ELEVATION_M || maxM - minM >= MIN_SUSTAINED_RISE_M;
    if (!hasEnoughRelief) return;
    for (let index = edges.getFirstIndex(edge); index <= edges.getLastIndex(edge); index++) {
      if (isScramble(edge, index)) markUnsafe(index);
    }
  };
}
