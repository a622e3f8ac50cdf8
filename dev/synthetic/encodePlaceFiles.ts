import { strToU8, zipSync } from 'fflate';

import type { NamedPoint } from '@/types/geo';

import { convertValleyToLatLon, getAxisOffsetM, VALLEY_CENTER } from './valleyGeometry';
import { COUNTIES, SETTLEMENTS } from './valleyLayout';

interface GeoNamesRecord extends NamedPoint {
  /** Feature class and feature code, as GeoNames writes them: `P.PPL`. */
  feature: string;
  countryCode: string;
  adminCodes?: [string, string];
  population?: number;
}

const POPULATIONS = { town: 4200, village: 350 };

const FOREIGN_CAPITALS = [
  { name: 'Paris', countryCode: 'FR', lat: 48.85, lon: 2.35, population: 2_100_000 },
  { name: 'Dublin', countryCode: 'IE', lat: 53.35, lon: -6.26, population: 1_000_000 },
  { name: 'Amsterdam', countryCode: 'NL', lat: 52.37, lon: 4.89, population: 900_000 },
  { name: 'Berlin', countryCode: 'DE', lat: 52.52, lon: 13.41, population: 3_600_000 },
  { name: 'Madrid', countryCode: 'ES', lat: 40.42, lon: -3.7, population: 3_300_000 },
  { name: 'Rome', countryCode: 'IT', lat: 41.89, lon: 12.5, population: 2_700_000 },
];

function formatGeoNamesRow(record: GeoNamesRecord, index: number): string {
  const { name, lat, lon, feature, countryCode, adminCodes = ['', ''], population = 0 } = record;
  const nameColumns = [index + 1, name, name, ''];
  const locationColumns = [lat.toFixed(5), lon.toFixed(5), ...feature.split('.'), countryCode, ''];
  const detailColumns = [...adminCodes, '', '', population, '', 0, 'Europe/London', '2024-01-01'];
  return [...nameColumns, ...locationColumns, ...detailColumns].join('\t');
}

function zipLines(entryName: string, lines: string[]): Uint8Array {
  return zipSync({ [entryName]: strToU8(`${lines.join('\n')}\n`) });
}

export function encodeGeoNamesZip(): Uint8Array {
  const counties = COUNTIES.map((county): GeoNamesRecord => ({
    name: county.name,
    ...convertValleyToLatLon(county),
    feature: 'A.ADM2',
    countryCode: 'GB',
    adminCodes: ['ENG', county.code],
  }));
  const settlements = SETTLEMENTS.map((settlement): GeoNamesRecord => ({
    name: settlement.name,
    ...convertValleyToLatLon(settlement),
    feature: 'P.PPL',
    countryCode: 'GB',
    adminCodes: ['ENG', COUNTIES[settlement.y > 0 ? 0 : 1].code],
    population: POPULATIONS[settlement.place],
  }));
  return zipLines('GB.txt', [...counties, ...settlements].map(formatGeoNamesRow));
}

export function encodeWorldCitiesZip(): Uint8Array {
  const records = FOREIGN_CAPITALS.map((capital) => ({ ...capital, feature: 'P.PPLC' }));
  return zipLines('cities15000.txt', records.map(formatGeoNamesRow));
}

/** One Code-Point Open row per settlement, from ZZ1 1AA upwards; ZZ is not a real postcode area. */
export function encodePostcodesZip(): Uint8Array {
  const rows = SETTLEMENTS.map(({ x, y }, index) => {
    const northing = Math.round(VALLEY_CENTER.northing + y + getAxisOffsetM(x));
    return `"ZZ${index + 1} 1AA",10,${VALLEY_CENTER.easting + x},${northing}`;
  });
  return zipLines('Data/CSV/zz.csv', rows);
}
