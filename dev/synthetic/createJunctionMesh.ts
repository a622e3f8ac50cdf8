import { sort } from 'd3-array';
import Delaunator from 'delaunator';

import { getLakeHalfWidthM, getSeparationM } from './valleyGeometry';
import { SETTLEMENT_RADIUS_M, SETTLEMENTS, VALLEY_HALF_WIDTH_M, type ValleyPoint } from './valleyLayout';

export interface Junction extends ValleyPoint {
  edges: MeshEdge[];
}

export interface MeshEdge {
  from: Junction;
  to: Junction;
  lengthM: number;
  /** Omitting these edges leaves the Urquhart graph, whose three-way junctions resemble a path network. */
  isLongestOfTriangle: boolean;
  /** Such an edge passes close to a third junction, so a curve along it could cross other ways. */
  facesObtuseAngle: boolean;
}

const CANDIDATE_COUNT = 6000;
const CANDIDATE_COUNT_PER_SETTLEMENT = 300;
const MIN_SPACING_M = 135;
const MAX_SPACING_M = 520;
const SPACING_GROWTH_RATE = 0.3;
const WATER_CLEARANCE_M = 110;
const MAX_EDGE_LENGTH_M = 1300;

/** Negative inside a settlement. */
export function getSettlementDistanceM(point: ValleyPoint): number {
  return Math.min(
    ...SETTLEMENTS.map(
      (settlement) => getSeparationM(point, settlement) - SETTLEMENT_RADIUS_M[settlement.place],
    ),
  );
}

export function createRandomPoint(
  center: ValleyPoint,
  halfWidthM: number,
  random: () => number,
): ValleyPoint {
  return { x: center.x + (2 * random() - 1) * halfWidthM, y: center.y + (2 * random() - 1) * halfWidthM };
}

/** Poisson-disc sampling by rejection, denser near settlements. */
function samplePoints(fixedPoints: ValleyPoint[], random: () => number): ValleyPoint[] {
  const candidates = [
    ...SETTLEMENTS.flatMap((settlement) =>
      Array.from({ length: CANDIDATE_COUNT_PER_SETTLEMENT }, () =>
        createRandomPoint(settlement, 2 * SETTLEMENT_RADIUS_M[settlement.place], random),
      ),
    ),
    ...Array.from({ length: CANDIDATE_COUNT }, () =>
      createRandomPoint({ x: 0, y: 0 }, VALLEY_HALF_WIDTH_M, random),
    ),
  ];
  const points = [...fixedPoints];
  for (const candidate of candidates) {
    if (Math.abs(candidate.y) < getLakeHalfWidthM(candidate.x) + WATER_CLEARANCE_M) continue;
    const growthM = SPACING_GROWTH_RATE * Math.max(0, getSettlementDistanceM(candidate));
    const spacingM = Math.min(MAX_SPACING_M, MIN_SPACING_M + growthM);
    if (points.every((point) => getSeparationM(point, candidate) >= spacingM)) points.push(candidate);
  }
  return points;
}

export function getOppositeJunction(edge: MeshEdge, junction: Junction): Junction {
  return edge.from === junction ? edge.to : edge.from;
}

export function crossesRiver(from: ValleyPoint, to: ValleyPoint): boolean {
  return from.y > 0 !== to.y > 0;
}

export function findEdge(from: Junction, to: Junction): MeshEdge | undefined {
  return from.edges.find((edge) => getOppositeJunction(edge, from) === to);
}

function connectJunctions(from: Junction, to: Junction): MeshEdge {
  const existingEdge = findEdge(from, to);
  if (existingEdge) return existingEdge;
  const edge = {
    from,
    to,
    lengthM: getSeparationM(from, to),
    isLongestOfTriangle: false,
    facesObtuseAngle: false,
  };
  from.edges.push(edge);
  to.edges.push(edge);
  return edge;
}

function isBuildable({ from, to, lengthM }: MeshEdge): boolean {
  const crossesLake = crossesRiver(from, to) && getLakeHalfWidthM(from.x) + getLakeHalfWidthM(to.x) > 0;
  return lengthM <= MAX_EDGE_LENGTH_M && !crossesLake;
}

/** Triangulates `fixedPoints` and random points. Ways follow the mesh, so they meet only at junctions. */
export function createJunctionMesh(fixedPoints: ValleyPoint[], random: () => number): Junction[] {
  const junctions = samplePoints(fixedPoints, random).map(({ x, y }): Junction => ({ x, y, edges: [] }));
  const { triangles } = Delaunator.from(junctions.map(({ x, y }) => [x, y]));
  for (let offset = 0; offset < triangles.length; offset += 3) {
    const corners = Array.from(triangles.subarray(offset, offset + 3), (index) => junctions[index]);
    const edges = corners.map((corner, index) => connectJunctions(corner, corners[(index + 1) % 3]));
    const [shortest, middle, longest] = sort(edges, (edge) => edge.lengthM);
    longest.isLongestOfTriangle = true;
    longest.facesObtuseAngle ||= longest.lengthM > Math.hypot(shortest.lengthM, middle.lengthM);
  }
  for (const junction of junctions) junction.edges = junction.edges.filter(isBuildable);
  return junctions;
}
