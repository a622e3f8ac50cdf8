import type { ValleyWay } from './valleyFeatures';
import { createRange, getLakeHalfWidthM } from './valleyGeometry';
import { LAKE, SETTLEMENTS, STATION, VALLEY_HALF_WIDTH_M, type ValleyPoint } from './valleyLayout';

export const PUBLIC_FOOTPATH = { highway: 'footway', designation: 'public_footpath' };
export const PUBLIC_BRIDLEWAY = { highway: 'bridleway', designation: 'public_bridleway' };

const WAYPOINT_SPACING_M = 400;
const BANK_OFFSET_M = 35;
const FOOTBRIDGE_XS = [-9200, -7600, -4800, -3200, -1600, 400, 3200, 6000, 9200];
export const FORD_X = 2000;

/** Pairs of indexes into `SETTLEMENTS`, whose names are not unique. A lane is named after its second end. */
// prettier-ignore
const LANE_ENDS = [[0, 7], [0, 6], [2, 1], [2, 5], [2, 10], [0, 3], [5, 6], [6, 9], [1, 9], [1, 4], [1, 8], [7, 8], [7, 10]];

/** `side` is 1 for the north bank and -1 for the south bank. */
function getBankPoint(x: number, side: 1 | -1): ValleyPoint {
  return { x, y: side * (getLakeHalfWidthM(x) * 1.15 + BANK_OFFSET_M) };
}

/** Offset from `x`, so that the road's junctions do not line up with those of the river bank. */
function getMainRoadPoint(x: number): ValleyPoint {
  return { x: x + WAYPOINT_SPACING_M / 2, y: -1330 + 140 * Math.cos(x / 1500) };
}

/** A path from one side of the valley to the other, over the river and the main road. */
function createCrossing(x: number, tags: ValleyWay['tags']): ValleyWay {
  const southSide = [
    { x: x + 60, y: -420 },
    { x: x + 230, y: -820 },
    getMainRoadPoint(x),
    { x: x + 120, y: -1850 },
  ];
  return { tags, points: [{ x: x - 130, y: 480 }, getBankPoint(x, 1), getBankPoint(x, -1), ...southSide] };
}

const valleyXs = createRange(-VALLEY_HALF_WIDTH_M, VALLEY_HALF_WIDTH_M, WAYPOINT_SPACING_M);
const lakeXs = valleyXs.filter((x) => Math.abs(x - LAKE.x) < LAKE.halfLengthM + WAYPOINT_SPACING_M);

/** Ways that are routed through waypoints, in order of precedence where they share an edge. */
export const PLANNED_ROUTES: ValleyWay[] = [
  {
    tags: { highway: 'primary', ref: 'A6999', name: 'Wendledale Road' },
    points: valleyXs.map((x) => ({ x: x + WAYPOINT_SPACING_M / 2, y: -1180 + 140 * Math.cos(x / 1500) })),
  },
  ...LANE_ENDS.map((indexes) => ({
    tags: { highway: 'unclassified', name: `${SETTLEMENTS[indexes[1]].name} Lane` },
    points: indexes.map((index) => SETTLEMENTS[index]),
  })),
  { tags: { highway: 'residential', name: 'Station Road' }, points: [SETTLEMENTS[1], STATION] },
  { tags: { ...PUBLIC_FOOTPATH, name: 'Wendle Way' }, points: valleyXs.map((x) => getBankPoint(x, 1)) },
  { tags: { ...PUBLIC_FOOTPATH, name: 'Shore Path' }, points: lakeXs.map((x) => getBankPoint(x, -1)) },
  ...FOOTBRIDGE_XS.map((x) => createCrossing(x, PUBLIC_FOOTPATH)),
  createCrossing(FORD_X, PUBLIC_BRIDLEWAY),
];
