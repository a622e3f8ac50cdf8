import path from 'node:path';

import { ensureBundle } from '../../scripts/data/buildBundle';
import type { SourceFiles } from '../../scripts/data/sources/sourceFiles';
import { ensureSyntheticSources, SYNTHETIC_DIRECTORY } from './ensureSyntheticSources';

/** Generates the made-up valley and compiles it with the real pipeline. Both steps are cached. */
export async function ensureSyntheticBundle(): Promise<{
  bundleDirectory: string;
  sourceFiles: SourceFiles;
}> {
  const sourceFiles = await ensureSyntheticSources();
  const bundleDirectory = path.join(SYNTHETIC_DIRECTORY, 'bundle');
  await ensureBundle({ sourceFiles, outputDirectory: bundleDirectory, isSynthetic: true });
  return { bundleDirectory, sourceFiles };
}
