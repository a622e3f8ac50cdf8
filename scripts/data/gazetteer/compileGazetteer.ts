import { isInsideRing } from '@/engine/geo/polygon';
import {
  COUNTIES_KEY,
  getOutlineBand,
  type PostcodeSector,
  TABLE_FILE_NAMES,
  type TableName,
  type TableValues,
} from '@/engine/places/gazetteerFormat';
import { isSettlement } from '@/engine/places/placeKinds';
import type { LatLon } from '@/types/geo';

import { applyWellKnownPlaces } from './applyWellKnownPlaces';
import { assignCouncils, listCouncils } from './councils';
import type { OsmPlaceFeature } from './gazetteerInput';
import { convertGeoNamesRows } from './geoNamesPlaces';
import { labelPlaces } from './labelPlaces';
import { listForeignNames } from './listForeignNames';
import { mergePlaces } from './mergePlaces';
import { convertOsmFeatures } from './osmPlaces';
import { rankPlaces } from './rankPlaces';
import type { GeoNamesRow } from './readGeoNames';
import { encodeHashTable } from './tables/encodeHashTable';
import { buildOutlineTable, type Ring } from './tables/outlineTable';
import { buildCellTable, buildNameTable, buildSpellingTable } from './tables/placeTables';

/** Larger buckets compress better but take longer to decode, which suits a table read once a search. */
const BUCKET_BYTES = { small: 4096, large: 16_384 };

export interface GazetteerSources {
  osmFeatures: OsmPlaceFeature[];
  geoNamesRows: GeoNamesRow[];
  worldCities: GeoNamesRow[];
  postcodes: Map<string, PostcodeSector>;
  ukOutline: Ring[];
  dictionary: Set<string>;
}

function buildTables(sources: GazetteerSources): { [Name in TableName]: Map<string, TableValues[Name]> } {
  const outline = buildOutlineTable(sources.ukOutline);
  const isInUk = (position: LatLon): boolean =>
    (outline.get(String(getOutlineBand(position.lat))) ?? []).some((ring) => isInsideRing(position, ring));

  const councils = listCouncils(sources.geoNamesRows);
  const osmPlaces = convertOsmFeatures(sources.osmFeatures);
  const mergedPlaces = mergePlaces(
    // The Irish border runs over summits such as Cuilcagh.
    osmPlaces.filter((place) => place.kind === 'hill' || isInUk(place)),
    convertGeoNamesRows(sources.geoNamesRows, councils).filter(isInUk),
  );
  applyWellKnownPlaces(mergedPlaces);
  assignCouncils(mergedPlaces);
  const places = labelPlaces(rankPlaces(mergedPlaces));

  const borderSettlements = osmPlaces.filter((place) => isSettlement(place.kind) && !isInUk(place));
  const foreignNames = listForeignNames(sources.worldCities, borderSettlements, sources.dictionary);
  const names = buildNameTable(places, councils, foreignNames, sources.dictionary);
  return {
    names,
    cells: buildCellTable(places),
    spelling: buildSpellingTable(names),
    dictionary: new Map(Array.from(sources.dictionary, (word) => [word, true])),
    postcodes: sources.postcodes,
    outline,
    counties: new Map([[COUNTIES_KEY, councils.map(({ county }) => county)]]),
  };
}

/** Returns the contents of the gazetteer's files, by file name. */
export function compileGazetteer(sources: GazetteerSources): Map<string, Uint8Array> {
  const tables = buildTables(sources);
  const tableNames = Object.keys(TABLE_FILE_NAMES) as TableName[];
  return new Map(
    tableNames.map((name) => [
      TABLE_FILE_NAMES[name],
      encodeHashTable(tables[name], BUCKET_BYTES[name === 'postcodes' ? 'large' : 'small']),
    ]),
  );
}
