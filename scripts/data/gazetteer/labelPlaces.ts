import { getDistanceM } from '@/engine/geo/measure';
import { formatCoordinates, formatPosition } from '@/engine/places/coordinates';
import { formatLabel } from '@/engine/places/gazetteerFormat';
import { toNameKey } from '@/engine/places/nameKeys';
import { isSettlement, isTownOrCity, isVenue, type StoredKind } from '@/engine/places/placeKinds';
import { MIN_SCORE_MARGIN } from '@/engine/places/rankCandidates';

import { createSpatialIndex, type SpatialIndex } from './createSpatialIndex';
import { groupBy } from './groupBy';
import type { SourcePlace } from './sourcePlace';

const MAX_ADDRESS_DISTANCE_M = 4000;
const MAX_NEAR_DISTANCE_M = 15_000;
const DISTANCE_OFFSET_M = 700;
const NEIGHBOUR_COUNT = 3;

const KIND_SUFFIXES: Partial<Record<StoredKind, string>> = {
  hill: ' (hill)',
  water: ' (lake)',
  wood: ' (wood)',
  park: ' (park)',
};

/** Returns null if it has nothing to say about `place`. */
type SuffixRule = (place: SourcePlace) => string | null;

/** Weighs distance against size, so that a pub in a village is not addressed to the hamlet beside it. */
function findSettlement(
  indexes: SpatialIndex<SourcePlace>[],
  place: SourcePlace,
  maxDistanceM: number,
): SourcePlace | undefined {
  const getCost = (settlement: SourcePlace): number =>
    (getDistanceM(place, settlement) + DISTANCE_OFFSET_M) / settlement.radiusM;
  return indexes
    .flatMap((index) => index.findNearest(place, maxDistanceM, NEIGHBOUR_COUNT))
    .filter((settlement) => settlement.name !== place.name)
    .sort((first, second) => getCost(first) - getCost(second))[0];
}

/** From the shortest suffix to one that is certain to be unique. */
function createSuffixRules(places: SourcePlace[]): SuffixRule[] {
  const settlements = places.filter(({ kind }) => isSettlement(kind));
  const settlementIndex = createSpatialIndex(settlements);
  const townIndex = createSpatialIndex(settlements.filter(({ kind }) => isTownOrCity(kind)));
  const villageIndex = createSpatialIndex(settlements.filter(({ kind }) => kind === 'village'));
  const settlementLabels = new Set(settlements.map((settlement) => getLabel(settlement, '')));
  const formatNearSuffix = (neighbour?: SourcePlace): string | null =>
    neighbour ? ` near ${neighbour.name}` : null;

  function getAddressSuffix(place: SourcePlace): string {
    const settlement =
      isVenue(place.kind) && findSettlement([settlementIndex, townIndex], place, MAX_ADDRESS_DISTANCE_M);
    const isInformative =
      settlement && !place.name.includes(settlement.name) && settlement.name !== place.council?.county.name;
    return isInformative ? `, ${settlement.name}` : '';
  }

  return [
    getAddressSuffix,
    (place) => (settlementLabels.has(getLabel(place, '')) ? (KIND_SUFFIXES[place.kind] ?? null) : null),
    (place) => formatNearSuffix(findSettlement([townIndex], place, MAX_NEAR_DISTANCE_M)),
    (place) => formatNearSuffix(findSettlement([villageIndex], place, MAX_NEAR_DISTANCE_M)),
    (place) => ` (${formatPosition(place)})`,
    (place) => ` (${formatCoordinates(place)})`,
  ];
}

function getLabel(place: SourcePlace, suffix: string): string {
  return formatLabel(place.name, suffix, place.council?.county);
}

/**
 * Gives each named place the shortest label that identifies it. A contested label goes to the clearly
 * best-known place, or to none. `places` must be sorted most prominent first.
 */
export function labelPlaces(places: SourcePlace[]): SourcePlace[] {
  const unlabelled = new Set(places.filter(({ name }) => name !== ''));
  const usedKeys = new Set<string>();
  const rules = createSuffixRules(places);

  for (const getSuffix of rules) {
    const claims = [...unlabelled].flatMap((place) => {
      const suffix = getSuffix(place);
      return suffix === null ? [] : [{ place, suffix }];
    });
    const minMargin = getSuffix === rules.at(-1) ? 0 : MIN_SCORE_MARGIN;
    for (const [key, [best, secondBest]] of groupBy(claims, ({ place, suffix }) =>
      toNameKey(getLabel(place, suffix)),
    )) {
      const isUnambiguous = !secondBest || best.place.prominence - secondBest.place.prominence >= minMargin;
      if (isUnambiguous && !usedKeys.has(key)) {
        best.place.labelSuffix = best.suffix;
        unlabelled.delete(best.place);
      }
      usedKeys.add(key);
    }
  }
  // A place that is still unlabelled has the same name and position as a labelled one.
  return places.filter((place) => !unlabelled.has(place));
}
