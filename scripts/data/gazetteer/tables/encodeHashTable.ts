import { strToU8 } from 'fflate';

import { getBucketIndex } from '@/engine/places/gazetteerFormat';

import { encodeBlockFile } from '../../encodeBlockFile';

/** Larger buckets compress better; smaller ones decode sooner. */
const TARGET_BUCKET_BYTES = 8192;

/** Serialises `table` for `openHashTable`. */
export function encodeHashTable(table: Map<string, unknown>): Uint8Array {
  const pairs = Array.from(table, (pair) => ({ key: pair[0], json: JSON.stringify(pair) }));
  const totalBytes = pairs.reduce((sum, { json }) => sum + json.length, 0);
  const bucketCount = Math.max(1, Math.ceil(totalBytes / TARGET_BUCKET_BYTES));

  const buckets = Array.from({ length: bucketCount }, (): string[] => []);
  for (const { key, json } of pairs) buckets[getBucketIndex(key, bucketCount)].push(json);
  return encodeBlockFile(
    buckets.map((bucket) => strToU8(`[${bucket.join(',')}]`)),
    'deflate',
  );
}
