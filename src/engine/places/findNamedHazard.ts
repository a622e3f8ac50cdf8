import { distance } from 'fastest-levenshtein';

import type { NamedHazard } from '@/types/places';

import { DETECTED_TIDAL_CROSSINGS, SCRAMBLE_ZONES, TIDAL_ZONES, type ZoneNames } from './hazardZones';
import { splitWords } from './nameKeys';

/** Unlike a gazetteer key, this keeps spaces and articles: Redbrook and Strood are not Red Brook and the Strood. */
function normaliseName(text: string): string {
  return splitWords(text).join(' ');
}

function listHazards(zones: ZoneNames[], kind: NamedHazard['kind']): NamedHazard[] {
  return zones.flatMap(({ name: zoneName, aliases = [], isReachable = false }) => {
    const names = zoneName.split(',')[0].split(' and ');
    return [...names, ...aliases].map((name) => ({ name, kind, isReachable }));
  });
}

const HAZARD_BY_NAME = new Map(
  [
    ...listHazards(SCRAMBLE_ZONES, 'scramble'),
    ...listHazards([...TIDAL_ZONES, ...DETECTED_TIDAL_CROSSINGS], 'tidal_crossing'),
  ].map((hazard) => [normaliseName(hazard.name), hazard]),
);

/** Finds the scramble or tidal crossing whose name is at most `maxEditCount` edits from `text`. */
export function findNamedHazard(text: string, maxEditCount: number): NamedHazard | undefined {
  const typedName = normaliseName(text);
  const bareName = typedName.replace(/^the /, '');
  const exactMatch = HAZARD_BY_NAME.get(typedName) ?? HAZARD_BY_NAME.get(bareName);
  if (exactMatch || maxEditCount === 0) return exactMatch;
  return [...HAZARD_BY_NAME].find(([name]) => distance(name, bareName) <= maxEditCount)?.[1];
}
