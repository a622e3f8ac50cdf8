import { KM_PER_MILE } from '@/engine/format/units';
import type { Amount } from '@/types/changes';

export const MINUTES_PER_HOUR = 60;

export function isDuration(amount: Amount): boolean {
  return amount.unit === 'hours' || amount.unit === 'minutes';
}

/** Minutes for a duration, and kilometres otherwise. */
export function getBaseValue({ value, unit }: Amount): number {
  if (unit === 'hours') return value * MINUTES_PER_HOUR;
  return unit === 'mi' ? value * KM_PER_MILE : value;
}
