import { statSync } from 'node:fs';
import path from 'node:path';

import { BYTES_PER_MEGABYTE } from '@/engine/format/formatMegabytes';
import { ensureBundle } from './buildBundle';
import { DataBuildError, isSystemError } from './DataBuildError';
import { DOWNLOAD_DIRECTORY } from './directories';
import { downloadSources } from './download/downloadSources';
import { PUBLISHER_ORIGINS } from './download/listDownloads';
import { parseOptions, USAGE, type CommandOptions } from './parseOptions';
import { runWithProgressBar } from './runWithProgressBar';
import { findSourceFiles, isDirectory, listMissingFileNames, type SourceFiles } from './sources/sourceFiles';

const SIGINT_EXIT_CODE = 130;

async function prepareSourceFiles({
  regions,
  sourceDirectory,
  osmFiles,
}: CommandOptions): Promise<SourceFiles> {
  if (regions.length > 0) {
    const directory = sourceDirectory ?? DOWNLOAD_DIRECTORY;
    await runWithProgressBar((onProgress) =>
      downloadSources({ regions, directory, origins: PUBLISHER_ORIGINS, onProgress }),
    );
  }
  if (sourceDirectory !== null && !isDirectory(sourceDirectory)) {
    throw new DataBuildError(`--sources ${sourceDirectory} does not exist or is not a directory.`);
  }
  const sourceFiles = findSourceFiles(sourceDirectory === null ? undefined : [sourceDirectory]);
  if (osmFiles.length > 0) return { ...sourceFiles, osm: osmFiles };
  if (sourceFiles.osm.length > 0) return sourceFiles;
  throw new DataBuildError(
    `No .osm.pbf file in ${sourceDirectory ?? DOWNLOAD_DIRECTORY}. Download one with "npm run data -- --download derbyshire".`,
  );
}

async function runCommand(args: string[]): Promise<void> {
  const options = parseOptions(args);
  if (options.showHelp) return console.log(USAGE);

  const { outputDirectory } = options;
  const sourceFiles = await prepareSourceFiles(options);
  for (const fileName of listMissingFileNames(sourceFiles))
    console.warn(`${fileName} is missing; building without it.`);
  const { manifest, wasBuilt } = await runWithProgressBar((onProgress) =>
    ensureBundle({ sourceFiles, outputDirectory, onProgress }),
  );

  const byteCount = manifest.fileNames.reduce(
    (sum, name) => sum + statSync(path.join(outputDirectory, name)).size,
    0,
  );
  const summary = `${manifest.fileNames.length} files, ${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB before compression, ${manifest.coverage} coverage`;
  console.log(`${wasBuilt ? 'Built' : 'Already up to date:'} ${outputDirectory} (${summary})`);
}

// A listener runs only between tasks, so Ctrl-C cannot interrupt the synchronous replacement of a bundle.
process.once('SIGINT', () => process.exit(SIGINT_EXIT_CODE));

runCommand(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof DataBuildError || isSystemError(error) ? error.message : error);
  process.exitCode = 1;
});
