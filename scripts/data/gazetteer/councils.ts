import type { County } from '@/engine/places/gazetteerFormat';

import { createSpatialIndex } from './createSpatialIndex';
import type { GeoNamesRow } from './readGeoNames';
import { COUNTY_COUNCILS } from './reference/counties';
import type { SourcePlace } from './sourcePlace';

const COUNCIL_FEATURE_CODE = 'ADM2';
const COUNCIL_TITLE_PATTERN =
  /^((City and |Royal |Metropolitan )?(Borough|County|City|District) of|The|Sir) | (County Borough|City|Council)$/gi;
const MAX_COUNCIL_DISTANCE_M = 30_000;

const COUNTY_BY_COUNCIL = new Map(
  Object.entries(COUNTY_COUNCILS).flatMap(([county, councils]) =>
    councils.map((council) => [council, county]),
  ),
);

const NATION_NAMES: Record<string, string> = {
  ENG: 'England',
  SCT: 'Scotland',
  WLS: 'Wales',
  NIR: 'Northern Ireland',
};

export interface Council {
  index: number;
  code: string;
  /** Without its title: "Wirral", not "Metropolitan Borough of Wirral". */
  name: string;
  /** The county that people name for a place in this council. */
  county: County;
}

export function listCouncils(rows: GeoNamesRow[]): Council[] {
  return rows
    .filter((row) => row.featureCode === COUNCIL_FEATURE_CODE)
    .map((row, index) => {
      const name = row.name.replace(COUNCIL_TITLE_PATTERN, '');
      const county = { name: COUNTY_BY_COUNCIL.get(name) ?? name, nation: NATION_NAMES[row.nationCode] };
      return { index, code: row.councilCode, name, county };
    });
}

/** No source has council boundaries, so a place takes the council of the nearest place that has one. */
export function assignCouncils(places: SourcePlace[]): void {
  const index = createSpatialIndex(places.filter((place) => place.council !== null));
  for (const place of places)
    place.council ??= index.findNearest(place, MAX_COUNCIL_DISTANCE_M, 1)[0]?.council ?? null;
}
