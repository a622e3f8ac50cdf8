import { strToU8 } from 'fflate';

import { getBucketIndex } from '@/engine/places/gazetteerFormat';

import { encodeBlockFile } from '../../encodeBlockFile';

/** Serialises `table` for `openHashTable`. */
export function encodeHashTable(table: Map<string, unknown>, targetBucketBytes: number): Uint8Array {
  const pairs = Array.from(table, (pair) => ({ key: pair[0], json: JSON.stringify(pair) }));
  const totalBytes = pairs.reduce((sum, { json }) => sum + json.length, 0);
  const bucketCount = Math.max(1, Math.ceil(totalBytes / targetBucketBytes));

  const buckets = Array.from({ length: bucketCount }, (): string[] => []);
  for (const { key, json } of pairs) buckets[getBucketIndex(key, bucketCount)].push(json);
  return encodeBlockFile(
    buckets.map((bucket) => strToU8(`[${bucket.join(',')}]`)),
    'deflate',
  );
}
