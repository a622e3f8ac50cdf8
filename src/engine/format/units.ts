import type { Units } from '@/types/settings';

export const KM_PER_MILE = 1.609344;
export const METRES_PER_YARD = 0.9144;
export const METRES_PER_FOOT = 0.3048;

export function convertFromKm(distanceKm: number, units: Units): number {
  return units === 'mi' ? distanceKm / KM_PER_MILE : distanceKm;
}

export function convertToKm(distance: number, units: Units): number {
  return units === 'mi' ? distance * KM_PER_MILE : distance;
}

/** "8.2 km", "5 mi". */
export function formatDistance(distanceKm: number, units: Units): string {
  return `${Number(convertFromKm(distanceKm, units).toFixed(1))} ${units}`;
}

/** "80 m" or "90 yd", to the nearest 10; from 1 km it matches `formatDistance`. */
export function formatShortDistance(distanceM: number, units: Units): string {
  if (distanceM >= 995) return formatDistance(distanceM / 1000, units);
  const distance = units === 'mi' ? distanceM / METRES_PER_YARD : distanceM;
  return `${Math.round(distance / 10) * 10} ${units === 'mi' ? 'yd' : 'm'}`;
}

/** "320 m", "1050 ft". */
export function formatHeight(heightM: number, units: Units): string {
  return units === 'mi' ? `${Math.round(heightM / METRES_PER_FOOT)} ft` : `${Math.round(heightM)} m`;
}

/** "45 min", "2 h", "2 h 10 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(Math.round(totalMinutes) / 60);
  const minutes = Math.round(totalMinutes) % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
