import { getMetresPerLonUnit, METRES_PER_LAT_UNIT } from './units';

/** A square is 2^6 by 2^7 units, about 70 m by 85 m. */
const LAT_SHIFT = 6;
const LON_SHIFT = 7;
/** The grid wraps around every 2^12 squares, about 300 km. */
const WRAP_BITS = 12;
const WRAP_MASK = (1 << WRAP_BITS) - 1;

function getBucket(row: number, column: number): number {
  return ((row & WRAP_MASK) << WRAP_BITS) | (column & WRAP_MASK);
}

/** A spatial hash of ids below `capacity`. It builds in linear time, where an R-tree of this size takes seconds. */
export class PointGrid {
  /** Linked lists that store each id plus one, so that zero ends a list. */
  private readonly heads = new Int32Array(1 << (2 * WRAP_BITS));
  private readonly links: Int32Array;

  constructor(capacity: number) {
    this.links = new Int32Array(capacity);
  }

  /** Add each `id` at most once. */
  add(id: number, latUnits: number, lonUnits: number): void {
    const bucket = getBucket(latUnits >> LAT_SHIFT, lonUnits >> LON_SHIFT);
    this.links[id] = this.heads[bucket];
    this.heads[bucket] = id + 1;
  }

  /** Visits every id within `radiusM`, and some beyond it. */
  forEachCandidate(latUnits: number, lonUnits: number, radiusM: number, visitId: (id: number) => void): void {
    const latRadius = radiusM / METRES_PER_LAT_UNIT;
    const lonRadius = radiusM / getMetresPerLonUnit(latUnits);
    const lastRow = (latUnits + latRadius) >> LAT_SHIFT;
    const lastColumn = (lonUnits + lonRadius) >> LON_SHIFT;
    for (let row = (latUnits - latRadius) >> LAT_SHIFT; row <= lastRow; row++) {
      for (let column = (lonUnits - lonRadius) >> LON_SHIFT; column <= lastColumn; column++) {
        for (let link = this.heads[getBucket(row, column)]; link !== 0; link = this.links[link - 1]) {
          visitId(link - 1);
        }
      }
    }
  }
}
