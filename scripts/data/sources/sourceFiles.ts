import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { DOWNLOAD_DIRECTORY, SNAPSHOT_DIRECTORY } from '../directories';

/** Absolute paths of a build's inputs. Only `osm` is required. */
export interface SourceFiles {
  osm: string[];
  terrain?: string;
  geonames?: string;
  worldCities?: string;
  postcodes?: string;
}

/** The publishers' own file names. */
export const SOURCE_FILE_NAMES = {
  terrain: 'terr50_gagg_gb.zip',
  geonames: 'GB.zip',
  worldCities: 'cities15000.zip',
  postcodes: 'codepo_gb.zip',
} as const;

const DEFAULT_SOURCE_DIRECTORIES = [DOWNLOAD_DIRECTORY, SNAPSHOT_DIRECTORY];

export function isDirectory(filePath: string): boolean {
  return statSync(filePath, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

export function isFile(filePath: string): boolean {
  return statSync(filePath, { throwIfNoEntry: false })?.isFile() ?? false;
}

function listOsmFiles(directory: string): string[] {
  if (!isDirectory(directory)) return [];
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.osm.pbf'))
    .sort()
    .map((fileName) => path.resolve(directory, fileName));
}

/** Takes each source from the first of `directories` that has it. `osm` is empty if none has an extract. */
export function findSourceFiles(directories = DEFAULT_SOURCE_DIRECTORIES): SourceFiles {
  const findFile = (fileName: string): string | undefined =>
    directories.map((directory) => path.resolve(directory, fileName)).find(isFile);
  return {
    osm: directories.map(listOsmFiles).find((filePaths) => filePaths.length > 0) ?? [],
    terrain: findFile(SOURCE_FILE_NAMES.terrain),
    geonames: findFile(SOURCE_FILE_NAMES.geonames),
    worldCities: findFile(SOURCE_FILE_NAMES.worldCities),
    postcodes: findFile(SOURCE_FILE_NAMES.postcodes),
  };
}

export function listMissingFileNames(sourceFiles: SourceFiles): string[] {
  const sources = Object.keys(SOURCE_FILE_NAMES) as (keyof typeof SOURCE_FILE_NAMES)[];
  return sources.filter((source) => !sourceFiles[source]).map((source) => SOURCE_FILE_NAMES[source]);
}
