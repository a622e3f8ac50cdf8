import { reverseArcs } from '../network/arcs';
import { MAX_MAIN_ROAD_LINK_M, sumRuralMainRoadLengthM } from '../network/mainRoads';
import { NodeFeature } from '../network/nodeFeatures';
import { getNodeDistanceM, getNodePoint } from '../network/points';
import type { GoalContext } from '../searchContext';
import { findPoiVisit } from '../stops/poiVisit';
import { BEARING_WEIGHT, getBearingDeviation } from './bearing';
import type { Candidate, Path } from './candidate';
import { createPathMeasurer, type MeasurePath, type PathMeasures } from './measurePath';
import { measureRevisits } from './measureRevisits';
import { getBasePenalty, getPassCount, getRoundness, getTurningPointReward } from './penalty';
import { getPreferenceFulfilment } from './preferences';

/** The total on A and B roads outside built-up areas is at most the greater of these. */
const MAX_RURAL_MAIN_ROAD = { lengthM: 1600, share: 0.12 };
/** A right angle from the requested direction. */
const MAX_BEARING_DEVIATION = 0.5;
/** Typical distance from the start to the centre of a loop, as a share of its length. */
const CENTROID_DISTANCE_SHARE = 0.12;

const REPEATED_SHARE_WEIGHT = 1.5;
const PARALLEL_SHARE_WEIGHT = 2.5;
const MAIN_ROAD_SHARE_WEIGHT = 6;
const SIDE_LOOP_SHARE_WEIGHT = 0.8;
const CROSSING_PENALTY = 0.04;
const UNMET_PREFERENCE_PENALTY = 0.4;
const PREFERENCE_SHORTFALL_WEIGHT = 0.4;
const VIEW_REWARDS = { walk: 0.08, hike: 0.2, run: 0.04 };
const SIGHT_REWARD = 0.03;

/** Returns null when the path breaks a hard rule. */
export type EvaluatePath = (arcs: number[], trimM?: number) => Candidate | null;

function getLastNode({ network }: GoalContext, { arcs }: Path): number {
  return network.arcTarget[arcs[arcs.length - 1]];
}

function getExactBasePenalty(context: GoalContext, path: Path, measures: PathMeasures): number {
  const { network, request, startNode } = context;
  const { lengthM, verticalM, cost, shoelaceSum } = measures;
  const compactness =
    request.shape === 'circular'
      ? getRoundness(shoelaceSum, lengthM)
      : getNodeDistanceM(network, getLastNode(context, path), getNodePoint(network, startNode)) / lengthM;
  const keptShare = 1 - path.trimM / lengthM;
  return getBasePenalty(context, lengthM * keptShare, verticalM * keptShare, cost * keptShare, compactness);
}

function getPathBearingDeviation(context: GoalContext, { centroid, lengthM }: PathMeasures): number {
  return getBearingDeviation(context, centroid, lengthM * CENTROID_DISTANCE_SHARE);
}

/** The hard rules other than length, which `getBasePenalty` checks. */
function meetsHardRules(context: GoalContext, arcs: number[], measures: PathMeasures): boolean {
  const { network, goal, stops } = context;
  const { lengthM, repeatedM, mainRoadM, longestMainRoadLinkM } = measures;
  const maxRuralMainRoadM = Math.max(MAX_RURAL_MAIN_ROAD.lengthM, lengthM * MAX_RURAL_MAIN_ROAD.share);
  return (
    repeatedM <= lengthM * goal.maxRepeatedShare &&
    longestMainRoadLinkM <= MAX_MAIN_ROAD_LINK_M &&
    (mainRoadM <= maxRuralMainRoadM || sumRuralMainRoadLengthM(network.graph, arcs) <= maxRuralMainRoadM) &&
    getPathBearingDeviation(context, measures) <= MAX_BEARING_DEVIATION &&
    (stops.lakeCircuit === null || stops.lakeCircuit.isEnclosedBy(arcs))
  );
}

function getRevisitPenalty({ network }: GoalContext, arcs: number[], measures: PathMeasures): number {
  const { lengthM, repeatedM, crossingCount } = measures;
  const { longestSideLoopM, parallelM } = measureRevisits(network, arcs, lengthM);
  const weightedM =
    REPEATED_SHARE_WEIGHT * repeatedM +
    PARALLEL_SHARE_WEIGHT * parallelM +
    SIDE_LOOP_SHARE_WEIGHT * longestSideLoopM;
  return weightedM / lengthM + CROSSING_PENALTY * crossingCount;
}

/** The part of the penalty that is known only once a path is traced. */
function getTracedPenalty(context: GoalContext, arcs: number[], measures: PathMeasures): number {
  const { lengthM, mainRoadM, featureBits } = measures;
  return (
    getRevisitPenalty(context, arcs, measures) +
    (MAIN_ROAD_SHARE_WEIGHT * mainRoadM) / lengthM +
    BEARING_WEIGHT * getPathBearingDeviation(context, measures) -
    (featureBits & NodeFeature.View ? VIEW_REWARDS[context.request.activity] : 0) -
    (featureBits & NodeFeature.Sight ? SIGHT_REWARD : 0)
  );
}

function assessPreferences(
  context: GoalContext,
  path: Path,
  featureBits: number,
): Pick<Candidate, 'penalty' | 'satisfiedCount'> {
  const { request, network, nodeFeatures } = context;
  const turnsAtNode = request.shape === 'out_and_back' && path.trimM === 0;
  const turningPointReward = turnsAtNode
    ? getTurningPointReward(nodeFeatures[getLastNode(context, path)])
    : 0;
  let penalty = -turningPointReward;
  let satisfiedCount = turningPointReward > 0 ? 1 : 0;
  for (const preference of request.preferences) {
    const shortfall =
      1 - getPreferenceFulfilment(network.graph, { arcs: path.arcs, featureBits }, preference);
    if (shortfall === 0) satisfiedCount++;
    else penalty += UNMET_PREFERENCE_PENALTY + PREFERENCE_SHORTFALL_WEIGHT * shortfall;
  }
  return { penalty, satisfiedCount };
}

function evaluatePath(context: GoalContext, measurePath: MeasurePath, path: Path): Candidate | null {
  const { arcs, trimM } = path;
  const measures = measurePath(arcs);
  const basePenalty = getExactBasePenalty(context, path, measures);
  if (basePenalty === Infinity || !meetsHardRules(context, arcs, measures)) return null;

  const pathLengthM = measures.lengthM - trimM;
  const completeArcs = trimM === 0 ? arcs : arcs.slice(0, -1);
  const { featureBits } = trimM === 0 ? measures : measurePath(completeArcs);
  const poiVisit = findPoiVisit(context, completeArcs, pathLengthM);
  const preferences = assessPreferences(context, path, featureBits);
  return {
    arcs: poiVisit?.needsReversal ? reverseArcs(arcs) : arcs,
    trimM,
    pathLengthM,
    lengthErrorM: Math.abs(pathLengthM * getPassCount(context) - context.goal.targetM),
    repeatedM: measures.repeatedM,
    mainRoadM: measures.mainRoadM,
    featureBits,
    poiVisit,
    satisfiedCount: preferences.satisfiedCount,
    penalty:
      basePenalty +
      getTracedPenalty(context, arcs, measures) +
      preferences.penalty +
      (poiVisit?.penalty ?? 0),
  };
}

export function createPathEvaluator(context: GoalContext): EvaluatePath {
  const measurePath = createPathMeasurer(context);
  return (arcs, trimM = 0) =>
    arcs.length === 0 ? null : evaluatePath(context, measurePath, { arcs, trimM });
}
