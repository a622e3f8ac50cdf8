import { toNameKey } from '@/engine/places/nameKeys';
import type { StoredKind } from '@/engine/places/placeKinds';
import type { LatLon } from '@/types/geo';

import type { Council } from './councils';

/** A place as one source describes it, or as several do once merged. */
export interface SourcePlace extends LatLon {
  source: 'osm' | 'geonames' | 'reference';
  /** Empty for an unnamed car park. */
  name: string;
  key: string;
  otherNames: string[];
  kind: StoredKind;
  /** True for a named spot that few people know, such as a field or a farm. */
  isLocality: boolean;
  isWellKnown: boolean;
  /** Each of these is 0 if unknown. */
  radiusM: number;
  population: number;
  elevationM: number;
  /** The number of names in all languages, which tracks how widely a place is written about. */
  translationCount: number;
  council: Council | null;
  /** Set by `rankPlaces`. */
  prominence: number;
  /** Set by `labelPlaces`. */
  labelSuffix: string;
}

/** The first of `names` is the display name. */
export function createSourcePlace(
  source: SourcePlace['source'],
  names: string[],
  kind: StoredKind,
  position: LatLon,
  details: Partial<SourcePlace>,
): SourcePlace {
  const [name = '', ...otherNames] = names;
  const place: SourcePlace = {
    source,
    name,
    key: toNameKey(name),
    otherNames,
    kind,
    lat: position.lat,
    lon: position.lon,
    isLocality: false,
    isWellKnown: false,
    radiusM: 0,
    population: 0,
    elevationM: 0,
    translationCount: 0,
    council: null,
    prominence: 0,
    labelSuffix: '',
  };
  return Object.assign(place, details);
}

export function listNameKeys(place: SourcePlace): string[] {
  return [place.key, ...place.otherNames.map(toNameKey)];
}

export function hasName(place: SourcePlace, name: string): boolean {
  return listNameKeys(place).includes(toNameKey(name));
}
