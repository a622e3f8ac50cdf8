import { getCumulativeDistancesM, toLatLon } from '@/engine/geo/measure';
import { createProjection } from '@/engine/geo/projection';
import type { LatLonTuple } from '@/types/geo';
import type { UsableFix } from '@/types/navigation';

export const WALKING_SPEED_MPS = 1.25;
export const FIX_INTERVAL_MS = 1000;
/** A reported accuracy is the 68% radius, which is 1.5 standard deviations along each axis. */
const ACCURACY_PER_SIGMA = 1.5;
const NOISE_CORRELATION_SECONDS = 60;
const JITTER_SIGMA_M = 1;

/** Metres east and north of a fixed origin. */
type PlanePoint = [x: number, y: number];

const projection = createProjection({ lat: 53.37, lon: -1.816 });

/** Parses "0,0 0,1000", as in an SVG polyline, into metres east and north. */
export function parsePoints(text: string): PlanePoint[] {
  return text.split(' ').map((pair) => pair.split(',').map(Number) as PlanePoint);
}

export function toGeometry(points: PlanePoint[]): LatLonTuple[] {
  return points.map(([x, y]) => {
    const { lat, lon } = projection.toLatLon(x, y);
    return [lat, lon];
  });
}

export function createFix([x, y]: PlanePoint, ts: number, accuracyM = 10): UsableFix {
  return { ...projection.toLatLon(x, y), accuracyM, ts };
}

/** Points every `spacingM` along `line`, including both ends. */
export function resampleLine(line: LatLonTuple[], spacingM = WALKING_SPEED_MPS): LatLonTuple[] {
  const cumulativeM = getCumulativeDistancesM(line);
  const points: LatLonTuple[] = [];
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1];
    const to = line[index];
    while (points.length * spacingM < cumulativeM[index]) {
      const fraction =
        (points.length * spacingM - cumulativeM[index - 1]) / (cumulativeM[index] - cumulativeM[index - 1]);
      points.push([from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction]);
    }
  }
  return [...points, line[line.length - 1]];
}

/** One exact fix a second, at each of `points` in turn. */
export function createFixes(points: LatLonTuple[], accuracyM = 10): UsableFix[] {
  return points.map((point, index) => ({
    ...toLatLon(point),
    accuracyM,
    ts: index * FIX_INTERVAL_MS,
  }));
}

/** Exact fixes for a walk through `points`, in the format of `parsePoints`. */
export function createWalkFixes(points: string): UsableFix[] {
  return createFixes(resampleLine(toGeometry(parsePoints(points))));
}

function sampleGaussian(random: () => number): number {
  return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

/** Adds first-order Gauss-Markov drift, scaled to each fix's accuracy, plus white jitter. */
export function addGpsNoise(fixes: UsableFix[], random: () => number): UsableFix[] {
  const persistence = Math.exp(-1 / NOISE_CORRELATION_SECONDS);
  const innovation = Math.sqrt(1 - persistence ** 2);
  let driftX = sampleGaussian(random);
  let driftY = sampleGaussian(random);
  return fixes.map((fix) => {
    driftX = persistence * driftX + innovation * sampleGaussian(random);
    driftY = persistence * driftY + innovation * sampleGaussian(random);
    const sigmaM = fix.accuracyM / ACCURACY_PER_SIGMA;
    const errorX = driftX * sigmaM + JITTER_SIGMA_M * sampleGaussian(random);
    const errorY = driftY * sigmaM + JITTER_SIGMA_M * sampleGaussian(random);
    return { ...fix, ...createProjection(fix).toLatLon(errorX, errorY) };
  });
}
