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

export interface Council {
  code: string;
  nationCode: string;
  /** Without its title: "Wirral", not "Metropolitan Borough of Wirral". */
  name: string;
}

export function listCouncils(rows: GeoNamesRow[]): Council[] {
  return rows
    .filter((row) => row.featureCode === COUNCIL_FEATURE_CODE)
    .map((row) => ({
      code: row.councilCode,
      nationCode: row.nationCode,
      name: row.name.replace(COUNCIL_TITLE_PATTERN, ''),
    }));
}

/** The county that people name for a place in `council`. */
export function getCounty(council: string): string {
  return COUNTY_BY_COUNCIL.get(council) ?? council;
}

/** No source has council boundaries, so a place takes the council of the nearest place that has one. */
export function assignCouncils(places: SourcePlace[]): void {
  const index = createSpatialIndex(places.filter((place) => place.council !== null));
  for (const place of places)
    place.council ??= index.findNearest(place, MAX_COUNCIL_DISTANCE_M, 1)[0]?.council ?? null;
}
