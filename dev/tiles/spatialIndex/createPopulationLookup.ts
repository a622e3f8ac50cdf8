import { group, max } from 'd3-array';

import { getDistanceM } from '@/engine/geo/measure';

import { readGeoNames } from '../../../scripts/data/gazetteer/readGeoNames';
import type { OsmNode } from '../../../scripts/data/sources/osmTypes';

/** Returns 0 if the population is unknown. */
export type PopulationLookup = (settlement: OsmNode) => number;

const MAX_MATCH_DISTANCE_M = 5000;

/** GeoNames supplies the populations, since many OSM settlements have no such tag. */
export function createPopulationLookup(geoNamesFile: string | undefined): PopulationLookup {
  const rows = geoNamesFile ? readGeoNames(geoNamesFile) : [];
  const settlementsByName = group(
    rows.filter((row) => row.featureCode.startsWith('PPL')),
    (row) => row.name,
  );
  return (settlement) => {
    const namesakes = settlementsByName.get(settlement.tags.name ?? '') ?? [];
    const matches = namesakes.filter((row) => getDistanceM(row, settlement) <= MAX_MATCH_DISTANCE_M);
    return max(matches, (row) => row.population) ?? 0;
  };
}
