import FlatQueue from 'flatqueue';

import { reverseArcs } from '../network/arcs';
import type { Candidate } from '../ranking/candidate';
import type { EvaluatePath } from '../ranking/evaluatePath';
import { getBasePenalty, getPassCount, getRoundness } from '../ranking/penalty';
import type { GoalContext } from '../searchContext';
import { tracePath, type PathTree } from './pathTree';

const MAX_TRACED_JOINS = 8;
const MAX_CANDIDATES_PER_JOIN = 3;

/** Queues each node that both trees reach, by the estimated penalty of the path through it. */
function queueJoinNodes(context: GoalContext, outbound: PathTree, inbound: PathTree): FlatQueue<number> {
  const { arcTarget } = context.network;
  const isLoop = context.request.shape === 'circular';
  const minLengthM = context.goal.minLengthM / getPassCount(context);
  const maxLengthM = context.goal.maxLengthM / getPassCount(context);
  const { nodes, lengthM: outboundLengthM, parentArc: outboundParentArc } = outbound;
  const { cost: inboundCost, lengthM: inboundLengthM, parentArc: inboundParentArc } = inbound;
  const inboundRoot = inbound.nodes[0];
  const queue = new FlatQueue<number>();

  for (let index = 0, count = nodes.length; index < count; index++) {
    const node = nodes[index];
    if (inboundCost[node] === Infinity) continue;
    const lengthM = outboundLengthM[node] + inboundLengthM[node];
    if (lengthM < minLengthM || lengthM > maxLengthM) continue;

    const inboundArc = inboundParentArc[node];
    const isSpur = outboundParentArc[node] === inboundArc;
    if (isSpur) continue;
    const isSamePathAsNextNode =
      node !== inboundRoot && outboundParentArc[arcTarget[inboundArc ^ 1]] === (inboundArc ^ 1);
    if (isSamePathAsNextNode) continue;

    const compactness = isLoop
      ? getRoundness(outbound.shoelaceSum[node] - inbound.shoelaceSum[node], lengthM)
      : 1;
    const verticalM = outbound.verticalM[node] + inbound.verticalM[node];
    const penalty = getBasePenalty(
      context,
      lengthM,
      verticalM,
      outbound.cost[node] + inboundCost[node],
      compactness,
    );
    if (penalty !== Infinity) queue.push(node, penalty);
  }
  return queue;
}

/** The best paths that follow `outbound` to some node, and then `inbound` back from that node. */
export function joinTrees(
  context: GoalContext,
  evaluatePath: EvaluatePath,
  outbound: PathTree,
  inbound: PathTree,
): Candidate[] {
  const { network } = context;
  const queue = queueJoinNodes(context, outbound, inbound);
  const candidates: Candidate[] = [];
  for (let count = 0; count < MAX_TRACED_JOINS && candidates.length < MAX_CANDIDATES_PER_JOIN; count++) {
    const node = queue.pop();
    if (node === undefined) break;
    const candidate = evaluatePath(
      tracePath(network, outbound, node).concat(reverseArcs(tracePath(network, inbound, node))),
    );
    if (candidate) candidates.push(candidate);
  }
  return candidates;
}
