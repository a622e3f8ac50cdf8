// The child process of `ensureTileIndex`. Arguments: SourceFiles as JSON, and the output directory.
import type { SourceFiles } from '../../../scripts/data/sources/sourceFiles';
import { openTerrain } from '../openTerrain';
import { writeLandmasses } from './landmasses';
import { writeTerrainOverview } from './terrainOverview';
import { writeFeatureIndex } from './writeFeatureIndex';

async function writeTileIndex(sourceFiles: SourceFiles, directory: string): Promise<void> {
  await writeFeatureIndex(sourceFiles, directory);
  const terrain = openTerrain(sourceFiles);
  writeTerrainOverview(terrain, directory);
  writeLandmasses(terrain, directory);
}

const [sourceFilesJson, outputDirectory] = process.argv.slice(2);
writeTileIndex(JSON.parse(sourceFilesJson), outputDirectory).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
