import { readTerrain, type Terrain } from '../../scripts/data/sources/readTerrain';
import type { SourceFiles } from '../../scripts/data/sources/sourceFiles';

export type ElevationSource = Pick<Terrain, 'getElevationM'>;

/** Terrain is an optional source; without it the map is flat. */
export function openTerrain({ terrain }: SourceFiles): ElevationSource {
  return terrain ? readTerrain(terrain) : { getElevationM: () => NaN };
}
