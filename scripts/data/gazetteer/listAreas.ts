import type { Area } from '@/engine/places/gazetteerFormat';
import { toNameKey } from '@/engine/places/nameKeys';
import { BASE_PROMINENCE, isSettlement, isTownOrCity } from '@/engine/places/placeKinds';

import type { Council } from './councils';
import { createSpatialIndex } from './createSpatialIndex';
import { appendToGroup } from './groupBy';
import { AREA_NAMES } from './reference/counties';
import { REGIONS } from './reference/regions';
import { hasName, type SourcePlace } from './sourcePlace';

interface NamedArea {
  key: string;
  area: Area;
  /** Where a walk in the area starts; null if the name already belongs to a town in it. */
  start: SourcePlace | null;
}

function createStart(areaName: string, base: SourcePlace): SourcePlace {
  return {
    ...base,
    name: areaName,
    kind: 'region',
    prominence: BASE_PROMINENCE.region,
    labelSuffix: ` (${base.name})`,
  };
}

/** Omits the regions whose base is not in `settlements`. */
function listRegions(settlements: SourcePlace[]): NamedArea[] {
  const index = createSpatialIndex(settlements);
  return REGIONS.flatMap(([joinedNames, baseName, lat, lon, radiusKm]) => {
    const [base] = index
      .findNearest({ lat, lon }, radiusKm * 1000, Infinity)
      .filter((settlement) => hasName(settlement, baseName))
      .sort((first, second) => second.prominence - first.prominence);
    if (!base) return [];
    const names = joinedNames.split('|');
    const start = createStart(names[0], { ...base, name: baseName });
    return names.map((name) => ({
      key: toNameKey(name),
      area: { councilIndexes: [], circles: [[lat, lon, radiusKm]] },
      start,
    }));
  });
}

function groupCouncilsByAreaName(councils: Council[]): Map<string, number[]> {
  const groups = new Map<string, number[]>();
  for (const { index, name, county } of councils) {
    const ownNames = [name, county.name, county.nation];
    const otherNames = Object.entries(AREA_NAMES)
      .filter(([, members]) => members.some((member) => ownNames.includes(member)))
      .flatMap(([joinedNames]) => joinedNames.split('|'));
    for (const areaName of new Set([...ownNames, ...otherNames])) appendToGroup(groups, areaName, index);
  }
  return groups;
}

/**
 * Lists walking regions, then counties, councils and nations; a later area replaces an earlier one of the
 * same key. `places` must be sorted most prominent first.
 */
export function listAreas(places: SourcePlace[], councils: Council[]): NamedArea[] {
  const regions = listRegions(places.filter(({ kind }) => isSettlement(kind)));
  const towns = places.filter(({ kind }) => isTownOrCity(kind));

  const counties = [...groupCouncilsByAreaName(councils)].map(([name, councilIndexes]): NamedArea => {
    const key = toNameKey(name);
    const area = { councilIndexes, circles: [] };
    const isInArea = (place: SourcePlace | null): boolean =>
      councilIndexes.includes(place?.council?.index ?? -1);
    const areaTowns = towns.filter(isInArea);
    if (areaTowns.some((town) => hasName(town, name))) return { key, area, start: null };

    const region = regions.find((other) => other.key === key) ?? regions.find(({ start }) => isInArea(start));
    if (region?.start) return { key, area, start: { ...region.start, name } };
    return { key, area, start: areaTowns.length > 0 ? createStart(name, areaTowns[0]) : null };
  });
  return [...new Map([...regions, ...counties].map((namedArea) => [namedArea.key, namedArea])).values()];
}
