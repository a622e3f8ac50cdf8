import { isSettlement } from '@/engine/places/placeKinds';
import type { Change, NamedPlaceChange } from '@/types/changes';
import type { PlaceKind } from '@/types/places';

import { createFixedTopic, createTopic, getTopicType, isArticle, type Term } from '../meaning';

const QUALIFIER_PREPOSITIONS = ['in', 'at', 'on', 'near', 'nr', 'outside'];

function updatePlace(term: Term, fields: Partial<NamedPlaceChange>): Term {
  return { ...term, place: term.place && { ...term.place, change: { ...term.place.change, ...fields } } };
}

/** "The train to Hope, then 10 km from there" starts at Hope. */
function resolveAnaphor(terms: Term[]): Term[] {
  const anaphorIndex = terms.findIndex((term) => term.isStartAnaphor);
  const antecedent = terms.findLast((term, index) => term.place && index < anaphorIndex);
  return terms.map((term) => (term === antecedent ? updatePlace(term, { role: 'start' }) : term));
}

function hasKind({ place }: Term, isKind: (kind: PlaceKind) => boolean): boolean {
  return Boolean(place?.kind && place.kind !== 'foreign' && isKind(place.kind));
}

/** The place that says where `name` is: "Hope, Derbyshire", "the Bull in Hope". "Hope, Edale" is a list of two. */
function findQualifier(terms: Term[], name: Term): Term | undefined {
  const [next, afterNext] = terms.slice(terms.indexOf(name) + 1);
  const hasPreposition = QUALIFIER_PREPOSITIONS.includes(next?.text);
  const qualifier = hasPreposition || next?.grammar === 'comma' ? afterNext : next;
  if (qualifier?.place?.change.role !== 'area') return undefined;
  const mayBeSettlement = hasPreposition || !hasKind(name, isSettlement);
  return qualifier.place.kind === 'region' || (mayBeSettlement && hasKind(qualifier, isSettlement))
    ? qualifier
    : undefined;
}

function mayBeStart({ place }: Term): boolean {
  return place?.cue.relation !== 'view' && (place?.change.role === 'start' || place?.change.role === 'area');
}

/** True when `other` says where the walk is, so that `term` only says where the user stays or travels from. */
function overridesStart(terms: Term[], other: Term, term: Term): boolean {
  if (!other.place) return getTopicType(other) === 'start_here' && term.place?.cue.relation === 'origin';
  const { cue, change } = other.place;
  if (other === term || !mayBeStart(other) || cue.relation === 'origin') return false;
  if (term.place?.cue.relation === 'origin') return true;
  if (change.role === 'start') return cue.relation === undefined;
  // "Staying in Keswick, a walk round Derwentwater" keeps its start, and goes via the lake.
  return hasKind(other, isSettlement) && other !== findQualifier(terms, term);
}

/** Removes the places in "I live in X" and "coming from X" when the walk starts somewhere else. */
function removeOverriddenStarts(terms: Term[], isStartExpected: boolean): Term[] {
  return terms.filter((term) => {
    const relation = term.place?.cue.relation;
    if (relation !== 'origin' && relation !== 'residence') return true;
    if (relation === 'origin' && !isStartExpected) return false;
    return !terms.some((other) => overridesStart(terms, other, term));
  });
}

/** Folds the start's qualifier into the start. Any other region is dropped, since it is no use as a waypoint. */
function mergeQualifier(terms: Term[]): Term[] {
  const start = terms.find((term) => mayBeStart(term) && term.place?.kind !== 'region');
  if (!start) return terms;
  const qualifier = findQualifier(terms, start);
  return terms
    .filter(
      (term) => term !== qualifier && !(term.place?.kind === 'region' && term.place.change.role === 'area'),
    )
    .map((term) =>
      term === start && qualifier ? updatePlace(term, { qualifierText: qualifier.text }) : term,
    );
}

function addTopic(term: Term, index: number, terms: Term[]): Term {
  // In "climb Win Hill", the cue does not also ask for more climbing.
  if (terms[index + 1]?.place?.cue.role === 'summit') return { ...term, topic: undefined };
  if (term.isAccommodation && isArticle(terms[index - 1]) && terms[index - 2]?.cue?.role === 'start')
    return { ...term, topic: createFixedTopic({ type: 'ask_start' }) };
  if (!term.place) return term;
  if (term.place.cue.relation === 'view')
    return { ...term, topic: createFixedTopic({ type: 'caveat', caveat: 'sightlines' }) };
  const { change, hazard } = term.place;
  const { text } = change;
  const hazardChanges: Change[] = hazard ? [{ type: 'hazard', hazard }] : [];
  if (hazard && !hazard.isReachable) {
    const startChanges: Change[] = change.role === 'start' ? [{ type: 'ask_start' }] : [];
    return { ...term, topic: createFixedTopic(...hazardChanges, ...startChanges) };
  }
  const topic = createTopic([change, ...hazardChanges], {
    rejected: [{ type: 'place', role: 'avoid', text, isRequired: false }],
    withdrawn: [{ type: 'remove_place', text }],
    asked: [{ type: 'place_question', text }],
  });
  return { ...term, topic, stance: change.role === 'start' ? 'requested' : undefined };
}

/** Decides what each named place is to the walk, given the others, and gives it the topic that says so. */
export function assignPlaceRoles(terms: Term[], isStartExpected: boolean): Term[] {
  return mergeQualifier(removeOverriddenStarts(resolveAnaphor(terms), isStartExpected)).map(addTopic);
}
