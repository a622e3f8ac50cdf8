import { getDistanceM } from '@/engine/geo/measure';
import { filterChanges, hasChange } from '@/engine/language/changeKinds';
import type { RouteRequest } from '@/types/route';
import type { CancellationSignal } from '@/types/routing';

import { getSelectedOption, pushUndoEntry } from './conversationState';
import { describePlan } from './reply/describePlan';
import { listUnmetConstraints } from './reply/listUnmetConstraints';
import { getLastLengthUnit } from './request/applyLength';
import { buildRequest, hasNewDestination } from './request/buildRequest';
import { type SearchQuery, searchOptions } from './searchOptions';
import type { TurnContext } from './turn';

function isSameRequest(first: RouteRequest, second: RouteRequest | null): boolean {
  return (
    second !== null &&
    JSON.stringify({ ...first, id: second.id, createdAt: second.createdAt }) === JSON.stringify(second)
  );
}

function hasSameStart(request: RouteRequest, previous: RouteRequest | null): boolean {
  return previous !== null && getDistanceM(previous.start, request.start) === 0;
}

function createQuery({ state, changes }: TurnContext, request: RouteRequest): SearchQuery {
  const previous = state.request;
  const acceptClosest = hasChange(changes, 'accept_closest');
  if (!previous || !hasSameStart(request, previous)) return { request, acceptClosest };
  if (hasChange(changes, 'different')) return { request, acceptClosest, excludedOptions: state.options };

  const isOnlyClimbChanged =
    request.climbPreference !== 'any' &&
    isSameRequest({ ...request, climbPreference: previous.climbPreference }, previous);
  return {
    request,
    acceptClosest,
    anchorOption: getSelectedOption(state),
    climbBaselineOptions: isOnlyClimbChanged ? state.options : undefined,
  };
}

/** Applies the turn's changes to the request and finds its options. */
export async function planRequest(context: TurnContext, signal: CancellationSignal): Promise<void> {
  const { state: previous, changes } = context;
  const request = await buildRequest(context);

  // A repeated "less climbing" searches again, because the options shown then become the baseline to beat.
  if (
    isSameRequest(request, previous.request) &&
    !hasChange(changes, 'different', 'climb', 'accept_closest')
  ) {
    context.state = { ...previous, options: [...previous.options] };
    context.sentences.unshift(
      "I've kept these walks as they are.",
      ...listUnmetConstraints(request, previous.options, context.settings.units).map(
        ({ sentence }) => sentence,
      ),
    );
    return;
  }

  const query = createQuery(context, request);
  const acceptOutAndBack = hasNewDestination(context, request) && !hasChange(changes, 'shape');
  const result = await searchOptions(context, { ...query, acceptOutAndBack }, signal);
  const plannedRequest = { ...request, shape: result.options[0].shape };
  context.sentences.unshift(...describePlan(context, { ...query, request: plannedRequest }, result));
  context.state = {
    ...previous,
    request: plannedRequest,
    options: result.options,
    selectedOptionId: result.anchoredOptionId,
    undoHistory: pushUndoEntry(previous),
    lastRelativeChanges: previous.request ? filterChanges(changes, 'scale', 'adjust', 'climb') : [],
    lastLengthUnit: getLastLengthUnit(context),
    sunsetNoteDate: hasSameStart(request, previous.request) ? previous.sunsetNoteDate : null,
  };
}
