import { FOREIGN_RANK } from '@/engine/places/gazetteerFormat';
import { toNameKey } from '@/engine/places/nameKeys';
import type { NamedPoint } from '@/types/geo';

import type { GeoNamesRow } from './readGeoNames';
import {
  MAJOR_FOREIGN_AREAS,
  MAJOR_FOREIGN_CITIES,
  OTHER_FOREIGN_AREAS,
  REPUBLIC_OF_IRELAND_COUNTIES,
  WELL_KNOWN_FOREIGN_PLACES,
} from './reference/foreignPlaces';

const UK_COUNTRY_CODES = ['GB', 'UK'];
const CAPITAL_FEATURE_CODE = 'PPLC';
const MIN_POPULATION = { major: 1_000_000, wellKnown: 100_000 };
const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

export interface ForeignName {
  name: string;
  rank: number;
  isArea: boolean;
}

function listCountryNames(): string[] {
  const regionNames = new Intl.DisplayNames('en-GB', { type: 'region', fallback: 'none' });
  return ALPHABET.flatMap((first) => ALPHABET.map((second) => first + second))
    .filter((code) => !UK_COUNTRY_CODES.includes(code))
    .flatMap((code) => regionNames.of(code) ?? []);
}

function getCityRank(city: GeoNamesRow): number {
  if (city.featureCode === CAPITAL_FEATURE_CODE || city.population >= MIN_POPULATION.major)
    return FOREIGN_RANK.major;
  return city.population >= MIN_POPULATION.wellKnown ? FOREIGN_RANK.wellKnown : FOREIGN_RANK.minor;
}

function rankNames(names: string[], rank: number, isArea: boolean): ForeignName[] {
  return names.map((name) => ({ name, rank, isArea }));
}

function listCityNames(city: GeoNamesRow): ForeignName[] {
  const rank = getCityRank(city);
  const names = rank === FOREIGN_RANK.major ? [city.name, city.name.replace(/ City$/, '')] : [city.name];
  // Alternate names hold the English forms, such as Cologne, among many that must not outrank a UK hamlet.
  const alternateNames = rank === FOREIGN_RANK.minor ? [] : city.alternateNames;
  return [...rankNames(names, rank, false), ...rankNames(alternateNames, FOREIGN_RANK.minor, false)];
}

/** `borderSettlements` are those that the OSM extract holds beyond the Irish border. */
export function listForeignNames(
  worldCities: GeoNamesRow[],
  borderSettlements: NamedPoint[],
  dictionary: Set<string>,
): ForeignName[] {
  // There are cities called Man, Best and Surprise.
  const cityNames = worldCities
    .filter((city) => !UK_COUNTRY_CODES.includes(city.countryCode))
    .flatMap(listCityNames)
    .filter(({ name, rank }) => rank === FOREIGN_RANK.major || !dictionary.has(toNameKey(name)));
  const irishCounties = REPUBLIC_OF_IRELAND_COUNTIES.flatMap((county) => [county, `County ${county}`]);
  return [
    ...rankNames([...listCountryNames(), ...MAJOR_FOREIGN_AREAS], FOREIGN_RANK.major, true),
    ...rankNames([...OTHER_FOREIGN_AREAS, ...irishCounties], FOREIGN_RANK.wellKnown, true),
    ...rankNames(MAJOR_FOREIGN_CITIES, FOREIGN_RANK.major, false),
    ...rankNames(WELL_KNOWN_FOREIGN_PLACES, FOREIGN_RANK.wellKnown, false),
    ...rankNames(
      borderSettlements.map(({ name }) => name),
      FOREIGN_RANK.minor,
      false,
    ),
    ...cityNames,
  ];
}
