import type { BundleReader } from '@/types/bundle';

import { compileGazetteer, type GazetteerSources } from '../../../scripts/data/gazetteer/compileGazetteer';
import type { OsmPlaceFeature } from '../../../scripts/data/gazetteer/gazetteerInput';
import type { GeoNamesRow } from '../../../scripts/data/gazetteer/readGeoNames';
import type { Ring } from '../../../scripts/data/gazetteer/tables/outlineTable';
import type { OsmTags } from '../../../scripts/data/sources/osmTypes';
import { createMemoryBundle } from '../paths/createMemoryBundle';

const GREAT_BRITAIN_BOX: Ring = [
  [-6, 50],
  [2, 50],
  [2, 59],
  [-6, 59],
];

/** `tag` is written "key=value". An empty `name` is left out. */
export function createOsmFeature(
  tag: string,
  name: string,
  lat: number,
  lon: number,
  otherTags: OsmTags = {},
): OsmPlaceFeature {
  const [key, value] = tag.split('=');
  return { tags: { [key]: value, ...(name && { name }), ...otherTags }, lat, lon, radiusM: 0 };
}

export function createGeoNamesRow(
  name: string,
  lat: number,
  lon: number,
  overrides: Partial<GeoNamesRow> = {},
): GeoNamesRow {
  return {
    name,
    lat,
    lon,
    alternateNames: [],
    translationCount: 0,
    featureCode: 'PPL',
    countryCode: 'GB',
    nationCode: 'ENG',
    councilCode: '',
    population: 0,
    elevationM: 0,
    ...overrides,
  };
}

/** The council's code is its name. */
export function createCouncilRow(name: string, nationCode = 'ENG'): GeoNamesRow {
  return createGeoNamesRow(name, 0, 0, { featureCode: 'ADM2', councilCode: name, nationCode });
}

/** Compiles `sources` in memory. A source that is not given is absent. */
export function createTestGazetteer(sources: Partial<GazetteerSources>): BundleReader {
  return createMemoryBundle(
    compileGazetteer({
      osmFeatures: [],
      geoNamesRows: [],
      worldCities: [],
      postcodes: new Map(),
      ukOutline: [GREAT_BRITAIN_BOX],
      dictionary: new Set(),
      ...sources,
    }),
  );
}
