import type { LatLon, NamedPoint } from './geo';

export type PlaceKind =
  | 'city'
  | 'town'
  | 'village'
  | 'suburb'
  | 'hamlet'
  | 'region'
  | 'hill'
  | 'water'
  | 'wood'
  | 'park'
  | 'landmark'
  | 'station'
  | 'car_park'
  | 'pub'
  | 'cafe'
  | 'postcode'
  | 'grid_reference'
  | 'coordinates';

export interface Place extends NamedPoint {
  kind: PlaceKind;
  county: string | null;
  /** Display text that also resolves to this place when passed to `Geocoder.search`: "Hope, Derbyshire". */
  label: string;
  /** Approximate extent of the feature. */
  radiusM: number;
}

/** A scramble or tidal crossing that the path network omits. */
export interface NamedHazard {
  name: string;
  kind: 'scramble' | 'tidal_crossing';
  /** True when a safe path still reaches a place of this name, such as the foot of Gordale Scar. */
  isReachable: boolean;
}

export interface PlaceQuery {
  /** Reference position for ranking places of the same name. */
  near: LatLon | null;
  /** Excludes matches further than this from `near`; used for waypoints and named pubs. */
  maxDistanceKm?: number;
  kinds?: PlaceKind[];
  /** Disables typo correction, for text that may not be a place name. */
  exactOnly?: boolean;
}

export type PlaceSearchResult =
  | {
      status: 'found';
      place: Place;
      alternatives: Place[];
      isSpellingCorrected: boolean;
      /** The kind asked for at `place`, when none is mapped there and `place` itself stands in for it. */
      missingKind?: PlaceKind;
    }
  | { status: 'ambiguous'; candidates: Place[] }
  | { status: 'outside_uk' }
  | { status: 'not_found' };

/** Methods reject with BundleDataError when the gazetteer is unreadable. */
export interface Geocoder {
  find(text: string): Promise<LatLon | null>;
  /**
   * Resolves a whole noun phrase: a name, "Newport, Shropshire", "Hathersage station", "the car park in
   * Castleton", "the nearest car park", "the Red Lion in Litton", a postcode, a grid reference or coordinates.
   */
  search(text: string, query: PlaceQuery): Promise<PlaceSearchResult>;
  /** Returns up to ten places, nearest first. It searches no further than 50 km. */
  findNearest(position: LatLon, kinds: PlaceKind[], maxDistanceKm: number): Promise<Place[]>;
  isInUk(position: LatLon): Promise<boolean>;
  /** True for an ordinary lower-case English word, even one that is also a name: "bath", "deal". */
  isDictionaryWord(word: string): Promise<boolean>;
}
