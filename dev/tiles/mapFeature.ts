import type { Point } from './mercator';

/** The lowest zoom at which each kind of feature is drawn. */
const AREA_MIN_ZOOMS = { builtUp: 7, park: 12, wood: 8, water: 6 };

const LINE_MIN_ZOOMS = {
  stream: 12,
  river: 9,
  railway: 10,
  path: 13,
  track: 13,
  publicFootpath: 12,
  bridleway: 12,
  serviceRoad: 14,
  street: 13,
  lane: 11,
  tertiaryRoad: 10,
  bRoad: 9,
  aRoad: 8,
  trunkRoad: 7,
  motorway: 6,
};

const POINT_MIN_ZOOMS = {
  city: 7,
  town: 8,
  village: 11,
  summit: 11,
  spotHeight: 14,
  suburb: 12,
  station: 13,
  hamlet: 13,
  pub: 14,
  viewpoint: 14,
  carPark: 15,
  locality: 15,
  cafe: 16,
  toilets: 16,
  waterName: 9,
  woodName: 12,
};

export const MIN_ZOOMS = { ...AREA_MIN_ZOOMS, ...LINE_MIN_ZOOMS, ...POINT_MIN_ZOOMS };

export type AreaKind = keyof typeof AREA_MIN_ZOOMS;
export type LineKind = keyof typeof LINE_MIN_ZOOMS;
export type PointKind = keyof typeof POINT_MIN_ZOOMS;
export type MapFeatureKind = keyof typeof MIN_ZOOMS;

export interface MapFeature {
  kind: MapFeatureKind;
  minZoom: number;
  /** Empty if the feature has no label. A newline separates a summit's name from its height. */
  label: string;
  /** Orders labels of one kind: a summit's height, a settlement's population or an area's width. */
  importance: number;
  /** The rings of an area, or one line, or one line of one point. */
  lines: Point[][];
}

/** Points are stored apart from lines and areas, since label placement reads them from further afield. */
export type FeatureLayer = 'points' | 'shapes';

export function getFeatureLayer({ kind }: MapFeature): FeatureLayer {
  return kind in POINT_MIN_ZOOMS ? 'points' : 'shapes';
}
