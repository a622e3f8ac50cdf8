import type { Amount, Change, LengthUnit, NamedPlaceChange, PlaceRole } from '@/types/changes';
import type { NamedHazard, PlaceKind } from '@/types/places';

/** The user's attitude to a topic: "hills", "no hills", "hills are fine", "forget hills", "is it hilly?". */
export type Stance = 'requested' | 'rejected' | 'accepted' | 'withdrawn' | 'asked';

/** The changes that a phrase yields under each stance. */
export type Topic = Record<Stance, Change[]>;

/** A phrase that may introduce a place name, with how reliably it does. */
export interface PlaceCue {
  role: PlaceRole;
  strength: 'certain' | 'likely' | 'possible';
  /** Set when the place need not be on the walk: "staying in X", "coming from X", "views of X". */
  relation?: 'residence' | 'origin' | 'view';
  isEncircled?: boolean;
}

export interface PlaceMention {
  change: NamedPlaceChange;
  cue: PlaceCue;
  /** Null when the gazetteer lacks the name. */
  kind: PlaceKind | 'foreign' | null;
  hazard?: NamedHazard;
}

type BoundSide = 'min' | 'max';

/** A phrase has every field that any vocabulary entry gives it; each rule reads the fields it needs. */
export interface Meaning {
  topic?: Topic;
  /** A common noun for something on the ground ("lake", "pub"), which is not a place name on its own. */
  isFeature?: boolean;
  /** A negation extends over "and" to this topic: "no roads and hills". */
  isAvoidable?: boolean;
  /** A negated noun does not extend over "and" to an adjective: "no cows and hilly". */
  isAdjective?: boolean;
  /** "Walk" or "route", which often only refers to the options shown. */
  isGenericNoun?: boolean;
  /** A topic that leaves the current stance to the next one: "finish at" in "don't finish at a pub". */
  isModifier?: boolean;
  /** Completes the topic before it: "bits" in "steep bits are fine". */
  isPartNoun?: boolean;
  stance?: Stance;
  /** Turns a question into a request: "is there one with a pub?". */
  introducesRequest?: boolean;
  /** "And back", which does not always mean a there-and-back. */
  isReturnLeg?: boolean;
  /** Applies to the preceding topics: "stiles are fine". */
  trailingStance?: Stance;
  cue?: PlaceCue;
  /** "From there": the place named before it is the start. */
  isStartAnaphor?: boolean;
  /** A place that only the user can locate: "the campsite". */
  isAccommodation?: boolean;
  /** A name after it is a person's or a pet's, and not a place's: "my wife Shirley". */
  introducesPerson?: boolean;
  grammar?: 'definite' | 'indefinite' | 'and' | 'or' | 'comma' | 'boundary';
  /** Never occurs inside a place name, so a candidate name ends before it. */
  endsName?: boolean;
  number?: number;
  /** "A", "one", "a few": a length only when a unit follows. */
  needsUnit?: boolean;
  /** `m` may be miles, minutes or metres. */
  unit?: { name: LengthUnit | 'm'; factor: number };
  /** A unit that means one of itself without a number: "another mile". */
  isSingular?: boolean;
  /** Carries no meaning, and may stand between a number and its unit: "5 or so miles". */
  isHedge?: boolean;
  isRangeLink?: boolean;
  isPercent?: boolean;
  /** `available` is both a maximum and the target: "I've got two hours". */
  bound?: BoundSide | 'available';
  trailingBound?: BoundSide | 'available';
  /** Makes the following amount relative: "cut 2 km". */
  sign?: 1 | -1;
  /** Makes the preceding amount relative: "2 km longer". */
  trailingSign?: 1 | -1;
  /** The adjacent amount measures this, and not the walk's length: "300 m of ascent", "10 miles away". */
  measure?: 'climb' | 'travel' | 'leg' | 'pace' | 'days' | 'delay';
  /** The following amount describes other walks: "I did 10 km", "we usually do 5". */
  tense?: 'past' | 'habitual';
  degree?: 'small' | 'large';
  /** `deadline` introduces a clock time to be back by; `am` and `pm` follow any clock time. */
  clock?: 'deadline' | 'am' | 'pm' | 'oclock';
}

/** A run of tokens that has one meaning. */
export interface Term extends Meaning {
  /** The normalised text of its tokens. */
  text: string;
  /** Token indexes; `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
  /** `corrected` matched the vocabulary only after a spelling correction. */
  match: 'exact' | 'corrected' | 'unknown';
  /** One amount, or the two ends of a range. */
  amounts?: Amount[];
  place?: PlaceMention;
}

/**
 * A pattern is a sequence of space-separated slots. A slot lists its words with `|`, and ends in `?` if it is
 * optional; the first slot is never optional. Words are written as the tokeniser normalises them ("dont").
 */
export interface VocabularyEntry {
  meaning: Meaning;
  patterns: string[];
}

/** The type of the change that `term` yields when requested. */
export function getTopicType(term: Term | undefined): Change['type'] | undefined {
  return term?.topic?.requested[0]?.type;
}

export function isClauseEnd(term: Term): boolean {
  return term.grammar === 'boundary' || term.grammar === 'comma';
}

export function isArticle(term: Term | undefined): boolean {
  return term?.grammar === 'definite' || term?.grammar === 'indefinite';
}

/** True for a topic that uses up the stance before it, unlike "walk" in "don't walk on roads". */
export function isSubject(term: Term | undefined): boolean {
  return term?.topic !== undefined && !term.isModifier && !term.isGenericNoun;
}

export function definePhrases(meaning: Meaning, ...patterns: string[]): VocabularyEntry {
  return { meaning, patterns };
}

/** By default, accepting or asking about a topic requests it, and withdrawing it rejects it. */
export function createTopic(requested: Change[], overrides: Partial<Topic> = {}): Topic {
  const rejected = overrides.rejected ?? [];
  return { requested, rejected, accepted: requested, withdrawn: rejected, asked: requested, ...overrides };
}

/** A topic that yields the same changes under every stance. */
export function createFixedTopic(...changes: Change[]): Topic {
  return createTopic(changes, { rejected: changes });
}
