import {
  describePoi,
  formatEstimatedTime,
  OPTION_LETTERS,
  POI_LABELS,
  SHAPE_LABELS,
} from '@/engine/format/routeText';
import { formatDistance, formatHeight, formatShortDistance } from '@/engine/format/units';
import type { QuestionSubject } from '@/types/changes';
import type { PoiKind, RouteOption, RoutePreference, RouteRequest } from '@/types/route';

import { getSelectedOption } from '../conversationState';
import { formatClockTime, getSunset } from '../daylight';
import type { TurnContext } from '../turn';
import { describeCoverage, PREFERENCE_NOUNS } from './listShortfalls';

/** One sentence for the selected option, or else one for each option. */
function describeOptions({ state }: TurnContext, describeOption: (option: RouteOption) => string): string {
  const selected = getSelectedOption(state);
  return state.options
    .flatMap((option, index) =>
      selected && option !== selected ? [] : [`${OPTION_LETTERS[index]} ${describeOption(option)}.`],
    )
    .join(' ');
}

function describeStops(context: TurnContext, request: RouteRequest, kind: PoiKind): string {
  const noun = POI_LABELS[kind];
  if (request.finishPoi?.kind !== kind)
    return `I haven't planned these around a ${noun}. Say “add a ${noun}” and I will.`;
  return describeOptions(context, ({ pois, distanceKm }) =>
    pois.length > 0 ? `passes ${describePoi(pois[0], distanceKm, context.settings.units)}` : `has no ${noun}`,
  );
}

function describePreference(
  { state }: TurnContext,
  request: RouteRequest,
  preference: RoutePreference,
): string {
  const noun = PREFERENCE_NOUNS[preference];
  if (!request.preferences.includes(preference))
    return `I haven't looked for ${noun}. Say “add ${preference}” and I will.`;
  return (
    describeCoverage(
      noun,
      state.options.map((option) => option.satisfiedPreferences.includes(preference)),
    ) ?? `Yes, each has ${noun}.`
  );
}

/** Answers from the options shown, without planning again. */
export function answerQuestion(context: TurnContext, subject: QuestionSubject): string {
  const { request } = context.state;
  const { units } = context.settings;
  if (!request) return "I can tell you once we've planned a walk. Tell me how far, and from where.";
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
    case 'shape':
      return describeOptions(context, (option) => `is ${SHAPE_LABELS[option.shape].toLowerCase()}`);
    case 'surface':
      return describeOptions(
        context,
        ({ pathMix }) => `is ${100 - pathMix.road}% paths and tracks, ${pathMix.road}% lanes and roads`,
      );
    case 'access':
      return describeOptions(
        context,
        ({ accessMix }) =>
          `is ${accessMix.rightOfWay}% recorded rights of way and ${accessMix.unconfirmed}% unconfirmed`,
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
