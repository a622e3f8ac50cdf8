import { OPTION_LETTERS } from '@/engine/format/routeText';
import type { RouteOption, RouteRequest } from '@/types/route';
import type { Units } from '@/types/settings';

import { listConstraints } from '../listConstraints';
import type { SearchQuery, SearchResult } from '../searchOptions';
import type { TurnContext } from '../turn';
import { listShortfalls } from './listShortfalls';
import { joinList } from './sentences';

const COUNT_PHRASES = ['is one', 'are two', 'are three'];
/** The opening words of a first reply already state these. */
const HEADLINE_KEY_PATTERN = /^(start|shape|activity)/;

/** Merges neighbours that share a verb: "is about 8 km and a run". */
function joinPredicates(predicates: string[]): string {
  const isAllCopular = predicates.every((predicate) => predicate.startsWith('is '));
  return joinList(
    predicates.map((predicate, index) =>
      isAllCopular && index > 0 ? predicate.slice('is '.length) : predicate,
    ),
    'and',
  );
}

function describeFirstPlan(
  request: RouteRequest,
  units: Units,
  optionCount: number,
  unmetKeys: string[],
): string[] {
  const shape = request.shape === 'circular' ? 'circular' : 'there-and-back';
  const [noun, subject] = optionCount > 1 ? [`${request.activity}s`, 'Each'] : [request.activity, 'It'];
  const details = listConstraints(request, units).filter(
    ({ key }) => !HEADLINE_KEY_PATTERN.test(key) && !unmetKeys.includes(key),
  );
  return [
    `Here ${COUNT_PHRASES[optionCount - 1]} ${shape} ${noun} from ${request.startLabel}.`,
    `${subject} ${joinPredicates(details.map(({ predicate }) => predicate))}.`,
  ];
}

/** Constraints in `unmetKeys` are left out, since the options do not all meet them. */
export function describeDifferences(
  previous: RouteRequest | null,
  request: RouteRequest,
  units: Units,
  unmetKeys: string[] = [],
): string[] {
  const before = previous ? listConstraints(previous, units) : [];
  const after = listConstraints(request, units);
  const predicates = after
    .filter(
      ({ key, predicate }) =>
        !unmetKeys.includes(key) &&
        !before.some((other) => other.key === key && other.predicate === predicate),
    )
    .map(({ predicate }) => predicate);
  if (previous && previous.activity !== 'walk' && request.activity === 'walk') predicates.push('is a walk');
  const removedLabels = before
    .filter(({ key, removal }) => removal && key !== 'activity' && !after.some((other) => other.key === key))
    .map(({ label }) => `“${label}”`);
  return [
    ...(predicates.length > 0
      ? [`Now it ${joinPredicates(predicates)}.`.replace('Now it is ', "Now it's ")]
      : []),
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

/** Returns the sentences of a successful plan. `context.state` must still be the state before it. */
export function describePlan(
  context: TurnContext,
  query: SearchQuery,
  { options, anchoredOptionId }: SearchResult,
): string[] {
  const { state, settings } = context;
  const { request } = query;
  const shortfalls = listShortfalls(request, options);
  const unmetKeys = shortfalls.map((shortfall) => shortfall.key);
  const anchoredIndex = options.findIndex((option) => option.id === anchoredOptionId);

  const sentences = [
    ...(query.excludedOptions ? [`Here ${COUNT_PHRASES[options.length - 1]} more.`] : []),
    ...(state.request
      ? describeDifferences(state.request, request, settings.units, unmetKeys)
      : describeFirstPlan(request, settings.units, options.length, unmetKeys)),
    ...(anchoredIndex >= 0 ? [`${OPTION_LETTERS[anchoredIndex]} follows the one you chose.`] : []),
    ...describeClimbLimit(query, options),
    ...shortfalls.map((shortfall) => shortfall.sentence),
  ];
  return sentences.length > 0 ? sentences : ["I've planned them again."];
}
