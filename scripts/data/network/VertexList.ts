import type { LatLon } from '@/types/geo';

import { TypedList } from '../collections/TypedList';
import { getMetresPerLonUnit, METRES_PER_LAT_UNIT, toDegrees } from '../spatial/units';

/** Bit mask values of a vertex's marks. */
export const VertexMark = {
  /** A feature is attached, so the vertex must be a node of the final graph. */
  Pinned: 1 << 0,
  Ford: 1 << 1,
  /** An excluded way joins here. Simplification keeps the vertex so that the line never strays onto that way. */
  ExcludedJunction: 1 << 2,
} as const;

/** Every point of the network, in integer units. */
export class VertexList {
  private readonly latUnits = new TypedList(Int32Array);
  private readonly lonUnits = new TypedList(Int32Array);
  private readonly marks = new TypedList(Uint8Array);

  get count(): number {
    return this.latUnits.length;
  }

  add(latUnits: number, lonUnits: number): number {
    this.latUnits.push(latUnits);
    this.lonUnits.push(lonUnits);
    this.marks.push(0);
    return this.count - 1;
  }

  addMark(vertex: number, mark: number): void {
    this.marks.values[vertex] |= mark;
  }

  hasMark(vertex: number, mark: number): boolean {
    return (this.marks.values[vertex] & mark) !== 0;
  }

  getLatUnits(vertex: number): number {
    return this.latUnits.values[vertex];
  }

  getLonUnits(vertex: number): number {
    return this.lonUnits.values[vertex];
  }

  getPosition(vertex: number): LatLon {
    return { lat: toDegrees(this.getLatUnits(vertex)), lon: toDegrees(this.getLonUnits(vertex)) };
  }

  getEastOffsetM(from: number, to: number): number {
    return (this.getLonUnits(to) - this.getLonUnits(from)) * getMetresPerLonUnit(this.getLatUnits(from));
  }

  getNorthOffsetM(from: number, to: number): number {
    return (this.getLatUnits(to) - this.getLatUnits(from)) * METRES_PER_LAT_UNIT;
  }

  getDistanceM(from: number, to: number): number {
    return this.getDistanceToPointM(from, this.getLatUnits(to), this.getLonUnits(to));
  }

  getDistanceToPointM(vertex: number, latUnits: number, lonUnits: number): number {
    const eastM = (lonUnits - this.getLonUnits(vertex)) * getMetresPerLonUnit(latUnits);
    const northM = (latUnits - this.getLatUnits(vertex)) * METRES_PER_LAT_UNIT;
    return Math.sqrt(eastM * eastM + northM * northM);
  }

  getDistanceToSegmentM(vertex: number, start: number, end: number): number {
    const x = this.getEastOffsetM(start, vertex);
    const y = this.getNorthOffsetM(start, vertex);
    const endX = this.getEastOffsetM(start, end);
    const endY = this.getNorthOffsetM(start, end);
    const fraction = Math.min(Math.max((x * endX + y * endY) / (endX * endX + endY * endY || 1), 0), 1);
    const eastM = x - fraction * endX;
    const northM = y - fraction * endY;
    return Math.sqrt(eastM * eastM + northM * northM);
  }
}
