import type { LatLon, LatLonTuple } from './geo';

export type FeatureKind =
  | 'pub'
  | 'cafe'
  | 'car_park'
  | 'toilets'
  | 'station'
  | 'summit'
  | 'viewpoint'
  | 'settlement'
  | 'water'
  | 'wood'
  | 'park'
  | 'landmark';

export interface GraphFeature extends LatLon {
  id: string;
  kind: FeatureKind;
  name: string | null;
  /** Nearest graph node. The compiler splits edges so that point features have a node beside them. */
  nodeIndex: number;
  /** Straight-line distance from the feature to that node. */
  offsetM: number;
}

export interface EdgeShape {
  /** From `edgeFrom` to `edgeTo`, both included. */
  points: LatLonTuple[];
  /** Smoothed metres above sea level, one per point; null where there is no terrain data. */
  elevation: number[] | null;
}

export interface GraphNodes {
  nodeCount: number;
  nodeX: Float32Array;
  nodeY: Float32Array;
  nodeElevationM: Int16Array;
}

/** Codes are in `@/engine/graph/edgeCodes`. An edge joins two different nodes and is at most about 400 m long. */
export interface GraphEdges {
  edgeCount: number;
  edgeFrom: Int32Array;
  edgeTo: Int32Array;
  edgeLengthM: Float32Array;
  /** Measured from `edgeFrom` to `edgeTo`. */
  edgeAscentM: Uint16Array;
  edgeDescentM: Uint16Array;
  edgeKind: Uint8Array;
  edgeAccess: Uint8Array;
  edgeFlags: Uint16Array;
}

/**
 * The undirected walkable network of one area, in columnar form. It holds no forbidden edge:
 * the compiler drops private ways, scrambles and tidal sands.
 */
export interface PathGraph extends GraphNodes, GraphEdges {
  /** Origin of the local projection: `createProjection(origin)` maps positions to `nodeX`, `nodeY`. */
  origin: LatLon;
  hasElevation: boolean;
  /** A lake, river, wood or park appears once for each place where a path passes it. */
  features: GraphFeature[];
  /** Decodes lazily, so call it only for the edges of final routes. */
  getEdgeShape(edgeIndex: number): EdgeShape;
  /** Whether the straight line between two positions crosses the centre line of a river or canal. */
  isAcrossWater(from: LatLon, to: LatLon): boolean;
}

export interface PathSource {
  /** Resolves to a graph with `edgeCount` 0 where the bundle has no paths. Rejects with BundleDataError. */
  fetchWays(center: LatLon, radiusKm: number): Promise<PathGraph>;
}

/** Records which areas were loaded in the last 30 days from the current bundle. */
export interface PathGraphCache {
  hasFreshArea(center: LatLon, radiusKm: number): Promise<boolean>;
  recordArea(center: LatLon, radiusKm: number): Promise<void>;
}
