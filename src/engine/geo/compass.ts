const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

/** The nearest of the eight compass points to a bearing in [0, 360). */
export function formatCompassPoint(bearingDeg: number): string {
  return COMPASS_POINTS[Math.round((bearingDeg / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length];
}

/** The smaller angle between two bearings, from 0 to 180. */
export function getAngleBetweenDeg(firstDeg: number, secondDeg: number): number {
  const differenceDeg = Math.abs(firstDeg - secondDeg) % 360;
  return Math.min(differenceDeg, 360 - differenceDeg);
}
