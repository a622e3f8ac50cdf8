import { filterChanges, findLastChange } from '@/engine/language/changeKinds';
import type { SmallTalk } from '@/types/changes';

import { EXAMPLE_REQUEST } from '../samplePrompts';
import type { TurnContext } from '../turn';
import { answerPlaceQuestion, answerQuestion } from './answerQuestion';
import { describeCaveats } from './describeCaveats';
import { describeHazards } from './describeHazards';
import { describeMissingPlace, describeUnknownWords } from './describeUnrecognisedText';
import { FIRST_REQUEST_PROMPT } from './sentences';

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
