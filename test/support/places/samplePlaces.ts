import * as fc from 'fast-check';

import { openBlockFile } from '@/engine/bundle/openBlockFile';
import { type NameEntry, TABLE_FILE_NAMES } from '@/engine/places/gazetteerFormat';
import { decodeRows, openGazetteer } from '@/engine/places/openGazetteer';
import type { BundleReader } from '@/types/bundle';
import type { Place } from '@/types/places';

/** Returns every place in `bucketCount` random buckets of the name table: about 50 places a bucket. */
export async function samplePlaces(
  bundle: BundleReader,
  bucketCount: number,
  seed: number,
): Promise<Place[]> {
  const file = await openBlockFile(bundle, TABLE_FILE_NAMES.names);
  const bucketIndexes = fc.sample(fc.noBias(fc.nat(file.blockCount - 1)), { numRuns: bucketCount, seed });
  const buckets = await Promise.all(bucketIndexes.map((bucketIndex) => file.readBlock(bucketIndex)));
  const rows = buckets
    .flatMap((bucket): [string, NameEntry][] => JSON.parse(Buffer.from(bucket).toString()))
    .flatMap(([, entry]) => entry.rows ?? []);
  return (await decodeRows(openGazetteer(bundle), rows)).map(({ place }) => place);
}
