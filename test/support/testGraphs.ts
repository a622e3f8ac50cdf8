import { getCumulativeDistancesM } from '@/engine/geo/measure';
import { createProjection } from '@/engine/geo/projection';
import { EdgeAccess, EdgeKind } from '@/engine/graph/edgeCodes';
import type { LatLon, LatLonTuple } from '@/types/geo';
import type { EdgeShape, FeatureKind, GraphFeature, PathGraph } from '@/types/graph';
import { parsePoints } from './simulateWalk';

/** Metres east and north of the origin. */
export type Offset = [x: number, y: number];

export interface TestWay {
  /** Each consecutive pair is an edge; ways join where they share a point. */
  points: Offset[];
  kind?: number;
  access?: number;
  flags?: number;
}

export interface TestGraphInput {
  ways: TestWay[];
  features?: { at: Offset; kind: FeatureKind; name?: string }[];
  /** Null for an area with no terrain data. */
  getElevationM?: ((x: number, y: number) => number) | null;
  /** The x of a river that runs from south to north. */
  riverX?: number;
}

const ORIGIN = { lat: 53, lon: -2 };
const projection = createProjection(ORIGIN);

export function toPosition([x, y]: Offset): LatLon {
  return projection.toLatLon(x, y);
}

export function toOffset([lat, lon]: LatLonTuple): Offset {
  return [projection.toX(lon), projection.toY(lat)];
}

/** One way for each edge of a square lattice centred on the origin. `describeWay` gets its midpoint. */
export function createGridWays(
  radiusM: number,
  spacingM: number,
  describeWay: (x: number, y: number) => Omit<TestWay, 'points'> | null = () => ({}),
): TestWay[] {
  const ways: TestWay[] = [];
  function addWay(from: Offset, to: Offset): void {
    const attributes = describeWay((from[0] + to[0]) / 2, (from[1] + to[1]) / 2);
    if (attributes) ways.push({ points: [from, to], ...attributes });
  }
  for (let x = -radiusM; x <= radiusM; x += spacingM) {
    for (let y = -radiusM; y <= radiusM; y += spacingM) {
      if (x < radiusM) addWay([x, y], [x + spacingM, y]);
      if (y < radiusM) addWay([x, y], [x, y + spacingM]);
    }
  }
  return ways;
}

/** A way through points written as "0,0 500,0 500,500". */
export function createWay(pointList: string, attributes: Omit<TestWay, 'points'> = {}): TestWay {
  return { points: parsePoints(pointList), ...attributes };
}

function attachFeatures(nodes: Offset[], features: TestGraphInput['features'] = []): GraphFeature[] {
  return features.map(({ at, kind, name = null }, index) => {
    const offsetsM = nodes.map(([x, y]) => Math.hypot(x - at[0], y - at[1]));
    const offsetM = Math.min(...offsetsM);
    return {
      id: `feature-${index}`,
      kind,
      name,
      ...toPosition(at),
      nodeIndex: offsetsM.indexOf(offsetM),
      offsetM,
    };
  });
}

export function buildTestGraph({
  ways,
  features,
  getElevationM = () => 100,
  riverX,
}: TestGraphInput): PathGraph {
  const edges = ways.flatMap((way) =>
    way.points.slice(1).map((to, index) => ({ ...way, from: way.points[index], to })),
  );
  const nodes = [
    ...new Map(ways.flatMap((way) => way.points).map((point) => [point.join(), point])).values(),
  ];
  const nodeIndexByKey = new Map(nodes.map((point, index) => [point.join(), index]));
  const getHeightM = ([x, y]: Offset): number => Math.round(getElevationM?.(x, y) ?? 0);
  const shapes = edges.map(({ from, to }): EdgeShape => ({
    points: [from, to].map(toPosition).map(({ lat, lon }) => [lat, lon]),
    elevation: getElevationM && [from, to].map(getHeightM),
  }));
  const isEastOfRiver = ({ lon }: LatLon): boolean => projection.toX(lon) > (riverX ?? Infinity);
  return {
    origin: ORIGIN,
    hasElevation: getElevationM !== null,
    nodeCount: nodes.length,
    nodeX: Float32Array.from(nodes, ([x]) => x),
    nodeY: Float32Array.from(nodes, ([, y]) => y),
    nodeElevationM: Int16Array.from(nodes, getHeightM),
    edgeCount: edges.length,
    edgeFrom: Int32Array.from(edges, ({ from }) => nodeIndexByKey.get(from.join())!),
    edgeTo: Int32Array.from(edges, ({ to }) => nodeIndexByKey.get(to.join())!),
    edgeLengthM: Float32Array.from(shapes, ({ points }) => getCumulativeDistancesM(points)[1]),
    edgeAscentM: Uint16Array.from(edges, ({ from, to }) => Math.max(0, getHeightM(to) - getHeightM(from))),
    edgeDescentM: Uint16Array.from(edges, ({ from, to }) => Math.max(0, getHeightM(from) - getHeightM(to))),
    edgeKind: Uint8Array.from(edges, ({ kind = EdgeKind.Footpath }) => kind),
    edgeAccess: Uint8Array.from(edges, ({ access = EdgeAccess.Open }) => access),
    edgeFlags: Uint16Array.from(edges, ({ flags = 0 }) => flags),
    features: attachFeatures(nodes, features),
    getEdgeShape: (edgeIndex) => shapes[edgeIndex],
    isAcrossWater: (from, to) => isEastOfRiver(from) !== isEastOfRiver(to),
  };
}
