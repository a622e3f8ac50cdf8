import type { LatLon, LatLonTuple } from '@/types/geo';

import { getDistanceM } from './measure';
import { sampleLine } from './sampleLine';

const SAMPLE_COUNT = 24;
const SAMPLE_FRACTIONS = Array.from({ length: SAMPLE_COUNT }, (_, index) => index / SAMPLE_COUNT);

/** For each line, the sampled position that is furthest from its own start and from the other lines. */
export function findLabelPositions(lines: LatLonTuple[][]): LatLon[] {
  const samplesByLine = lines.map((line) =>
    sampleLine(line, SAMPLE_FRACTIONS).map((sample) => sample.position),
  );
  return samplesByLine.map((samples) => {
    const obstacles = [
      samples[0],
      ...samplesByLine.filter((otherSamples) => otherSamples !== samples).flat(),
    ];
    const clearancesM = samples.map((sample) =>
      Math.min(...obstacles.map((obstacle) => getDistanceM(sample, obstacle))),
    );
    return samples[clearancesM.indexOf(Math.max(...clearancesM))];
  });
}
