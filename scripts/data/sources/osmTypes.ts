import type { LatLon, LatLonTuple } from '@/types/geo';

export type OsmTags = Readonly<Record<string, string | undefined>>;
/** Includes `undefined` so that `has` accepts an absent tag. */
export type TagValues = ReadonlySet<string | undefined>;
export type OsmElementType = 'node' | 'way' | 'relation';

export interface OsmNode extends LatLon {
  id: number;
  tags: OsmTags;
  /** Matches `OsmWay.nodeIndexes`; -1 if no accepted way uses this node. */
  nodeIndex: number;
}

export interface OsmWay {
  id: number;
  tags: OsmTags;
  /** At least two. The first and last are equal in a closed way. */
  points: LatLonTuple[];
  /** A dense index for each point's node, equal wherever ways share a node. */
  nodeIndexes: number[];
}

/** A multipolygon or boundary relation. Rings are closed; those that the extract cuts are omitted. */
export interface OsmArea {
  id: number;
  tags: OsmTags;
  /** At least one. */
  outerRings: LatLonTuple[][];
  innerRings: LatLonTuple[][];
}

/** Receives the tagged elements that it accepts: all nodes, then all ways, then all relations. */
export interface OsmHandler {
  /** Must be pure: it is called more than once for each element. */
  acceptsElement(tags: OsmTags, type: OsmElementType): boolean;
  handleNode?(node: OsmNode): void;
  handleWay?(way: OsmWay): void;
  handleArea?(area: OsmArea): void;
}
