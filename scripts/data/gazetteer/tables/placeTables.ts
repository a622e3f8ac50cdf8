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
import { appendToGroup } from '../groupBy';
import { listAreas } from '../listAreas';
import type { ForeignName } from '../listForeignNames';
import { listShortNames } from '../placeNames';
import type { LabelledPlace } from '../sourcePlace';

/** A place is a weaker match for a short form of its name than for the name in full. */
const SHORT_NAME_PENALTY = { venue: 1, other: 3 };

type RowEncoder = (place: LabelledPlace, prominence?: number) => PlaceRow;

function createRowEncoder(councils: Council[]): RowEncoder {
  const councilIndexes = new Map<string | null, number>(councils.map(({ name }, index) => [name, index]));
  return (place, prominence = place.prominence) => [
    place.name,
    STORED_KINDS.indexOf(place.kind),
    Math.round(place.lat * UNITS_PER_DEGREE),
    Math.round(place.lon * UNITS_PER_DEGREE),
    prominence,
    councilIndexes.get(place.council) ?? -1,
    place.radiusM,
    place.labelSuffix,
  ];
}

/** Maps each key that finds `place` to its prominence under that key. */
function getProminenceByKey(place: LabelledPlace, dictionary: Set<string>): Map<string, number> {
  const names = [place.name, ...place.otherNames];
  const penalty = SHORT_NAME_PENALTY[isVenue(place.kind) ? 'venue' : 'other'];
  // "The Plough" is a pub and "Wells" a town, but "Box" and "Long" are not hills.
  const allowsOrdinaryWord = isSettlement(place.kind) || isVenue(place.kind) || place.kind === 'station';
  const shortKeys = names
    .flatMap((name) => listShortNames(name, place.kind))
    .map(toNameKey)
    .filter((key) => allowsOrdinaryWord || !dictionary.has(key));

  const prominenceByKey = new Map(shortKeys.map((key) => [key, place.prominence - penalty]));
  for (const name of names) prominenceByKey.set(toNameKey(name), place.prominence);
  prominenceByKey.delete('');
  return prominenceByKey;
}

export function buildNameTable(
  places: LabelledPlace[],
  councils: Council[],
  foreignNames: ForeignName[],
  dictionary: Set<string>,
): Map<string, NameEntry> {
  const encodeRow = createRowEncoder(councils);
  const table = new Map<string, NameEntry>();
  function ensureEntry(key: string): NameEntry {
    const entry = table.get(key) ?? {};
    table.set(key, entry);
    return entry;
  }

  for (const place of places.filter(({ name }) => name !== '')) {
    for (const [key, prominence] of getProminenceByKey(place, dictionary)) {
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

export function buildCellTable(places: LabelledPlace[], councils: Council[]): Map<string, PlaceRow[]> {
  const encodeRow = createRowEncoder(councils);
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
  return table;
}
