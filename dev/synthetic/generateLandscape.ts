import { createNoise2D, type NoiseFunction2D } from 'simplex-noise';

import type { HeightField } from './createHeightField';
import { createRandomPoint, getSettlementDistanceM } from './createJunctionMesh';
import type { ValleyWay } from './valleyFeatures';
import { createRange, getLakeHalfWidthM, getSeparationM, getStreamX } from './valleyGeometry';
import {
  LAKE,
  NAMED_WOODS,
  RIVER_NAME,
  SETTLEMENT_RADIUS_M,
  SETTLEMENTS,
  STATION,
  STREAMS,
  VALLEY_HALF_WIDTH_M,
  type ValleyPoint,
} from './valleyLayout';

const POINT_SPACING_M = 40;
const WOOD_CANDIDATE_COUNT = 340;
const WOOD_RADIUS_M = { min: 110, max: 620 };
/** Woods stretch along the valley sides. */
const WOOD_ASPECT_RATIO = 0.6;
const TREE_LINE_M = 310;
/** An outline reaches at most this multiple of its nominal radius. */
const MAX_RADIUS_RATIO = 1.4;
const STREAM_MEANDER = { amplitudeM: 16, wavelengthM: 210 };

type Circle = ValleyPoint & { radiusM: number };

function closeRing(points: ValleyPoint[]): ValleyPoint[] {
  return [...points, points[0]];
}

function createOutline(
  { x, y, radiusM }: Circle,
  aspectRatio: number,
  getNoise: NoiseFunction2D,
): ValleyPoint[] {
  const angles = createRange(0, 2 * Math.PI, POINT_SPACING_M / radiusM).slice(1);
  return closeRing(
    angles.map((angle) => {
      const [east, north] = [Math.cos(angle), Math.sin(angle)];
      const noise =
        0.8 * getNoise(x + 0.6 * east, y + 0.6 * north) + 0.2 * getNoise(x + 2 * east, y + 2 * north);
      const distanceM = radiusM * (1 + (MAX_RADIUS_RATIO - 1) * noise);
      return { x: x + distanceM * east, y: y + distanceM * north * aspectRatio };
    }),
  );
}

function sampleWoods(getHeightM: HeightField, random: () => number): (Circle & { name?: string })[] {
  const woods: Circle[] = [...NAMED_WOODS];
  for (let index = 0; index < WOOD_CANDIDATE_COUNT; index++) {
    const center = createRandomPoint({ x: 0, y: 0 }, VALLEY_HALF_WIDTH_M, random);
    const radiusM = WOOD_RADIUS_M.min + (WOOD_RADIUS_M.max - WOOD_RADIUS_M.min) * random() ** 2;
    const clearanceM = Math.min(
      getSettlementDistanceM(center),
      Math.abs(center.y) - getLakeHalfWidthM(center.x),
      ...woods.map((wood) => getSeparationM(center, wood) - wood.radiusM * MAX_RADIUS_RATIO),
    );
    if (clearanceM > radiusM * MAX_RADIUS_RATIO && getHeightM(center) < TREE_LINE_M)
      woods.push({ ...center, radiusM });
  }
  return woods;
}

function createLake(): ValleyWay {
  const xs = createRange(LAKE.x - LAKE.halfLengthM, LAKE.x + LAKE.halfLengthM, POINT_SPACING_M);
  const northShore = xs.map((x) => ({ x, y: getLakeHalfWidthM(x) }));
  const southShore = northShore.slice(1, -1).map(({ x, y }) => ({ x, y: -y }));
  return {
    tags: { natural: 'water', water: 'lake', name: LAKE.name },
    points: closeRing([...northShore, ...southShore.reverse()]),
  };
}

function createStream(stream: (typeof STREAMS)[number], getNoise: NoiseFunction2D): ValleyWay {
  const { amplitudeM, wavelengthM } = STREAM_MEANDER;
  return {
    tags: { waterway: 'stream', name: stream.name },
    points: createRange(stream.sourceY, 0, POINT_SPACING_M).map((y) => ({
      x: getStreamX(stream, y) + amplitudeM * getNoise(stream.mouthX, y / wavelengthM),
      y,
    })),
  };
}

/** Generates every way that is not walkable: water, woods, built-up areas and the railway. */
export function generateLandscape(getHeightM: HeightField, random: () => number): ValleyWay[] {
  const getNoise = createNoise2D(random);
  const valleyXs = createRange(-VALLEY_HALF_WIDTH_M, VALLEY_HALF_WIDTH_M, POINT_SPACING_M);
  return [
    { tags: { waterway: 'river', name: RIVER_NAME }, points: valleyXs.map((x) => ({ x, y: 0 })) },
    { tags: { railway: 'rail' }, points: valleyXs.map((x) => ({ x, y: STATION.y })) },
    createLake(),
    ...STREAMS.map((stream) => createStream(stream, getNoise)),
    ...sampleWoods(getHeightM, random).map((wood) => ({
      tags: { natural: 'wood', ...(wood.name && { name: wood.name }) },
      points: createOutline(wood, WOOD_ASPECT_RATIO, getNoise),
    })),
    ...SETTLEMENTS.map(({ x, y, place }) => ({
      tags: { landuse: 'residential' },
      points: createOutline({ x, y, radiusM: SETTLEMENT_RADIUS_M[place] }, 1, getNoise),
    })),
  ];
}
