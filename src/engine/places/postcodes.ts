import { convertGridToLatLon } from '@/engine/geo/gridReference';
import type { LatLon } from '@/types/geo';

import { POSTCODE_RESOLUTION_M, POSTCODE_UNIT_LENGTH, type PostcodeSector } from './gazetteerFormat';

const POSTCODE_PATTERN = /^([A-Z]{1,2}\d[A-Z\d]?)(?:(\d)([A-Z]{2}))?$/;
/** The Isle of Man, Jersey and Guernsey. */
const CROWN_DEPENDENCY_PATTERN = /^(?:IM|JE|GY)\d/;

export interface Postcode {
  outwardCode: string;
  /** "S33 7", or the outward code if that is all there is. */
  sectorKey: string;
  /** "ZQ", or empty for an outward code. */
  unit: string;
}

/** Reads a full postcode or an outward code, in any case and spacing. */
export function parsePostcode(text: string): Postcode | null {
  const match = POSTCODE_PATTERN.exec(text.toUpperCase().replace(/[\s-]/g, ''));
  if (!match) return null;
  const [, outwardCode, sectorDigit, unit] = match;
  if (unit) return { outwardCode, sectorKey: `${outwardCode} ${sectorDigit}`, unit };
  // With a space inside, "so 5" or "de 4" is prose rather than an outward code.
  return text.trim().length === outwardCode.length ? { outwardCode, sectorKey: outwardCode, unit: '' } : null;
}

export function isCrownDependencyPostcode(postcode: Postcode): boolean {
  return CROWN_DEPENDENCY_PATTERN.test(postcode.outwardCode);
}

export function findUnitPosition(sector: PostcodeSector, unit: string): LatLon | null {
  const [units, eastingDeltas, northingDeltas] = sector;
  let eastingM = 0;
  let northingM = 0;
  for (let index = 0; index < eastingDeltas.length; index++) {
    eastingM += eastingDeltas[index] * POSTCODE_RESOLUTION_M;
    northingM += northingDeltas[index] * POSTCODE_RESOLUTION_M;
    if (units.startsWith(unit, index * POSTCODE_UNIT_LENGTH)) return convertGridToLatLon(eastingM, northingM);
  }
  return null;
}
