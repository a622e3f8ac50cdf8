import { OPTION_LETTERS, POI_LABELS } from '@/engine/format/routeText';
import type { RouteOption, RoutePreference, RouteRequest } from '@/types/route';

import { joinList } from './sentences';

/** A wish that some or all of the options do not meet. */
interface Shortfall {
  /** The key of its Constraint. */
  key: string;
  sentence: string;
}

/** A stop before this share of the route is not at its finish. */
const MIN_FINISH_SHARE = 0.75;

export const PREFERENCE_NOUNS: Record<RoutePreference, string> = {
  water: 'a good stretch by water',
  coast: 'a good stretch of coast',
  woods: 'a good stretch of woodland',
  green: 'plenty of green space',
  views: 'a summit or viewpoint',
  fewer_roads: 'little road walking',
  rights_of_way: 'mostly confirmed rights of way',
  paved: 'mostly hard surfaces',
  no_steps: 'no mapped steps',
  toilets: 'toilets on the way',
};

/** "Only A and C have a pub." Returns null if every option has it. */
export function describeCoverage(noun: string, isMetByOption: boolean[]): string | null {
  const letters = OPTION_LETTERS.filter((_, index) => isMetByOption[index]);
  if (letters.length === isMetByOption.length) return null;
  if (letters.length === 0) return `I couldn't find one with ${noun}.`;
  return `Only ${joinList(letters, 'and')} ${letters.length === 1 ? 'has' : 'have'} ${noun}.`;
}

function hasEarlyStop({ pois, distanceKm }: RouteOption): boolean {
  return pois.some((poi) => poi.atKm < distanceKm * MIN_FINISH_SHARE);
}

export function listShortfalls(request: RouteRequest, options: RouteOption[]): Shortfall[] {
  const shortfalls: Shortfall[] = [];
  const checkWish = (key: string, noun: string, isMet: (option: RouteOption) => boolean): void => {
    const sentence = describeCoverage(noun, options.map(isMet));
    if (sentence) shortfalls.push({ key, sentence });
  };

  const { finishPoi } = request;
  if (finishPoi)
    checkWish(
      'poi',
      `${finishPoi.name ?? `a ${POI_LABELS[finishPoi.kind]}`} on the way`,
      (option) => option.pois.length > 0,
    );
  if (finishPoi?.timing === 'end' && options.some(hasEarlyStop)) {
    shortfalls.push({
      key: 'poi',
      sentence: `${finishPoi.name ?? `The ${POI_LABELS[finishPoi.kind]}`} comes as late as the paths allow.`,
    });
  }
  for (const preference of request.preferences) {
    checkWish(`preference:${preference}`, PREFERENCE_NOUNS[preference], (option) =>
      option.satisfiedPreferences.includes(preference),
    );
  }
  if (request.climbPreference !== 'any' && options.every((option) => option.climbM === null)) {
    shortfalls.push({
      key: 'climb',
      sentence: "I have no heights for this area, so I couldn't check the climbing.",
    });
  }
  return shortfalls;
}
