import { getDistanceM } from '@/engine/geo/measure';
import type { RouteData } from '@/types/route';

import { getNodeDistanceM, getNodePoint, getNodePosition } from '../network/points';
import type { SearchContext } from '../searchContext';

const MAX_CAR_PARK_DISTANCE_M = 1500;

export function findNearestCarPark({ network, startNode }: SearchContext): RouteData['nearestCarPark'] {
  const startPoint = getNodePoint(network, startNode);
  const start = getNodePosition(network, startNode);
  const carParks = network.graph.features
    .filter(
      (feature) =>
        feature.kind === 'car_park' &&
        getNodeDistanceM(network, feature.nodeIndex, startPoint) <= MAX_CAR_PARK_DISTANCE_M,
    )
    .map(({ lat, lon, name }) => ({
      lat,
      lon,
      name,
      distanceM: Math.round(getDistanceM(start, { lat, lon })),
    }));
  return carParks.sort((a, b) => a.distanceM - b.distanceM)[0] ?? null;
}
