import { offsetPosition } from '@/engine/geo/measure';
import { EdgeKind } from '@/engine/graph/edgeCodes';
import type { LatLon } from '@/types/geo';

import type { EdgeList } from '../network/EdgeList';
import { EdgeTrait, getKind } from '../rules/edgeAttributes';
import type { Terrain } from '../sources/readTerrain';
import { getPathGradient } from '../terrain/gradient';
import type { HazardDetector } from './removeHazards';

const SCRAMBLE_GRADIENT = 0.7;
const MIN_RIDGE_ELEVATION_M = 450;
const RIDGE_HALF_WIDTH_M = 100;
const MIN_RIDGE_DROP_M = 55;
const RIDGE_BEARINGS_DEG = [0, 30, 60, 90, 120, 150];

/** The largest drop that the ground makes on both of two opposite sides of `position`. */
export function getRidgeDropM(terrain: Terrain, position: LatLon, elevationM: number): number {
  const getDropM = (bearingDeg: number): number => {
    const { lat, lon } = offsetPosition(position, bearingDeg, RIDGE_HALF_WIDTH_M);
    return elevationM - terrain.getElevationM(lat, lon);
  };
  return Math.max(
    ...RIDGE_BEARINGS_DEG.map((bearingDeg) => Math.min(getDropM(bearingDeg), getDropM(bearingDeg + 180))),
  );
}

/** Detects footpaths that climb a face or follow an arête. `elevationsM` holds ground elevations. */
export function createScrambleDetector(
  edges: EdgeList,
  terrain: Terrain,
  elevationsM: Float32Array,
): HazardDetector {
  function isOnNarrowRidge(vertex: number): boolean {
    if (!(elevationsM[vertex] >= MIN_RIDGE_ELEVATION_M)) return false;
    return (
      getRidgeDropM(terrain, edges.vertices.getPosition(vertex), elevationsM[vertex]) >= MIN_RIDGE_DROP_M
    );
  }

  return (edge) => {
    const unsafeIndexes: number[] = [];
    const isExempt = edges.hasAnyBit(edge, EdgeTrait.Structure | EdgeTrait.Level | EdgeTrait.GradedAsWalk);
    if (isExempt || getKind(edges.getAttributes(edge)) !== EdgeKind.Footpath) return unsafeIndexes;
    for (let index = edges.getFirstIndex(edge); index <= edges.getLastIndex(edge); index++) {
      const isTooSteep = getPathGradient(edges, edge, index, elevationsM) >= SCRAMBLE_GRADIENT;
      if (isTooSteep || isOnNarrowRidge(edges.getVertex(index))) unsafeIndexes.push(index);
    }
    return unsafeIndexes;
  };
}
