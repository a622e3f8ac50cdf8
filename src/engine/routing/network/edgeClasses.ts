import { EdgeAccess, EdgeFlag, EdgeKind } from '@/engine/graph/edgeCodes';
import type { PathGraph } from '@/types/graph';
import type { RoutePreference } from '@/types/route';

export interface EdgeAttributes {
  kind: number;
  access: number;
  flags: number;
}

type PathType = 'footpath' | 'bridleway' | 'track' | 'road';

const PATH_TYPE_BY_KIND: Record<number, PathType | undefined> = {
  [EdgeKind.Footpath]: 'footpath',
  [EdgeKind.Steps]: 'footpath',
  [EdgeKind.Cycleway]: 'footpath',
  [EdgeKind.Bridleway]: 'bridleway',
  [EdgeKind.Track]: 'track',
};

export function getEdgeAttributes(graph: PathGraph, edge: number): EdgeAttributes {
  return { kind: graph.edgeKind[edge], access: graph.edgeAccess[edge], flags: graph.edgeFlags[edge] };
}

/** A pavement counts as the road that it runs beside. */
export function getPathType(kind: number): PathType {
  return PATH_TYPE_BY_KIND[kind] ?? 'road';
}

export function isMainRoad(kind: number): boolean {
  return kind === EdgeKind.ARoad || kind === EdgeKind.BRoad;
}

function isGreen({ kind, flags }: EdgeAttributes): boolean {
  const isCountryPath = !(flags & EdgeFlag.BuiltUp) && getPathType(kind) !== 'road';
  return isCountryPath || (flags & (EdgeFlag.Park | EdgeFlag.Woodland)) !== 0;
}

/** Whether an edge meets a preference. `views` and `toilets` are met at nodes instead. */
export const EDGE_PREFERENCE_TESTS: Partial<Record<RoutePreference, (edge: EdgeAttributes) => boolean>> = {
  water: ({ flags }) => (flags & (EdgeFlag.Waterside | EdgeFlag.Coastal)) !== 0,
  coast: ({ flags }) => (flags & EdgeFlag.Coastal) !== 0,
  woods: ({ flags }) => (flags & EdgeFlag.Woodland) !== 0,
  green: isGreen,
  fewer_roads: ({ kind }) => getPathType(kind) !== 'road',
  rights_of_way: ({ access }) => access === EdgeAccess.RightOfWay,
  paved: ({ kind }) => getPathType(kind) === 'road' || kind === EdgeKind.Cycleway,
  no_steps: ({ kind }) => kind !== EdgeKind.Steps,
};
