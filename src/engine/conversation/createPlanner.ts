import { combineChanges, hasChange, isPlanningChange, isStartChange } from '@/engine/language/changeKinds';
import type { Change } from '@/types/changes';
import type { ConversationState, Planner, PlannerInput, PlannerServices, PlannerTurn } from '@/types/chat';
import type { RouteRequest } from '@/types/route';
import type { CancellationSignal } from '@/types/routing';

import { addGeocoderTimeout } from './addGeocoderTimeout';
import { appendUndoEntry, applyOutcome, EMPTY_CONVERSATION } from './conversationState';
import { createFailureOutcome } from './createFailureOutcome';
import { isLikelyToReplan, readInput } from './readInput';
import { runTurn } from './runTurn';
import { NEVER_CANCELLED, TurnCancellation, type TurnOutcome } from './turn';

interface SupersededTurn {
  input: PlannerInput;
  /** Includes the changes of the turns that it superseded. */
  changes: Change[];
  request: RouteRequest;
}

/** False for changes that refer to the options of the turn before them, which must then be found first. */
function canSupersedeSearch(earlier: Change[], changes: Change[]): boolean {
  // A waypoint can decide the length that "shorter" is relative to, and a new start can drop it.
  const hasWaypoint = earlier.some((change) => change.type === 'place' && change.role !== 'start');
  if (hasWaypoint && (hasChange(changes, 'scale', 'adjust') || changes.some(isStartChange))) return false;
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
  /** The turns whose search was cancelled, oldest first. The next turn includes their changes. */
  let supersededTurns: SupersededTurn[] = [];

  function commitOutcome(outcome: TurnOutcome): PlannerTurn {
    state = applyOutcome(state, outcome, services.getSettings().units);
    // Each superseded message is still one step of undo.
    const undoEntries = supersededTurns.map(({ request }) => ({ request, options: [] }));
    state = { ...state, undoHistory: undoEntries.reduce(appendUndoEntry, state.undoHistory) };
    supersededTurns = [];
    return { reply: outcome.reply, state, newOptions: outcome.newOptions };
  }

  function finishTurn(
    input: PlannerInput,
    changes: Change[],
    result: TurnOutcome | TurnCancellation,
  ): PlannerTurn {
    if (!(result instanceof TurnCancellation)) return commitOutcome(result);
    supersededTurns.push({ input, changes, request: result.request });
    return { reply: null, state, newOptions: [] };
  }

  function runSingleInput(input: PlannerInput, signal: CancellationSignal): Promise<PlannerTurn> {
    return readInput(services, state, input).then(
      async (changes) => finishTurn(input, changes, await runTurn(services, state, changes, signal)),
      (error) =>
        commitOutcome(createFailureOutcome(error, state, { text: input.type === 'text' ? input.text : '' })),
    );
  }

  async function runSeparately(latestInput: PlannerInput): Promise<PlannerTurn> {
    const inputs = [...supersededTurns.map(({ input }) => input), latestInput];
    supersededTurns = [];
    const previousOptions = state.options;
    const replies: (string | null)[] = [];
    for (const input of inputs) replies.push((await runSingleInput(input, NEVER_CANCELLED)).reply);
    return {
      reply: replies.join('\n\n'),
      state,
      newOptions: state.options === previousOptions ? [] : state.options,
    };
  }

  /** One search serves this input and the superseded ones. If it fails, each runs alone, so one failure affects no other. */
  async function runInput(input: PlannerInput, signal: CancellationSignal): Promise<PlannerTurn> {
    if (supersededTurns.length === 0) return runSingleInput(input, signal);
    const earlierChanges = supersededTurns[supersededTurns.length - 1].changes;
    // A rejection here recurs when the input runs alone, and is reported then.
    const laterChanges = await readInput(services, state, input).catch(() => []);
    if (!canSupersedeSearch(earlierChanges, laterChanges)) return runSeparately(input);

    const changes = combineChanges(earlierChanges, laterChanges);
    const result = await runTurn(services, state, changes, signal);
    const hasFailed = !(result instanceof TurnCancellation) && result.isFailure;
    return hasFailed ? runSeparately(input) : finishTurn(input, changes, result);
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
