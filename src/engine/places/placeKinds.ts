import type { PlaceKind } from '@/types/places';

export const SETTLEMENT_KINDS: PlaceKind[] = ['city', 'town', 'village', 'suburb', 'hamlet'];
const VENUE_KINDS: PlaceKind[] = ['pub', 'cafe', 'car_park'];

/**
 * Prominence says how well known a place is, on the scale of 10 × log10(population). These are the values
 * before any evidence of size or fame is added.
 */
export const BASE_PROMINENCE = {
  city: 50,
  town: 40,
  village: 27,
  suburb: 24,
  hamlet: 18,
  region: 55,
  hill: 16,
  water: 16,
  wood: 15,
  park: 15,
  landmark: 16,
  station: 17,
  car_park: 5,
  pub: 10,
  cafe: 6,
} satisfies Partial<Record<PlaceKind, number>>;

/** The kinds that the gazetteer stores; the others are computed from the text. */
export type StoredKind = keyof typeof BASE_PROMINENCE;

export function isSettlement(kind: PlaceKind): boolean {
  return SETTLEMENT_KINDS.includes(kind);
}

export function isTownOrCity(kind: PlaceKind): boolean {
  return kind === 'town' || kind === 'city';
}

export function isVenue(kind: PlaceKind): boolean {
  return VENUE_KINDS.includes(kind);
}
