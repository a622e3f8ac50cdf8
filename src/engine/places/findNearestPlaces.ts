import type { Place } from '@/types/places';

import { formatPosition } from './coordinates';
import { findNearestRecords, type NearestQuery } from './findNearestRecords';
import type { Gazetteer } from './openGazetteer';
import { SETTLEMENT_KINDS } from './placeKinds';

const MAX_NAMING_DISTANCE_M = 3000;

/** Names an unnamed car park after the nearest settlement. The position in its label identifies it. */
async function nameCarPark(gazetteer: Gazetteer, carPark: Place): Promise<Place> {
  const settlements = await findNearestRecords(gazetteer, {
    position: carPark,
    kinds: SETTLEMENT_KINDS,
    maxDistanceM: MAX_NAMING_DISTANCE_M,
    maxCount: 1,
  });
  const name = settlements.length > 0 ? `${settlements[0].place.name} car park` : 'Car park';
  return { ...carPark, name, label: `${name} (${formatPosition(carPark)})` };
}

export async function findNearestPlaces(gazetteer: Gazetteer, query: NearestQuery): Promise<Place[]> {
  const places: Place[] = [];
  // Sequential, so that later car parks find their settlement cells in the cache.
  for (const { place } of await findNearestRecords(gazetteer, query)) {
    places.push(place.name === '' ? await nameCarPark(gazetteer, place) : place);
  }
  return places;
}
