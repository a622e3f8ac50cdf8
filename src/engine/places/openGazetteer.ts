import type { BundleReader } from '@/types/bundle';
import type { LatLon } from '@/types/geo';
import type { Place, PlaceKind } from '@/types/places';

import {
  COUNTIES_KEY,
  type County,
  formatLabel,
  type PlaceRow,
  STORED_KINDS,
  type TableName,
  type TableValues,
  UNITS_PER_DEGREE,
} from './gazetteerFormat';
import { type HashTable, openHashTable } from './openHashTable';

export type Gazetteer = { [Name in TableName]: HashTable<TableValues[Name]> };

/** A place with the fields that only the geocoder uses. */
export interface PlaceRecord {
  place: Place;
  prominence: number;
  councilIndex: number;
}

export function openGazetteer(bundle: BundleReader): Gazetteer {
  return {
    names: openHashTable(bundle, 'names'),
    cells: openHashTable(bundle, 'cells'),
    spelling: openHashTable(bundle, 'spelling'),
    dictionary: openHashTable(bundle, 'dictionary'),
    postcodes: openHashTable(bundle, 'postcodes'),
    outline: openHashTable(bundle, 'outline'),
    counties: openHashTable(bundle, 'counties'),
  };
}

export function getRowKind(row: PlaceRow): PlaceKind {
  return STORED_KINDS[row[1]];
}

export function getRowPosition(row: PlaceRow): LatLon {
  return { lat: row[2] / UNITS_PER_DEGREE, lon: row[3] / UNITS_PER_DEGREE };
}

/** Indexes `row` directly, because Hermes destructures through the slow iterator protocol. */
function decodeRow(row: PlaceRow, counties: County[]): PlaceRecord {
  const name = row[0];
  const kind = getRowKind(row);
  const { lat, lon } = getRowPosition(row);
  const councilIndex = row[5];
  const county = councilIndex < 0 ? undefined : counties[councilIndex];
  return {
    place: {
      name,
      kind,
      lat,
      lon,
      county: county?.name ?? null,
      radiusM: row[6],
      label: formatLabel(name, row[7], kind === 'region' ? undefined : county),
    },
    prominence: row[4],
    councilIndex,
  };
}

export async function decodeRows(gazetteer: Gazetteer, rows: PlaceRow[] = []): Promise<PlaceRecord[]> {
  if (rows.length === 0) return [];
  const counties = (await gazetteer.counties.get(COUNTIES_KEY)) ?? [];
  return rows.map((row) => decodeRow(row, counties));
}
