import { pairs } from 'd3-array';
import { createNoise2D } from 'simplex-noise';

import type { HeightField } from './createHeightField';
import {
  createJunctionMesh,
  crossesRiver,
  findEdge,
  getSettlementDistanceM,
  type Junction,
  type MeshEdge,
} from './createJunctionMesh';
import { PLANNED_ROUTES, PUBLIC_BRIDLEWAY, PUBLIC_FOOTPATH } from './plannedRoutes';
import { interpolateCurve, splitAtRiver } from './shapeWay';
import { findCheapestEdges, traceChains } from './traceChains';
import type { ValleyWay } from './valleyFeatures';
import { getSeparationM } from './valleyGeometry';
import type { ValleyPoint } from './valleyLayout';

/** An edge of this gradient costs twice its length. */
const DOUBLE_COST_GRADIENT = 0.12;
/** Keeps lanes off the river bank, except to cross. */
const RIVER_BANK = { widthM: 100, costFactor: 3 };
/** The share of edges outside the Urquhart graph that also become paths, for a wider choice of loops. */
const EXTRA_EDGE_RATIO = 0.4;

/** Sampled uniformly, so repeated entries are more frequent. */
const COUNTRY_WAY_TAGS: ValleyWay['tags'][] = [
  ...Array.from({ length: 5 }, () => PUBLIC_FOOTPATH),
  PUBLIC_BRIDLEWAY,
  PUBLIC_BRIDLEWAY,
  { highway: 'track', designation: 'restricted_byway' },
  { highway: 'track' },
  { highway: 'path' },
];

function findJunction<Point extends ValleyPoint>(junctions: Point[], position: ValleyPoint): Point {
  return junctions.find((junction) => getSeparationM(junction, position) === 0)!;
}

function routeThroughWaypoints(waypoints: Junction[], getHeightM: HeightField): MeshEdge[] {
  const getCost = ({ from, to, lengthM }: MeshEdge): number => {
    const gradient = (getHeightM(to) - getHeightM(from)) / lengthM;
    const touchesBank = Math.min(Math.abs(from.y), Math.abs(to.y)) < RIVER_BANK.widthM;
    return lengthM * (1 + (gradient / DOUBLE_COST_GRADIENT) ** 2) * (touchesBank ? RIVER_BANK.costFactor : 1);
  };
  return pairs(waypoints).flatMap(
    ([start, end]) => findEdge(start, end) ?? findCheapestEdges(start, end, getCost),
  );
}

function isInSettlement({ from, to }: MeshEdge): boolean {
  return getSettlementDistanceM(from) < 0 && getSettlementDistanceM(to) < 0;
}

/** Generates the roads and paths, with a junction at each of `destinations`. */
export function generateNetwork(
  destinations: ValleyPoint[],
  getHeightM: HeightField,
  random: () => number,
): ValleyWay[] {
  const waypoints = [...destinations, ...PLANNED_ROUTES.flatMap((route) => route.points)];
  const distinctWaypoints = new Set(waypoints.map((waypoint) => findJunction(waypoints, waypoint)));
  const junctions = createJunctionMesh([...distinctWaypoints], random);
  const unusedEdges = new Set(junctions.flatMap((junction) => junction.edges));
  const claimChains = (edges: MeshEdge[]): Junction[][] =>
    traceChains(edges.filter((edge) => unusedEdges.delete(edge)));

  const plannedWays = PLANNED_ROUTES.flatMap(({ points, tags }) => {
    const edges = routeThroughWaypoints(
      points.map((point) => findJunction(junctions, point)),
      getHeightM,
    );
    return claimChains(edges).map((chain) => ({ points: chain, tags }));
  });
  const minorEdges = [...unusedEdges]
    .filter((edge) => !crossesRiver(edge.from, edge.to))
    .filter((edge) => !edge.isLongestOfTriangle || (!edge.facesObtuseAngle && random() < EXTRA_EDGE_RATIO));
  const streets = claimChains(minorEdges.filter(isInSettlement)).map((points) => ({
    points,
    tags: { highway: 'residential' },
  }));
  const countryWays = claimChains(minorEdges).map((points) => ({
    points,
    tags: COUNTRY_WAY_TAGS[Math.floor(random() * COUNTRY_WAY_TAGS.length)],
  }));

  const getNoise = createNoise2D(random);
  return [...plannedWays, ...streets, ...countryWays].flatMap((way) =>
    splitAtRiver(interpolateCurve(way, getNoise)),
  );
}
