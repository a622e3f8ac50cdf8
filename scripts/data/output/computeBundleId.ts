import { createHash } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';

import type { CompilerInput } from '../compiler/messages';
import { DataBuildError } from '../DataBuildError';

const BUNDLE_ID_LENGTH = 16;

/** Hashes contents, not paths or times, so the same inputs give the same id on any machine. */
export async function computeBundleId(
  { sourceFiles, isSynthetic }: CompilerInput,
  compilerCode: string,
): Promise<string> {
  const { osm, terrain, geonames, worldCities, postcodes } = sourceFiles;
  const hash = createHash('sha256').update(compilerCode).update(String(isSynthetic));
  for (const filePath of [...osm, terrain, geonames, worldCities, postcodes]) {
    if (filePath === undefined) continue;
    if (!statSync(filePath, { throwIfNoEntry: false })?.isFile())
      throw new DataBuildError(`${filePath} is not a file.`);
    for await (const chunk of createReadStream(filePath, { highWaterMark: 1 << 20 })) hash.update(chunk);
  }
  return hash.digest('hex').slice(0, BUNDLE_ID_LENGTH);
}
