import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createProjection } from '@/engine/geo/projection';
import { createPathSource } from '@/engine/graph/createPathSource';
import type { LatLonTuple } from '@/types/geo';
import type { PathGraph } from '@/types/graph';

import { encodePathFiles } from '../../../scripts/data/cells/encodePathFiles';
import { compileNetwork } from '../../../scripts/data/network/compileNetwork';
import { readOsmLayers, type OsmLayers } from '../../../scripts/data/network/readOsmLayers';
import { NO_TERRAIN } from '../../../scripts/data/sources/readTerrain';
import { createMemoryBundle } from './createMemoryBundle';
import { encodeTestMap, ENGLISH_ORIGIN, type Point, type TestMap } from './testMap';

export interface TestLandscape extends TestMap {
  getElevationM?(x: number, y: number): number;
  /** Closed rings; everything outside them is sea. */
  islands?: Point[][];
}

async function readTestMap(map: TestMap): Promise<OsmLayers> {
  const directory = await mkdtemp(path.join(tmpdir(), 'fingerpost-'));
  try {
    const filePath = path.join(directory, 'map.osm.pbf');
    await writeFile(filePath, encodeTestMap(map));
    return await readOsmLayers([filePath]);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Runs the real path compiler on a small map. */
export async function compileTestFiles(landscape: TestLandscape): Promise<Map<string, Uint8Array>> {
  const { origin = ENGLISH_ORIGIN, getElevationM = () => NaN, islands = [] } = landscape;
  const { toX, toY, toLatLon } = createProjection(origin);
  const terrain = {
    ...NO_TERRAIN,
    getElevationM: (lat: number, lon: number) => getElevationM(toX(lon), toY(lat)),
  };
  const landPolygons = islands.map((ring) => [
    ring.map((point) => toLatLon(...point)).map(({ lat, lon }): LatLonTuple => [lat, lon]),
  ]);
  return encodePathFiles(compileNetwork({ ...(await readTestMap(landscape)), terrain, landPolygons }));
}

export async function compileTestGraph(landscape: TestLandscape): Promise<PathGraph> {
  const bundle = createMemoryBundle(await compileTestFiles(landscape));
  return createPathSource(bundle).fetchWays(landscape.origin ?? ENGLISH_ORIGIN, 21);
}
