import type { Place, PlaceKind } from '@/types/places';

import { formatPosition } from './coordinates';
import { findNearestRecords, type NearestQuery } from './findNearestRecords';
import type { Gazetteer } from './openGazetteer';
import { SETTLEMENT_KINDS } from './placeKinds';

const NAMING_KINDS: PlaceKind[] = [...SETTLEMENT_KINDS, 'hill', 'water', 'wood', 'park'];
const MAX_NAMING_DISTANCE_M = 3000;

/** Names an unnamed car park after the nearest place. The position in its label identifies it. */
async function nameCarPark(gazetteer: Gazetteer, carPark: Place): Promise<Place> {
  const neighbours = await findNearestRecords(gazetteer, {
    position: carPark,
    kinds: NAMING_KINDS,
    maxDistanceM: MAX_NAMING_DISTANCE_M,
    maxCount: 1,
  });
  const name = neighbours.length > 0 ? `${neighbours[0].place.name} car park` : 'Car park';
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
