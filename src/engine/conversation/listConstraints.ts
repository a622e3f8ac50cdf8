import { SHAPE_LABELS } from '@/engine/format/routeText';
import { formatDistance, formatDuration } from '@/engine/format/units';
import { formatCompassPoint } from '@/engine/geo/compass';
import type { LengthBounds, RoutePreference, RouteRequest } from '@/types/route';
import type { Units } from '@/types/settings';

import { capitaliseText, formatPoiName } from './reply/sentences';
import { deriveDistanceTarget, deriveTargetMinutes } from './request/lengthTargets';

/** One part of a request. */
export interface Constraint {
  key: string;
  /** For a chip: "Less climbing". */
  label: string;
  /** For a reply: "with less climbing". */
  phrase: string;
  /** The field values that remove it; null for a part that every request has. */
  removal: Partial<RouteRequest> | null;
}

const PREFERENCE_WORDING: Record<RoutePreference, [label: string, phrase: string]> = {
  water: ['By water', 'by water'],
  coast: ['By the coast', 'by the coast'],
  woods: ['Woods', 'through woods'],
  green: ['Green space', 'through green space'],
  views: ['Views', 'taking in a summit or viewpoint'],
  fewer_roads: ['Fewer roads', 'mostly off roads'],
  rights_of_way: ['Rights of way', 'favouring rights of way'],
  paved: ['Hard surfaces', 'favouring hard surfaces'],
  no_steps: ['Avoiding steps', 'avoiding mapped steps'],
  toilets: ['Toilets', 'passing toilets'],
};

function createConstraint(
  key: string,
  label: string,
  removal: Constraint['removal'],
  phrase = label,
): Constraint {
  return { key, label: capitaliseText(label), phrase, removal };
}

function omitItem<Item>(items: Item[], omitted: Item): Item[] {
  return items.filter((item) => item !== omitted);
}

function formatRange(
  min: number | undefined,
  max: number | undefined,
  formatValue: (value: number) => string,
): string | null {
  if (min === undefined) return max === undefined ? null : `up to ${formatValue(max)}`;
  return max === undefined ? `at least ${formatValue(min)}` : `${formatValue(min)} to ${formatValue(max)}`;
}

/** "4 to 6 km". */
function formatDistanceRange({ minKm, maxKm }: LengthBounds, units: Units): string | undefined {
  return formatRange(minKm, maxKm, (km) => formatDistance(km, units))?.replace(` ${units} to`, ' to');
}

/** Null when there is no target, or it merely follows from the bounds. */
function createTargetConstraint(
  { targetDistanceKm, targetMinutes, bounds }: RouteRequest,
  units: Units,
  typedUnits: Units,
): Constraint | null {
  const hasDistanceBound = bounds.minKm !== undefined || bounds.maxKm !== undefined;
  const isDerived =
    targetMinutes === deriveTargetMinutes(bounds) ||
    (hasDistanceBound && targetDistanceKm === deriveDistanceTarget(bounds).targetDistanceKm);
  if (targetDistanceKm === null || isDerived) return null;
  const distance = formatDistance(targetDistanceKm, units);
  if (targetMinutes !== null) {
    const duration = formatDuration(targetMinutes);
    return createConstraint('length', duration, null, `about ${distance} (${duration} on the flat)`);
  }
  const amount =
    typedUnits === units ? distance : `${formatDistance(targetDistanceKm, typedUnits)} (${distance})`;
  return createConstraint('length', distance, null, `about ${amount}`);
}

function listBoundConstraints(
  { bounds }: RouteRequest,
  units: Units,
  typedUnits: Units,
): (Constraint | null)[] {
  const { minKm, maxKm, minMinutes, maxMinutes } = bounds;
  const distances = formatDistanceRange(bounds, units);
  const durations = formatRange(minMinutes, maxMinutes, formatDuration);
  return [
    distances
      ? createConstraint(
          'distance_bounds',
          distances,
          { bounds: { minMinutes, maxMinutes } },
          formatDistanceRange(bounds, typedUnits),
        )
      : null,
    durations
      ? createConstraint('time_bounds', durations, { bounds: { minKm, maxKm } }, `taking ${durations}`)
      : null,
  ];
}

function listPlaceConstraints({ destination, via, avoid, bearingDeg }: RouteRequest): (Constraint | null)[] {
  return [
    destination && createConstraint('destination', `to ${destination.name}`, { destination: null }),
    ...via.map((place) => {
      const preposition = place.isEncircled ? 'round' : 'via';
      const removal = { via: omitItem(via, place) };
      return createConstraint(`${preposition}:${place.name}`, `${preposition} ${place.name}`, removal);
    }),
    ...avoid.map((place) =>
      createConstraint(`avoid:${place.name}`, `avoiding ${place.name}`, { avoid: omitItem(avoid, place) }),
    ),
    bearingDeg === null
      ? null
      : createConstraint('bearing', `heading ${formatCompassPoint(bearingDeg)}`, { bearingDeg: null }),
  ];
}

function createPoiConstraint({ finishPoi }: RouteRequest): Constraint | null {
  if (!finishPoi) return null;
  const verb = finishPoi.timing === 'end' ? 'finishing' : 'stopping';
  return createConstraint('poi', `${verb} at ${formatPoiName(finishPoi)}`, { finishPoi: null });
}

/** `typedUnits` are the units that the user wrote, which phrases echo. Labels always use `units`. */
export function listConstraints(request: RouteRequest, units: Units, typedUnits = units): Constraint[] {
  const { start, startLabel, activity, climbPreference: climb, preferences } = request;
  return [
    createConstraint(`start:${start.lat},${start.lon}`, `from ${startLabel}`, null),
    createTargetConstraint(request, units, typedUnits),
    ...listBoundConstraints(request, units, typedUnits),
    createConstraint('shape', SHAPE_LABELS[request.shape].toLowerCase(), null),
    activity === 'walk'
      ? null
      : createConstraint('activity', activity, { activity: 'walk' }, `a ${activity}`),
    ...listPlaceConstraints(request),
    climb === 'any'
      ? null
      : createConstraint('climb', `${climb} climbing`, { climbPreference: 'any' }, `with ${climb} climbing`),
    ...preferences.map((preference) => {
      const [label, phrase] = PREFERENCE_WORDING[preference];
      const removal = { preferences: omitItem(preferences, preference) };
      return createConstraint(`preference:${preference}`, label, removal, phrase);
    }),
    createPoiConstraint(request),
  ].filter((constraint) => constraint !== null);
}
