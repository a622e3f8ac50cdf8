/** Evicts the least recently used entries when the total size of the values exceeds `maxSize`. */
export class LruCache<Key, Value> {
  /** A Map iterates in insertion order, so the first entry is the least recently used. */
  private readonly entries = new Map<Key, Value>();
  private totalSize = 0;

  constructor(
    private readonly maxSize: number,
    private readonly getSize: (value: Value) => number = () => 1,
  ) {}

  get(key: Key): Value | undefined {
    const value = this.entries.get(key);
    if (value !== undefined) {
      this.entries.delete(key);
      this.entries.set(key, value);
    }
    return value;
  }

  set(key: Key, value: Value): void {
    this.delete(key);
    this.entries.set(key, value);
    this.totalSize += this.getSize(value);
    for (const oldestKey of this.entries.keys()) {
      if (this.totalSize <= this.maxSize) break;
      this.delete(oldestKey);
    }
  }

  private delete(key: Key): void {
    const value = this.entries.get(key);
    if (value === undefined) return;
    this.entries.delete(key);
    this.totalSize -= this.getSize(value);
  }
}
