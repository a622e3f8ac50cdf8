import { readdirSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../scripts/data/directories';
import { findSourceFiles, SOURCE_FILE_NAMES, type SourceFiles } from '../../scripts/data/sources/sourceFiles';
import { ensureCachedDirectory } from '../ensureCachedDirectory';
import { encodeOsmPbf } from './encodeOsmPbf';
import { encodeGeoNamesZip, encodePostcodesZip, encodeWorldCitiesZip } from './encodePlaceFiles';
import { encodeTerrainZip } from './encodeTerrainZip';
import { generateValley } from './generateValley';

export const SYNTHETIC_DIRECTORY = path.join(PROJECT_DIRECTORY, 'data/synthetic');

function readGeneratorCode(): string[] {
  return readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith('.ts') && !fileName.endsWith('.test.ts'))
    .map((fileName) => readFileSync(path.join(__dirname, fileName), 'utf8'));
}

async function writeSources(directory: string): Promise<void> {
  const { osmElements, getHeightM } = generateValley();
  const contentByFileName = {
    'valley.osm.pbf': encodeOsmPbf(osmElements),
    [SOURCE_FILE_NAMES.terrain]: encodeTerrainZip(getHeightM),
    [SOURCE_FILE_NAMES.geonames]: encodeGeoNamesZip(),
    [SOURCE_FILE_NAMES.worldCities]: encodeWorldCitiesZip(),
    [SOURCE_FILE_NAMES.postcodes]: encodePostcodesZip(),
  };
  for (const [fileName, content] of Object.entries(contentByFileName)) {
    await writeFile(path.join(directory, fileName), content);
  }
}

/** Writes the valley in the publishers' formats, unless this version of the generator already has. */
export async function ensureSyntheticSources(): Promise<SourceFiles> {
  const directory = await ensureCachedDirectory(
    path.join(SYNTHETIC_DIRECTORY, 'sources'),
    readGeneratorCode(),
    writeSources,
  );
  return findSourceFiles([directory]);
}
