import { convertFromKm, convertToKm } from '@/engine/format/units';
import type { Units } from '@/types/settings';

export const SPEED_UNIT_LABELS: Record<Units, string> = { km: 'km/h', mi: 'mph' };

const DECIMAL = String.raw`(\d+\.?\d*|\.\d+)`;
const DISTANCE_UNIT = '(k|kms?|kilomet(?:re|er)s?|m|mi|miles?)';
const PER = '(?:/|p|per|an?)?';
/** "4.5", "4.5km/h", "3mph", "3milesanhour". Both patterns match text with its spaces removed. */
const SPEED_PATTERN = new RegExp(`^${DECIMAL}(?:${DISTANCE_UNIT}(?:${PER}(?:h|hr|hour))?)?$`);
/** "6min/km", "5:30/km", "9minutemiles". */
const TIME_PER_DISTANCE_PATTERN = new RegExp(
  `^${DECIMAL}(?::([0-5][0-9]))?(?:min(?:ute)?s?)?(?:${PER}${DISTANCE_UNIT})?$`,
);

function normalizePaceText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[,·]/, '.')
    .replace('½', '.5')
    .replace(/([a-z])\./g, '$1')
    .replace(/(\d)\s+(?=\d)/g, '$1_') // "4 5" must not become 45.
    .replace(/\s/g, '');
}

function resolveUnits(unitText: string | undefined, defaultUnits: Units): Units {
  if (unitText === undefined) return defaultUnits;
  return unitText.startsWith('k') ? 'km' : 'mi';
}

/** Reads a speed or a time per distance, in `defaultUnits` unless `text` names a unit. Null if it is neither. */
export function parsePaceKmh(text: string, defaultUnits: Units): number | null {
  const normalizedText = normalizePaceText(text);

  const speedMatch = SPEED_PATTERN.exec(normalizedText);
  if (speedMatch) {
    const [, speed, unitText] = speedMatch;
    return convertToKm(Number(speed), resolveUnits(unitText, defaultUnits));
  }

  const timeMatch = TIME_PER_DISTANCE_PATTERN.exec(normalizedText);
  if (timeMatch) {
    const [, minutes, seconds = '0', unitText] = timeMatch;
    return convertToKm(60 / (Number(minutes) + Number(seconds) / 60), resolveUnits(unitText, defaultUnits));
  }
  return null;
}

/** The number that the user sees, to one decimal place. */
export function getDisplayedPace(paceKmh: number, units: Units): number {
  return Number(convertFromKm(paceKmh, units).toFixed(1));
}

/** "4.5 km/h", "2.8 mph". */
export function formatPace(paceKmh: number, units: Units): string {
  return `${getDisplayedPace(paceKmh, units)} ${SPEED_UNIT_LABELS[units]}`;
}
