import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ensureBundle } from '../../scripts/data/buildBundle';
import { DEFAULT_BUNDLE_DIRECTORY, PROJECT_DIRECTORY } from '../../scripts/data/directories';
import { runWithProgressBar } from '../../scripts/data/runWithProgressBar';
import { findSourceFiles } from '../../scripts/data/sources/sourceFiles';
import { ensureSyntheticBundle } from '../synthetic/ensureSyntheticBundle';
import { SYNTHETIC_DATA_NOTICE } from '../synthetic/syntheticDataNotice';
import { ensureTileIndex, type TileIndexOptions } from '../tiles/ensureTileIndex';

const GENERATED_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/generated');
const TILE_CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/tiles');

async function writeAssetTableModule(bundleDirectory: string): Promise<void> {
  const modulePath = path.relative(GENERATED_DIRECTORY, bundleDirectory).replaceAll(path.sep, '/');
  await mkdir(GENERATED_DIRECTORY, { recursive: true });
  await writeFile(
    path.join(GENERATED_DIRECTORY, 'bundleAssets.js'),
    `module.exports = require('${modulePath}/assets');\n`,
  );
}

/** Builds whatever the dev entry lacks, from the UK sources if present and otherwise from the synthetic ones. */
export async function prepareDataset(ukSourceFiles = findSourceFiles()): Promise<TileIndexOptions> {
  const isSynthetic = ukSourceFiles.osm.length === 0;
  console.log(
    isSynthetic ? SYNTHETIC_DATA_NOTICE : 'Checking the UK map data. The first build takes a few minutes.',
  );
  const { sourceFiles, bundleDirectory } = isSynthetic
    ? await ensureSyntheticBundle()
    : { sourceFiles: ukSourceFiles, bundleDirectory: DEFAULT_BUNDLE_DIRECTORY };
  const tileIndexOptions = { sourceFiles, cacheDirectory: TILE_CACHE_DIRECTORY };
  await Promise.all([
    ensureTileIndex(tileIndexOptions),
    !isSynthetic &&
      runWithProgressBar((onProgress) =>
        ensureBundle({ sourceFiles, outputDirectory: bundleDirectory, onProgress }),
      ),
  ]);
  await writeAssetTableModule(bundleDirectory);
  return tileIndexOptions;
}
