import type { Area } from '@/engine/places/gazetteerFormat';
import { toNameKey } from '@/engine/places/nameKeys';
import { BASE_PROMINENCE, isSettlement, isTownOrCity } from '@/engine/places/placeKinds';

import { hasName } from './applyAliases';
import { type Council, getCounty } from './councils';
import { createSpatialIndex } from './createSpatialIndex';
import { AREA_NAMES } from './reference/counties';
import { REGIONS } from './reference/regions';
import type { LabelledPlace } from './sourcePlace';

export interface NamedArea {
  key: string;
  area: Area;
  /** Where a walk in the area starts; null if the name already belongs to a town in it. */
  start: LabelledPlace | null;
}

function createStart(areaName: string, base: LabelledPlace): LabelledPlace {
  return {
    ...base,
    name: areaName,
    kind: 'region',
    prominence: BASE_PROMINENCE.region,
    labelSuffix: ` (${base.name})`,
  };
}

/** Omits the regions whose base is not in `settlements`. */
function listRegions(settlements: LabelledPlace[]): NamedArea[] {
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

function groupCouncilsByAreaName(councils: Council[]): Map<string, Set<number>> {
  const groups = new Map<string, Set<number>>();
  councils.forEach(({ name, nationCode }, councilIndex) => {
    const identifiers = [name, getCounty(name), nationCode];
    const otherNames = Object.entries(AREA_NAMES)
      .filter(([, members]) => members.some((member) => identifiers.includes(member)))
      .flatMap(([joinedNames]) => joinedNames.split('|'));
    for (const areaName of [name, getCounty(name), ...otherNames]) {
      groups.set(areaName, (groups.get(areaName) ?? new Set<number>()).add(councilIndex));
    }
  });
  return groups;
}

/**
 * Lists walking regions, then counties, councils and nations; a later area replaces an earlier one of the
 * same key. `places` must be sorted most prominent first.
 */
export function listAreas(places: LabelledPlace[], councils: Council[]): NamedArea[] {
  const regions = listRegions(places.filter(({ kind }) => isSettlement(kind)));
  const towns = places.filter(({ kind }) => isTownOrCity(kind));

  const counties = [...groupCouncilsByAreaName(councils)].map(([name, indexes]): NamedArea => {
    const key = toNameKey(name);
    const area = { councilIndexes: [...indexes], circles: [] };
    const councilNames = new Set<string | null>(area.councilIndexes.map((index) => councils[index].name));
    const areaTowns = towns.filter((town) => councilNames.has(town.council));
    if (areaTowns.some((town) => hasName(town, name))) return { key, area, start: null };

    const region =
      regions.find((other) => other.key === key) ??
      regions.find(({ start }) => start && councilNames.has(start.council));
    if (region?.start) return { key, area, start: { ...region.start, name } };
    return { key, area, start: areaTowns.length > 0 ? createStart(name, areaTowns[0]) : null };
  });
  return [...new Map([...regions, ...counties].map((namedArea) => [namedArea.key, namedArea])).values()];
}
