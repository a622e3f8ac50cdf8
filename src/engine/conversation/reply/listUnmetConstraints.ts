import { OPTION_LETTERS, POI_LABELS } from '@/engine/format/routeText';
import { formatDistance } from '@/engine/format/units';
import { LENGTH_TOLERANCE } from '@/engine/routing/ranking/lengthGoal';
import type { RouteOption, RoutePreference, RouteRequest } from '@/types/route';
import type { Units } from '@/types/settings';

import { formatPoiName, joinList } from './sentences';

/** A constraint that some or all of the options do not meet. */
interface UnmetConstraint {
  /** The key of its Constraint, if it has one. */
  key: string;
  sentence: string;
}

/** A stop before this share of the route is not at its finish. */
const MIN_FINISH_SHARE = 0.75;

export const PREFERENCE_NOUNS: Record<Exclude<RoutePreference, 'fewer_roads'>, string> = {
  water: 'a good stretch by water',
  coast: 'a good stretch of coast',
  woods: 'a good stretch of woodland',
  green: 'plenty of green space',
  views: 'a summit or viewpoint',
  rights_of_way: 'mostly confirmed rights of way',
  paved: 'mostly hard surfaces',
  no_steps: 'no mapped steps',
  toilets: 'toilets on the way',
};

/** "Only A and C have a pub." Returns null if every option has it. */
function describeCoverage(noun: string, isMetByOption: boolean[]): string | null {
  const letters = OPTION_LETTERS.filter((_, index) => isMetByOption[index]);
  if (letters.length === isMetByOption.length) return null;
  if (letters.length === 0) return `I couldn't find one with ${noun}.`;
  return `Only ${joinList(letters, 'and')} ${letters.length === 1 ? 'has' : 'have'} ${noun}.`;
}

function hasEarlyStop({ pois, distanceKm }: RouteOption): boolean {
  return pois.some((poi) => poi.atKm < distanceKm * MIN_FINISH_SHARE);
}

function describeUnmetLength(
  { targetDistanceKm, targetMinutes, bounds }: RouteRequest,
  [first]: RouteOption[],
  units: Units,
): string | null {
  const distance = formatDistance(first.distanceKm, units);
  if (first.notes.some(({ kind }) => kind === 'off_target')) return `The closest fit is ${distance}.`;
  // A time limit outranks a stated distance, so the search may have shortened the routes.
  if (targetDistanceKm === null || targetMinutes !== null || bounds.maxMinutes === undefined) return null;
  return first.distanceKm < targetDistanceKm * (1 - LENGTH_TOLERANCE)
    ? `Only about ${distance} fits in that time.`
    : null;
}

function describePathReuse(options: RouteOption[]): string | null {
  const isRetracing = options.every(({ notes }) => notes.some(({ kind }) => kind === 'repeated_path'));
  return isRetracing ? 'The paths there only make a loop by retracing part of it.' : null;
}

function describeUnmetPoi({ finishPoi }: RouteRequest, options: RouteOption[]): string | null {
  if (!finishPoi) return null;
  const coverage = describeCoverage(
    `${formatPoiName(finishPoi)} on the way`,
    options.map(({ pois }) => pois.length > 0),
  );
  if (coverage || finishPoi.timing !== 'end' || !options.some(hasEarlyStop)) return coverage;
  return `${finishPoi.name ?? `The ${POI_LABELS[finishPoi.kind]}`} comes as late as the paths allow.`;
}

function describeUnmetClimb({ climbPreference }: RouteRequest, options: RouteOption[]): string | null {
  const isUnchecked = climbPreference !== 'any' && options.every(({ climbM }) => climbM === null);
  return isUnchecked ? "I have no heights for this area, so I couldn't check the climbing." : null;
}

function describeRoadWalking(isOffRoadByOption: boolean[]): string | null {
  const letters = OPTION_LETTERS.filter((_, index) => isOffRoadByOption[index] === false);
  if (letters.length === 0) return null;
  const scope = letters.length < isOffRoadByOption.length ? ` on ${joinList(letters, 'and')}` : '';
  return `I couldn't avoid some road walking${scope}.`;
}

export function describeUnmetPreference(preference: RoutePreference, options: RouteOption[]): string | null {
  const isMetByOption = options.map((option) => option.satisfiedPreferences.includes(preference));
  return preference === 'fewer_roads'
    ? describeRoadWalking(isMetByOption)
    : describeCoverage(PREFERENCE_NOUNS[preference], isMetByOption);
}

export function listUnmetConstraints(
  request: RouteRequest,
  options: RouteOption[],
  units: Units,
): UnmetConstraint[] {
  return [
    { key: 'length', sentence: describeUnmetLength(request, options, units) },
    { key: 'path_reuse', sentence: describePathReuse(options) },
    { key: 'poi', sentence: describeUnmetPoi(request, options) },
    ...request.preferences.map((preference) => ({
      key: `preference:${preference}`,
      sentence: describeUnmetPreference(preference, options),
    })),
    { key: 'climb', sentence: describeUnmetClimb(request, options) },
  ].filter((constraint): constraint is UnmetConstraint => constraint.sentence !== null);
}
