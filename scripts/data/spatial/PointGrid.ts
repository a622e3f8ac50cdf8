import { getMetresPerLonUnit, METRES_PER_LAT_UNIT } from './units';

/** A square is 2^6 by 2^7 units, about 70 m by 85 m. */
const LAT_SHIFT = 6;
const LON_SHIFT = 7;
const MAX_WRAP_BITS = 12;

/** A spatial hash of ids below `capacity`. It builds in linear time, where an R-tree of this size takes seconds. */
export class PointGrid {
  /** Linked lists that store each id plus one, so that zero ends a list. */
  private readonly heads: Int32Array;
  private readonly links: Int32Array;
  /** The grid wraps around every 2^wrapBits squares, which gives about one bucket for each id. */
  private readonly wrapBits: number;

  constructor(capacity: number) {
    this.wrapBits = Math.min(Math.ceil(Math.log2(capacity + 1) / 2), MAX_WRAP_BITS);
    this.heads = new Int32Array(1 << (2 * this.wrapBits));
    this.links = new Int32Array(capacity);
  }

  /** Add each `id` at most once. */
  add(id: number, latUnits: number, lonUnits: number): void {
    const bucket = this.getBucket(latUnits >> LAT_SHIFT, lonUnits >> LON_SHIFT);
    this.links[id] = this.heads[bucket];
    this.heads[bucket] = id + 1;
  }

  /** Visits every id within `radiusM` at least once, and some beyond it. */
  forEachCandidate(latUnits: number, lonUnits: number, radiusM: number, visitId: (id: number) => void): void {
    const latRadius = radiusM / METRES_PER_LAT_UNIT;
    const lonRadius = radiusM / getMetresPerLonUnit(latUnits);
    const lastRow = (latUnits + latRadius) >> LAT_SHIFT;
    const lastColumn = (lonUnits + lonRadius) >> LON_SHIFT;
    for (let row = (latUnits - latRadius) >> LAT_SHIFT; row <= lastRow; row++) {
      for (let column = (lonUnits - lonRadius) >> LON_SHIFT; column <= lastColumn; column++) {
        for (let link = this.heads[this.getBucket(row, column)]; link !== 0; link = this.links[link - 1]) {
          visitId(link - 1);
        }
      }
    }
  }

  private getBucket(row: number, column: number): number {
    const mask = (1 << this.wrapBits) - 1;
    return ((row & mask) << this.wrapBits) | (column & mask);
  }
}
