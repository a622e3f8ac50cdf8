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
import { KIND_NOUNS } from '@/engine/places/vocabulary';

import type { Council } from '../councils';
import { appendToGroup, groupBy } from '../groupBy';
import { listAreas } from '../listAreas';
import type { ForeignName } from '../listForeignNames';
import { listShortNames } from '../placeNames';
import { listNameKeys, type SourcePlace } from '../sourcePlace';

/** Any name but a place's own is a weaker match, the more so the more settlements bear it: "Newton". */
const OTHER_NAME_PENALTY = { base: 2, perNamesakeDoubling: 3 };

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

function listKeys(place: SourcePlace, dictionary: Set<string>): Set<string> {
  const { name, kind } = place;
  // "The Plough" is a pub and "Wells" a town, but "Box" and "Long" are not hills.
  const allowsOrdinaryWord = isSettlement(kind) || isVenue(kind) || kind === 'station';
  const shortKeys = listShortNames(name, kind)
    .map(toNameKey)
    .filter((key) => !KIND_NOUNS.has(key) && (allowsOrdinaryWord || !dictionary.has(key)));
  return new Set([...listNameKeys(place), ...shortKeys].filter((key) => key !== ''));
}

function getOtherNameProminence(place: SourcePlace, namesakeCount: number): number {
  if (place.isWellKnown) return place.prominence;
  const doublingCount = isVenue(place.kind) ? 0 : Math.log2(1 + namesakeCount);
  const penalty = OTHER_NAME_PENALTY.base + OTHER_NAME_PENALTY.perNamesakeDoubling * doublingCount;
  return Math.max(0, Math.round(place.prominence - penalty));
}

export function buildNameTable(
  places: SourcePlace[],
  councils: Council[],
  foreignNames: ForeignName[],
  dictionary: Set<string>,
): Map<string, NameEntry> {
  const settlementsByKey = groupBy(
    places.filter(({ kind }) => isSettlement(kind)),
    ({ key }) => key,
  );
  const table = new Map<string, NameEntry>();
  function ensureEntry(key: string): NameEntry {
    const entry = table.get(key) ?? {};
    table.set(key, entry);
    return entry;
  }

  for (const place of places) {
    for (const key of listKeys(place, dictionary)) {
      const namesakeCount = settlementsByKey.get(key)?.length ?? 0;
      const prominence = key === place.key ? place.prominence : getOtherNameProminence(place, namesakeCount);
      (ensureEntry(key).rows ??= []).push(encodeRow(place, prominence));
    }
  }
  for (const { name, rank, isArea } of foreignNames) {
    const key = toNameKey(name);
    if (key === '') continue;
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
