import { pointToTileFraction } from '@mapbox/tilebelt';

import type { BoundingBox, LatLonTuple } from '@/types/geo';
import type { TileCoordinates } from '@/types/offline';

import { PACK_ZOOM_MAX, PACK_ZOOM_MIN } from './packRules';
import { getTileKey, listTiles } from './tileGrid';

/** In download order: tiles that the route enters, their eight neighbours, then the rest. */
const ROUTE_PROXIMITIES = ['on_route', 'adjacent', 'distant'] as const;
type RouteProximity = (typeof ROUTE_PROXIMITIES)[number];

export interface PlannedTile extends TileCoordinates {
  proximity: RouteProximity;
  /** True when the route passes clear of the tile's edges, so that a real tile must show its path. */
  containsRoute: boolean;
}

/** A position in fractional tile units at PACK_ZOOM_MAX. */
interface TilePoint {
  x: number;
  y: number;
}

const SAMPLES_PER_TILE = 8;
const EDGE_MARGIN_FRACTION = 1 / 8;
const NEIGHBOUR_OFFSETS = [-1, 0, 1];

/** Evenly spaced points along `geometry`, however dense or sparse its own points are. */
function sampleRoute(geometry: LatLonTuple[]): TilePoint[] {
  const points = geometry.map((point) => pointToTileFraction(point[1], point[0], PACK_ZOOM_MAX));
  const samples: TilePoint[] = [];
  let offset = 0;
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const deltaX = points[index][0] - from[0];
    const deltaY = points[index][1] - from[1];
    const length = Math.hypot(deltaX, deltaY);
    for (; offset < length; offset += 1 / SAMPLES_PER_TILE) {
      samples.push({ x: from[0] + (deltaX * offset) / length, y: from[1] + (deltaY * offset) / length });
    }
    offset -= length;
  }
  return samples;
}

function isClearOfEdges(coordinate: number): boolean {
  const fraction = coordinate % 1;
  return fraction > EDGE_MARGIN_FRACTION && fraction < 1 - EDGE_MARGIN_FRACTION;
}

function findRouteTiles(geometry: LatLonTuple[]): Map<string, PlannedTile> {
  const samples = sampleRoute(geometry);
  const tilesByKey = new Map<string, PlannedTile>();
  for (let z = PACK_ZOOM_MIN; z <= PACK_ZOOM_MAX; z++) {
    const scale = 2 ** (z - PACK_ZOOM_MAX);
    for (const sample of samples) {
      const x = sample.x * scale;
      const y = sample.y * scale;
      const containsRoute = isClearOfEdges(x) && isClearOfEdges(y);
      const tile: PlannedTile = {
        z,
        x: Math.floor(x),
        y: Math.floor(y),
        proximity: 'on_route',
        containsRoute,
      };
      const key = getTileKey(tile);
      if (containsRoute || !tilesByKey.has(key)) tilesByKey.set(key, tile);
    }
  }
  return tilesByKey;
}

function listNeighbourKeys({ z, x, y }: TileCoordinates): string[] {
  return NEIGHBOUR_OFFSETS.flatMap((offsetX) =>
    NEIGHBOUR_OFFSETS.map((offsetY) => getTileKey({ z, x: x + offsetX, y: y + offsetY })),
  );
}

/** Every tile of `bbox` in download order, so that an interrupted pack already covers the route. */
export function planTiles(bbox: BoundingBox, geometry: LatLonTuple[]): PlannedTile[] {
  const routeTiles = findRouteTiles(geometry);
  const adjacentKeys = new Set([...routeTiles.values()].flatMap(listNeighbourKeys));
  const tiles = listTiles(bbox).map((tile): PlannedTile => {
    const key = getTileKey(tile);
    const proximity = adjacentKeys.has(key) ? 'adjacent' : 'distant';
    return routeTiles.get(key) ?? { ...tile, proximity, containsRoute: false };
  });
  return ROUTE_PROXIMITIES.flatMap((proximity) => tiles.filter((tile) => tile.proximity === proximity));
}
