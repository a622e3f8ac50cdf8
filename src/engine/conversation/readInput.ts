import { findLastChange, hasChange, isPlanningChange } from '@/engine/language/changeKinds';
import { parseMessage } from '@/engine/language/parseMessage';
import { getContentWords, splitWords, toNameKey } from '@/engine/places/nameKeys';
import type { Change } from '@/types/changes';
import type { ChipAction, ConversationState, PlannerInput, PlannerServices } from '@/types/chat';

import { createPlaceMatcher } from './createPlaceMatcher';
import { EXAMPLE_REQUEST } from './samplePrompts';
import { TurnFailure } from './turn';

export const MAX_MESSAGE_LENGTH = 500;
/** The words around the county in "I meant the one in Cheshire". */
const ANSWER_STOP_WORDS = new Set('i mean meant one in near its that no sorry please'.split(' '));
const CONSENT_PATTERN = /^(yes|yeah|yep|ok|okay|sure|goon|goahead|retry|tryagain)(please|then)?$/;

/** Matches a chip by its label, by "yes" when it is the only offer, or by the county that answers "Which…?". */
function findChipAction({ chipActions, pending }: ConversationState, text: string): ChipAction | undefined {
  const key = toNameKey(text);
  const labelled = chipActions.find((action) => toNameKey(action.label) === key);
  if (labelled || !pending) return labelled;
  if (pending.question !== 'namesake') return CONSENT_PATTERN.test(key) ? chipActions[0] : undefined;

  const words = getContentWords(splitWords(text)).filter((word) => !ANSWER_STOP_WORDS.has(word));
  const matches = chipActions.filter((action) =>
    words.every((word) => splitWords(action.label).includes(word)),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

async function readText(
  services: PlannerServices,
  state: ConversationState,
  text: string,
): Promise<Change[]> {
  if (text.length > MAX_MESSAGE_LENGTH) {
    throw new TurnFailure(
      `That's a bit too long for me. Please keep it to ${MAX_MESSAGE_LENGTH} characters.`,
    );
  }
  if (!/[a-z\d]/i.test(text)) {
    throw new TurnFailure(`Tell me in a few words what you would like, such as “${EXAMPLE_REQUEST}”.`);
  }
  const action = findChipAction(state, text);
  if (action && 'changes' in action) return action.changes;

  const changes = await parseMessage(action?.text ?? text, {
    matchPlace: createPlaceMatcher(services, state.request?.start ?? null),
    isDictionaryWord: services.geocoder.isDictionaryWord,
    isStartExpected: state.request === null || state.pending?.question === 'start',
    hasOptions: state.options.length > 0,
  });
  if (hasChange(changes, 'repeat'))
    return state.lastRelativeChanges.length > 0 ? state.lastRelativeChanges : [{ type: 'different' }];

  // After "Which Newton?", "the second one" picks a namesake.
  const selector = findLastChange(changes, 'select')?.selector;
  const namesake =
    state.pending?.question === 'namesake' && typeof selector === 'number' && state.chipActions[selector];
  return namesake && 'changes' in namesake ? namesake.changes : changes;
}

export async function readInput(
  services: PlannerServices,
  state: ConversationState,
  input: PlannerInput,
): Promise<Change[]> {
  switch (input.type) {
    case 'text':
      return readText(services, state, input.text);
    case 'map_start':
      return [{ type: 'start_position', position: input.position }];
    case 'remove_constraint':
      return [input];
  }
}

/** A quick estimate, made without the geocoder, of whether `input` will start a new search. */
export async function isLikelyToReplan(input: PlannerInput): Promise<boolean> {
  if (input.type !== 'text') return true;
  if (input.text.length > MAX_MESSAGE_LENGTH) return false;
  const changes = await parseMessage(input.text, {
    matchPlace: async () => null,
    isDictionaryWord: async () => false,
    isStartExpected: false,
    hasOptions: true,
  });
  return changes.some(isPlanningChange);
}
