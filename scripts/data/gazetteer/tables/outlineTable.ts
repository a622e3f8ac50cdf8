import { getOutlineBand } from '@/engine/places/gazetteerFormat';

import { appendToGroup } from '../groupBy';

export type Ring = [lon: number, lat: number][];

/**
 * Keeps the ends of the edges that touch `band`. Each run of dropped vertices lies wholly to the north or
 * the south, so the result classifies every position in the band as the full ring does.
 */
function clipRingToBand(ring: Ring, vertexBands: number[], band: number): number[] {
  return ring
    .filter((_, index) => {
      const previous = vertexBands[(index + ring.length - 1) % ring.length];
      const next = vertexBands[(index + 1) % ring.length];
      return (
        Math.min(previous, vertexBands[index], next) <= band &&
        band <= Math.max(previous, vertexBands[index], next)
      );
    })
    .flat();
}

/** Splits the outline into bands of latitude, so that one test reads a few hundred vertices at most. */
export function buildOutlineTable(rings: Ring[]): Map<string, number[][]> {
  const table = new Map<string, number[][]>();
  for (const ring of rings) {
    const vertexBands = ring.map(([, lat]) => getOutlineBand(lat));
    const lastBand = Math.max(...vertexBands);
    for (let band = Math.min(...vertexBands); band <= lastBand; band++) {
      appendToGroup(table, String(band), clipRingToBand(ring, vertexBands, band));
    }
  }
  return table;
}
