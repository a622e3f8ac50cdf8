import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { BUNDLE_FORMAT_VERSION } from '@/engine/bundle/blockFormat';
import type { BundleManifest } from '@/types/bundle';

import { loadCompiler } from './compiler/loadCompiler';
import type { ProgressListener } from './compiler/messages';
import { assertReplaceable, findIntactBundle, writeBundleDirectory } from './output/bundleDirectory';
import { computeBundleId } from './output/computeBundleId';
import { describeSources, SYNTHETIC_DESCRIPTION } from './output/describeSources';
import { readOsmHeader } from './sources/readOsmHeader';
import type { SourceFiles } from './sources/sourceFiles';

interface BundleOptions {
  sourceFiles: SourceFiles;
  outputDirectory: string;
  isSynthetic?: boolean;
  onProgress?: ProgressListener;
}

/**
 * Builds a bundle, unless `outputDirectory` already holds an intact one from the same sources and compiler.
 * Rejects with DataBuildError for bad sources or a directory with other contents, and then changes nothing.
 */
export async function ensureBundle(
  options: BundleOptions,
): Promise<{ manifest: BundleManifest; wasBuilt: boolean }> {
  const { sourceFiles, outputDirectory, isSynthetic = false, onProgress } = options;
  const headers = await Promise.all(sourceFiles.osm.map(readOsmHeader));
  const description = isSynthetic ? SYNTHETIC_DESCRIPTION : describeSources(sourceFiles, headers);
  const compiler = await loadCompiler();
  const bundleId = await computeBundleId(sourceFiles, [compiler.code, JSON.stringify(description)]);
  const existingManifest = await findIntactBundle(outputDirectory, bundleId);
  if (existingManifest) return { manifest: existingManifest, wasBuilt: false };

  // An unusable output path fails now, not after minutes of compiling.
  mkdirSync(path.dirname(outputDirectory), { recursive: true });
  assertReplaceable(outputDirectory);
  const files = await compiler.run({ sourceFiles, isSynthetic }, onProgress);
  const manifest = {
    formatVersion: BUNDLE_FORMAT_VERSION,
    bundleId,
    ...description,
    fileNames: [...files.keys()].sort(),
  };
  writeBundleDirectory(outputDirectory, manifest, files);
  return { manifest, wasBuilt: true };
}
