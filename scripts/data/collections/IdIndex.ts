/** Maps sparse ids to dense indexes. Unlike a Map, it is not limited to 2^24 entries. */
export class IdIndex {
  readonly size: number;
  private readonly sortedIds: Float64Array;
  /** Position of the previous match or insertion point. Look-ups mostly come in ascending order. */
  private cursor = 0;

  /** Sorts and deduplicates `ids` in place. */
  constructor(ids: Float64Array) {
    ids.sort();
    let size = 0;
    for (let index = 0; index < ids.length; index++) {
      if (size === 0 || ids[index] !== ids[size - 1]) ids[size++] = ids[index];
    }
    this.size = size;
    this.sortedIds = ids.subarray(0, size);
  }

  /** Returns -1 if `id` is absent. */
  indexOf(id: number): number {
    if (!this.isLowerBound(this.cursor, id)) {
      this.cursor = this.isLowerBound(this.cursor + 1, id) ? this.cursor + 1 : this.findLowerBound(id);
    }
    return this.cursor < this.size && this.sortedIds[this.cursor] === id ? this.cursor : -1;
  }

  private isLowerBound(index: number, id: number): boolean {
    return index > 0 && index < this.size && this.sortedIds[index - 1] < id && id <= this.sortedIds[index];
  }

  private findLowerBound(id: number): number {
    let low = 0;
    let high = this.size;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.sortedIds[middle] < id) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
