import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';

import type { SourceFiles } from '../sources/sourceFiles';

const BUNDLE_ID_LENGTH = 16;
const READ_CHUNK_BYTES = 1 << 20;

/** Hashes the sources' contents, not their paths or times, so that copying them causes no rebuild. */
export async function computeBundleId(sourceFiles: SourceFiles, otherInputs: string[]): Promise<string> {
  const { osm, terrain, geonames, worldCities, postcodes } = sourceFiles;
  const hash = createHash('sha256').update(otherInputs.join('\n'));
  for (const filePath of [...osm, terrain, geonames, worldCities, postcodes]) {
    if (filePath === undefined) continue;
    for await (const chunk of createReadStream(filePath, { highWaterMark: READ_CHUNK_BYTES }))
      hash.update(chunk);
  }
  return hash.digest('hex').slice(0, BUNDLE_ID_LENGTH);
}
