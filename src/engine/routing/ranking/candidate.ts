import type { PoiVisit } from '../stops/poiVisit';

/** The whole of a loop, or the outward half of an out-and-back route. */
export interface Path {
  arcs: number[];
  /** An out-and-back route turns this far before the end of its last arc. */
  trimM: number;
}

/** A path that meets every hard rule. */
export interface Candidate extends Path {
  pathLengthM: number;
  /** Absolute difference between the route's length and the target. */
  lengthErrorM: number;
  repeatedM: number;
  mainRoadM: number;
  /** Union of the NodeFeature bits of its nodes. */
  featureBits: number;
  poiVisit: PoiVisit | null;
  /** Satisfied preferences, plus one for turning at something worth reaching. */
  satisfiedCount: number;
  /** Lower is better. It never leaves the engine. */
  penalty: number;
}
