import type { RouteOption, RoutePoi } from '@/types/route';

const REVERSED_ID_SUFFIX = '-reversed';

function toggleReversedId(id: string): string {
  return id.endsWith(REVERSED_ID_SUFFIX) ? id.slice(0, -REVERSED_ID_SUFFIX.length) : id + REVERSED_ID_SUFFIX;
}

function reversePoi(poi: RoutePoi, routeDistanceKm: number): RoutePoi {
  const isAtFinish = poi.atKm >= routeDistanceKm;
  return isAtFinish ? poi : { ...poi, atKm: routeDistanceKm - poi.atKm };
}

/** The same loop in the opposite direction, with a new id. An out-and-back route is its own reverse. */
export function reverseOption(option: RouteOption): RouteOption {
  if (option.shape === 'out_and_back') return option;
  return {
    ...option,
    id: toggleReversedId(option.id),
    geometry: [...option.geometry].reverse(),
    elevation: option.elevation && [...option.elevation].reverse(),
    pois: option.pois.map((poi) => reversePoi(poi, option.distanceKm)),
  };
}
