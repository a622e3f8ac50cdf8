import { createProjection } from '@/engine/geo/projection';
import type { LatLon } from '@/types/geo';

import { encodeOsmPbf, type OsmElements } from '../../../dev/synthetic/encodeOsmPbf';

export type Tags = Record<string, string>;
/** Metres east and north of the map's origin. */
export type Point = [x: number, y: number];

export interface TestWay {
  points: Point[];
  tags: Tags;
}

/** Ways that have a point in common share a node there. A way's id is its index plus one. */
export interface TestMap {
  origin?: LatLon;
  ways: TestWay[];
  nodes?: { point: Point; tags: Tags }[];
  relations?: OsmElements['relations'];
}

export const ENGLISH_ORIGIN: LatLon = { lat: 52.6, lon: -0.72 };

export function createWay(tags: Tags, ...points: Point[]): TestWay {
  return { tags, points };
}

/** A closed ring. */
export function createRectangle(west: number, south: number, east: number, north: number): Point[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function encodeTestMap({ origin = ENGLISH_ORIGIN, ways, nodes = [], relations }: TestMap): Buffer {
  const nodesByPoint = new Map<string, OsmElements['nodes'][number]>();
  function getNodeId(point: Point, tags?: Tags): number {
    const position = createProjection(origin).toLatLon(...point);
    const node = nodesByPoint.get(String(point)) ?? { id: nodesByPoint.size + 1, ...position, tags };
    nodesByPoint.set(String(point), node);
    return node.id;
  }

  for (const { point, tags } of nodes) getNodeId(point, tags);
  const osmWays = ways.map(({ points, tags }, index) => ({
    id: index + 1,
    tags,
    nodeIds: points.map((point) => getNodeId(point)),
  }));
  return encodeOsmPbf({ nodes: [...nodesByPoint.values()], ways: osmWays, relations });
}
