/** WGS84 degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}

export type LatLonTuple = [lat: number, lon: number];

export type BoundingBox = [minLon: number, minLat: number, maxLon: number, maxLat: number];

export interface NamedPoint extends LatLon {
  name: string;
}
