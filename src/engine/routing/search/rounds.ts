/** Lengths are shares of the length that remains once the stems are subtracted from the target. */
export interface Round {
  /** Extent of the tree from the tip of a stem. */
  stemTreeReach: number;
  minLeg: number;
  maxLeg: number;
  /** Extent of the tree from a turning point, including the leg to that point. */
  turningTreeReach: number;
  maxTurningPointCount: number;
  /** Divided by the size of a stem tree, this limits the turning points in a dense network. */
  nodeBudget: number;
  /** Applies, beyond a turning point, to the path that led to it. */
  retraceCostFactor: number;
}

export const ROUNDS: Round[] = [
  {
    stemTreeReach: 0.3,
    minLeg: 0.18,
    maxLeg: 0.3,
    turningTreeReach: 0.55,
    maxTurningPointCount: 8,
    nodeBudget: 20_000,
    retraceCostFactor: Infinity,
  },
  {
    stemTreeReach: 0.55,
    minLeg: 0.1,
    maxLeg: 0.42,
    turningTreeReach: 0.7,
    maxTurningPointCount: 8,
    nodeBudget: 40_000,
    retraceCostFactor: Infinity,
  },
  {
    stemTreeReach: 0.7,
    minLeg: 0.03,
    maxLeg: 0.55,
    turningTreeReach: 0.95,
    maxTurningPointCount: 16,
    nodeBudget: 80_000,
    retraceCostFactor: 3,
  },
];
