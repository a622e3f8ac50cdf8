import type { LatLon, LatLonTuple } from '@/types/geo';

import { getBearingDeg, getCumulativeDistancesM, offsetPosition, toLatLon } from './measure';

export interface LineSample {
  position: LatLon;
  bearingDeg: number;
}

/** The position and direction of `line` at each of `fractions` of its length, from 0 to 1. */
export function sampleLine(line: LatLonTuple[], fractions: number[]): LineSample[] {
  const cumulativeM = getCumulativeDistancesM(line);
  return fractions.map((fraction) => {
    const alongM = fraction * cumulativeM[line.length - 1];
    const endIndex = cumulativeM.findIndex((distanceM) => distanceM > 0 && distanceM >= alongM);
    const segmentStart = toLatLon(line[endIndex - 1]);
    const bearingDeg = getBearingDeg(segmentStart, toLatLon(line[endIndex]));
    return {
      position: offsetPosition(segmentStart, bearingDeg, alongM - cumulativeM[endIndex - 1]),
      bearingDeg,
    };
  });
}
