import type { BundleManifest } from '@/types/bundle';

import { DataBuildError } from '../DataBuildError';
import type { OsmHeader } from '../sources/readOsmHeader';
import { listMissingFileNames, type SourceFiles } from '../sources/sourceFiles';
import { listCredits, SYNTHETIC_CREDITS } from './credits';

const SNAPSHOT_WRITING_PROGRAM = 'tiles-to-osm';
/** Geofabrik writes each extract's update feed into its header, so this identifies the file under any name. */
const NATIONAL_REPLICATION_URL_PATTERN = /\/united-kingdom-updates\/?$/;

type SourceDescription = Pick<BundleManifest, 'coverage' | 'credits'>;

export const SYNTHETIC_DESCRIPTION: SourceDescription = {
  coverage: 'synthetic',
  credits: SYNTHETIC_CREDITS,
};

/** `headers` are those of the files in `sourceFiles.osm`. */
export function describeSources(sourceFiles: SourceFiles, headers: OsmHeader[]): SourceDescription {
  const includesSnapshot = headers.some(({ writingProgram }) => writingProgram === SNAPSHOT_WRITING_PROGRAM);
  if (includesSnapshot && headers.length > 1) {
    throw new DataBuildError(
      "The UK snapshot cannot be combined with another extract: its ids are not OSM's.",
    );
  }
  const hasNationalOsm = headers.some(({ replicationUrl }) =>
    NATIONAL_REPLICATION_URL_PATTERN.test(replicationUrl),
  );
  const isNational = hasNationalOsm && listMissingFileNames(sourceFiles).length === 0;
  return {
    coverage: isNational ? 'national' : 'partial',
    credits: listCredits(sourceFiles, includesSnapshot),
  };
}
