import { POI_LABELS, SHAPE_LABELS } from '@/engine/format/routeText';
import { formatDistance, formatDuration } from '@/engine/format/units';
import { formatCompassPoint } from '@/engine/geo/compass';
import type { RoutePreference, RouteRequest } from '@/types/route';
import type { Units } from '@/types/settings';

import { capitaliseText } from './reply/sentences';
import { deriveDistanceTarget, deriveTargetMinutes } from './request/lengthTargets';

/** One part of a request. */
export interface Constraint {
  key: string;
  /** For a chip: "Less climbing". */
  label: string;
  /** For a reply, after "it" or "each": "has less climbing". */
  predicate: string;
  /** The field values that remove it; null for a part that every request has. */
  removal: Partial<RouteRequest> | null;
}

const PREFERENCE_WORDING: Record<RoutePreference, [label: string, predicate: string]> = {
  water: ['By water', 'goes by water'],
  coast: ['By the coast', 'takes in the coast'],
  woods: ['Woods', 'goes through woods'],
  green: ['Green space', 'goes through green space'],
  views: ['Views', 'takes in a summit or viewpoint'],
  fewer_roads: ['Fewer roads', 'keeps off roads where it can'],
  rights_of_way: ['Rights of way', 'favours rights of way'],
  paved: ['Hard surfaces', 'favours hard surfaces'],
  no_steps: ['Avoiding steps', 'avoids mapped steps'],
  toilets: ['Toilets', 'passes toilets'],
};

function createConstraint(
  key: string,
  label: string,
  predicate: string,
  removal: Constraint['removal'] = null,
): Constraint {
  return { key, label: capitaliseText(label), predicate, removal };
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

/** Null when there is no target, or it merely follows from the bounds. */
function createTargetConstraint(
  { targetDistanceKm, targetMinutes, bounds }: RouteRequest,
  units: Units,
): Constraint | null {
  const hasDistanceBound = bounds.minKm !== undefined || bounds.maxKm !== undefined;
  const isDerived =
    targetMinutes === deriveTargetMinutes(bounds) ||
    (hasDistanceBound && targetDistanceKm === deriveDistanceTarget(bounds).targetDistanceKm);
  if (targetDistanceKm === null || isDerived) return null;
  const distance = formatDistance(targetDistanceKm, units);
  if (targetMinutes === null) return createConstraint('length', distance, `is about ${distance}`);
  const duration = formatDuration(targetMinutes);
  return createConstraint('length', duration, `is about ${distance} (${duration} on the flat)`);
}

function listLengthConstraints(request: RouteRequest, units: Units): (Constraint | null)[] {
  const { minKm, maxKm, minMinutes, maxMinutes } = request.bounds;
  const distances = formatRange(minKm, maxKm, (km) => formatDistance(km, units));
  const durations = formatRange(minMinutes, maxMinutes, formatDuration);
  return [
    createTargetConstraint(request, units),
    distances
      ? createConstraint('distance_bounds', distances, `is ${distances}`, {
          bounds: { minMinutes, maxMinutes },
        })
      : null,
    durations
      ? createConstraint('time_bounds', durations, `takes ${durations}`, { bounds: { minKm, maxKm } })
      : null,
  ];
}

function listPlaceConstraints({ destination, via, avoid, bearingDeg }: RouteRequest): (Constraint | null)[] {
  const direction = bearingDeg === null ? null : formatCompassPoint(bearingDeg);
  return [
    destination &&
      createConstraint('destination', `to ${destination.name}`, `goes to ${destination.name}`, {
        destination: null,
      }),
    ...via.map((place) =>
      createConstraint(`via:${place.name}`, `via ${place.name}`, `goes via ${place.name}`, {
        via: omitItem(via, place),
      }),
    ),
    ...avoid.map((place) =>
      createConstraint(`avoid:${place.name}`, `avoiding ${place.name}`, `avoids ${place.name}`, {
        avoid: omitItem(avoid, place),
      }),
    ),
    direction
      ? createConstraint('bearing', `heading ${direction}`, `heads ${direction}`, { bearingDeg: null })
      : null,
  ];
}

function createPoiConstraint({ finishPoi }: RouteRequest): Constraint | null {
  if (!finishPoi) return null;
  const name = finishPoi.name ?? `a ${POI_LABELS[finishPoi.kind]}`;
  const [participle, verb] = finishPoi.timing === 'end' ? ['finishing', 'finishes'] : ['stopping', 'stops'];
  return createConstraint('poi', `${participle} at ${name}`, `${verb} at ${name}`, { finishPoi: null });
}

export function listConstraints(request: RouteRequest, units: Units): Constraint[] {
  const { start, startLabel, activity, climbPreference: climb, preferences } = request;
  const shape = SHAPE_LABELS[request.shape].toLowerCase();
  return [
    createConstraint(`start:${start.lat},${start.lon}`, `from ${startLabel}`, `starts from ${startLabel}`),
    ...listLengthConstraints(request, units),
    createConstraint('shape', shape, `is ${shape}`),
    activity === 'walk'
      ? null
      : createConstraint('activity', activity, `is a ${activity}`, { activity: 'walk' }),
    ...listPlaceConstraints(request),
    climb === 'any'
      ? null
      : createConstraint('climb', `${climb} climbing`, `has ${climb} climbing`, { climbPreference: 'any' }),
    ...preferences.map((preference) =>
      createConstraint(`preference:${preference}`, ...PREFERENCE_WORDING[preference], {
        preferences: omitItem(preferences, preference),
      }),
    ),
    createPoiConstraint(request),
  ].filter((constraint) => constraint !== null);
}
