import { filterChanges, findLastChange } from '@/engine/language/changeKinds';
import type { Change, SmallTalk } from '@/types/changes';

import { EXAMPLE_REQUEST } from '../samplePrompts';
import type { TurnContext } from '../turn';
import { answerPlaceQuestion, answerQuestion } from './answerQuestion';
import { describeCaveats } from './describeCaveats';
import { describeHazards } from './describeHazards';
import { FIRST_REQUEST_PROMPT, joinList, quoteText } from './sentences';

const MAX_QUOTED_RUN_COUNT = 3;

/** In order of precedence, since a message gets at most one of these. */
const SMALL_TALK_REPLIES: [SmallTalk, string][] = [
  [
    'help',
    `Tell me a distance or a time, and where from, such as “${EXAMPLE_REQUEST}”. Then try “shorter”, “less climbing”, “add a pub” or “undo”.`,
  ],
  ['thanks', "You're welcome. Enjoy your walk."],
  ['greeting', 'Hello. Tell me how far you would like to walk, and from where.'],
  ['acknowledgement', 'Right you are.'],
];

export function describeMissingPlace(text: string): string {
  const advice = /^bt\d/i.test(text)
    ? 'I have no postcodes for Northern Ireland, so try a place name.'
    : 'Check the spelling, or try a nearby village or a postcode.';
  return `I couldn't find that place (${quoteText(text)}). ${advice}`;
}

export function describeUnknownWords(changes: Change[]): string | null {
  const texts = new Set(filterChanges(changes, 'unknown').map(({ text }) => text));
  const quotes = [...texts].slice(0, MAX_QUOTED_RUN_COUNT).map(quoteText);
  return quotes.length > 0 ? `I didn't understand ${joinList(quotes, 'or')}.` : null;
}

/** The reply to a message that neither changed nor asked anything. */
function createFallbackReply({ state, changes }: TurnContext): string {
  const unknown = findLastChange(changes, 'unknown');
  if (unknown && state.pending?.question) return describeMissingPlace(unknown.text);

  const kinds = filterChanges(changes, 'small_talk').map((change) => change.kind);
  const [kind, reply] = SMALL_TALK_REPLIES.find(([candidate]) => kinds.includes(candidate)) ?? [];
  if (reply && kind !== 'acknowledgement' && (!unknown || kind === 'help')) return reply;
  if (reply && !unknown)
    return `${reply} ${state.request ? 'Tap “Use this route” to save one, or tell me what to change.' : FIRST_REQUEST_PROMPT}`;

  const examples = state.request ? '“shorter”, “less climbing” or “add a pub”' : `“${EXAMPLE_REQUEST}”`;
  return `${describeUnknownWords(changes) ?? "I didn't understand that."} Try ${examples}.`;
}

/** Returns the sentences for the turn's questions, caveats and unknown words. */
export async function listResponses(context: TurnContext): Promise<string[]> {
  const { changes } = context;
  const placeQuestion = findLastChange(changes, 'place_question');
  // "How far is it to Hope?" asks about Hope, and not about the length of the options.
  const answers = placeQuestion
    ? [await answerPlaceQuestion(context, placeQuestion.text)]
    : filterChanges(changes, 'question').map(({ subject }) => answerQuestion(context, subject));
  const responses = [
    ...describeHazards(changes),
    ...answers,
    ...describeCaveats(filterChanges(changes, 'caveat').map(({ caveat }) => caveat)),
  ];
  if (responses.length === 0 && context.sentences.length === 0) return [createFallbackReply(context)];
  const unknownWords = describeUnknownWords(changes);
  return unknownWords ? [...responses, unknownWords] : responses;
}
