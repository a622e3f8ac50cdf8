import { EdgeAccess, EdgeFlag, EdgeKind } from '@/engine/graph/edgeCodes';
import type { Activity, RoutePreference, RouteRequest } from '@/types/route';

import { EDGE_PREFERENCE_TESTS, isMainRoad, type EdgeAttributes } from '../network/edgeClasses';

type CostProfile = Pick<RouteRequest, 'activity' | 'preferences'>;

/** Cost per metre, indexed by EdgeAccess: right of way, open, unconfirmed. */
const BASE_FACTORS: Record<number, [number, number, number]> = {
  [EdgeKind.Footpath]: [1, 1.4, 1.6],
  [EdgeKind.Bridleway]: [1, 1.3, 1.4],
  [EdgeKind.Track]: [1, 1.55, 3.2],
  [EdgeKind.Cycleway]: [1.1, 1.7, 1.8],
  [EdgeKind.Steps]: [1.2, 1.5, 1.7],
  [EdgeKind.Pavement]: [1.4, 2.5, 2.5],
  [EdgeKind.ServiceRoad]: [1.15, 2, 4.5],
  [EdgeKind.ResidentialStreet]: [1.5, 2.4, 2.6],
  [EdgeKind.Lane]: [1.4, 2.4, 2.6],
  [EdgeKind.TertiaryRoad]: [3.4, 3.4, 3.4],
  [EdgeKind.BRoad]: [14, 14, 14],
  [EdgeKind.ARoad]: [18, 18, 18],
};

const SHORT_LINK_FACTOR = 0.52;
/** A main road in a built-up area nearly always has a pavement. */
const BUILT_UP_MAIN_ROAD_FACTOR = 0.34;
const BUILT_UP_FACTOR = 1.3;
const SCENIC_FACTOR = 0.82;
const STEEP_FACTORS: Record<Activity, number> = { walk: 1.5, hike: 1, run: 1.8 };
const RUN_STEPS_FACTOR = 12;
const NO_STEPS_FACTOR = 200;
/** Applies to each preference that an edge does not meet. */
const UNMET_PREFERENCE_FACTOR = 2.2;
/** With rights of way requested, a public road is better than a path that may be private. */
const UNCONFIRMED_ACCESS_FACTOR = 4.5;

function getSurroundingsFactor({ kind, flags }: EdgeAttributes): number {
  const isBuiltUp = (flags & EdgeFlag.BuiltUp) !== 0;
  if (isMainRoad(kind)) return isBuiltUp ? BUILT_UP_MAIN_ROAD_FACTOR : 1;
  if (flags & (EdgeFlag.Waterside | EdgeFlag.Coastal | EdgeFlag.Park)) return SCENIC_FACTOR;
  return isBuiltUp && !(flags & EdgeFlag.Woodland) ? BUILT_UP_FACTOR : 1;
}

function getActivityFactor({ kind, flags }: EdgeAttributes, activity: Activity): number {
  const steepFactor = flags & EdgeFlag.Steep ? STEEP_FACTORS[activity] : 1;
  return activity === 'run' && kind === EdgeKind.Steps ? steepFactor * RUN_STEPS_FACTOR : steepFactor;
}

function getPreferenceFactor(attributes: EdgeAttributes, preference: RoutePreference): number {
  const meetsPreference = EDGE_PREFERENCE_TESTS[preference];
  if (!meetsPreference || meetsPreference(attributes)) return 1;
  if (preference === 'no_steps') return NO_STEPS_FACTOR;
  const mayBePrivate = preference === 'rights_of_way' && attributes.access === EdgeAccess.Unconfirmed;
  return mayBePrivate ? UNCONFIRMED_ACCESS_FACTOR : UNMET_PREFERENCE_FACTOR;
}

/** Cost per metre on level ground; a public footpath in open country is 1. */
export function getCostFactor(attributes: EdgeAttributes, profile: CostProfile): number {
  const { kind, access, flags } = attributes;
  const isShortLink = access === EdgeAccess.Unconfirmed && (flags & EdgeFlag.ShortLink) !== 0;
  return (
    BASE_FACTORS[kind][access] *
    (isShortLink ? SHORT_LINK_FACTOR : 1) *
    getSurroundingsFactor(attributes) *
    getActivityFactor(attributes, profile.activity) *
    profile.preferences.reduce(
      (factor, preference) => factor * getPreferenceFactor(attributes, preference),
      1,
    )
  );
}
