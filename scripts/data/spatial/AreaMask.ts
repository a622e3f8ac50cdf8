import { getMetresPerLonDegree, METRES_PER_DEGREE } from '@/engine/geo/projection';
import type { LatLonTuple } from '@/types/geo';

import { TypedList } from '../collections/TypedList';

/** A pixel is about 11 m by 7 m. The raster covers the UK, and a row and two columns fit a 53-bit integer. */
const PIXELS_PER_DEGREE = 10_000;
const MIN_LAT = 49;
const MIN_LON = -14;
const ROW_COUNT = 2 ** 17;
const COLUMN_COUNT = 2 ** 18;
/** Prevents division by zero on an east-west segment. */
const MIN_ROW_SPAN = 0.001;

function toRow(lat: number): number {
  return (lat - MIN_LAT) * PIXELS_PER_DEGREE;
}

function toColumn(lon: number): number {
  return (lon - MIN_LON) * PIXELS_PER_DEGREE;
}

function clampColumn(column: number): number {
  return Math.min(Math.max(Math.round(column), 0), COLUMN_COUNT - 1);
}

/** A run-length raster of a union of areas, for tens of millions of point-in-area tests. */
export class AreaMask {
  constructor(
    /** Index into `boundaries` of each row's first run. */
    private readonly rowOffsets: Int32Array,
    /** Ascending within a row: the first column of a run, then one past its last. */
    private readonly boundaries: Int32Array,
  ) {}

  contains(lat: number, lon: number): boolean {
    const row = Math.round(toRow(lat));
    if (row < 0 || row >= ROW_COUNT) return false;
    const column = Math.round(toColumn(lon));
    let low = this.rowOffsets[row];
    let high = this.rowOffsets[row + 1];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.boundaries[middle] <= column) low = middle + 1;
      else high = middle;
    }
    return low % 2 === 1;
  }
}

/** A counting sort, which leaves only short rows to sort by comparison. The results hold the columns alone. */
function groupByRow(packedRuns: Float64Array): { runs: Float64Array; rowEnds: Int32Array } {
  const rowStride = COLUMN_COUNT ** 2;
  const cursors = new Int32Array(ROW_COUNT + 1);
  for (let index = 0; index < packedRuns.length; index++)
    cursors[Math.floor(packedRuns[index] / rowStride) + 1]++;
  for (let row = 0; row < ROW_COUNT; row++) cursors[row + 1] += cursors[row];
  const runs = new Float64Array(packedRuns.length);
  for (let index = 0; index < packedRuns.length; index++) {
    const row = Math.floor(packedRuns[index] / rowStride);
    runs[cursors[row]++] = packedRuns[index] - row * rowStride;
  }
  return { runs, rowEnds: cursors };
}

function appendMergedRuns(sortedRuns: Float64Array, boundaries: TypedList<Int32Array>): void {
  let end = -1;
  for (let index = 0; index < sortedRuns.length; index++) {
    const run = sortedRuns[index];
    const first = Math.floor(run / COLUMN_COUNT);
    const overlapsPrevious = first <= end;
    end = Math.max(end, run - first * COLUMN_COUNT + 1);
    if (overlapsPrevious) {
      boundaries.set(boundaries.length - 1, end);
    } else {
      boundaries.push(first);
      boundaries.push(end);
    }
  }
}

export class AreaMaskBuilder {
  /** Row, first column and last column, packed so that numeric order is raster order. */
  private runs = new TypedList(Float64Array);
  /** Each row's latest run is held back, since the next segment of a line usually extends it. */
  private readonly pendingFirsts = new Int32Array(ROW_COUNT);
  private readonly pendingLasts = new Int32Array(ROW_COUNT).fill(-1);

  /** Fills closed `rings` by the even-odd rule, so inner rings make holes. */
  addPolygon(rings: LatLonTuple[][]): void {
    const crossings: number[] = [];
    for (const ring of rings) {
      for (let index = 1; index < ring.length; index++) {
        const fromRow = toRow(ring[index - 1][0]);
        const nextRow = toRow(ring[index][0]);
        const fromColumn = toColumn(ring[index - 1][1]);
        const slope = (toColumn(ring[index][1]) - fromColumn) / (nextRow - fromRow);
        const endRow = Math.min(Math.max(fromRow, nextRow), ROW_COUNT);
        for (let row = Math.max(Math.ceil(Math.min(fromRow, nextRow)), 0); row < endRow; row++) {
          crossings.push(row * COLUMN_COUNT + clampColumn(fromColumn + (row - fromRow) * slope));
        }
      }
    }
    const sorted = new Float64Array(crossings).sort();
    for (let index = 0; index < sorted.length; index += 2) {
      const row = Math.floor(sorted[index] / COLUMN_COUNT);
      this.addRun(row, sorted[index] - row * COLUMN_COUNT, sorted[index + 1] - row * COLUMN_COUNT);
    }
  }

  /** Adds the area swept by a square that extends `bufferM` each way from the line. */
  addLine(points: LatLonTuple[], bufferM: number): void {
    const rowBuffer = (bufferM / METRES_PER_DEGREE) * PIXELS_PER_DEGREE;
    for (let index = 1; index < points.length; index++) {
      const isNorthbound = points[index - 1][0] <= points[index][0];
      const south = points[isNorthbound ? index - 1 : index];
      const north = points[isNorthbound ? index : index - 1];
      const columnBuffer = (bufferM / getMetresPerLonDegree(south[0])) * PIXELS_PER_DEGREE;
      const southRow = toRow(south[0]);
      const rowSpan = Math.max(toRow(north[0]) - southRow, MIN_ROW_SPAN);
      const southColumn = toColumn(south[1]);
      const columnSpan = toColumn(north[1]) - southColumn;
      const lastRow = Math.min(southRow + rowSpan + rowBuffer, ROW_COUNT - 1);
      for (let row = Math.max(Math.ceil(southRow - rowBuffer), 0); row <= lastRow; row++) {
        const entry = southColumn + columnSpan * Math.max((row - rowBuffer - southRow) / rowSpan, 0);
        const exit = southColumn + columnSpan * Math.min((row + rowBuffer - southRow) / rowSpan, 1);
        this.addRun(
          row,
          clampColumn(Math.min(entry, exit) - columnBuffer),
          clampColumn(Math.max(entry, exit) + columnBuffer),
        );
      }
    }
  }

  /** Empties the builder, which frees the unmerged runs. */
  build(): AreaMask {
    for (let row = 0; row < ROW_COUNT; row++) this.flushRun(row);
    const { runs, rowEnds } = groupByRow(this.runs.toArray());
    this.runs = new TypedList(Float64Array);

    const rowOffsets = new Int32Array(ROW_COUNT + 1);
    const boundaries = new TypedList(Int32Array);
    for (let row = 0, start = 0; row < ROW_COUNT; start = rowEnds[row++]) {
      if (rowEnds[row] > start) appendMergedRuns(runs.subarray(start, rowEnds[row]).sort(), boundaries);
      rowOffsets[row + 1] = boundaries.length;
    }
    return new AreaMask(rowOffsets, boundaries.toArray());
  }

  private addRun(row: number, first: number, last: number): void {
    const overlapsPending = first <= this.pendingLasts[row] && last >= this.pendingFirsts[row];
    if (!overlapsPending) this.flushRun(row);
    this.pendingFirsts[row] = overlapsPending ? Math.min(first, this.pendingFirsts[row]) : first;
    this.pendingLasts[row] = Math.max(last, this.pendingLasts[row]);
  }

  private flushRun(row: number): void {
    if (this.pendingLasts[row] < 0) return;
    this.runs.push((row * COLUMN_COUNT + this.pendingFirsts[row]) * COLUMN_COUNT + this.pendingLasts[row]);
    this.pendingLasts[row] = -1;
  }
}
