import { hasChange, isPlanningChange } from '@/engine/language/changeKinds';
import type { Change } from '@/types/changes';
import type { ConversationState, Planner, PlannerInput, PlannerServices, PlannerTurn } from '@/types/chat';
import type { CancellationSignal } from '@/types/routing';

import { addGeocoderTimeout } from './addGeocoderTimeout';
import { applyOutcome, EMPTY_CONVERSATION } from './conversationState';
import { createFailureOutcome } from './createFailureOutcome';
import { isLikelyToReplan, readInput } from './readInput';
import { runTurn } from './runTurn';
import type { TurnOutcome } from './turn';

const NEVER_CANCELLED: CancellationSignal = { aborted: false };

/** False for changes that refer to the options of the turn before them, which must then be found first. */
function canSupersedeSearch(changes: Change[]): boolean {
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
  /** The changes of turns whose search was cancelled. The next turn applies them before its own. */
  let supersededChanges: Change[] = [];

  function commitOutcome(outcome: TurnOutcome | null): PlannerTurn {
    if (outcome) state = applyOutcome(state, outcome);
    return { reply: outcome?.reply ?? null, state, newOptions: outcome?.newOptions ?? [] };
  }

  /** Resolves to null if the search was cancelled. */
  async function runChanges(changes: Change[], signal: CancellationSignal): Promise<TurnOutcome | null> {
    const outcome = await runTurn(services, state, changes, signal);
    supersededChanges = outcome ? [] : changes;
    return outcome;
  }

  async function runInput(input: PlannerInput, signal: CancellationSignal): Promise<PlannerTurn> {
    const outcome = await readInput(services, state, input).then(
      (changes) => runChanges(changes, signal),
      (error) => createFailureOutcome(error, state, { text: input.type === 'text' ? input.text : '' }),
    );
    return commitOutcome(outcome);
  }

  /** One search serves both messages. If that fails, each runs alone, so that neither spoils the other. */
  async function runAfterCancellation(input: PlannerInput, signal: CancellationSignal): Promise<PlannerTurn> {
    const earlierChanges = supersededChanges;
    // A rejection here recurs in `runInput` below, which reports it.
    const changes = await readInput(services, state, input).catch(() => []);
    if (canSupersedeSearch(changes)) {
      const outcome = await runChanges([...earlierChanges, ...changes], signal);
      if (outcome?.status !== 'failed') return commitOutcome(outcome);
    }
    const earlier = commitOutcome(await runChanges(earlierChanges, NEVER_CANCELLED));
    const later = await runInput(input, NEVER_CANCELLED);
    const keepsEarlierOptions = later.newOptions.length === 0 && state.options === earlier.state.options;
    return {
      reply: `${earlier.reply}\n\n${later.reply}`,
      state,
      newOptions: (keepsEarlierOptions ? earlier : later).newOptions,
    };
  }

  async function send(input: PlannerInput): Promise<PlannerTurn> {
    const previousSignal = activeSignal;
    const signal = { aborted: false };
    activeSignal = signal;
    const turn = queue
      .then(() =>
        supersededChanges.length > 0 ? runAfterCancellation(input, signal) : runInput(input, signal),
      )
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
