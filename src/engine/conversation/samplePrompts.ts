/** These name no place, so they hold for any bundle and showing them reads no data. */
export const SAMPLE_PROMPTS = [
  '8 km loop from here finishing at a pub',
  'An easy hour from here',
  '3 miles there and back from here',
];
