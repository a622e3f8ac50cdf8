import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Terrain } from '../../../scripts/data/sources/readTerrain';
import { convertWorldXToLon, convertWorldYToLat, getPixelsPerUnit, projectToWorld } from '../mercator';

/** Up to this zoom a screenful spans too many terrain squares to decode on demand. */
export const OVERVIEW_MAX_ZOOM = 8;

const FILE_NAME = 'terrain-overview.bin';
const CELL_SIZE = 1 / getPixelsPerUnit(OVERVIEW_MAX_ZOOM);
/** The corners of Great Britain's bounding box, in overview cells. */
const [LEFT, TOP] = projectToWorld([61, -9]).map((value) => Math.floor(value / CELL_SIZE));
const [RIGHT, BOTTOM] = projectToWorld([49.8, 2]).map((value) => Math.floor(value / CELL_SIZE));
const COLUMN_COUNT = RIGHT - LEFT;

/** Returns the mean height of the square of side `size` whose top left corner is `x`, `y`, in world units. */
export type OverviewSampler = (x: number, y: number, size: number) => number;

export function writeTerrainOverview(terrain: Terrain, directory: string): void {
  const heightsM = new Int16Array(COLUMN_COUNT * (BOTTOM - TOP));
  for (let row = TOP; row < BOTTOM; row++) {
    const lat = convertWorldYToLat((row + 0.5) * CELL_SIZE);
    for (let column = LEFT; column < RIGHT; column++) {
      const heightM = terrain.getElevationM(lat, convertWorldXToLon((column + 0.5) * CELL_SIZE));
      heightsM[(row - TOP) * COLUMN_COUNT + column - LEFT] = Math.round(heightM || 0);
    }
  }
  writeFileSync(path.join(directory, FILE_NAME), heightsM);
}

export function readTerrainOverview(directory: string): OverviewSampler {
  const heightsM = new Int16Array(new Uint8Array(readFileSync(path.join(directory, FILE_NAME))).buffer);
  return (x, y, size) => {
    let sumM = 0;
    for (let row = Math.max(TOP, y / CELL_SIZE); row < Math.min(BOTTOM, (y + size) / CELL_SIZE); row++) {
      for (
        let column = Math.max(LEFT, x / CELL_SIZE);
        column < Math.min(RIGHT, (x + size) / CELL_SIZE);
        column++
      ) {
        sumM += heightsM[(row - TOP) * COLUMN_COUNT + column - LEFT];
      }
    }
    return sumM / (size / CELL_SIZE) ** 2;
  };
}
