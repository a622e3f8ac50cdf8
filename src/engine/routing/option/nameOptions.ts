import { formatCompassPoint } from '@/engine/geo/compass';
import { getBearingDeg, getBoundingBox, toLatLon } from '@/engine/geo/measure';

import type { SearchContext } from '../searchContext';
import type { DraftOption } from './buildOption';
import { listPassedPlaces, type PassedPlace } from './passedPlaces';

/** About two lines of a card, and well inside the limit for a saved route's name. */
const MAX_NAME_LENGTH = 44;

function formatPair(first: PassedPlace, second: PassedPlace): string {
  return Math.min(...first.pointIndices) <= Math.min(...second.pointIndices)
    ? `${first.name} and ${second.name}`
    : `${second.name} and ${first.name}`;
}

/** A name, and a key that is the same for the same places in either order. */
interface NameChoice {
  name: string;
  key: string;
}

function canPairNames(first: string, second: string): boolean {
  return !first.includes(second) && !second.includes(first) && !/ (and|&) /.test(`${first} ${second}`);
}

function listPairNames(place: PassedPlace, others: PassedPlace[]): NameChoice[] {
  return others
    .filter((other) => canPairNames(place.name, other.name))
    .map((other) => ({ name: formatPair(place, other), key: [place.name, other.name].sort().join('\n') }));
}

function listPlaceNames(context: SearchContext, { geometry, distanceKm, shape }: DraftOption): NameChoice[] {
  const places = listPassedPlaces(context, geometry, distanceKm * 1000);
  const getSingleName = ({ name }: PassedPlace): NameChoice => ({
    name: `${name} ${shape === 'circular' ? 'loop' : 'and back'}`,
    key: name,
  });
  const turnIndex = (geometry.length - 1) / 2;
  const placesAtTurn =
    shape === 'out_and_back' ? places.filter(({ pointIndices }) => pointIndices.includes(turnIndex)) : [];
  return [
    ...placesAtTurn.slice(0, 1).map(getSingleName),
    ...places.flatMap((place, rank) => [
      ...listPairNames(place, places.slice(rank + 1)),
      getSingleName(place),
    ]),
  ];
}

function getDirectionName({ geometry, shape }: DraftOption): string {
  const [minLon, minLat, maxLon, maxLat] = getBoundingBox(geometry);
  const center = { lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 };
  const direction = formatCompassPoint(getBearingDeg(toLatLon(geometry[0]), center));
  return `${shape === 'circular' ? 'Loop' : 'There and back'} to the ${direction}`;
}

function numberIfUsed(baseName: string, usedKeys: Set<string>): NameChoice {
  let name = baseName;
  for (let number = 2; usedKeys.has(name); number++) name = `${baseName} ${number}`;
  return { name, key: name };
}

/** A different name for each option, from what it passes or, failing that, from its direction. */
export async function nameOptions(context: SearchContext, options: DraftOption[]): Promise<string[]> {
  const usedKeys = new Set<string>();
  const names: string[] = [];
  for (const option of options) {
    await context.yieldIfDue();
    const choices = listPlaceNames(context, option).filter(({ name }) => name.length <= MAX_NAME_LENGTH);
    const { name, key } =
      choices.find((choice) => !usedKeys.has(choice.key)) ??
      numberIfUsed(choices[0]?.name ?? getDirectionName(option), usedKeys);
    usedKeys.add(key).add(name);
    names.push(name);
  }
  return names;
}
