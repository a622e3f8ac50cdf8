import type { Change, OptionSelector, QuestionSubject } from '@/types/changes';

import { createFixedTopic, createTopic, definePhrases, type VocabularyEntry } from '../meaning';
import { LONGER, SHORTER } from './length';

const OPTION = 'one|option|route|walk|loop|choice|card|line';
const OPTIONS = 'one|ones|option|options|route|routes|walk|walks|ideas|suggestions|choices';

function defineCommand(change: Change, ...patterns: string[]): VocabularyEntry {
  return definePhrases({ topic: createFixedTopic(change) }, ...patterns);
}

function defineQuestion(subject: QuestionSubject, ...patterns: string[]): VocabularyEntry {
  // The stance makes the rest of the clause a question too: "how long is the loop?".
  return definePhrases(
    { topic: createFixedTopic({ type: 'question', subject }), stance: 'asked' },
    ...patterns,
  );
}

function defineSelection(selector: OptionSelector, ...patterns: string[]): VocabularyEntry {
  return definePhrases({ topic: createTopic([{ type: 'select', selector }]), isModifier: true }, ...patterns);
}

function defineOption(
  index: number,
  ordinals: string,
  numbers: string,
  letter: string,
  colours: string,
): VocabularyEntry {
  return defineSelection(
    index,
    `${ordinals}|${colours} ${OPTION}`,
    `the ${ordinals} ${OPTION}?`,
    `option|number|choice ${numbers}|${letter}`,
    `route ${letter}`,
  );
}

export const COMMAND_VOCABULARY: VocabularyEntry[] = [
  defineCommand(
    { type: 'undo' },
    'undo|revert',
    `previous|earlier ${OPTIONS}?`,
    'scratch|scrap|cancel|forget|ignore|remove|delete that',
    'the original',
    'put|change|switch it|that back',
    'take that back',
    'go back a|one step',
    'go back to the? last|previous|earlier|before|how|what',
    'back to how|what it|we|i was|had',
    'as|how it was before?',
    'the one|ones before',
    'preferred|liked it|them|the last|before one|ones?',
    'was|were better before',
  ),
  defineCommand(
    { type: 'reset' },
    'reset|restart',
    'start|begin|starting all? again|over|afresh|fresh again?',
    'from scratch',
    'start from scratch',
    'clear|forget|scrap|cancel it? all|everything',
    'clear the? chat|map',
    'new search|chat|plan|conversation',
    'clean slate',
    'fresh start',
  ),
  defineCommand(
    { type: 'reverse' },
    'reverse|reversed|backwards|flip|flipped|invert',
    'other|opposite|wrong way|direction round|around?',
    'change|switch|swap the? direction',
    'turn it round|around',
    'back to front',
  ),
  defineCommand({ type: 'reverse', rotation: 'clockwise' }, 'clockwise'),
  defineCommand(
    { type: 'reverse', rotation: 'anticlockwise' },
    'anticlockwise|counterclockwise|widdershins',
    'anti|counter clockwise',
  ),
  defineCommand(
    { type: 'different' },
    'different|alternative|alternatives|others|shuffle|reroll|regenerate|elsewhere',
    'something|anything|somewhere|what|owt|summat else|new',
    `another|other|more|new|fresh ${OPTIONS}`,
    'another go|try',
    'try again',
    'rubbish|naff|boring|dull|awful|terrible',
    'none|neither of these|those|them',
    'dont|not like|fancy|keen on? any? of? these|those|them',
    'done|walked|did these|those|them|that|this one|ones? all? before|already',
    'already done|walked|did',
    'ive|weve done|walked all? of? these|those|them|that',
    'mix it up',
    'i|we did|walked that|this|these|those one|ones?',
  ),
  defineOption(0, 'first|1st', '1|one', 'a', 'magenta|pink|top'),
  defineOption(1, 'second|2nd', '2|two', 'b', 'indigo|purple|blue|middle'),
  defineOption(2, 'third|3rd', '3|three', 'c', 'orange'),
  defineSelection(1, 'b'),
  defineSelection(2, 'c'),
  defineSelection('last', `last|bottom|final ${OPTION}`),
  defineSelection('shortest', 'shortest|quickest', `the shorter|quicker ${OPTION}`),
  defineSelection('longest', 'longest', `the longer ${OPTION}`),
  defineSelection('flattest', 'flattest|easiest|gentlest', `the flatter|easier ${OPTION}`),
  defineSelection('hilliest', 'hilliest|steepest|hardest|toughest', `the hillier|steeper ${OPTION}`),

  defineQuestion('climb', 'how high', 'whats|what is? the total? climb|climbing|ascent|elevation'),
  defineQuestion(
    'length',
    'tell me more? about',
    'tell me more',
    'how long|far',
    'how far away? is',
    'how many miles|km|kilometres|hours|minutes',
    'how much time',
    'whats|what is? the total? distance|length|time',
    'when|time will|would|do i|we be|get back',
  ),
  defineQuestion(
    'pub',
    'wheres|where|whats|which|what is? the? pub|pubs',
    'how long|far is? it? to|until|till|along|in|round? is? the pub',
    'when do|will i|we reach|get to? the pub',
    'name of the pub',
  ),
  defineQuestion(
    'cafe',
    'wheres|where|whats|which|what is? the? cafe|cafes|tearoom',
    'how long|far is? it? to|until|till|along|in|round? is? the cafe',
    'name of the cafe',
  ),
  defineQuestion(
    'comparison',
    'compare|difference|differences',
    'which one|walk|route? is|would|do|should you|i|we|the? best|better|pick|choose|recommend|suggest|do',
    'how do they differ',
  ),
  defineQuestion('toilets', 'wheres|where is|are? the toilet|toilets|loo|loos'),
  defineQuestion(
    'surface',
    'whats|what is|are? the surface|terrain|ground|going|paths',
    'what kind|sort|type of path|paths|surface|terrain',
    'like underfoot',
  ),
  defineQuestion(
    'start',
    'where does|do it|they|i|we|this|that start|begin|finish|end from?',
    'wheres|where is? the start',
    'how do i|we get there|to the? start?',
  ),
  defineQuestion(
    'parking',
    'where can|do|should|to i|we? park',
    'wheres|where is? the nearest? car? park|carpark|parking',
    'can i|we park',
  ),
  defineQuestion(
    'sunset',
    'when|whens|time is|does? the|it? get? sunset|dusk|dark',
    'when|time does the sun set|go down?',
  ),
  defineCommand(
    { type: 'caveat', caveat: 'saving' },
    'save|download|export|gpx|navigate|navigation|offline|share|print',
    'send it|that|this|me|to',
    'use this|that route|one|walk',
    'lets go|do it',
  ),
  defineCommand(
    { type: 'small_talk', kind: 'help' },
    'help',
    'what can|do|should i|you say|do|ask|type|understand',
    'how does|do this|it|you work',
    'how do i use',
    'who|what are you',
    'instructions',
  ),
  defineCommand({ type: 'caveat', caveat: 'safety' }, 'safe|safer|dangerous|danger|risky'),
  defineCommand(
    { type: 'caveat', caveat: 'lost' },
    'emergency|sos|stranded',
    'im|were|am|are|got a? bit|completely|totally? lost|stuck|hurt',
    'mountain rescue',
    'where am|are i|we',
  ),
  defineCommand(
    { type: 'caveat', caveat: 'signal' },
    'signal|reception',
    'need|take|bring a paper? map|compass',
  ),
  defineCommand(
    { type: 'caveat', caveat: 'units' },
    'that|it|distances|show|answer in km|kilometres|miles',
    'switch|change|convert it|that? to km|kilometres|miles',
    'use|prefer km|kilometres|miles',
  ),
  defineCommand(
    { type: 'caveat', caveat: 'pace' },
    'slow|fast|slower|faster|quick walker|walkers|runner|pace',
    'i|we walk|run quite|very|really? slowly|slower|fast|faster|quickly',
  ),
  defineCommand(
    { type: 'small_talk', kind: 'greeting' },
    'hello|hi|hiya|hey|howdy|yo',
    'good morning|afternoon|evening',
    'ey|ay up',
    'now then',
  ),
  defineCommand(
    { type: 'small_talk', kind: 'thanks' },
    'thanks|thankyou|cheers|ta|thx|ty|bye|goodbye',
    'thank you|u',
    'nice one',
    'much appreciated',
    'youre a star|legend|gem',
  ),
  definePhrases(
    { topic: createTopic([{ type: 'small_talk', kind: 'acknowledgement' }]), isModifier: true },
    'ok|okay|yes|yeah|yep|sure|fine|great|perfect|lovely|brilliant|brill|cool|ace|fab|grand|excellent|super|smashing|awesome|wonderful|fantastic|ideal|alright',
    'looks|sounds|thats good|nice',
    'thatll do',
    'that will do',
    'spot on',
  ),
];

/** Phrases that have this meaning only when they are the whole message. */
export const STANDALONE_VOCABULARY: VocabularyEntry[] = [
  defineCommand(
    { type: 'undo' },
    'back|oops|cancel|nevermind',
    'go back',
    'no|actually|oops|sorry|wait|hmm|lets wait|no|actually|lets? go back',
    'can|could i|we|you go back',
    'never mind',
  ),
  defineCommand({ type: 'reset' }, 'clear', 'new walk|route', 'forget it', 'plan a? new|another walk'),
  defineCommand(
    { type: 'different' },
    'another|next|meh|retry|refresh',
    'try|show|give|find|got me|us? some|any? another|more|again',
    'any|one more',
    'anymore',
    'no good',
    'not that|this|these|those one|ones?',
    'i dont like it|that|this one?',
    'not the first|second|third one',
    'dont like it|that|this one?',
    'surprise me',
  ),
  defineCommand({ type: 'caveat', caveat: 'units' }, 'in km|kilometres|miles', 'miles|km not km|miles'),
  defineCommand(
    { type: 'caveat', caveat: 'lost' },
    'take|get|guide me|us back|home to? the|my|our? car|start?',
  ),
  defineCommand(SHORTER, 'less', 'too much', 'thats|its|way|far|bit a? way|far|bit? too much'),
  defineCommand(LONGER, 'more miles|km|kilometres', 'a bit|little more'),
  defineCommand({ type: 'small_talk', kind: 'acknowledgement' }, 'no|nope|nah thanks?'),
  defineCommand({ type: 'repeat' }, 'again|more', 'and|same again', 'even|once more'),
  defineSelection(
    0,
    'a|1|first',
    'route|walk|take|pick|use|choose a|1',
    'ill|lets take|do|go with|for? a',
    'go with|for a',
  ),
  defineSelection(1, '2|second', 'route|walk|take|pick|use|choose 2'),
  defineSelection(2, '3|third', 'route|walk|take|pick|use|choose 3'),
];
