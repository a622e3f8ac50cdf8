import { TypedList } from './TypedList';

/** Ids are grouped by their high bits, so that each takes two bytes although OSM's exceed 32 bits. */
const IDS_PER_BUCKET = 2 ** 16;

interface Bucket {
  firstIndex: number;
  /** The low 16 bits of each id, ascending and distinct. */
  offsets: Uint16Array;
}

const EMPTY_BUCKET: Bucket = { firstIndex: 0, offsets: new Uint16Array(0) };

/** Maps sparse ids to dense indexes. Unlike a Map, it is not limited to 2^24 entries. */
export class IdIndex {
  constructor(
    private readonly buckets: Map<number, Bucket>,
    readonly size: number,
  ) {}

  /** Returns -1 if `id` is absent. */
  indexOf(id: number): number {
    const bucketKey = Math.floor(id / IDS_PER_BUCKET);
    const offset = id - bucketKey * IDS_PER_BUCKET;
    const { firstIndex, offsets } = this.buckets.get(bucketKey) ?? EMPTY_BUCKET;
    // An offset's position is less than its value by at most the number of absent ids.
    let low = Math.max(offset - (IDS_PER_BUCKET - offsets.length), 0);
    let high = Math.min(offset, offsets.length - 1);
    while (low <= high) {
      const middle = (low + high) >>> 1;
      if (offsets[middle] === offset) return firstIndex + middle;
      if (offsets[middle] < offset) low = middle + 1;
      else high = middle - 1;
    }
    return -1;
  }
}

function sortAndDeduplicate(values: Uint16Array): Uint16Array {
  values.sort();
  let count = 0;
  for (let index = 0; index < values.length; index++) {
    if (count === 0 || values[index] !== values[count - 1]) values[count++] = values[index];
  }
  return values.slice(0, count);
}

export class IdIndexBuilder {
  private readonly offsetsByBucket = new Map<number, TypedList<Uint16Array>>();

  /** Accepts ids in any order, and duplicates. */
  add(id: number): void {
    const bucketKey = Math.floor(id / IDS_PER_BUCKET);
    let offsets = this.offsetsByBucket.get(bucketKey);
    if (!offsets) {
      offsets = new TypedList(Uint16Array);
      this.offsetsByBucket.set(bucketKey, offsets);
    }
    offsets.push(id - bucketKey * IDS_PER_BUCKET);
  }

  build(): IdIndex {
    const buckets = new Map<number, Bucket>();
    let size = 0;
    for (const [bucketKey, addedOffsets] of this.offsetsByBucket) {
      const offsets = sortAndDeduplicate(addedOffsets.toArray());
      buckets.set(bucketKey, { firstIndex: size, offsets });
      size += offsets.length;
    }
    return new IdIndex(buckets, size);
  }
}
