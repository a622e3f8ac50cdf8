import { pointToTile } from '@mapbox/tilebelt';

import type { BoundingBox } from '@/types/geo';
import type { TileCoordinates } from '@/types/offline';

import { getPackDirectory, PACK_ZOOM_MAX, PACK_ZOOM_MIN } from './packRules';

/** The tiles of one zoom level that cover a bounding box; bounds are inclusive. */
export interface TileRange {
  z: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

export function listTileRanges([minLon, minLat, maxLon, maxLat]: BoundingBox): TileRange[] {
  const ranges: TileRange[] = [];
  for (let z = PACK_ZOOM_MIN; z <= PACK_ZOOM_MAX; z++) {
    const [minX, minY] = pointToTile(minLon, maxLat, z);
    const [maxX, maxY] = pointToTile(maxLon, minLat, z);
    ranges.push({ z, minX, maxX, minY, maxY });
  }
  return ranges;
}

export function isTileInRange({ z, x, y }: TileCoordinates, range: TileRange): boolean {
  return z === range.z && x >= range.minX && x <= range.maxX && y >= range.minY && y <= range.maxY;
}

export function doRangesOverlap(first: TileRange, second: TileRange): boolean {
  const overlapsInX = first.minX <= second.maxX && second.minX <= first.maxX;
  const overlapsInY = first.minY <= second.maxY && second.minY <= first.maxY;
  return first.z === second.z && overlapsInX && overlapsInY;
}

export function countTiles(bbox: BoundingBox): number {
  return listTileRanges(bbox).reduce(
    (tileCount, range) => tileCount + (range.maxX - range.minX + 1) * (range.maxY - range.minY + 1),
    0,
  );
}

/** Every tile of a pack, lowest zoom first. */
export function listTiles(bbox: BoundingBox): TileCoordinates[] {
  const tiles: TileCoordinates[] = [];
  for (const { z, minX, maxX, minY, maxY } of listTileRanges(bbox)) {
    for (let x = minX; x <= maxX; x++) {
      for (let y = minY; y <= maxY; y++) tiles.push({ z, x, y });
    }
  }
  return tiles;
}

export function getTileKey(tile: TileCoordinates): string {
  return `${tile.z}/${tile.x}/${tile.y}`;
}

/** No extension: this is the layout that the UrlTile of react-native-maps reads. */
export function getTilePath(packId: string, tile: TileCoordinates): string {
  return `${getPackDirectory(packId)}/${getTileKey(tile)}`;
}

export function getTileUrl(urlTemplate: string, { z, x, y }: TileCoordinates): string {
  return urlTemplate.replace('{z}', String(z)).replace('{x}', String(x)).replace('{y}', String(y));
}
