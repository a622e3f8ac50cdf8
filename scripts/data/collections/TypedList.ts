type NumericArray = Float64Array | Int32Array | Uint16Array | Uint8Array;

const MIN_CAPACITY = 16;

/** A growable typed array. Its contents live outside the JavaScript heap, which a national build would exceed. */
export class TypedList<Values extends NumericArray> {
  /** Backing storage; only the first `length` values are meaningful, and a write may replace it. */
  values: Values;
  length = 0;

  constructor(
    private readonly ArrayType: new (length: number) => Values,
    initialCapacity = 0,
  ) {
    this.values = new ArrayType(initialCapacity);
  }

  push(value: number): void {
    if (this.length === this.values.length) this.grow(this.length);
    this.values[this.length++] = value;
  }

  /**
   * Appends `count` zeros and returns the index of the first. Filling them through `values` is faster than
   * `push`, whose one store instruction serves every array type.
   */
  extend(count: number): number {
    if (this.length + count > this.values.length) this.grow(this.length + count);
    this.length += count;
    return this.length - count;
  }

  /** Extends the list with zeros if `index` is past its end. */
  set(index: number, value: number): void {
    if (index >= this.values.length) this.grow(index);
    this.values[index] = value;
    if (index >= this.length) this.length = index + 1;
  }

  /** A view of the contents, not a copy. */
  toArray(): Values {
    return this.values.subarray(0, this.length) as Values;
  }

  private grow(index: number): void {
    const grown = new this.ArrayType(Math.max(index * 2, MIN_CAPACITY));
    grown.set(this.toArray());
    this.values = grown;
  }
}
