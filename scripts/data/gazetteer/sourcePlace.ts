import type { StoredKind } from '@/engine/places/placeKinds';
import type { LatLon } from '@/types/geo';

/** A place as one source describes it, or as several do once merged. */
export interface SourcePlace extends LatLon {
  source: 'osm' | 'geonames';
  /** Empty for an unnamed car park. */
  name: string;
  otherNames: string[];
  kind: StoredKind;
  /** True for a named spot that few people know, such as a field or a farm. */
  isLocality: boolean;
  /** Each of these is 0 if unknown. */
  radiusM: number;
  population: number;
  elevationM: number;
  /** The number of names in all languages, which tracks how widely a place is written about. */
  translationCount: number;
  council: string | null;
}

export interface RankedPlace extends SourcePlace {
  prominence: number;
}

export interface LabelledPlace extends RankedPlace {
  labelSuffix: string;
}
