import type { PathGraph } from '@/types/graph';

import { sumLengthM } from '../network/arcs';
import type { Candidate } from './candidate';

export const MAX_OPTION_COUNT = 3;

/** Below 70%, because two routes also look alike where they use adjacent edges. */
const MAX_OVERLAP = 0.68;
const UNPENALISED_OVERLAP = 0.35;
const OVERLAP_WEIGHT = 0.5;
const DISPLACEMENT_PENALTY = 0.15;
const DISPLACEMENT_MAIN_ROAD_WEIGHT = 30;
/** A candidate this much worse than the best is not worth offering. */
const MAX_PENALTY_GAP = 1;

/** The edges of a route that others must differ from. */
export interface EdgeSet {
  arcs: number[];
  isMember: Uint8Array;
  lengthM: number;
}

export function createEdgeSet(graph: PathGraph, arcs: number[]): EdgeSet {
  const isMember = new Uint8Array(graph.edgeCount);
  arcs.forEach((arc) => (isMember[arc >> 1] = 1));
  return { arcs, isMember, lengthM: sumLengthM(graph, arcs) };
}

/** Shared length as a share of the shorter of the two routes. */
export function getOverlap(
  { edgeLengthM }: PathGraph,
  { arcs, pathLengthM }: Candidate,
  { isMember, lengthM }: EdgeSet,
): number {
  let sharedM = 0;
  for (let index = 0; index < arcs.length; index++) {
    const edge = arcs[index] >> 1;
    if (isMember[edge]) sharedM += edgeLengthM[edge];
  }
  return sharedM === 0 ? 0 : sharedM / Math.min(pathLengthM, lengthM);
}

export function isDistinct(graph: PathGraph, candidate: Candidate, edgeSet: EdgeSet): boolean {
  return getOverlap(graph, candidate, edgeSet) <= MAX_OVERLAP;
}

/** Options are shown by closeness to the target, so a worse route that is closer would come first. */
function getDisplacementPenalty(candidate: Candidate, topCandidate: Candidate): number {
  if (candidate.lengthErrorM >= topCandidate.lengthErrorM) return 0;
  if (candidate.satisfiedCount < topCandidate.satisfiedCount) return Infinity;
  const extraMainRoadShare =
    Math.max(0, candidate.mainRoadM - topCandidate.mainRoadM) / candidate.pathLengthM;
  const penaltyGap = Math.max(0, candidate.penalty - topCandidate.penalty);
  return DISPLACEMENT_PENALTY + penaltyGap + DISPLACEMENT_MAIN_ROAD_WEIGHT * extraMainRoadShare;
}

function findBestDistinctCandidate(
  graph: PathGraph,
  ranked: Candidate[],
  edgeSets: EdgeSet[],
  topCandidate?: Candidate,
): Candidate | null {
  const maxPenalty = topCandidate ? topCandidate.penalty + MAX_PENALTY_GAP : Infinity;
  let best: Candidate | null = null;
  let bestPenalty = Infinity;
  for (const candidate of ranked) {
    if (candidate.penalty >= Math.min(bestPenalty, maxPenalty)) break;
    const overlap = edgeSets.reduce(
      (max, edgeSet) => Math.max(max, getOverlap(graph, candidate, edgeSet)),
      0,
    );
    const penalty =
      candidate.penalty +
      OVERLAP_WEIGHT * Math.max(0, overlap - UNPENALISED_OVERLAP) +
      (topCandidate ? getDisplacementPenalty(candidate, topCandidate) : 0);
    if (overlap <= MAX_OVERLAP && penalty < bestPenalty) {
      best = candidate;
      bestPenalty = penalty;
    }
  }
  return best;
}

export interface SelectionRules {
  count: number;
  excludedEdgeSets: EdgeSet[];
  /** A final check that is too slow to run on every candidate. */
  isValid(candidate: Candidate): boolean;
}

/** Greedily picks the best candidates that differ. If any passes the requested pub or café, all do. */
export function selectCandidates(
  graph: PathGraph,
  candidates: Candidate[],
  rules: SelectionRules,
): Candidate[] {
  const withPoi = candidates.filter((candidate) => candidate.poiVisit);
  const ranked = (withPoi.length > 0 ? withPoi : [...candidates]).sort((a, b) => a.penalty - b.penalty);
  const edgeSets = [...rules.excludedEdgeSets];
  const selected: Candidate[] = [];
  while (selected.length < rules.count) {
    const candidate = findBestDistinctCandidate(graph, ranked, edgeSets, selected[0]);
    if (!candidate) break;
    ranked.splice(ranked.indexOf(candidate), 1);
    if (!rules.isValid(candidate)) continue;
    selected.push(candidate);
    edgeSets.push(createEdgeSet(graph, candidate.arcs));
  }
  return selected;
}
