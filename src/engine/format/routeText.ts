import type { PoiKind, RouteData, RouteNote, RoutePoi, RouteShape } from '@/types/route';
import type { Units } from '@/types/settings';

import { formatDistance, formatDuration, formatHeight, formatShortDistance } from './units';

export const OPTION_LETTERS = ['A', 'B', 'C'] as const;
export const SHAPE_LABELS: Record<RouteShape, string> = {
  circular: 'Circular',
  out_and_back: 'There and back',
};
export const POI_LABELS: Record<PoiKind, string> = { pub: 'pub', cafe: 'café' };

const FINISH_TOLERANCE_KM = 0.1;
const NEAR_FINISH_SHARE = 0.25;

export function formatEstimatedTime(route: Pick<RouteData, 'estMinutes' | 'climbM'>): string {
  return `${route.climbM === null ? 'approx. ' : ''}${formatDuration(route.estMinutes)}`;
}

/** ["8 km", "240 m climb", "2 h 10 min"]. */
export function listRouteFigures(
  route: Pick<RouteData, 'distanceKm' | 'estMinutes' | 'climbM'>,
  units: Units,
): string[] {
  const climb = route.climbM === null ? 'climb unknown' : `${formatHeight(route.climbM, units)} climb`;
  return [formatDistance(route.distanceKm, units), climb, formatEstimatedTime(route)];
}

function describePoiTiming({ atKm }: RoutePoi, routeDistanceKm: number, units: Units): string {
  const remainingKm = routeDistanceKm - atKm;
  if (remainingKm <= FINISH_TOLERANCE_KM) return 'at the finish';
  if (remainingKm <= routeDistanceKm * NEAR_FINISH_SHARE) {
    return `${formatShortDistance(remainingKm * 1000, units)} before the finish`;
  }
  return `${formatDistance(atKm, units)} in`;
}

/** "The Old Nag's Head, 300 m before the finish". */
export function describePoi(poi: RoutePoi, routeDistanceKm: number, units: Units): string {
  const name = poi.name ?? `A ${POI_LABELS[poi.kind]}`;
  const detour = poi.offRouteM ? ` (${formatShortDistance(poi.offRouteM, units)} off the route)` : '';
  return `${name}, ${describePoiTiming(poi, routeDistanceKm, units)}${detour}`;
}

export function describeRouteNote(note: RouteNote, units: Units): string {
  switch (note.kind) {
    case 'main_road':
      return `${formatShortDistance(note.lengthM, units)} along A or B roads`;
    case 'steep':
      return 'Steep in places';
    case 'ford':
      return note.count === 1 ? 'Crosses a ford' : `Crosses ${note.count} fords`;
    case 'high_ground':
      return `High ground, up to ${formatHeight(note.maxElevationM, units)}`;
    case 'repeated_path':
      return `Retraces ${formatShortDistance(note.lengthM, units)} of its path`;
    case 'distant_start':
      return `Starts ${formatShortDistance(note.distanceM, units)} away`;
    case 'off_target':
      return `The closest fit, ${note.direction} than you asked`;
  }
}
