import { OPTION_LETTERS } from '@/engine/format/routeText';
import type { RouteOption, RouteRequest } from '@/types/route';
import type { Units } from '@/types/settings';

import { formatClockTime, getSunset } from '../daylight';
import { type Constraint, formatConstraintLabel, listConstraints } from '../listConstraints';
import type { SearchQuery, SearchResult } from '../searchOptions';
import type { TurnContext } from '../turn';
import { listShortfalls } from './listShortfalls';
import { joinList } from './sentences';

const COUNT_PHRASES = ['is one', 'are two', 'are three'];
/** The opening words of a first reply already state these. */
const HEADLINE_KEY_PATTERN = /^(start|shape|activity)/;

function joinPhrases(constraints: Constraint[]): string {
  return constraints.map((constraint) => constraint.phrase).join(', ');
}

export function describeRequest(request: RouteRequest, units: Units): string {
  const [start, ...others] = listConstraints(request, units);
  return joinPhrases([...others, start]);
}

function describeFirstPlan(request: RouteRequest, optionCount: number, constraints: Constraint[]): string {
  const shape = request.shape === 'circular' ? 'circular' : 'there-and-back';
  const details = joinPhrases(constraints.filter(({ key }) => !HEADLINE_KEY_PATTERN.test(key)));
  return `Here ${COUNT_PHRASES[optionCount - 1]} ${shape} ${request.activity}${optionCount > 1 ? 's' : ''} from ${request.startLabel}: ${details}.`;
}

function describeDifferences(previous: Constraint[], current: Constraint[], unmetKeys: string[]): string[] {
  const changed = current.filter(
    ({ key, phrase }) =>
      !unmetKeys.includes(key) && !previous.some((other) => other.key === key && other.phrase === phrase),
  );
  const removed = previous.filter(
    ({ key, removal }) => removal && !current.some((other) => other.key === key),
  );
  if (removed.some(({ key }) => key === 'activity'))
    changed.push({ key: 'activity', phrase: 'a walk', removal: null });
  const removedLabels = removed
    .filter(({ key }) => key !== 'activity')
    .map((constraint) => `“${formatConstraintLabel(constraint)}”`);
  return [
    ...(changed.length > 0 ? [`Now ${joinPhrases(changed)}.`] : []),
    ...(removedLabels.length > 0 ? [`I've dropped ${joinList(removedLabels, 'and')}.`] : []),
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

/** The note appears once: not again while the previous options also ended after sunset. */
function describeLateFinish(
  { services, state }: TurnContext,
  request: RouteRequest,
  options: RouteOption[],
): string[] {
  const now = services.getCurrentTime();
  const sunset = getSunset(now, request.start);
  const daylightMinutes = sunset.diff(now, 'minute');
  const endsAfterSunset = (option: RouteOption): boolean => option.estMinutes > daylightMinutes;
  if (!options.some(endsAfterSunset) || state.options.some(endsAfterSunset)) return [];
  const time = formatClockTime(sunset);
  return [
    sunset.isBefore(now)
      ? `Sunset was at ${time}, so take a torch if you go now.`
      : `Setting off now, you could finish after sunset (${time}), so take a torch.`,
  ];
}

/** Returns the sentences of a successful plan. `context.state` must still be the state before it. */
export function describePlan(
  context: TurnContext,
  query: SearchQuery,
  { options, anchoredOptionId }: SearchResult,
): string[] {
  const { state, settings } = context;
  const { request } = query;
  const constraints = listConstraints(request, settings.units);
  const shortfalls = listShortfalls(request, options);
  const unmetKeys = shortfalls
    .filter((shortfall) => shortfall.isUnmetByAll)
    .map((shortfall) => shortfall.key);
  const anchoredIndex = options.findIndex((option) => option.id === anchoredOptionId);

  const sentences = [
    ...(query.excludedOptions ? [`Here ${COUNT_PHRASES[options.length - 1]} more.`] : []),
    ...(state.request
      ? describeDifferences(listConstraints(state.request, settings.units), constraints, unmetKeys)
      : [
          describeFirstPlan(
            request,
            options.length,
            constraints.filter(({ key }) => !unmetKeys.includes(key)),
          ),
        ]),
    ...(anchoredIndex >= 0 ? [`${OPTION_LETTERS[anchoredIndex]} follows the one you chose.`] : []),
    ...describeClimbLimit(query, options),
    ...shortfalls.map((shortfall) => shortfall.sentence),
  ];
  if (sentences.length === 0) sentences.push(`Still ${describeRequest(request, settings.units)}.`);
  return [...sentences, ...context.notes, ...describeLateFinish(context, request, options)];
}
