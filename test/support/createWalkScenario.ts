import { getCumulativeDistancesM, offsetPosition, toLatLon } from '@/engine/geo/measure';
import { createProjection } from '@/engine/geo/projection';
import type { LatLon, LatLonTuple } from '@/types/geo';
import type { UsableFix } from '@/types/navigation';

import { addGpsNoise, createFixes, resampleLine, WALKING_SPEED_MPS } from './simulateWalk';

const RUNNING_SPEED_MPS = 2.5;
const STRAY_DISTANCE_M = 110;
const MIN_STRAY_CLEARANCE_M = 90;
const REST_SECONDS = 300;
const WEAK_SECONDS = 60;
const WEAK_ACCURACY_M = 40;
const OUTLIER_DISTANCE_M = 300;

export interface WalkScenario {
  fixes: UsableFix[];
  /** The true state at each fix. */
  samples: Sample[];
  walkedM: number;
}

interface Sample {
  point: LatLonTuple;
  remainingM: number;
  isStraying?: boolean;
}

/** An exhaustive search, independent of the tracker's spatial index. */
export function getDistanceToLineM(line: LatLonTuple[], position: LatLon): number {
  const { toX, toY } = createProjection(toLatLon(line[0]));
  let minSquaredM = Infinity;
  for (let index = 1; index < line.length; index++) {
    const startX = toX(line[index - 1][1]) - toX(position.lon);
    const startY = toY(line[index - 1][0]) - toY(position.lat);
    const deltaX = toX(line[index][1]) - toX(line[index - 1][1]);
    const deltaY = toY(line[index][0]) - toY(line[index - 1][0]);
    const unclamped = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2);
    const fraction = unclamped > 0 ? Math.min(1, unclamped) : 0;
    const squaredM = (startX + fraction * deltaX) ** 2 + (startY + fraction * deltaY) ** 2;
    if (squaredM < minSquaredM) minSquaredM = squaredM;
  }
  return Math.sqrt(minSquaredM);
}

/** Inserts a straight walk away from the route and back, at a point where it gets clear of the whole route. */
function insertStray(samples: Sample[], line: LatLonTuple[], speedMps: number, random: () => number): void {
  const index = Math.floor((0.1 + 0.8 * random()) * samples.length);
  const { point, remainingM } = samples[index];
  const apex = offsetPosition(toLatLon(point), 360 * random(), STRAY_DISTANCE_M);
  if (getDistanceToLineM(line, apex) < MIN_STRAY_CLEARANCE_M)
    return insertStray(samples, line, speedMps, random);
  const strayPoints = resampleLine([point, [apex.lat, apex.lon], point], speedMps);
  samples.splice(
    index,
    0,
    ...strayPoints.map((strayPoint) => ({ point: strayPoint, remainingM, isStraying: true })),
  );
}

/** A walk or run, in either direction, with GPS drift, a stray, a rest, a minute of weak fixes and an outlier. */
export function createWalkScenario(geometry: LatLonTuple[], random: () => number): WalkScenario {
  const line = random() < 0.3 ? [...geometry].reverse() : geometry;
  const speedMps = random() < 0.3 ? RUNNING_SPEED_MPS : WALKING_SPEED_MPS;
  const lengthM = getCumulativeDistancesM(line)[line.length - 1];
  const samples: Sample[] = resampleLine(line, speedMps).map((point, index) => ({
    point,
    remainingM: lengthM - index * speedMps,
  }));
  const pickIndex = (): number => Math.floor(random() * (samples.length - 2 * WEAK_SECONDS));

  const restIndex = pickIndex();
  samples.splice(restIndex, 0, ...Array<Sample>(REST_SECONDS).fill(samples[restIndex]));
  insertStray(samples, line, speedMps, random);

  const weakIndex = pickIndex();
  const outlierIndex = pickIndex();
  const exactFixes = createFixes(
    samples.map(({ point }) => point),
    5 + 7 * random(),
  );
  const degradedFixes = exactFixes.map((fix, index) => {
    if (samples[index].isStraying) return fix;
    if (index === outlierIndex) return { ...fix, ...offsetPosition(fix, 360 * random(), OUTLIER_DISTANCE_M) };
    return index >= weakIndex && index < weakIndex + WEAK_SECONDS
      ? { ...fix, accuracyM: WEAK_ACCURACY_M }
      : fix;
  });

  return {
    fixes: addGpsNoise(degradedFixes, random),
    samples,
    walkedM: lengthM + 2 * STRAY_DISTANCE_M,
  };
}
