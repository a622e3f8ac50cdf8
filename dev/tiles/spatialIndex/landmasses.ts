import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readCoastline } from '../../../scripts/data/sources/readCoastline';
import type { Terrain } from '../../../scripts/data/sources/readTerrain';
import { getEnclosingBox, intersectsBox } from '../boxes';
import { projectToWorld, type Box, type Point } from '../mercator';

/** An island, or the part of one that lies in one country, in world units. */
export interface Landmass {
  ring: Point[];
  box: Box;
  hasTerrain: boolean;
}

const FILE_NAME = 'landmasses.json';
/** The UK, and the countries that are in view around it at the lowest zoom. */
const COUNTRY_CODES = [
  'GBR',
  'IRL',
  'IMN',
  'JEY',
  'GGY',
  'FRO',
  'FRA',
  'BEL',
  'NLD',
  'LUX',
  'DEU',
  'DNK',
  'NOR',
];
const VISIBLE_BOX: Box = [...projectToWorld([66, -15]), ...projectToWorld([42, 15])];

export function writeLandmasses(terrain: Terrain, directory: string): void {
  const landmasses = readCoastline(COUNTRY_CODES)
    .map(([outerRing]): Landmass => {
      const ring = outerRing.map(projectToWorld);
      const coveredPoints = outerRing.filter(([lat, lon]) => !Number.isNaN(terrain.getElevationM(lat, lon)));
      return { ring, box: getEnclosingBox([ring]), hasTerrain: coveredPoints.length > ring.length / 2 };
    })
    .filter(({ box }) => intersectsBox(box, VISIBLE_BOX));
  writeFileSync(path.join(directory, FILE_NAME), JSON.stringify(landmasses));
}

export function readLandmasses(directory: string): Landmass[] {
  return JSON.parse(readFileSync(path.join(directory, FILE_NAME), 'utf8'));
}
