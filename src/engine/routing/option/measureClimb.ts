/** Smaller undulations are within the error of the terrain model. */
const CLIMB_THRESHOLD_M = 5;

/**
 * Total ascent of a closed profile, the same in both directions. It is traversed from its lowest point,
 * so that the result is never less than the highest point minus the lowest.
 */
export function measureClimbM(elevation: number[]): number {
  const lowestIndex = elevation.reduce(
    (lowest, heightM, index) => (heightM < elevation[lowest] ? index : lowest),
    0,
  );
  let climbM = 0;
  let isAscending = true;
  let extremeM = elevation[lowestIndex];
  for (let step = 1; step < elevation.length; step++) {
    const changeM = elevation[(lowestIndex + step) % elevation.length] - extremeM;
    const isReversal: boolean = changeM > 0 !== isAscending;
    if (changeM === 0 || (isReversal && Math.abs(changeM) < CLIMB_THRESHOLD_M)) continue;
    isAscending = changeM > 0;
    climbM += Math.max(0, changeM);
    extremeM += changeM;
  }
  const rangeM = Math.max(...elevation) - elevation[lowestIndex];
  return Math.max(Math.round(climbM), Math.ceil(rangeM));
}
