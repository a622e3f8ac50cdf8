import { strFromU8 } from 'fflate';

import { LruCache } from '@/engine/bundle/LruCache';
import { type BlockFile, openBlockFile } from '@/engine/bundle/openBlockFile';
import type { BundleReader } from '@/types/bundle';

import { getBucketIndex, TABLE_FILE_NAMES, type TableName, type TableValues } from './gazetteerFormat';

const MAX_CACHED_BUCKETS = 64;

export interface HashTable<Value> {
  get(key: string): Promise<Value | undefined>;
}

/** Reads nothing until the first look-up. Failures are not cached, so a retry reads the file again. */
export function openHashTable<Name extends TableName>(
  bundle: BundleReader,
  tableName: Name,
): HashTable<TableValues[Name]> {
  const buckets = new LruCache<number, [string, TableValues[Name]][]>(MAX_CACHED_BUCKETS);
  let file: BlockFile | undefined;

  return {
    async get(key) {
      file ??= await openBlockFile(bundle, TABLE_FILE_NAMES[tableName]);
      const bucketIndex = getBucketIndex(key, file.blockCount);
      let bucket = buckets.get(bucketIndex);
      if (!bucket) {
        bucket = JSON.parse(strFromU8(await file.readBlock(bucketIndex))) as [string, TableValues[Name]][];
        buckets.set(bucketIndex, bucket);
      }
      return bucket.find((pair) => pair[0] === key)?.[1];
    },
  };
}
