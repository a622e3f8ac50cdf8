/** Deviation of the point at `index` from the chord between `first` and `last`, as a multiple of the tolerance. */
type DeviationFunction = (index: number, first: number, last: number) => number;

/** Douglas-Peucker simplification with a caller-defined metric. Returns the retained indexes, ascending. */
export function simplifyLine(pointCount: number, getDeviation: DeviationFunction): number[] {
  const retainedIndexes = [0];
  const pendingIndexes = [pointCount - 1];
  while (pendingIndexes.length > 0) {
    const first = retainedIndexes[retainedIndexes.length - 1];
    const last = pendingIndexes[pendingIndexes.length - 1];
    let worstIndex = -1;
    let worstDeviation = 1;
    for (let index = first + 1; index < last; index++) {
      const deviation = getDeviation(index, first, last);
      if (deviation > worstDeviation) {
        worstIndex = index;
        worstDeviation = deviation;
      }
    }
    if (worstIndex >= 0) {
      pendingIndexes.push(worstIndex);
    } else {
      retainedIndexes.push(last);
      pendingIndexes.pop();
    }
  }
  return retainedIndexes;
}
