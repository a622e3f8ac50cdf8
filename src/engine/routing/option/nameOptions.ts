import { formatCompassPoint } from '@/engine/geo/compass';
import { getBearingDeg, getBoundingBox, getBoundingBoxCenter, toLatLon } from '@/engine/geo/measure';

import type { SearchContext } from '../searchContext';
import { findEncircledLake } from '../stops/requiredStops';
import type { DraftOption } from './buildOption';
import { listPassedPlaces, type PassedPlace } from './passedPlaces';

/** About two lines of a card, and well inside the limit for a saved route's name. */
const MAX_NAME_LENGTH = 44;
const MAX_DESTINATION_NAME_LENGTH = MAX_NAME_LENGTH - ' from the north-west'.length;

/** Names that English gives a definite article. */
const ARTICLE_NAME_PATTERN = /^(The|River) | (Canal|Navigation|River)$/;

function formatMidSentence(name: string): string {
  return ARTICLE_NAME_PATTERN.test(name) ? `the ${name.replace(/^The /, '')}` : name;
}

function formatPair(first: PassedPlace, second: PassedPlace): string {
  const isInOrder = Math.min(...first.pointIndices) <= Math.min(...second.pointIndices);
  const [earlier, later] = isInOrder ? [first, second] : [second, first];
  return `${earlier.name} and ${formatMidSentence(later.name)}`;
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

function listCircuitNames(lakeName: string, places: PassedPlace[]): NameChoice[] {
  const suffixes = places
    .filter(({ name }) => name !== lakeName)
    .map(({ name }) => ` by ${formatMidSentence(name)}`);
  return ['', ...suffixes].map((suffix) => {
    const name = `Round ${formatMidSentence(lakeName)}${suffix}`;
    return { name, key: name };
  });
}

function listPlaceNames(context: SearchContext, { geometry, distanceKm, shape }: DraftOption): NameChoice[] {
  const places = listPassedPlaces(context, geometry, distanceKm * 1000);
  const lake = findEncircledLake(context.request);
  if (lake) return listCircuitNames(lake.name, places);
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

function getDirectionName({ request }: SearchContext, { geometry, shape }: DraftOption): string {
  const center = getBoundingBoxCenter(getBoundingBox(geometry));
  const { destination } = request;
  if (destination && destination.name.length <= MAX_DESTINATION_NAME_LENGTH)
    return `${destination.name} from the ${formatCompassPoint(getBearingDeg(destination, center))}`;
  const direction = formatCompassPoint(getBearingDeg(toLatLon(geometry[0]), center));
  return `${shape === 'circular' ? 'Loop' : 'There and back'} to the ${direction}`;
}

function createNumberedName(baseName: string, usedKeys: Set<string>): NameChoice {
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
    const directionName = getDirectionName(context, option);
    const choices = [
      ...listPlaceNames(context, option).filter(({ name }) => name.length <= MAX_NAME_LENGTH),
      { name: directionName, key: directionName },
    ];
    const { name, key } =
      choices.find((choice) => !usedKeys.has(choice.key)) ?? createNumberedName(choices[0].name, usedKeys);
    usedKeys.add(key).add(name);
    names.push(name);
  }
  return names;
}
