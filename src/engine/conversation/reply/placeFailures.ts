import { filterChanges, isStartChange } from '@/engine/language/changeKinds';
import type { Change, NamedPlaceChange } from '@/types/changes';
import type { PendingChanges } from '@/types/chat';
import type { CurrentPositionResult } from '@/types/location';
import type { Place } from '@/types/places';
import type { RouteRequest } from '@/types/route';

import { type Chip, type TurnContext, TurnFailure } from '../turn';
import { describeMissingPlace, describeUnknownWords } from './answerRemarks';
import { createReplayChip } from './replayChips';
import { joinSentences } from './sentences';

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

export function createStartQuestion(context: TurnContext): TurnFailure {
  const pending = createPendingStart(context);
  const waypoint = filterChanges(pending.changes, 'place').find((change) => change.role !== 'avoid');
  const chips: Chip[] = [...START_CHIPS];
  if (waypoint) {
    chips.push(
      createReplayChip(
        `From ${waypoint.text}`,
        pending.changes.map((change) => (change === waypoint ? { ...waypoint, role: 'start' } : change)),
      ),
    );
  }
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
  const chips = candidates.map(({ label }) =>
    createReplayChip(
      label,
      context.changes.map((change) => (change === start ? { ...start, role: 'start', text: label } : change)),
    ),
  );
  const hasOneName = candidates.every((candidate) => candidate.name === candidates[0].name);
  return new TurnFailure(
    `Which ${hasOneName ? candidates[0].name : 'one'} do you mean? Pick one, or add its county.`,
    chips,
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

export function createPlaceNotFoundFailure(context: TurnContext, change: NamedPlaceChange): TurnFailure {
  return new TurnFailure(describeMissingPlace(change.text), [], createPendingCorrection(context, change));
}

export function createDistantPlaceFailure(
  context: TurnContext,
  change: NamedPlaceChange,
  request: RouteRequest,
): TurnFailure {
  return new TurnFailure(
    `I know of no “${change.text}” within walking reach of ${request.startLabel}, counting the way back.`,
    [`Start from ${change.text}`],
    createPendingCorrection(context, change),
  );
}
