import { RADIANS_PER_DEGREE } from '@/engine/geo/projection';
import type { LatLonTuple } from '@/types/geo';

/** In world units or pixels; `y` increases southwards. */
export type Point = [x: number, y: number];
export type Box = [minX: number, minY: number, maxX: number, maxY: number];

export const TILE_SIZE_PX = 256;
export const MIN_ZOOM = 5;
export const MAX_ZOOM = 17;

/** Web Mercator is divided into this many integer world units per axis: half a pixel at `MAX_ZOOM`. */
const WORLD_SIZE = 2 ** 26;

export function getPixelsPerUnit(zoom: number): number {
  return (TILE_SIZE_PX * 2 ** zoom) / WORLD_SIZE;
}

export function projectToWorld(position: LatLonTuple): Point {
  const sine = Math.sin(position[0] * RADIANS_PER_DEGREE);
  const mercatorY = Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI);
  return [Math.round((0.5 + position[1] / 360) * WORLD_SIZE), Math.round((0.5 - mercatorY) * WORLD_SIZE)];
}

export function convertWorldXToLon(x: number): number {
  return (x / WORLD_SIZE - 0.5) * 360;
}

export function convertWorldYToLat(y: number): number {
  return Math.asin(Math.tanh((0.5 - y / WORLD_SIZE) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}
