import type { LatLon, LatLonTuple, NamedPoint } from './geo';
import type { PlaceKind } from './places';

export type RouteShape = 'circular' | 'out_and_back';
export type Activity = 'walk' | 'hike' | 'run';
export type ClimbPreference = 'less' | 'any' | 'more';
export type PoiKind = 'pub' | 'cafe';

/** Soft constraints that bias the route search. `views` means a summit or viewpoint. */
export type RoutePreference =
  | 'water'
  | 'coast'
  | 'woods'
  | 'green'
  | 'views'
  | 'fewer_roads'
  | 'rights_of_way'
  | 'paved'
  | 'no_steps'
  | 'toilets';

export interface FinishPoi {
  kind: PoiKind;
  name: string | null;
  /** Set when `name` is, and identifies that one pub or café. */
  position: LatLon | null;
  timing: 'end' | 'midway';
}

/** Hard limits: every option satisfies them. Minute bounds apply to `estMinutes`. */
export interface LengthBounds {
  minKm?: number;
  maxKm?: number;
  minMinutes?: number;
  maxMinutes?: number;
}

export interface Waypoint extends NamedPoint {
  /** Approximate extent of the named feature: small for a summit, large for a lake or town. */
  radiusM: number;
  kind?: PlaceKind;
  /** For a lake in `via`: a loop goes right round it if such a circuit fits the length, and otherwise past it. */
  isEncircled?: boolean;
}

export interface RouteRequest {
  id: string;
  startLabel: string;
  start: LatLon;
  shape: RouteShape;
  /** Null only when `destination` or `via` determines the length. Also set for durations. */
  targetDistanceKm: number | null;
  targetMinutes: number | null;
  activity: Activity;
  climbPreference: ClimbPreference;
  finishPoi: FinishPoi | null;
  bounds: LengthBounds;
  /** Turning point of "to X and back" or "up X"; a circular route returns by another way. */
  destination: Waypoint | null;
  via: Waypoint[];
  avoid: Waypoint[];
  /** Direction of the route from its start, clockwise from north. */
  bearingDeg: number | null;
  preferences: RoutePreference[];
  createdAt: string;
}

/** Whole percentages. `footpath + bridleway + other` is 100, and `other` is `track + road`. */
export interface PathMix {
  footpath: number;
  bridleway: number;
  other: number;
  track: number;
  road: number;
}

/** Whole percentages that sum to 100. */
export interface AccessMix {
  rightOfWay: number;
  open: number;
  unconfirmed: number;
}

export interface RoutePoi extends LatLon {
  id: string;
  kind: PoiKind;
  name: string | null;
  /** Distance along the route at which it passes the POI. */
  atKm: number;
  /** Distance by path from that point; absent when the POI is on the route. */
  offRouteM?: number;
}

export type RouteNote =
  | { kind: 'main_road'; lengthM: number }
  | { kind: 'steep' }
  | { kind: 'ford'; count: number }
  | { kind: 'high_ground'; maxElevationM: number }
  | { kind: 'repeated_path'; lengthM: number }
  | { kind: 'distant_start'; distanceM: number }
  | { kind: 'off_target'; direction: 'shorter' | 'longer' };

/** Fields that a saved Route copies from its RouteOption. */
export interface RouteData {
  name: string;
  geometry: LatLonTuple[];
  distanceKm: number;
  climbM: number | null;
  estMinutes: number;
  shape: RouteShape;
  /** Metres above sea level, one value per `geometry` point; null where there is no terrain data. */
  elevation: number[] | null;
  pathMix: PathMix;
  accessMix: AccessMix;
  pois: RoutePoi[];
  notes: RouteNote[];
  nearestCarPark: (LatLon & { name: string | null; distanceM: number }) | null;
}

export interface RouteOption extends RouteData {
  id: string;
  requestId: string;
  poiIds: string[];
  /** The subset of the request's `preferences` that this option satisfies. */
  satisfiedPreferences: RoutePreference[];
}

export interface Route extends RouteData {
  id: string;
  sourceOptionId: string;
  activity: Activity;
  startLabel: string;
  createdAt: string;
  lastOpenedAt: string;
}
