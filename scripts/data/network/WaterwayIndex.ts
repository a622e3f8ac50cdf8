import { getCellAddress, getCellKey, type CellAddress } from '@/engine/graph/cellGrid';
import type { LatLonTuple } from '@/types/geo';

import { simplifyLine } from '../spatial/simplifyLine';
import { toUnits } from '../spatial/units';
import { VertexList } from './VertexList';

const TOLERANCE_M = 5;
/** Keeps a segment's coordinates within 16 bits of the corner of any cell that it touches. */
const MAX_SEGMENT_LENGTH_M = 10_000;

/** Simplified river and canal centre lines, grouped by cell. */
export class WaterwayIndex {
  private readonly vertices = new VertexList();
  private readonly segmentsByCell = new Map<number, number[]>();

  addLine(points: LatLonTuple[]): void {
    const line = points.map(([lat, lon]) => this.vertices.add(toUnits(lat), toUnits(lon)));
    const retainedIndexes = simplifyLine(
      line.length,
      (index, first, last) =>
        this.vertices.getDistanceToSegmentM(line[index], line[first], line[last]) / TOLERANCE_M,
    );
    for (let index = 1; index < retainedIndexes.length; index++) {
      this.addSegment(line[retainedIndexes[index - 1]], line[retainedIndexes[index]]);
    }
  }

  /** Four numbers for each segment, in units: start latitude, start longitude, end latitude, end longitude. */
  getSegments(address: CellAddress): number[] {
    return this.segmentsByCell.get(getCellKey(address)) ?? [];
  }

  private addSegment(start: number, end: number): void {
    if (this.vertices.getDistanceM(start, end) > MAX_SEGMENT_LENGTH_M) return;
    const lats = [start, end].map((vertex) => this.vertices.getLatUnits(vertex));
    const lons = [start, end].map((vertex) => this.vertices.getLonUnits(vertex));
    const southWest = getCellAddress(Math.min(...lats), Math.min(...lons));
    const northEast = getCellAddress(Math.max(...lats), Math.max(...lons));
    for (let row = southWest.row; row <= northEast.row; row++) {
      for (let column = southWest.column; column <= northEast.column; column++) {
        const segments = this.getSegments({ row, column });
        segments.push(lats[0], lons[0], lats[1], lons[1]);
        this.segmentsByCell.set(getCellKey({ row, column }), segments);
      }
    }
  }
}
