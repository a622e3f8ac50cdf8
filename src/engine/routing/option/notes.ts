import { getDistanceM, toLatLon } from '@/engine/geo/measure';
import { EdgeFlag } from '@/engine/graph/edgeCodes';
import type { PathGraph } from '@/types/graph';
import type { RouteData, RouteNote } from '@/types/route';

import { NEGLIGIBLE_MAIN_ROAD_M, sumMainRoadLengthM } from '../network/mainRoads';
import { getSizeRatio, LENGTH_TOLERANCE, MAX_REPEATED_SHARE } from '../ranking/lengthGoal';
import type { GoalContext } from '../searchContext';

const MAX_UNNOTED_START_DISTANCE_M = 120;
const HIGH_GROUND_M = 600;

/** Notes on the hazards along `arcs`, which is the whole route. */
export function listHazardNotes(graph: PathGraph, arcs: number[], elevation: number[] | null): RouteNote[] {
  const flags = arcs.map((arc) => graph.edgeFlags[arc >> 1]);
  const mainRoadM = sumMainRoadLengthM(graph, arcs);
  // A ford at a node marks the edges on both sides of it.
  const fordCount = flags.filter((value, index) => value & ~(flags[index - 1] ?? 0) & EdgeFlag.Ford).length;
  const maxElevationM = Math.round(Math.max(0, ...(elevation ?? [])));

  const notes: RouteNote[] = [];
  if (mainRoadM > NEGLIGIBLE_MAIN_ROAD_M) notes.push({ kind: 'main_road', lengthM: Math.round(mainRoadM) });
  if (flags.some((value) => value & EdgeFlag.Steep)) notes.push({ kind: 'steep' });
  if (fordCount > 0) notes.push({ kind: 'ford', count: fordCount });
  if (maxElevationM >= HIGH_GROUND_M) notes.push({ kind: 'high_ground', maxElevationM });
  return notes;
}

/** Notes on each way in which a route departs from the request. */
export function listFitNotes(
  { request, goal }: GoalContext,
  route: Pick<RouteData, 'geometry' | 'distanceKm' | 'estMinutes'>,
  repeatedM: number,
): RouteNote[] {
  const lengthM = route.distanceKm * 1000;
  const sizeRatio = getSizeRatio(goal, lengthM, route.estMinutes);
  const startDistanceM = Math.round(getDistanceM(request.start, toLatLon(route.geometry[0])));
  const acceptsOffTarget = request.targetDistanceKm !== null && goal.minRatio < 1 - LENGTH_TOLERANCE;

  const notes: RouteNote[] = [];
  if (acceptsOffTarget && Math.abs(sizeRatio - 1) > LENGTH_TOLERANCE) {
    notes.push({ kind: 'off_target', direction: sizeRatio < 1 ? 'shorter' : 'longer' });
  }
  if (request.shape === 'circular' && repeatedM > lengthM * MAX_REPEATED_SHARE) {
    notes.push({ kind: 'repeated_path', lengthM: Math.round(repeatedM) });
  }
  if (startDistanceM > MAX_UNNOTED_START_DISTANCE_M)
    notes.push({ kind: 'distant_start', distanceM: startDistanceM });
  return notes;
}
