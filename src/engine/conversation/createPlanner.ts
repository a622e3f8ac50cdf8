import { combineChanges, hasChange, isPlanningChange } from '@/engine/language/changeKinds';
import type { Change } from '@/types/changes';
import type { ConversationState, Planner, PlannerInput, PlannerServices, PlannerTurn } from '@/types/chat';
import type { CancellationSignal } from '@/types/routing';

import { addGeocoderTimeout } from './addGeocoderTimeout';
import { applyOutcome, EMPTY_CONVERSATION } from './conversationState';
import { createFailureOutcome } from './createFailureOutcome';
import { isLikelyToReplan, readInput } from './readInput';
import { runTurn } from './runTurn';
import { NEVER_CANCELLED, type TurnOutcome } from './turn';

interface SupersededTurns {
  inputs: PlannerInput[];
  changes: Change[];
}

/** False for changes that refer to the options of the turn before them, which must then be found first. */
function canSupersedeSearch(earlier: Change[], changes: Change[]): boolean {
  // A waypoint can decide the length that "shorter" is relative to.
  const hasWaypoint = earlier.some((change) => change.type === 'place' && change.role !== 'start');
  if (hasWaypoint && hasChange(changes, 'scale', 'adjust')) return false;
  return changes.some(isPlanningChange) && !hasChange(changes, 'undo', 'reset', 'select', 'different');
}

export function createPlanner(
  baseServices: PlannerServices,
  initialState: ConversationState = EMPTY_CONVERSATION,
): Planner {
  const services = { ...baseServices, geocoder: addGeocoderTimeout(baseServices.geocoder) };
  let state = initialState;
  let queue: Promise<unknown> = Promise.resolve();
  /** The signal of the newest turn, until that turn ends. */
  let activeSignal: { aborted: boolean } | null = null;
  /** The inputs whose search was cancelled, and their combined changes. The next turn includes them. */
  let superseded: SupersededTurns | null = null;

  /** Resolves to null, and records `inputs` as superseded, if the search was cancelled. */
  async function runChanges(
    inputs: PlannerInput[],
    changes: Change[],
    signal: CancellationSignal,
  ): Promise<TurnOutcome | null> {
    const outcome = await runTurn(services, state, changes, signal);
    if (!outcome) superseded = { inputs, changes };
    return outcome;
  }

  function commitOutcome(outcome: TurnOutcome | null): PlannerTurn {
    if (outcome) state = applyOutcome(state, outcome);
    return { reply: outcome?.reply ?? null, state, newOptions: outcome?.newOptions ?? [] };
  }

  async function runSingleInput(input: PlannerInput, signal: CancellationSignal): Promise<PlannerTurn> {
    const outcome = await readInput(services, state, input).then(
      (changes) => runChanges([input], changes, signal),
      (error) => createFailureOutcome(error, state, { text: input.type === 'text' ? input.text : '' }),
    );
    return commitOutcome(outcome);
  }

  async function runInputsSeparately(inputs: PlannerInput[]): Promise<PlannerTurn> {
    const previousOptions = state.options;
    const replies: (string | null)[] = [];
    for (const input of inputs) replies.push((await runSingleInput(input, NEVER_CANCELLED)).reply);
    return {
      reply: replies.join('\n\n'),
      state,
      newOptions: state.options === previousOptions ? [] : state.options,
    };
  }

  /** One search serves the superseded inputs and this one. If it fails, each runs alone, so none spoils another. */
  async function runInput(input: PlannerInput, signal: CancellationSignal): Promise<PlannerTurn> {
    if (!superseded) return runSingleInput(input, signal);
    const earlier = superseded;
    superseded = null;
    const inputs = [...earlier.inputs, input];
    // A rejection here recurs when the input runs alone, and is reported then.
    const changes = await readInput(services, state, input).catch(() => []);
    if (!canSupersedeSearch(earlier.changes, changes)) return runInputsSeparately(inputs);
    const outcome = await runChanges(inputs, combineChanges(earlier.changes, changes), signal);
    return outcome?.status === 'failed' ? runInputsSeparately(inputs) : commitOutcome(outcome);
  }

  async function send(input: PlannerInput): Promise<PlannerTurn> {
    const previousSignal = activeSignal;
    const signal = { aborted: false };
    activeSignal = signal;
    const turn = queue
      .then(() => runInput(input, signal))
      .finally(() => {
        if (activeSignal === signal) activeSignal = null;
      });
    queue = turn.catch(() => undefined);
    if (previousSignal) previousSignal.aborted = await isLikelyToReplan(input);
    return turn;
  }

  function selectOption(optionId: string | null): ConversationState {
    const isKnown = optionId === null || state.options.some((option) => option.id === optionId);
    if (isKnown) state = { ...state, selectedOptionId: optionId };
    return state;
  }

  return { send, selectOption, getState: () => state };
}
