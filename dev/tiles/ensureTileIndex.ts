import { execFile } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_DIRECTORY } from '../../scripts/data/directories';
import type { SourceFiles } from '../../scripts/data/sources/sourceFiles';
import { ensureCachedDirectory } from '../ensureCachedDirectory';

export interface TileIndexOptions {
  sourceFiles: SourceFiles;
  cacheDirectory: string;
}

/** Increment when a change to mapFeature.ts or spatialIndex/ alters the files of the index. */
const INDEX_VERSION = 2;
/** The build allocates tens of millions of short-lived points, which suits a larger young generation. */
const NODE_ARGUMENTS = [
  '--max-semi-space-size=64',
  '--import=tsx',
  path.join(__dirname, 'spatialIndex/main.ts'),
];

/**
 * Returns the directory of the spatial index of `sourceFiles`. A missing index is built in a child process,
 * so the caller can build the data bundle meanwhile.
 */
export function ensureTileIndex({ sourceFiles, cacheDirectory }: TileIndexOptions): Promise<string> {
  const fileVersions = [...sourceFiles.osm, sourceFiles.terrain, sourceFiles.geonames]
    .filter((filePath) => filePath !== undefined)
    .map((filePath) => {
      const { size, mtimeMs } = statSync(filePath);
      return [filePath, size, mtimeMs];
    });
  return ensureCachedDirectory(cacheDirectory, [INDEX_VERSION, fileVersions], (directory) =>
    promisify(execFile)(process.execPath, [...NODE_ARGUMENTS, JSON.stringify(sourceFiles), directory], {
      cwd: PROJECT_DIRECTORY,
    }),
  );
}
