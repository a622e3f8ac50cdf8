import { OPTION_LETTERS } from '@/engine/format/routeText';
import { formatDistance } from '@/engine/format/units';
import { isFullRequest } from '@/engine/language/changeKinds';
import type { RouteOption, RouteRequest } from '@/types/route';

import { type Constraint, listConstraints } from '../listConstraints';
import { DEFAULT_DISTANCE_KM, getTypedUnits, isLengthAssumed } from '../request/applyLength';
import type { SearchQuery, SearchResult } from '../searchOptions';
import type { TurnContext } from '../turn';
import { listUnmetConstraints } from './listUnmetConstraints';
import { joinList, quoteText } from './sentences';

const COUNT_PHRASES = ['is one', 'are two', 'are three'];
/** The opening words of a full description already state these. */
const OPENING_KEY_PATTERN = /^(start|shape|activity|destination|round)/;
const DISTANCE_KEYS = ['length', 'distance_bounds'];

/** "to Helvellyn from Glenridding". A lake that shares the start's name is not named twice. */
function describeLocation({ destination, via, startLabel }: RouteRequest): string {
  const lakeNames = via
    .filter(({ isEncircled }) => isEncircled)
    .map(({ name }) => (startLabel.startsWith(name) ? 'the lake' : name));
  return [
    ...(lakeNames.length > 0 ? [`round ${joinList(lakeNames, 'and')}`] : []),
    ...(destination ? [`to ${destination.name}`] : []),
    `from ${startLabel}`,
  ].join(' ');
}

function describeRequest(request: RouteRequest, constraints: Constraint[], optionCount: number): string {
  const shape = request.shape === 'circular' ? 'circular' : 'there-and-back';
  const noun = optionCount > 1 ? `${request.activity}s` : request.activity;
  const opening = `Here ${COUNT_PHRASES[optionCount - 1]} ${shape} ${noun} ${describeLocation(request)}`;
  const details = constraints.filter(({ key }) => !OPENING_KEY_PATTERN.test(key));
  if (details.length === 0) return `${opening}.`;
  const separator = DISTANCE_KEYS.includes(details[0].key) ? ':' : ',';
  return `${opening}${separator} ${details.map(({ phrase }) => phrase).join(', ')}.`;
}

/** Those of `constraints` that the request in force lacks, as one comma-separated list; empty if there are none. */
export function joinNewPhrases(
  context: TurnContext,
  request: RouteRequest,
  constraints: Constraint[],
): string {
  const previous = context.state.request;
  const before = previous ? listConstraints(previous, context.settings.units) : [];
  const phrases = constraints
    .filter(
      ({ key, label }) =>
        key !== 'activity' && !before.some((other) => other.key === key && other.label === label),
    )
    .map(({ phrase }) => phrase);
  return (previous?.activity === request.activity ? phrases : [`a ${request.activity}`, ...phrases]).join(
    ', ',
  );
}

function describeRemovals({ state, settings }: TurnContext, constraints: Constraint[]): string[] {
  const labels = (state.request ? listConstraints(state.request, settings.units) : [])
    .filter(
      ({ key, removal }) => removal && key !== 'activity' && !constraints.some((other) => other.key === key),
    )
    .map(({ label }) => quoteText(label));
  return labels.length > 0 ? [`I've dropped ${joinList(labels, 'and')}.`] : [];
}

/** A first or full request is described whole, and a refinement by what it adds. */
function describeAdditions(
  context: TurnContext,
  { request, excludedOptions }: SearchQuery,
  constraints: Constraint[],
  optionCount: number,
): string[] {
  if (!context.state.request || isFullRequest(context.changes))
    return [describeRequest(request, constraints, optionCount)];
  const phrases = joinNewPhrases(context, request, constraints);
  return [
    ...(excludedOptions ? [`Here ${COUNT_PHRASES[optionCount - 1]} more.`] : []),
    ...(phrases ? [`Now ${phrases}.`] : []),
  ];
}

/** Says so when a change of climb preference found nothing beyond the options already shown. */
function describeClimbLimit(
  { request, climbBaselineOptions }: SearchQuery,
  [first]: RouteOption[],
): string[] {
  if (!climbBaselineOptions || first.climbM === null) return [];
  const sign = request.climbPreference === 'less' ? 1 : -1;
  const getGradient = (option: RouteOption): number => (sign * (option.climbM ?? 0)) / option.distanceKm;
  const isImproved = climbBaselineOptions.every((option) => getGradient(first) < getGradient(option));
  return isImproved ? [] : [`I found nothing ${sign > 0 ? 'flatter' : 'hillier'} than A at this length.`];
}

/** Returns the sentences of a successful plan. `context.state` must still be the state before it. */
export function describePlan(
  context: TurnContext,
  query: SearchQuery,
  { options, anchoredOptionId }: SearchResult,
): string[] {
  const { units } = context.settings;
  const { request } = query;
  const constraints = listConstraints(request, units, getTypedUnits(context));
  const exceptions = listUnmetConstraints(request, options, units);
  if (isLengthAssumed(context, request) && !exceptions.some(({ key }) => key === 'length')) {
    const sentence = `You didn't say how far, so I went for ${formatDistance(DEFAULT_DISTANCE_KM, units)}.`;
    exceptions.unshift({ key: 'length', sentence });
  }
  const metConstraints = constraints.filter(({ key }) => !exceptions.some((other) => other.key === key));
  const anchoredIndex = options.findIndex((option) => option.id === anchoredOptionId);

  const sentences = [
    ...describeAdditions(context, query, metConstraints, options.length),
    ...describeRemovals(context, constraints),
    ...(anchoredIndex >= 0 ? [`${OPTION_LETTERS[anchoredIndex]} follows the one you chose.`] : []),
    ...describeClimbLimit(query, options),
    ...exceptions.map(({ sentence }) => sentence),
  ];
  return sentences.length > 0 ? sentences : [describeRequest(request, metConstraints, options.length)];
}
