import { OPTION_LETTERS, POI_LABELS } from '@/engine/format/routeText';
import type { RouteOption, RoutePreference, RouteRequest } from '@/types/route';

import { joinList } from './sentences';

/** A wish that some or all of the options do not meet. */
export interface Shortfall {
  /** The key of its Constraint. */
  key: string;
  isUnmetByAll: boolean;
  sentence: string;
}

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

export function listShortfalls(request: RouteRequest, options: RouteOption[]): Shortfall[] {
  const shortfalls: Shortfall[] = [];
  const checkWish = (key: string, noun: string, isMet: (option: RouteOption) => boolean): void => {
    const sentence = describeCoverage(noun, options.map(isMet));
    if (sentence) shortfalls.push({ key, isUnmetByAll: !options.some(isMet), sentence });
  };

  const { finishPoi } = request;
  if (finishPoi)
    checkWish(
      'poi',
      `${finishPoi.name ?? `a ${POI_LABELS[finishPoi.kind]}`} on the way`,
      (option) => option.pois.length > 0,
    );
  for (const preference of request.preferences) {
    checkWish(`preference:${preference}`, PREFERENCE_NOUNS[preference], (option) =>
      option.satisfiedPreferences.includes(preference),
    );
  }
  if (request.climbPreference !== 'any' && options.every((option) => option.climbM === null)) {
    shortfalls.push({
      key: 'climb',
      isUnmetByAll: true,
      sentence: "I have no heights for this area, so I couldn't check the climbing.",
    });
  }
  return shortfalls;
}
