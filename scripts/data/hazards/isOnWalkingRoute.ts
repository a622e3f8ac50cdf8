import { WALKING_ROUTE_ZONES } from '@/engine/places/hazardZones';
import type { LatLon } from '@/types/geo';

import { createZoneMask } from './createZoneMask';

const WALKING_ROUTE_MASK = createZoneMask(WALKING_ROUTE_ZONES);

export function isOnWalkingRoute({ lat, lon }: LatLon): boolean {
  return WALKING_ROUTE_MASK.contains(lat, lon);
}
