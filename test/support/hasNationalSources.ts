import path from 'node:path';

import { findSourceFiles } from '../../scripts/data/sources/sourceFiles';

/** The real-data tests visit places all over the UK, so a regional extract is not enough. */
export function hasNationalSources(): boolean {
  return findSourceFiles().osm.some((filePath) => path.basename(filePath).startsWith('united-kingdom'));
}
