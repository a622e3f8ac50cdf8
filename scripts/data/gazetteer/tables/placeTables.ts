import {
  CELLS_PER_DEGREE,
  FOREIGN_RANK,
  getCellKey,
  getCellLayer,
  getSpellingKeys,
  type NameEntry,
  type PlaceRow,
  STORED_KINDS,
  UNITS_PER_DEGREE,
} from '@/engine/places/gazetteerFormat';
import { toNameKey } from '@/engine/places/nameKeys';
import { isSettlement, isVenue } from '@/engine/places/placeKinds';
import { MIN_CORRECTED_LENGTH } from '@/engine/places/spelling';

import type { Council } from '../councils';
import { appendToGroup, groupBy } from '../groupBy';
import { listAreas } from '../listAreas';
import type { ForeignName } from '../listForeignNames';
import { listShortNames } from '../placeNames';
import { listNameKeys, type SourcePlace } from '../sourcePlace';

/** A short form is a weaker match, the more so the more places have it as their full name: "Newton". */
const SHORT_NAME_PENALTY = { base: 1, perNamesakeDoubling: 3 };

function encodeRow(place: SourcePlace, prominence = place.prominence): PlaceRow {
  return [
    place.name,
    STORED_KINDS.indexOf(place.kind),
    Math.round(place.lat * UNITS_PER_DEGREE),
    Math.round(place.lon * UNITS_PER_DEGREE),
    prominence,
    place.council?.index ?? -1,
    place.radiusM,
    place.labelSuffix,
  ];
}

/** Returns a function that maps each key of a place to its prominence under that key. */
function createKeyLister(
  places: SourcePlace[],
  dictionary: Set<string>,
): (place: SourcePlace) => Map<string, number> {
  const settlementsByKey = groupBy(
    places.filter(({ kind }) => isSettlement(kind)),
    ({ key }) => key,
  );

  return (place) => {
    const { name, otherNames, kind, prominence } = place;
    const fullNames = [name, ...otherNames];
    // "The Plough" is a pub and "Wells" a town, but "Box" and "Long" are not hills.
    const allowsOrdinaryWord = isSettlement(kind) || isVenue(kind) || kind === 'station';
    const prominenceByKey = new Map<string, number>();
    for (const key of fullNames.flatMap((fullName) => listShortNames(fullName, kind)).map(toNameKey)) {
      if (!allowsOrdinaryWord && dictionary.has(key)) continue;
      const namesakeCount = isVenue(kind) ? 0 : (settlementsByKey.get(key)?.length ?? 0);
      const penalty =
        SHORT_NAME_PENALTY.base + SHORT_NAME_PENALTY.perNamesakeDoubling * Math.log2(1 + namesakeCount);
      prominenceByKey.set(key, Math.max(0, Math.round(prominence - penalty)));
    }
    for (const key of listNameKeys(place)) prominenceByKey.set(key, prominence);
    prominenceByKey.delete('');
    return prominenceByKey;
  };
}

export function buildNameTable(
  places: SourcePlace[],
  councils: Council[],
  foreignNames: ForeignName[],
  dictionary: Set<string>,
): Map<string, NameEntry> {
  const listKeys = createKeyLister(places, dictionary);
  const table = new Map<string, NameEntry>();
  function ensureEntry(key: string): NameEntry {
    const entry = table.get(key) ?? {};
    table.set(key, entry);
    return entry;
  }

  for (const place of places.filter(({ name }) => name !== '')) {
    for (const [key, prominence] of listKeys(place)) {
      (ensureEntry(key).rows ??= []).push(encodeRow(place, prominence));
    }
  }
  for (const { name, rank, isArea } of foreignNames) {
    const key = toNameKey(name);
    // There are towns called Best, Most and Along.
    if (key === '' || (rank === FOREIGN_RANK.minor && dictionary.has(key))) continue;
    const entry = ensureEntry(key);
    entry.foreignRank = Math.max(rank, entry.foreignRank ?? FOREIGN_RANK.none);
    if (isArea) entry.isForeignArea = true;
  }
  for (const { key, area, start } of listAreas(places, councils)) {
    const entry = ensureEntry(key);
    entry.area = area;
    if (start && !entry.isForeignArea) (entry.rows ??= []).push(encodeRow(start));
  }
  return table;
}

export function buildCellTable(places: SourcePlace[]): Map<string, PlaceRow[]> {
  const table = new Map<string, PlaceRow[]>();
  for (const place of places.filter(({ isLocality }) => !isLocality)) {
    const [row, column] = [place.lat, place.lon].map((degrees) => Math.floor(degrees * CELLS_PER_DEGREE));
    appendToGroup(table, getCellKey(getCellLayer(place.kind), row, column), encodeRow(place));
  }
  return table;
}

/** A typo is corrected to a place abroad only if that place is a major one. */
export function buildSpellingTable(nameTable: Map<string, NameEntry>): Map<string, string[]> {
  const table = new Map<string, string[]>();
  for (const [key, entry] of nameTable) {
    const isTarget = entry.rows || entry.area || entry.foreignRank === FOREIGN_RANK.major;
    if (!isTarget || key.length < MIN_CORRECTED_LENGTH) continue;
    for (const spellingKey of getSpellingKeys(key, key.length)) appendToGroup(table, spellingKey, key);
  }
  // Sorted keys compress better.
  table.forEach((keys) => keys.sort());
  return table;
}
