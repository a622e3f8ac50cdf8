import {
  describePoi,
  formatEstimatedTime,
  OPTION_LETTERS,
  POI_LABELS,
  SHAPE_LABELS,
} from '@/engine/format/routeText';
import { formatDistance, formatHeight, formatShortDistance } from '@/engine/format/units';
import { getDistanceM, toLatLon } from '@/engine/geo/measure';
import type { QuestionSubject } from '@/types/changes';
import type { PoiKind, RouteOption, RouteRequest } from '@/types/route';

import { getSelectedOption } from '../conversationState';
import { formatClockTime, getSunset } from '../daylight';
import { lookUpNearby } from '../request/lookUpPlace';
import type { TurnContext } from '../turn';
import { describeUnmetPreference, PREFERENCE_NOUNS } from './listUnmetConstraints';
import { FIRST_REQUEST_PROMPT, formatPoiName, joinList, quoteText } from './sentences';

const NO_PLAN_ANSWER = `I can tell you once we've planned a walk. ${FIRST_REQUEST_PROMPT}`;
/** A route passes a place if it comes this close to its edge. */
const PASSING_DISTANCE_M = 100;

/** One sentence for the selected option or for options that are all alike, or else one for each option. */
function describeOptions({ state }: TurnContext, describeOption: (option: RouteOption) => string): string {
  const descriptions = state.options.map(describeOption);
  const sentences = descriptions.map((description, index) => `${OPTION_LETTERS[index]} ${description}.`);
  const selected = getSelectedOption(state);
  if (selected) return sentences[state.options.indexOf(selected)];
  return descriptions.length > 1 && new Set(descriptions).size === 1
    ? `Each ${descriptions[0]}.`
    : sentences.join(' ');
}

function compareOptions({ state, settings }: TurnContext): string {
  return state.options
    .map(({ distanceKm, climbM }, index) => {
      const climb = climbM === null ? '' : ` and climbs ${formatHeight(climbM, settings.units)}`;
      return `${OPTION_LETTERS[index]} is ${formatDistance(distanceKm, settings.units)}${climb}.`;
    })
    .join(' ');
}

function describeStops(context: TurnContext, request: RouteRequest, kind: PoiKind): string {
  const noun = POI_LABELS[kind];
  if (request.finishPoi?.kind !== kind)
    return `I haven't planned these around a ${noun}. Say “add a ${noun}” and I will.`;
  return describeOptions(context, ({ pois, distanceKm }) =>
    pois.length > 0
      ? `passes ${describePoi({ ...pois[0], name: formatPoiName(pois[0]) }, distanceKm, context.settings.units)}`
      : `has no ${noun}`,
  );
}

function describePreference(
  { state }: TurnContext,
  request: RouteRequest,
  preference: keyof typeof PREFERENCE_NOUNS,
): string {
  const noun = PREFERENCE_NOUNS[preference];
  if (!request.preferences.includes(preference))
    return `I haven't looked for ${noun}. Say “add ${preference}” and I will.`;
  return describeUnmetPreference(preference, state.options) ?? `Yes, each has ${noun}.`;
}

/** Answers from the options shown, without planning again. */
export function answerQuestion(context: TurnContext, subject: QuestionSubject): string {
  const { request } = context.state;
  const { units } = context.settings;
  if (!request) return NO_PLAN_ANSWER;
  switch (subject) {
    case 'climb':
      if (context.state.options.every((option) => option.climbM === null))
        return "I have no heights for this area, so I can't tell.";
      return describeOptions(context, ({ climbM }) =>
        climbM === null ? 'has no height data' : `climbs ${formatHeight(climbM, units)}`,
      );
    case 'length':
      return describeOptions(
        context,
        (option) => `is ${formatDistance(option.distanceKm, units)} and takes ${formatEstimatedTime(option)}`,
      );
    case 'comparison':
      return compareOptions(context);
    case 'shape':
      return describeOptions(context, (option) => `is ${SHAPE_LABELS[option.shape].toLowerCase()}`);
    case 'surface':
      return `${describeOptions(context, ({ pathMix }) => `is ${pathMix.road}% lanes and roads`)} The rest is paths and tracks.`;
    case 'access':
      return describeOptions(
        context,
        ({ accessMix }) => `is ${accessMix.rightOfWay}% recorded rights of way`,
      );
    case 'start':
      return `The start and finish is ${request.startLabel}, marked on the map.`;
    case 'parking': {
      const carPark = context.state.options[0].nearestCarPark;
      if (!carPark) return "I don't know of a car park near the start.";
      return `The nearest car park${carPark.name ? `, ${carPark.name},` : ''} is ${formatShortDistance(carPark.distanceM, units)} from the start.`;
    }
    case 'sunset':
      return `Today's sunset there is at ${formatClockTime(getSunset(context.services.getCurrentTime(), request.start))}. ${answerQuestion(context, 'length')}`;
    case 'pub':
    case 'cafe':
      return describeStops(context, request, subject);
    default:
      return describePreference(context, request, subject);
  }
}

/** Says how far away a named place is, and which of the options shown pass it. */
export async function answerPlaceQuestion(context: TurnContext, text: string): Promise<string> {
  const { request, options } = context.state;
  if (!request) return NO_PLAN_ANSWER;
  const place = await lookUpNearby(context, text, request.start);
  if (!place) return `I couldn't find ${quoteText(text)} near these walks.`;
  const distance = formatShortDistance(getDistanceM(request.start, place), context.settings.units);
  const letters = OPTION_LETTERS.filter((_, index) =>
    options[index]?.geometry.some(
      (point) => getDistanceM(toLatLon(point), place) <= place.radiusM + PASSING_DISTANCE_M,
    ),
  );
  const coverage =
    letters.length > 0
      ? `It's on ${joinList(letters, 'and')}.`
      : `It isn't on these walks, but you can say “via ${place.name}”.`;
  return `${place.name} is ${distance} from the start in a straight line. ${coverage}`;
}
