import { OPTION_LETTERS } from '@/engine/format/routeText';
import { type ChangeOf, hasChange, isPlanningChange } from '@/engine/language/changeKinds';
import { reverseOption } from '@/engine/routing/reverseOption';
import type { OptionSelector } from '@/types/changes';
import type { RouteOption } from '@/types/route';

import { EMPTY_CONVERSATION, pushUndoEntry } from './conversationState';
import { listConstraints } from './listConstraints';
import { joinNewPhrases } from './reply/describePlan';
import { FIRST_REQUEST_PROMPT, joinList } from './reply/sentences';
import { getTypedUnits } from './request/applyLength';
import { searchOptions } from './searchOptions';
import { NEVER_CANCELLED, type TurnContext, TurnFailure } from './turn';

/** The selected option is the one with the lowest value. */
const SELECTION_KEYS: Record<
  Exclude<OptionSelector, number>,
  (option: RouteOption, index: number) => number
> = {
  last: (_, index) => -index,
  shortest: (option) => option.distanceKm,
  longest: (option) => -option.distanceKm,
  flattest: (option) => option.climbM ?? 0,
  hilliest: (option) => -(option.climbM ?? 0),
};

/** When the message also plans, the plan's own description replaces `sentence`. */
function confirmCommand(context: TurnContext, sentence: string): void {
  if (!context.changes.some(isPlanningChange)) context.sentences.push(sentence);
}

export function resetConversation(context: TurnContext): void {
  context.state = { ...EMPTY_CONVERSATION, undoHistory: pushUndoEntry(context.state) };
  confirmCommand(context, 'Starting again. What sort of walk would you like?');
}

export async function undoLastPlan(context: TurnContext): Promise<void> {
  const undoHistory = [...context.state.undoHistory];
  const entry = undoHistory.pop();
  if (!entry) {
    confirmCommand(context, "There's nothing to undo.");
    return;
  }
  const { request } = entry;
  const { options } =
    entry.options.length > 0
      ? entry
      : await searchOptions(context, { request, acceptClosest: true }, NEVER_CANCELLED);

  const phrases = joinNewPhrases(
    context,
    request,
    listConstraints(request, context.settings.units, getTypedUnits(context)),
  );
  confirmCommand(context, phrases ? `Back to how it was: ${phrases}.` : 'Back to how it was.');
  context.state = {
    ...context.state,
    request,
    options,
    selectedOptionId: null,
    undoHistory,
  };
}

function findOptionIndex(options: RouteOption[], selector: OptionSelector): number {
  if (typeof selector === 'number') return selector;
  const keys = options.map(SELECTION_KEYS[selector]);
  return keys.indexOf(Math.min(...keys));
}

export function applySelection(context: TurnContext, selector: OptionSelector): void {
  const { options } = context.state;
  if (options.length === 0) {
    confirmCommand(context, `There are no walks to choose from yet. ${FIRST_REQUEST_PROMPT}`);
    return;
  }
  const index = findOptionIndex(options, selector);
  if (index >= options.length) {
    throw new TurnFailure(
      `This time I only found ${joinList(OPTION_LETTERS.slice(0, options.length), 'and')}.`,
    );
  }
  context.state = { ...context.state, selectedOptionId: options[index].id };
  if (!hasChange(context.changes, 'question', 'place_question', 'caveat'))
    confirmCommand(
      context,
      `That's ${OPTION_LETTERS[index]}, ${options[index].name}. Tap “Use this route” to save it, or tell me what to change.`,
    );
}

/** The sign of the shoelace sum gives the winding order. */
function isClockwise({ geometry }: RouteOption): boolean {
  return (
    geometry
      .slice(1)
      .reduce(
        (sum, point, index) => sum + (point[1] - geometry[index][1]) * (point[0] + geometry[index][0]),
        0,
      ) > 0
  );
}

export function reverseOptions(context: TurnContext, rotation: ChangeOf<'reverse'>['rotation']): void {
  const { options: previousOptions, selectedOptionId } = context.state;
  if (previousOptions.length === 0) {
    context.sentences.push(`There is no walk to turn round yet. ${FIRST_REQUEST_PROMPT}`);
    return;
  }
  const options = previousOptions.map((option) =>
    rotation && isClockwise(option) === (rotation === 'clockwise') ? option : reverseOption(option),
  );
  const selectedIndex = previousOptions.findIndex((option) => option.id === selectedOptionId);
  // A plan earlier in this turn has already pushed the turn's undo entry.
  const undoHistory = context.changes.some(isPlanningChange)
    ? context.state.undoHistory
    : pushUndoEntry(context.state);
  context.state = {
    ...context.state,
    options,
    selectedOptionId: options[selectedIndex]?.id ?? null,
    undoHistory,
  };

  const hasLoop = options.some((option) => option.shape === 'circular');
  context.sentences.push(
    hasLoop
      ? `Going ${rotation ?? 'the other way round'}.`
      : 'A there-and-back is the same in both directions. Try “head north” to go another way.',
  );
  const hasEarlierStop = options.some(
    (option, index) => option.pois[0]?.atKm < previousOptions[index].pois[0]?.atKm,
  );
  if (hasEarlierStop) context.sentences.push('That brings your stop earlier in the walk.');
}
