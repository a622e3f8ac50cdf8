import { randomLcg } from 'd3-random';

import { offsetPosition } from '@/engine/geo/measure';
import { createPathSource } from '@/engine/graph/createPathSource';
import { getRemainingM } from '@/engine/guidance/progress';
import { createRouteIndex } from '@/engine/guidance/routeIndex';
import { INITIAL_TRACKER_STATE, trackFix } from '@/engine/guidance/tracker';
import { getSearchRadiusKm, planRoutes } from '@/engine/routing/planRoutes';
import type { BundleReader } from '@/types/bundle';
import type { LatLon } from '@/types/geo';
import type { RouteOption } from '@/types/route';

import { createWalkScenario, getDistanceToLineM, type WalkScenario } from './createWalkScenario';
import { createTestRequest } from './routeFixtures';

const WALK_COUNT = 200;
const START_RADIUS_M = 3000;
const PUB_FINISH = { kind: 'pub', name: null, position: null, timing: 'end' } as const;

type ReplayRoute = Pick<RouteOption, 'geometry' | 'estMinutes'>;

interface ReplayResult {
  falseAlertCount: number;
  /** Fixes between the third qualifying fix of the stray and its first alert. */
  alertDelay: number;
  /** Measured at each progress step. */
  maxRemainingErrorM: number;
  /** Relative to the true distance. */
  walkedError: number;
  hasArrived: boolean;
}

/** Plans 200 routes of 3 to 10 km near `centers` with the real router. */
export async function planWalks(
  bundle: BundleReader,
  centers: LatLon[],
  seed: number,
): Promise<RouteOption[]> {
  const random = randomLcg(seed);
  const pathSource = createPathSource(bundle);
  const options: RouteOption[] = [];
  while (options.length < WALK_COUNT) {
    const center = centers[Math.floor(random() * centers.length)];
    const request = createTestRequest({
      start: offsetPosition(center, 360 * random(), START_RADIUS_M * random()),
      shape: random() < 0.3 ? 'out_and_back' : 'circular',
      targetDistanceKm: 3 + 7 * random(),
      finishPoi: random() < 0.3 ? PUB_FINISH : null,
    });
    const graph = await pathSource.fetchWays(request.start, getSearchRadiusKm(request));
    const result = await planRoutes(
      graph,
      { request, paceKmh: 4.5, acceptClosest: true },
      { aborted: false },
    );
    if (result.status === 'ok') options.push(...result.options);
  }
  return options.slice(0, WALK_COUNT);
}

function findThirdQualifyingIndex(option: ReplayRoute, { fixes, samples }: WalkScenario): number {
  let consecutiveCount = 0;
  return fixes.findIndex((fix, index) => {
    const isQualifying = samples[index].isStraying && getDistanceToLineM(option.geometry, fix) > 50;
    consecutiveCount = isQualifying ? consecutiveCount + 1 : 0;
    return consecutiveCount === 3;
  });
}

function replayWalk(option: ReplayRoute, scenario: WalkScenario): ReplayResult {
  const route = createRouteIndex(option);
  const alertIndexes: number[] = [];
  let tracker = INITIAL_TRACKER_STATE;
  let maxRemainingErrorM = 0;
  scenario.fixes.forEach((fix, index) => {
    const update = trackFix(route, tracker, fix);
    tracker = update.tracker;
    if (update.shouldAlert) alertIndexes.push(index);
    if (tracker.progress?.anchor !== fix) return;
    const expectedM = scenario.samples[index].remainingM;
    maxRemainingErrorM = Math.max(
      maxRemainingErrorM,
      Math.abs(getRemainingM(route, tracker.progress) - expectedM),
    );
  });
  return {
    falseAlertCount: alertIndexes.filter((index) => !scenario.samples[index].isStraying).length,
    alertDelay: alertIndexes[0] - findThirdQualifyingIndex(option, scenario),
    maxRemainingErrorM,
    walkedError: tracker.walkedM / scenario.walkedM - 1,
    hasArrived: tracker.progress?.hasArrived ?? false,
  };
}

/** Tracks a simulated walk of each route. */
export function replayWalks(routes: ReplayRoute[], seed: number): ReplayResult[] {
  const random = randomLcg(seed);
  return routes.map((route) => replayWalk(route, createWalkScenario(route.geometry, random)));
}
