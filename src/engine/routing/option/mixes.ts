import { EdgeAccess } from '@/engine/graph/edgeCodes';
import type { PathGraph } from '@/types/graph';
import type { AccessMix, PathMix } from '@/types/route';

import { sumMatchingLengthM } from '../network/arcs';
import { getPathType } from '../network/edgeClasses';

/** Whole percentages that sum to 100, by the largest remainder method. */
function convertToPercentages(lengthsM: number[]): number[] {
  const totalM = lengthsM.reduce((sum, lengthM) => sum + lengthM);
  const exactPercentages = lengthsM.map((lengthM) => (lengthM / totalM) * 100);
  const percentages = exactPercentages.map(Math.floor);
  const shortfall = 100 - percentages.reduce((sum, percentage) => sum + percentage);
  const indicesByRemainder = [...percentages.keys()].sort(
    (a, b) => (exactPercentages[b] % 1) - (exactPercentages[a] % 1),
  );
  indicesByRemainder.slice(0, shortfall).forEach((index) => percentages[index]++);
  return percentages;
}

export function measurePathMix(graph: PathGraph, arcs: number[]): PathMix {
  const [footpath, bridleway, track, road] = convertToPercentages(
    ['footpath', 'bridleway', 'track', 'road'].map((pathType) =>
      sumMatchingLengthM(graph, arcs, (edge) => getPathType(graph.edgeKind[edge]) === pathType),
    ),
  );
  return { footpath, bridleway, other: track + road, track, road };
}

export function measureAccessMix(graph: PathGraph, arcs: number[]): AccessMix {
  const [rightOfWay, open, unconfirmed] = convertToPercentages(
    [EdgeAccess.RightOfWay, EdgeAccess.Open, EdgeAccess.Unconfirmed].map((access) =>
      sumMatchingLengthM(graph, arcs, (edge) => graph.edgeAccess[edge] === access),
    ),
  );
  return { rightOfWay, open, unconfirmed };
}
