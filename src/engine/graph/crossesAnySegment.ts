/** Planar coordinates. Crossing does not depend on the scale of either axis. */
export type PlanePoint = readonly [number, number];

/** Positive if `point` is to the left of the line from `start` to `end`, negative if to the right. */
function getSide(start: PlanePoint, end: PlanePoint, point: PlanePoint): number {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
}

/** `segments` holds four numbers for each segment: its start point, then its end point. */
export function crossesAnySegment(from: PlanePoint, to: PlanePoint, segments: ArrayLike<number>): boolean {
  const min = Math.min(from[0], to[0]);
  const max = Math.max(from[0], to[0]);
  for (let index = 0; index < segments.length; index += 4) {
    if (segments[index] < min && segments[index + 2] < min) continue;
    if (segments[index] > max && segments[index + 2] > max) continue;
    const start: PlanePoint = [segments[index], segments[index + 1]];
    const end: PlanePoint = [segments[index + 2], segments[index + 3]];
    const separatesPoints = getSide(start, end, from) * getSide(start, end, to) < 0;
    if (separatesPoints && getSide(from, to, start) * getSide(from, to, end) <= 0) return true;
  }
  return false;
}
