/**
 * The layout shared by the compiler and the geocoder. Each file is a hash table: a block file in which a
 * block is one bucket, a JSON array of [key, value] pairs. A look-up reads one block.
 */
import type { PlaceKind } from '@/types/places';

import { BASE_PROMINENCE, isSettlement, isVenue, type StoredKind } from './placeKinds';

export const TABLE_FILE_NAMES = {
  names: 'places_names.bin',
  cells: 'places_cells.bin',
  spelling: 'places_spelling.bin',
  dictionary: 'places_dictionary.bin',
  postcodes: 'places_postcodes.bin',
  outline: 'places_outline.bin',
  counties: 'places_counties.bin',
};

export type TableName = keyof typeof TABLE_FILE_NAMES;

export interface TableValues {
  /** By name key. */
  names: NameEntry;
  /** By `getCellKey`. */
  cells: PlaceRow[];
  /** Name keys, by each of their `getSpellingKeys`. */
  spelling: string[];
  /** By ordinary English word. */
  dictionary: true;
  /** By outward code and sector digit ("S33 7"), and by outward code alone. */
  postcodes: PostcodeSector;
  /** The UK's rings, as `isInsideRing` takes them, by `getOutlineBand`. */
  outline: number[][];
  /** The county of each council, under the single key COUNTIES_KEY. */
  counties: County[];
}

export interface County {
  name: string;
  nation: string;
}

export type PlaceRow = [
  /** Empty for an unnamed car park. */
  name: string,
  kindIndex: number,
  latUnits: number,
  lonUnits: number,
  prominence: number,
  /** -1 if unknown. */
  councilIndex: number,
  radiusM: number,
  /** Follows the name in the label, to make the label unique: " near Clitheroe". */
  labelSuffix: string,
];

/** An area that can qualify a name. It holds a place if either its councils or its circles do. */
export interface Area {
  councilIndexes: number[];
  circles: [lat: number, lon: number, radiusKm: number][];
}

export const FOREIGN_RANK = { none: 0, minor: 1, wellKnown: 2, major: 3 };

export interface NameEntry {
  rows?: PlaceRow[];
  area?: Area;
  /** A FOREIGN_RANK, if a place abroad has this name. */
  foreignRank?: number;
  /** True for a country, state or island abroad. */
  isForeignArea?: boolean;
}

/** `units` joins two-letter unit codes. Each coordinate is a difference from the one before it. */
export type PostcodeSector = [units: string, eastingDeltas: number[], northingDeltas: number[]];

export const STORED_KINDS = Object.keys(BASE_PROMINENCE) as StoredKind[];
export const COUNTIES_KEY = 'all';
export const UNITS_PER_DEGREE = 10_000;
export const CELLS_PER_DEGREE = 10;
export const POSTCODE_RESOLUTION_M = 10;
export const POSTCODE_UNIT_LENGTH = 2;
const OUTLINE_BANDS_PER_DEGREE = 20;
const MAX_SPELLING_AFFIX_LENGTH = 3;

/** FNV-1a. */
export function getBucketIndex(key: string, bucketCount: number): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < key.length; index++) hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  return (hash >>> 0) % bucketCount;
}

/** The numerous kinds have cells of their own, so that a search for one kind does not decode the others. */
export function getCellLayer(kind: PlaceKind): string {
  if (isSettlement(kind)) return 'settlement';
  return isVenue(kind) ? kind : 'feature';
}

export function getCellKey(layer: string, row: number, column: number): string {
  return `${layer} ${row} ${column}`;
}

export function getOutlineBand(lat: number): number {
  return Math.floor(lat * OUTLINE_BANDS_PER_DEGREE);
}

/**
 * Keys of the names of `nameLength` characters that share a prefix or a suffix with `text`. The affixes are
 * at least one character apart, so any single edit, even a transposition, leaves one of them intact.
 */
export function getSpellingKeys(text: string, nameLength: number): string[] {
  const prefixLength = Math.min(MAX_SPELLING_AFFIX_LENGTH, Math.floor(nameLength / 2));
  const suffixLength = Math.min(MAX_SPELLING_AFFIX_LENGTH, nameLength - prefixLength - 1);
  return [`${text.slice(0, prefixLength)}-${nameLength}`, `${nameLength}-${text.slice(-suffixLength)}`];
}

/** A city that is its own county takes its nation instead: "Newport, Wales". */
export function formatLabel(name: string, labelSuffix: string, county: County | undefined): string {
  if (!county) return name + labelSuffix;
  return `${name}${labelSuffix}, ${county.name === name ? county.nation : county.name}`;
}
