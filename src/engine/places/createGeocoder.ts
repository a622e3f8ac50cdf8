import type { BundleReader } from '@/types/bundle';
import type { Geocoder } from '@/types/places';

import { findNearestPlaces } from './findNearestPlaces';
import { isInUk } from './isInUk';
import { openGazetteer } from './openGazetteer';
import { searchPlaces } from './searchPlaces';
import { listResultPlaces } from './searchResults';
import { isOrdinaryEnglish } from './spelling';

const MAX_NEAREST_COUNT = 10;

/** Reads nothing from `bundle` until the first call, and then only the blocks that the call needs. */
export function createGeocoder(bundle: BundleReader): Geocoder {
  const gazetteer = openGazetteer(bundle);
  return {
    async find(text) {
      const [place] = listResultPlaces(await searchPlaces(gazetteer, text, { near: null }));
      return place ? { lat: place.lat, lon: place.lon } : null;
    },
    search: (text, query) => searchPlaces(gazetteer, text, query),
    findNearest: (position, kinds, maxDistanceKm) =>
      findNearestPlaces(gazetteer, {
        position,
        kinds,
        maxDistanceM: maxDistanceKm * 1000,
        maxCount: MAX_NEAREST_COUNT,
      }),
    isInUk: (position) => isInUk(gazetteer, position),
    isDictionaryWord: (word) => isOrdinaryEnglish(gazetteer, [word]),
  };
}
