import { string, type StringSchema } from 'yup';

import { DEFAULT_SETTINGS } from '@/constants/settings';
import type { Units } from '@/types/settings';

import { formatPace, getDisplayedPace, parsePaceKmh } from './pace';

export type PaceKey = 'paceWalk' | 'paceRun';

const PACE_RANGES: Record<PaceKey, { minKmh: number; maxKmh: number }> = {
  paceWalk: { minKmh: 1, maxKmh: 10 },
  paceRun: { minKmh: 4, maxKmh: 25 },
};

/** Validates typed text. The range is checked at display precision, so the limits it quotes are accepted. */
export function createPaceSchema(paceKey: PaceKey, units: Units): StringSchema<string> {
  const { minKmh, maxKmh } = PACE_RANGES[paceKey];
  const minPace = getDisplayedPace(minKmh, units);
  const maxPace = getDisplayedPace(maxKmh, units);
  const instruction = `Enter a number such as ${getDisplayedPace(DEFAULT_SETTINGS[paceKey], units)}.`;

  return string()
    .trim()
    .required(instruction)
    .test('pace', (text, { createError }) => {
      const paceKmh = parsePaceKmh(text, units);
      // A function, because yup would interpolate `${…}` in a string that quotes the user's text.
      if (paceKmh === null) return createError({ message: () => `“${text}” isn’t a pace. ${instruction}` });

      const pace = getDisplayedPace(paceKmh, units);
      if (pace >= minPace && pace <= maxPace) return true;
      return createError({ message: `Enter a pace between ${minPace} and ${formatPace(maxKmh, units)}.` });
    });
}
