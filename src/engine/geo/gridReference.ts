import OsGridRef, { LatLon as GeodeticPoint } from 'geodesy/osgridref';

import type { LatLon } from '@/types/geo';

import { isInsideRing } from './polygon';

export type GridReferenceDigitCount = 4 | 6 | 8 | 10;

const GRID_SQUARE_SIZE_M = 100_000;
/** The letter pairs are the squares within the grid, which is 700 km wide and 1,300 km high. */
const GRID_REFERENCE_PATTERN = /^([NS][A-HJ-Z]|H[L-Z]|T[ABFGLMQRVW])((?:\d\d){2,5})$/;

/**
 * Longitude and latitude pairs, at sea, around Great Britain and its islands. The National Grid also extends
 * over Ireland and the Isle of Man, but Northern Ireland's maps and rescue teams use the Irish Grid.
 */
const GREAT_BRITAIN_RING = [
  [-7, 49.7],
  [-4.5, 49.7],
  [1, 50.6],
  [1.5, 51.02],
  [2.2, 51.6],
  [2.2, 53],
  [0, 61.1],
  [-2, 61.1],
  [-9, 58.6],
  [-9, 57.4],
  [-7.5, 55.9],
  [-6.4, 55.45],
  [-5.98, 55.28],
  [-5.3, 54.7],
  [-4.9, 54.52],
  [-4.1, 54.52],
  [-3.9, 54.1],
  [-5.2, 53.6],
  [-5.3, 52.6],
].flat();

export function convertGridToLatLon(eastingM: number, northingM: number): LatLon {
  const point = new OsGridRef(eastingM, northingM).toLatLon();
  return { lat: point.lat, lon: point.lon };
}

/** Returns an OS grid reference such as "SK 123 853", or null outside Great Britain. */
export function formatGridReference(position: LatLon, digitCount: GridReferenceDigitCount): string | null {
  if (!isInsideRing(position, GREAT_BRITAIN_RING)) return null;
  return new GeodeticPoint(position.lat, position.lon).toOsGrid().toString(digitCount);
}

/** Accepts 4 to 10 digits in any case and spacing. `position` is the centre of the referenced square. */
export function parseGridReference(text: string): { position: LatLon; reference: string } | null {
  const match = GRID_REFERENCE_PATTERN.exec(text.toUpperCase().replace(/[\s,/-]/g, ''));
  if (!match) return null;
  const digitCount = match[2].length;
  const corner = OsGridRef.parse(match[0]);
  const halfSquareM = GRID_SQUARE_SIZE_M / 10 ** (digitCount / 2) / 2;
  return {
    position: convertGridToLatLon(corner.easting + halfSquareM, corner.northing + halfSquareM),
    reference: corner.toString(digitCount),
  };
}
