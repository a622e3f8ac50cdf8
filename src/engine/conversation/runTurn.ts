import {
  filterChanges,
  findLastChange,
  hasChange,
  isFullRequest,
  isPlanningChange,
  isStartChange,
} from '@/engine/language/changeKinds';
import type { Change } from '@/types/changes';
import type { ConversationState, PlannerServices } from '@/types/chat';
import type { CancellationSignal } from '@/types/routing';

import { applySelection, resetConversation, reverseOptions, undoLastPlan } from './commands';
import { createFailureOutcome } from './createFailureOutcome';
import { planRequest } from './planRequest';
import { answerRemarks } from './reply/answerRemarks';
import { joinSentences } from './reply/sentences';
import type { TurnContext, TurnOutcome } from './turn';

/** Pending changes wait for any message while nothing is planned, and otherwise only for the start they asked for. */
function listResumedChanges({ request, pending }: ConversationState, changes: Change[]): Change[] {
  if (!pending || !changes.some(isPlanningChange) || hasChange(changes, 'reset', 'replay')) return [];
  if (request && !(pending.question && changes.some(isStartChange))) return [];
  const replacesStart = changes.some(
    (change) => isStartChange(change) && !hasChange([change], 'start_nearest', 'start_nearby'),
  );
  return pending.changes.filter(
    (change) =>
      !(replacesStart && isStartChange(change)) && !(change.type === 'place' && isFullRequest(changes)),
  );
}

/** Each step updates `context.state` and appends to `context.notes`. Resolves to false if the search was cancelled. */
async function runSteps(context: TurnContext, signal: CancellationSignal): Promise<boolean> {
  const { changes } = context;
  const selection = findLastChange(changes, 'select');
  const reversal = findLastChange(changes, 'reverse');

  if (hasChange(changes, 'reset')) resetConversation(context);
  else if (hasChange(changes, 'undo')) await undoLastPlan(context);
  else if (selection) applySelection(context, selection.selector);

  // With nothing planned yet, even a wish that cannot be checked ("no cows") asks for a walk.
  const isFirstWish =
    !context.state.request && filterChanges(changes, 'caveat').some(({ caveat }) => caveat !== 'saving');
  if ((isFirstWish || changes.some(isPlanningChange)) && !(await planRequest(context, signal))) return false;
  if (reversal) reverseOptions(context, reversal.rotation);
  context.notes.push(...answerRemarks(context));
  return true;
}

/** Resolves to null if `signal` cancelled the search. */
export async function runTurn(
  services: PlannerServices,
  state: ConversationState,
  messageChanges: Change[],
  signal: CancellationSignal,
): Promise<TurnOutcome | null> {
  const changes = [...listResumedChanges(state, messageChanges), ...messageChanges].filter(
    (change) => change.type !== 'replay',
  );
  const context: TurnContext = {
    services,
    settings: services.getSettings(),
    state,
    changes,
    notes: [],
    extraChips: [],
  };
  try {
    if (!(await runSteps(context, signal))) return null;
  } catch (error) {
    return createFailureOutcome(error, state, { changes });
  }

  const reply = joinSentences(context.notes);
  // An answer changes nothing, so the offers of the previous reply still stand.
  if (context.state === state)
    return { status: 'answered', reply, chips: state.chipActions, stateUpdate: {}, newOptions: [] };
  const newOptions = context.state.options === state.options ? [] : context.state.options;
  return {
    status: 'planned',
    reply,
    chips: context.extraChips,
    stateUpdate: { ...context.state, pending: null },
    newOptions,
  };
}
