import { POI_LABELS, SHAPE_LABELS } from '@/engine/format/routeText';
import { formatDistance, formatDuration } from '@/engine/format/units';
import { formatCompassPoint } from '@/engine/geo/compass';
import type { FinishPoi, RoutePreference, RouteRequest } from '@/types/route';
import type { Units } from '@/types/settings';

import { capitaliseText } from './reply/sentences';

/** One part of a request, worded to fit inside a sentence. */
export interface Constraint {
  key: string;
  phrase: string;
  /** The field values that remove it; null for a part that every request has. */
  removal: Partial<RouteRequest> | null;
}

const PREFERENCE_PHRASES: Record<RoutePreference, string> = {
  water: 'by water',
  coast: 'by the coast',
  woods: 'through woods',
  green: 'through green space',
  views: 'with a view',
  fewer_roads: 'with fewer roads',
  rights_of_way: 'favouring rights of way',
  paved: 'favouring hard surfaces',
  no_steps: 'avoiding mapped steps',
  toilets: 'past toilets',
};

function describeTarget(request: RouteRequest, units: Units): string | null {
  const { minKm, maxKm, minMinutes, maxMinutes } = request.bounds;
  if (request.targetMinutes !== null) {
    const isImplied = request.targetMinutes === maxMinutes || minMinutes !== undefined;
    return isImplied ? null : formatDuration(request.targetMinutes);
  }
  if (request.targetDistanceKm === null) return null;
  const distance = formatDistance(request.targetDistanceKm, units);
  return minKm === undefined && maxKm === undefined ? distance : `about ${distance}`;
}

function describeRange(
  min: number | undefined,
  max: number | undefined,
  format: (value: number) => string,
): string | null {
  if (min === undefined) return max === undefined ? null : `up to ${format(max)}`;
  return max === undefined ? `at least ${format(min)}` : `${format(min)} to ${format(max)}`;
}

function describeFinishPoi(poi: FinishPoi): string {
  return `${poi.timing === 'end' ? 'finishing' : 'stopping'} at ${poi.name ?? `a ${POI_LABELS[poi.kind]}`}`;
}

export function listConstraints(request: RouteRequest, units: Units): Constraint[] {
  const constraints: Constraint[] = [];
  const addConstraint = (key: string, phrase: string | null, removal: Constraint['removal'] = null): void => {
    if (phrase !== null) constraints.push({ key, phrase, removal });
  };
  const { minKm, maxKm, minMinutes, maxMinutes } = request.bounds;
  const { activity, climbPreference, destination, finishPoi, bearingDeg, preferences } = request;

  addConstraint(`start:${request.start.lat},${request.start.lon}`, `from ${request.startLabel}`);
  addConstraint('length', describeTarget(request, units));
  addConstraint(
    'distance_bounds',
    describeRange(minKm, maxKm, (km) => formatDistance(km, units)),
    { bounds: { minMinutes, maxMinutes } },
  );
  addConstraint('time_bounds', describeRange(minMinutes, maxMinutes, formatDuration), {
    bounds: { minKm, maxKm },
  });
  addConstraint('shape', SHAPE_LABELS[request.shape].toLowerCase());
  if (activity !== 'walk') addConstraint('activity', `a ${activity}`, { activity: 'walk' });
  if (destination) addConstraint('destination', `to ${destination.name}`, { destination: null });
  for (const waypoint of request.via) {
    addConstraint(`via:${waypoint.name}`, `via ${waypoint.name}`, {
      via: request.via.filter((other) => other !== waypoint),
    });
  }
  for (const waypoint of request.avoid) {
    addConstraint(`avoid:${waypoint.name}`, `avoiding ${waypoint.name}`, {
      avoid: request.avoid.filter((other) => other !== waypoint),
    });
  }
  if (bearingDeg !== null)
    addConstraint('bearing', `heading ${formatCompassPoint(bearingDeg)}`, { bearingDeg: null });
  if (climbPreference !== 'any')
    addConstraint('climb', `with ${climbPreference} climbing`, { climbPreference: 'any' });
  for (const preference of preferences) {
    addConstraint(`preference:${preference}`, PREFERENCE_PHRASES[preference], {
      preferences: preferences.filter((other) => other !== preference),
    });
  }
  if (finishPoi) addConstraint('poi', describeFinishPoi(finishPoi), { finishPoi: null });
  return constraints;
}

export function formatConstraintLabel({ phrase }: Constraint): string {
  return capitaliseText(phrase.replace(/^(with|a) /, ''));
}
