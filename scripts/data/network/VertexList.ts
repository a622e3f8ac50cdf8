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
  /** A removed scramble or tidal crossing ends here. */
  HazardEnd: 1 << 3,
} as const;

/** Every point of the network, in integer units. */
export class VertexList {
  /** Latitude, then longitude, for each vertex. */
  private readonly coordinates = new TypedList(Int32Array);
  private readonly marks = new TypedList(Uint8Array);

  get count(): number {
    return this.marks.length;
  }

  add(latUnits: number, lonUnits: number): number {
    const offset = this.coordinates.extend(2);
    this.coordinates.values[offset] = latUnits;
    this.coordinates.values[offset + 1] = lonUnits;
    return this.marks.extend(1);
  }

  addMark(vertex: number, mark: number): void {
    this.marks.values[vertex] |= mark;
  }

  hasMark(vertex: number, mark: number): boolean {
    return (this.marks.values[vertex] & mark) !== 0;
  }

  getLatUnits(vertex: number): number {
    return this.coordinates.values[vertex * 2];
  }

  getLonUnits(vertex: number): number {
    return this.coordinates.values[vertex * 2 + 1];
  }

  getPosition(vertex: number): LatLon {
    return { lat: toDegrees(this.getLatUnits(vertex)), lon: toDegrees(this.getLonUnits(vertex)) };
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
    const startLat = this.getLatUnits(start);
    const startLon = this.getLonUnits(start);
    const metresPerLonUnit = getMetresPerLonUnit(startLat);
    const x = (this.getLonUnits(vertex) - startLon) * metresPerLonUnit;
    const y = (this.getLatUnits(vertex) - startLat) * METRES_PER_LAT_UNIT;
    const endX = (this.getLonUnits(end) - startLon) * metresPerLonUnit;
    const endY = (this.getLatUnits(end) - startLat) * METRES_PER_LAT_UNIT;
    const fraction = Math.min(Math.max((x * endX + y * endY) / (endX * endX + endY * endY || 1), 0), 1);
    const eastM = x - fraction * endX;
    const northM = y - fraction * endY;
    return Math.sqrt(eastM * eastM + northM * northM);
  }
}
