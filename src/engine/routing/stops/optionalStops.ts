import type { GraphFeature } from '@/types/graph';
import type { FinishPoi } from '@/types/route';

import { NodeFeature } from '../network/nodeFeatures';
import { getNodePoint, takeSpacedItems } from '../network/points';
import { getBearingDeviation } from '../ranking/bearing';
import type { PathTree } from '../search/pathTree';
import type { SearchContext } from '../searchContext';
import { MAX_POI_DISTANCE_M } from './poiCatchment';

const POI_COUNT = 4;
const VIEW_COUNT = 3;
const TOILETS_COUNT = 2;

// Path lengths from the start and penalties, as shares of the route's length.
const MAX_STOP_SHARES = { circular: 0.5, out_and_back: 0.57 };
const MIDWAY_SHARES = { circular: 0.38, out_and_back: 0.5 };
const MIN_SPACING_SHARE = 0.03;
const UNNAMED_PENALTY_SHARE = 0.05;
const BEARING_PENALTY_SHARE = 0.5;

/** What a route of `routeLengthM` can reach. */
export interface StopRange {
  tree: PathTree;
  routeLengthM: number;
}

/** The reachable features nearest to `idealShare` of the route's length from the start, spaced apart. */
function chooseFeatures(
  context: SearchContext,
  { tree, routeLengthM }: StopRange,
  features: GraphFeature[],
  idealShare: number,
  count: number,
): GraphFeature[] {
  const { network, request } = context;
  const getShare = ({ nodeIndex }: GraphFeature): number => tree.lengthM[nodeIndex] / routeLengthM;
  const getPenalty = (feature: GraphFeature): number =>
    Math.abs(getShare(feature) - idealShare) +
    (feature.name ? 0 : UNNAMED_PENALTY_SHARE) +
    (idealShare > 0
      ? BEARING_PENALTY_SHARE * getBearingDeviation(context, getNodePoint(network, feature.nodeIndex))
      : 0);
  const ranked = features
    .filter(
      (feature) =>
        tree.cost[feature.nodeIndex] !== Infinity && getShare(feature) <= MAX_STOP_SHARES[request.shape],
    )
    .map((feature) => ({ feature, penalty: getPenalty(feature) }))
    .sort((a, b) => a.penalty - b.penalty);
  return takeSpacedItems(network, ranked, ({ feature }) => feature.nodeIndex, {
    count,
    spacingM: routeLengthM * MIN_SPACING_SHARE,
  }).map(({ feature }) => feature);
}

export function choosePois(
  context: SearchContext,
  range: StopRange,
  { kind, timing }: FinishPoi,
): GraphFeature[] {
  const pois = context.network.graph.features.filter(
    (feature) => feature.kind === kind && feature.offsetM < MAX_POI_DISTANCE_M,
  );
  return chooseFeatures(
    context,
    range,
    pois,
    timing === 'end' ? 0 : MIDWAY_SHARES[context.request.shape],
    POI_COUNT,
  );
}

/** For each requested preference that needs a stop, the nodes that would satisfy it. */
export function choosePreferenceStops(context: SearchContext, range: StopRange): number[][] {
  const { network, nodeFeatures, request } = context;
  const rules = [
    {
      preference: 'views',
      bit: NodeFeature.View,
      idealShare: MIDWAY_SHARES[request.shape],
      count: VIEW_COUNT,
    },
    { preference: 'toilets', bit: NodeFeature.Toilets, idealShare: 0, count: TOILETS_COUNT },
  ] as const;
  return rules
    .filter(({ preference }) => request.preferences.includes(preference))
    .map(({ bit, idealShare, count }) => {
      const features = network.graph.features.filter(({ nodeIndex }) => nodeFeatures[nodeIndex] & bit);
      return chooseFeatures(context, range, features, idealShare, count).map(({ nodeIndex }) => nodeIndex);
    })
    .filter((nodes) => nodes.length > 0);
}
