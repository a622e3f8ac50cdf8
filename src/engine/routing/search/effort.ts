/** Lengths are shares of the length that remains once the stems are subtracted from the target. */
export interface SearchRound {
  /** Extent of the tree from the tip of a stem. */
  stemTreeLengthShare: number;
  minLegShare: number;
  maxLegShare: number;
  /** Extent of the tree from a turning point, including the leg to that point. */
  turningTreeLengthShare: number;
  maxTurningPointCount: number;
  /** Divided by the size of a stem tree, this limits the turning points in a dense network. */
  nodeBudget: number;
  /** Applies, beyond a turning point, to the path that led to it. */
  retraceCostFactor: number;
}

const ROUNDS: SearchRound[] = [
  {
    stemTreeLengthShare: 0.3,
    minLegShare: 0.18,
    maxLegShare: 0.3,
    turningTreeLengthShare: 0.55,
    maxTurningPointCount: 8,
    nodeBudget: 20_000,
    retraceCostFactor: Infinity,
  },
  {
    stemTreeLengthShare: 0.55,
    minLegShare: 0.1,
    maxLegShare: 0.42,
    turningTreeLengthShare: 0.7,
    maxTurningPointCount: 8,
    nodeBudget: 40_000,
    retraceCostFactor: Infinity,
  },
  {
    stemTreeLengthShare: 0.7,
    minLegShare: 0.03,
    maxLegShare: 0.55,
    turningTreeLengthShare: 0.95,
    maxTurningPointCount: 16,
    nodeBudget: 80_000,
    retraceCostFactor: 3,
  },
];

export interface SearchEffort {
  rounds: SearchRound[];
  /** The search stops after this many settled nodes when it has found all, some or none of its options. */
  nodeBudgets: { complete: number; partial: number; empty: number };
}

export const FULL_EFFORT: SearchEffort = {
  rounds: ROUNDS,
  nodeBudgets: { complete: 10_000, partial: 120_000, empty: 1_000_000 },
};

/** For a route that follows an anchor: one turning point in each direction along it is usually enough. */
export const ANCHORED_EFFORT: SearchEffort = {
  rounds: [{ ...ROUNDS[0], maxTurningPointCount: 2 }, ...ROUNDS],
  nodeBudgets: { complete: 2000, partial: 2000, empty: 120_000 },
};
