import { getDistanceM } from '@/engine/geo/measure';
import { formatCoordinates, formatPosition } from '@/engine/places/coordinates';
import { formatLabel } from '@/engine/places/gazetteerFormat';
import { toNameKey } from '@/engine/places/nameKeys';
import { isSettlement, isTownOrCity, isVenue, type StoredKind } from '@/engine/places/placeKinds';
import { MIN_WINNING_MARGIN } from '@/engine/places/rankCandidates';

import { getCounty } from './councils';
import { createSpatialIndex, type SpatialIndex } from './createSpatialIndex';
import { groupBy } from './groupBy';
import type { LabelledPlace, RankedPlace } from './sourcePlace';

const MAX_ADDRESS_DISTANCE_M = 4000;
const MAX_TOWN_DISTANCE_M = 15_000;
const MAX_VILLAGE_DISTANCE_M = 15_000;
const NEIGHBOUR_COUNT = 4;

const KIND_SUFFIXES: Partial<Record<StoredKind, string>> = {
  hill: ' (hill)',
  water: ' (lake)',
  wood: ' (wood)',
  park: ' (park)',
};

/** Returns null if it has nothing to say about `place`. */
type SuffixRule = (place: RankedPlace) => string | null;

/** The settlement whose edge is nearest, so that a pub in a town is not addressed to the next hamlet. */
function findSettlement(
  index: SpatialIndex<RankedPlace>,
  place: RankedPlace,
  maxDistanceM: number,
): RankedPlace | undefined {
  const getRelativeDistance = (settlement: RankedPlace): number =>
    getDistanceM(place, settlement) / settlement.radiusM;
  return index
    .findNearest(place, maxDistanceM, NEIGHBOUR_COUNT)
    .filter((settlement) => settlement.name !== place.name)
    .sort((first, second) => getRelativeDistance(first) - getRelativeDistance(second))[0];
}

/** From the shortest suffix to one that is certain to be unique. */
function createSuffixRules(places: RankedPlace[]): SuffixRule[] {
  const settlements = places.filter(({ kind }) => isSettlement(kind));
  const settlementIndex = createSpatialIndex(settlements);
  const townIndex = createSpatialIndex(settlements.filter(({ kind }) => isTownOrCity(kind)));
  const villageIndex = createSpatialIndex(settlements.filter(({ kind }) => kind === 'village'));
  const settlementLabels = new Set(settlements.map((settlement) => getLabel(settlement, '')));
  const formatNearSuffix = (neighbour?: RankedPlace): string | null =>
    neighbour ? ` near ${neighbour.name}` : null;

  function getAddressSuffix(place: RankedPlace): string {
    const settlement = isVenue(place.kind) && findSettlement(settlementIndex, place, MAX_ADDRESS_DISTANCE_M);
    const isInformative = settlement && !getLabel(place, '').includes(settlement.name);
    return isInformative ? `, ${settlement.name}` : '';
  }

  return [
    getAddressSuffix,
    (place) => (settlementLabels.has(getLabel(place, '')) ? (KIND_SUFFIXES[place.kind] ?? null) : null),
    (place) => formatNearSuffix(findSettlement(townIndex, place, MAX_TOWN_DISTANCE_M)),
    (place) => formatNearSuffix(findSettlement(villageIndex, place, MAX_VILLAGE_DISTANCE_M)),
    (place) => ` (${formatPosition(place)})`,
    (place) => ` (${formatCoordinates(place)})`,
  ];
}

function getLabel(place: RankedPlace, suffix: string): string {
  return formatLabel(place.name, suffix, place.council && getCounty(place.council));
}

/**
 * Gives each named place the shortest label that identifies it. A contested label goes to the clearly
 * best-known place, or to none. `places` must be sorted most prominent first.
 */
export function labelPlaces(places: RankedPlace[]): LabelledPlace[] {
  const suffixes = new Map(places.filter(({ name }) => name === '').map((place) => [place, '']));
  const usedKeys = new Set<string>();

  for (const getSuffix of createSuffixRules(places)) {
    const claims = places.flatMap((place) => {
      const suffix = suffixes.has(place) ? null : getSuffix(place);
      return suffix === null ? [] : [{ place, suffix }];
    });
    for (const [key, [best, runnerUp]] of groupBy(claims, ({ place, suffix }) =>
      toNameKey(getLabel(place, suffix)),
    )) {
      const isClearWinner =
        !runnerUp || best.place.prominence - runnerUp.place.prominence >= MIN_WINNING_MARGIN;
      if (isClearWinner && !usedKeys.has(key)) suffixes.set(best.place, best.suffix);
      usedKeys.add(key);
    }
  }

  // A place that is still unlabelled has the same name and position as another.
  return places.flatMap((place) => {
    const labelSuffix = suffixes.get(place);
    return labelSuffix === undefined ? [] : [{ ...place, labelSuffix }];
  });
}
