import type { Candidate } from '../ranking/candidate';
import type { EvaluatePath } from '../ranking/evaluatePath';
import type { SearchRound } from './effort';

export interface SearchState {
  evaluatePath: EvaluatePath;
  candidates: Candidate[];
  /** The measure of effort. Unlike elapsed time, it is the same on every device. */
  settledNodeCount: number;
}

/** Runs one round of the search for one itinerary, adding to the SearchState. */
export type RunRound = (round: SearchRound) => Promise<void>;
