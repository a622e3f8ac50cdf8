type NumericArray = Float64Array | Int32Array;

const INITIAL_CAPACITY = 1024;

/** A growable typed array. Its contents live outside the JavaScript heap, which a national build would exceed. */
export class TypedList<Values extends NumericArray> {
  /** Backing storage; only the first `length` values are meaningful, and `push` may replace it. */
  values: Values;
  length = 0;

  constructor(
    private readonly ArrayType: new (length: number) => Values,
    capacity = INITIAL_CAPACITY,
  ) {
    this.values = new ArrayType(Math.max(capacity, INITIAL_CAPACITY));
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const grown = new this.ArrayType(this.length * 2);
      grown.set(this.values);
      this.values = grown;
    }
    this.values[this.length++] = value;
  }

  /** A view of the contents, not a copy. */
  toArray(): Values {
    return this.values.subarray(0, this.length) as Values;
  }
}
