import type { RouteRequest } from '@/types/route';

import type { Network } from './network/network';
import type { LengthGoal } from './ranking/lengthGoal';
import type { StopPlan } from './stops/planStops';
import type { YieldIfDue } from './yielding';

/** What every stage of one route search reads. */
export interface SearchContext {
  request: RouteRequest;
  paceKmh: number;
  network: Network;
  startNode: number;
  edgeCosts: Float32Array;
  /** NodeFeature bits of each node. */
  nodeFeatures: Uint8Array;
  yieldIfDue: YieldIfDue;
}

/** A SearchContext once the stops are resolved and the length to search for is known. */
export interface GoalContext extends SearchContext {
  goal: LengthGoal;
  stops: StopPlan;
}
