import { reverseArcs } from '../network/arcs';
import { NodeFeature } from '../network/nodeFeatures';
import { getNodeDistanceM, getNodePoint } from '../network/points';
import type { GoalContext } from '../searchContext';
import { findPoiVisit, type PoiVisit } from '../stops/poiVisit';
import { BEARING_WEIGHT, getBearingDeviation } from './bearing';
import { createPathMeasurer, type PathMeasures } from './measurePath';
import { getBasePenalty, getPassCount, getRoundness, getTurningPointReward } from './penalty';
import { getPreferenceFulfilment } from './preferences';

/** No route follows an A or B road for longer than this at a stretch. */
const MAX_MAIN_ROAD_LINK_M = 800;
/** A right angle from the requested direction. */
const MAX_BEARING_DEVIATION = 0.5;

/** Typical distance from the start to the centre of a loop, as a share of its length. */
const CENTROID_DISTANCE_SHARE = 0.12;

const REPEATED_SHARE_WEIGHT = 3;
const MAIN_ROAD_SHARE_WEIGHT = 3;
const CROSSING_PENALTY = 0.04;
const POI_TIMING_WEIGHT = 2.5;
const UNMET_PREFERENCE_WEIGHT = 0.4;
const VIEW_REWARDS = { walk: 0.08, hike: 0.2, run: 0.04 };
const SIGHT_REWARD = 0.03;

export interface Candidate {
  /** The whole of a loop, or the outward half of an out-and-back route. */
  arcs: number[];
  /** An out-and-back route turns this far before the end of its last arc. */
  trimM: number;
  pathLengthM: number;
  lengthErrorM: number;
  repeatedM: number;
  featureBits: number;
  poiVisit: PoiVisit | null;
  /** Lower is better. It never leaves the engine. */
  penalty: number;
}

/** Returns null when the path breaks a hard rule. */
export type EvaluatePath = (arcs: number[], trimM?: number) => Candidate | null;

function getShapePenalty(
  context: GoalContext,
  arcs: number[],
  trimM: number,
  measures: PathMeasures,
): number {
  const { network, request, startNode, nodeFeatures } = context;
  const { lengthM, verticalM, cost, shoelaceSum } = measures;
  if (request.shape === 'circular') {
    return getBasePenalty(context, lengthM, verticalM, cost, getRoundness(shoelaceSum, lengthM));
  }
  const lastNode = network.arcTarget[arcs[arcs.length - 1]];
  const straightness = getNodeDistanceM(network, lastNode, getNodePoint(network, startNode)) / lengthM;
  const keptShare = 1 - trimM / lengthM;
  const reward = trimM === 0 ? getTurningPointReward(nodeFeatures[lastNode]) : 0;
  return (
    getBasePenalty(context, lengthM * keptShare, verticalM * keptShare, cost * keptShare, straightness) -
    reward
  );
}

function getPreferencePenalty(
  { request, network }: GoalContext,
  arcs: number[],
  featureBits: number,
): number {
  let penalty = 0;
  for (const preference of request.preferences) {
    const shortfall = 1 - getPreferenceFulfilment(network.graph, { arcs, featureBits }, preference);
    if (shortfall > 0) penalty += UNMET_PREFERENCE_WEIGHT * (1 + shortfall);
  }
  if (featureBits & NodeFeature.View) penalty -= VIEW_REWARDS[request.activity];
  if (featureBits & NodeFeature.Sight) penalty -= SIGHT_REWARD;
  return penalty;
}

export function createPathEvaluator(context: GoalContext): EvaluatePath {
  const measurePath = createPathMeasurer(context);

  return (arcs, trimM = 0) => {
    if (arcs.length === 0) return null;
    const measures = measurePath(arcs);
    const { lengthM, repeatedM } = measures;
    const bearingDeviation = getBearingDeviation(
      context,
      measures.centroid,
      lengthM * CENTROID_DISTANCE_SHARE,
    );
    if (repeatedM > lengthM * context.goal.maxRepeatedShare) return null;
    if (measures.longestMainRoadLinkM > MAX_MAIN_ROAD_LINK_M || bearingDeviation > MAX_BEARING_DEVIATION)
      return null;

    const pathLengthM = lengthM - trimM;
    const completeArcs = trimM === 0 ? arcs : arcs.slice(0, -1);
    const { featureBits } = trimM === 0 ? measures : measurePath(completeArcs);
    const poiVisit = findPoiVisit(context, completeArcs, pathLengthM);
    const penalty =
      getShapePenalty(context, arcs, trimM, measures) +
      getPreferencePenalty(context, arcs, featureBits) +
      (REPEATED_SHARE_WEIGHT * repeatedM + MAIN_ROAD_SHARE_WEIGHT * measures.mainRoadM) / lengthM +
      CROSSING_PENALTY * measures.crossingCount +
      BEARING_WEIGHT * bearingDeviation +
      POI_TIMING_WEIGHT * (poiVisit?.timingError ?? 0);
    if (penalty === Infinity) return null;

    const lengthErrorM = Math.abs(pathLengthM * getPassCount(context) - context.goal.targetM);
    const orientedArcs = poiVisit?.needsReversal ? reverseArcs(arcs) : arcs;
    return {
      arcs: orientedArcs,
      trimM,
      pathLengthM,
      lengthErrorM,
      repeatedM,
      featureBits,
      poiVisit,
      penalty,
    };
  };
}
