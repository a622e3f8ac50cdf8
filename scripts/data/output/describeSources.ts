import type { BundleManifest } from '@/types/bundle';

import type { CompilerInput } from '../compiler/messages';
import { readOsmHeader } from '../sources/readOsmHeader';
import { listCredits, SYNTHETIC_CREDIT } from './credits';

const SNAPSHOT_WRITING_PROGRAM = 'tiles-to-osm';
/** Geofabrik writes each extract's update feed into its header, so this identifies the file under any name. */
const NATIONAL_REPLICATION_URL_PATTERN = /\/united-kingdom-updates\/?$/;

export async function describeSources({
  sourceFiles,
  isSynthetic,
}: CompilerInput): Promise<Pick<BundleManifest, 'coverage' | 'credits'>> {
  if (isSynthetic) return { coverage: 'synthetic', credits: [SYNTHETIC_CREDIT] };
  const { osm, terrain, geonames, worldCities, postcodes } = sourceFiles;
  const headers = await Promise.all(osm.map(readOsmHeader));
  const includesSnapshot = headers.some(({ writingProgram }) => writingProgram === SNAPSHOT_WRITING_PROGRAM);
  const hasNationalOsm = headers.some(({ replicationUrl }) =>
    NATIONAL_REPLICATION_URL_PATTERN.test(replicationUrl),
  );
  const isNational = hasNationalOsm && [terrain, geonames, worldCities, postcodes].every(Boolean);
  return {
    coverage: isNational ? 'national' : 'partial',
    credits: listCredits(sourceFiles, includesSnapshot),
  };
}
