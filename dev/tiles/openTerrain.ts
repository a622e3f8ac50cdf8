import { NO_TERRAIN, readTerrain, type Terrain } from '../../scripts/data/sources/readTerrain';
import type { SourceFiles } from '../../scripts/data/sources/sourceFiles';

/** Terrain is an optional source; without it the map is flat. */
export function openTerrain({ terrain }: SourceFiles): Terrain {
  return terrain ? readTerrain(terrain) : NO_TERRAIN;
}
