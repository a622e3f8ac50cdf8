import { strFromU8 } from 'fflate';

import type { LatLon } from '@/types/geo';

import { createCorruptSourceError } from '../DataBuildError';
import { readZipEntries } from '../sources/readZipEntries';

const COLUMN = {
  name: 1,
  alternateNames: 3,
  lat: 4,
  lon: 5,
  featureCode: 7,
  countryCode: 8,
  nationCode: 10,
  councilCode: 11,
  population: 14,
  elevation: 15,
  modelledElevation: 16,
};
const COLUMN_COUNT = 19;

/** Capitalised words in Western European letters, which excludes airport codes and most transliterations. */
const LATIN_NAME_PATTERN = /^[A-ZÀ-Þ][A-Za-zÀ-ÿŵŷ'’. -]*[a-zà-ÿŵŷ]$/;

export interface GeoNamesRow extends LatLon {
  name: string;
  /** Only those in the Latin alphabet. */
  alternateNames: string[];
  translationCount: number;
  featureCode: string;
  countryCode: string;
  nationCode: string;
  councilCode: string;
  population: number;
  elevationM: number;
}

function parseRow(line: string, lineIndex: number): GeoNamesRow {
  const fields = line.split('\t');
  if (fields.length < COLUMN_COUNT) {
    throw new Error(`line ${lineIndex + 1} has ${fields.length} columns, expected ${COLUMN_COUNT}`);
  }
  const name = fields[COLUMN.name];
  const translations = fields[COLUMN.alternateNames]
    .split(',')
    .filter((other) => other !== '' && other !== name);
  return {
    name,
    alternateNames: translations.filter((translation) => LATIN_NAME_PATTERN.test(translation)),
    translationCount: translations.length,
    lat: Number(fields[COLUMN.lat]),
    lon: Number(fields[COLUMN.lon]),
    featureCode: fields[COLUMN.featureCode],
    countryCode: fields[COLUMN.countryCode],
    nationCode: fields[COLUMN.nationCode],
    councilCode: fields[COLUMN.councilCode],
    population: Number(fields[COLUMN.population]),
    elevationM: Math.max(0, Number(fields[COLUMN.elevation] || fields[COLUMN.modelledElevation])),
  };
}

/** Reads a GeoNames dump, such as GB.zip or cities15000.zip. Throws DataBuildError if it is corrupt. */
export function readGeoNames(filePath: string): GeoNamesRow[] {
  const [table] = Object.values(readZipEntries(filePath, /^(?!readme).*\.txt$/i));
  try {
    return strFromU8(table).trimEnd().split('\n').map(parseRow);
  } catch (cause) {
    throw createCorruptSourceError(filePath, cause);
  }
}
