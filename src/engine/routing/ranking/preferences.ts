import type { PathGraph } from '@/types/graph';
import type { RoutePreference } from '@/types/route';

import { sumLengthM, sumMatchingLengthM } from '../network/arcs';
import { EDGE_PREFERENCE_TESTS, getEdgeAttributes } from '../network/edgeClasses';
import { NodeFeature } from '../network/nodeFeatures';

/** What satisfies a preference: a share of the route's length on matching edges, or passing a feature. */
const REQUIREMENTS: Record<RoutePreference, { share: number } | { featureBit: number }> = {
  water: { share: 0.15 },
  coast: { share: 0.15 },
  woods: { share: 0.15 },
  green: { share: 0.35 },
  fewer_roads: { share: 0.75 },
  rights_of_way: { share: 0.5 },
  paved: { share: 0.8 },
  no_steps: { share: 1 },
  views: { featureBit: NodeFeature.View },
  toilets: { featureBit: NodeFeature.Toilets },
};

/** From 0 to 1, where 1 means that the path satisfies `preference`. */
export function getPreferenceFulfilment(
  graph: PathGraph,
  { arcs, featureBits }: { arcs: number[]; featureBits: number },
  preference: RoutePreference,
): number {
  const requirement = REQUIREMENTS[preference];
  if ('featureBit' in requirement) return featureBits & requirement.featureBit ? 1 : 0;
  const isMatch = (edge: number): boolean =>
    EDGE_PREFERENCE_TESTS[preference]?.(getEdgeAttributes(graph, edge)) === true;
  return Math.min(1, sumMatchingLengthM(graph, arcs, isMatch) / sumLengthM(graph, arcs) / requirement.share);
}
