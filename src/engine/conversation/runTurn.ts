import {
  combineChanges,
  filterChanges,
  findLastChange,
  hasChange,
  isPlanningChange,
  isStartChange,
} from '@/engine/language/changeKinds';
import type { Change } from '@/types/changes';
import type { ConversationState, PlannerServices } from '@/types/chat';
import type { RouteRequest } from '@/types/route';
import type { CancellationSignal } from '@/types/routing';

import { applySelection, resetConversation, reverseOptions, undoLastPlan } from './commands';
import { createFailureOutcome } from './createFailureOutcome';
import { addSunsetNote } from './daylight';
import { planRequest } from './planRequest';
import { isAdvice } from './reply/describeCaveats';
import { listResponses } from './reply/listResponses';
import { joinSentences } from './reply/sentences';
import { TurnCancellation, type TurnContext, type TurnOutcome } from './turn';

/** With nothing planned yet, even a caveat ("no cows") asks for a walk. */
function needsPlan(request: RouteRequest | null, changes: Change[]): boolean {
  const isFirstConstraint =
    !request && filterChanges(changes, 'caveat').some(({ caveat }) => !isAdvice(caveat));
  return isFirstConstraint || changes.some(isPlanningChange);
}

/** Pending changes wait for any message while nothing is planned, and otherwise only for the start they asked for. */
function addPendingChanges({ request, pending }: ConversationState, changes: Change[]): Change[] {
  if (!pending || hasChange(changes, 'reset', 'replay')) return changes;
  const isAnswer = request ? pending.question && changes.some(isStartChange) : needsPlan(null, changes);
  return isAnswer ? combineChanges(pending.changes, changes) : changes;
}

/** Each step updates `context.state` and appends to `context.sentences`. */
async function runSteps(context: TurnContext, signal: CancellationSignal): Promise<void> {
  const { changes } = context;
  const previousOptions = context.state.options;
  const selection = findLastChange(changes, 'select');
  const reversal = findLastChange(changes, 'reverse');

  if (hasChange(changes, 'reset')) resetConversation(context);
  else if (hasChange(changes, 'undo')) await undoLastPlan(context);
  else if (selection) applySelection(context, selection.selector);

  if (needsPlan(context.state.request, changes)) await planRequest(context, signal);
  if (reversal) reverseOptions(context, reversal.rotation);
  context.sentences.push(...(await listResponses(context)));
  // The reply to "back before dark" has already given the time of sunset.
  const isSunsetStated = findLastChange(changes, 'deadline')?.minuteOfDay === null;
  if (context.state.options !== previousOptions && !isSunsetStated) addSunsetNote(context);
}

export async function runTurn(
  services: PlannerServices,
  state: ConversationState,
  messageChanges: Change[],
  signal: CancellationSignal,
): Promise<TurnOutcome | TurnCancellation> {
  const changes = addPendingChanges(state, messageChanges).filter((change) => change.type !== 'replay');
  const context: TurnContext = {
    services,
    settings: services.getSettings(),
    state,
    changes,
    sentences: [],
    extraChips: [],
  };
  try {
    await runSteps(context, signal);
  } catch (error) {
    return error instanceof TurnCancellation ? error : createFailureOutcome(error, state, { changes });
  }

  const reply = joinSentences(context.sentences);
  // An answer changes nothing, so the offers of the previous reply still stand.
  if (context.state === state)
    return { isFailure: false, reply, chips: state.chipActions, stateUpdate: {}, newOptions: [] };
  const newOptions = context.state.options === state.options ? [] : context.state.options;
  return {
    isFailure: false,
    reply,
    chips: context.extraChips,
    stateUpdate: { ...context.state, pending: null },
    newOptions,
  };
}
