import type { Units } from '@/types/settings';

/** These name no place, so they hold for any bundle and showing them reads no data. */
export const SAMPLE_PROMPTS: Record<Units, string[]> = {
  km: ['8 km loop from here finishing at a pub', 'An easy hour from here', '5 km there and back from here'],
  mi: [
    '5 mile loop from here finishing at a pub',
    'An easy hour from here',
    '3 miles there and back from here',
  ],
};

/** Quoted in hints. It gives a duration, which suits either distance unit. */
export const EXAMPLE_REQUEST = 'a two hour loop from here';
