import { filterChanges, isStartChange } from '@/engine/language/changeKinds';
import { toNameKey } from '@/engine/places/nameKeys';
import type { Change, NamedPlaceChange } from '@/types/changes';
import type { PendingChanges } from '@/types/chat';
import type { CurrentPositionResult } from '@/types/location';
import type { Place } from '@/types/places';
import type { RouteRequest } from '@/types/route';

import { type Chip, type TurnContext, TurnFailure } from '../turn';
import { describeMissingPlace, describeUnknownWords } from './describeUnrecognisedText';
import { createReplayChip } from './replayChips';
import { joinSentences, quoteText } from './sentences';

const START_CHIPS = ['From here', 'From the nearest car park'];

const LOCATION_PROBLEMS: Record<Exclude<CurrentPositionResult['status'], 'ok'>, string> = {
  denied: "I don't have permission to use your location.",
  approximate: 'Your phone is only sharing an approximate location.',
  unavailable: "I couldn't get your location just now.",
};

/** Keeps everything but the start, so that a bare place name completes the request. */
export function createPendingStart({ changes }: TurnContext): PendingChanges {
  return {
    question: 'start',
    changes: changes.filter(
      (change) => change.type === 'start_nearest' || (!isStartChange(change) && change.type !== 'ask_start'),
    ),
  };
}

/** With a request in force, a failed message is forgotten. Otherwise the rest of it waits for a correction. */
function createPendingCorrection(context: TurnContext, failedChange: Change): PendingChanges {
  if (!context.state.request && isStartChange(failedChange)) return createPendingStart(context);
  return { question: null, changes: context.changes.filter((change) => change !== failedChange) };
}

/** Offers to start at `waypoint`, or below it if it is a summit. */
function createWaypointStartChip(changes: Change[], waypoint: NamedPlaceChange): Chip {
  const otherChanges = changes.filter((change) => change !== waypoint && !isStartChange(change));
  const start: Change = { ...waypoint, role: 'start' };
  if (waypoint.role === 'summit') {
    const carPark: Change = { type: 'start_nearest', kind: 'car_park' };
    return createReplayChip(`From a car park near ${waypoint.text}`, [
      ...otherChanges,
      start,
      carPark,
      waypoint,
    ]);
  }
  // A destination implies a shape and a caveat that a start does not.
  const isImplied = (change: Change): boolean =>
    waypoint.role === 'destination' &&
    (change.type === 'shape' || (change.type === 'caveat' && change.caveat === 'one_way'));
  return createReplayChip(`From ${waypoint.text}`, [
    ...otherChanges.filter((change) => !isImplied(change)),
    start,
  ]);
}

/** One chip for each place in `labels`, which runs the turn again with that place as `start`. */
function createStartChips({ changes }: TurnContext, start: NamedPlaceChange, labels: string[]): Chip[] {
  return labels.map((label) =>
    createReplayChip(
      label,
      changes.map((change) =>
        change === start ? { type: 'place', role: 'start', text: label, isRequired: true } : change,
      ),
    ),
  );
}

export function createStartQuestion(context: TurnContext): TurnFailure {
  const pending = createPendingStart(context);
  const waypoint = filterChanges(pending.changes, 'place').find((change) => change.role !== 'avoid');
  const chips = waypoint ? [...START_CHIPS, createWaypointStartChip(pending.changes, waypoint)] : START_CHIPS;
  return new TurnFailure(
    joinSentences([describeUnknownWords(context.changes), 'Where would you like to start?']),
    chips,
    pending,
  );
}

export function createNamesakeQuestion(
  context: TurnContext,
  start: NamedPlaceChange,
  candidates: Place[],
): TurnFailure {
  const name = candidates.find((candidate) => toNameKey(candidate.name) === toNameKey(start.text))?.name;
  return new TurnFailure(
    `Which ${name ?? 'one'} do you mean? Pick one, or add its county.`,
    createStartChips(
      context,
      start,
      candidates.map(({ label }) => label),
    ),
    { ...createPendingStart(context), question: 'namesake' },
  );
}

export function createLocationFailure(
  context: TurnContext,
  status: keyof typeof LOCATION_PROBLEMS,
): TurnFailure {
  return new TurnFailure(
    `${LOCATION_PROBLEMS[status]} Give me a place name or postcode to start from, or press and hold on the map.`,
    [createReplayChip('Try my location again', context.changes), 'Help'],
    createPendingStart(context),
  );
}

export function createOutsideUkFailure({ changes }: TurnContext): TurnFailure {
  const pending = {
    question: null,
    changes: changes.filter((change) => change.type !== 'place' && !isStartChange(change)),
  };
  return new TurnFailure('Routes are available in the UK only.', [], pending);
}

/** Offers the town of "the Bull in Buxton", and any `namesakes` elsewhere. */
export function createPlaceNotFoundFailure(
  context: TurnContext,
  change: NamedPlaceChange,
  namesakes: Place[] = [],
): TurnFailure {
  const { qualifierText } = change;
  const text = qualifierText ? `${change.text}, ${qualifierText}` : change.text;
  const labels = [...(qualifierText ? [qualifierText] : []), ...namesakes.map(({ label }) => label)];
  return new TurnFailure(
    describeMissingPlace(text),
    createStartChips(context, change, labels),
    createPendingCorrection(context, change),
  );
}

export function createDistantPlaceFailure(
  context: TurnContext,
  change: NamedPlaceChange,
  request: RouteRequest,
): TurnFailure {
  // The known "Deer Park" may not be the one that "the deer park" means.
  const reply = /^the /i.test(change.text)
    ? `I couldn't find ${quoteText(change.text)} within walking reach of ${request.startLabel}.`
    : `${quoteText(change.text)} is too far from ${request.startLabel} to walk there and back.`;
  return new TurnFailure(
    reply,
    [createWaypointStartChip(context.changes, change)],
    createPendingCorrection(context, change),
  );
}
