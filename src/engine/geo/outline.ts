import type { LatLonTuple } from '@/types/geo';

import { getBoundingBox, getBoundingBoxCenter } from './measure';
import { createProjection } from './projection';

/** The side of the square that an outline fits. */
export const OUTLINE_SIZE = 100;
const MIN_POINT_SPACING = 4;

/** A simplified, north-up drawing of `line`, centred in the square, as the `points` of an SVG polyline. */
export function createOutline(line: LatLonTuple[]): string {
  const bbox = getBoundingBox(line);
  const [, , maxLon, maxLat] = bbox;
  const projection = createProjection(getBoundingBoxCenter(bbox));
  const halfExtentM = Math.max(projection.toX(maxLon), projection.toY(maxLat), 1);
  const scaleOffset = (offsetM: number): number =>
    Math.round(((1 + offsetM / halfExtentM) * OUTLINE_SIZE) / 2);

  const points: { x: number; y: number }[] = [];
  line.forEach((position, index) => {
    const x = scaleOffset(projection.toX(position[1]));
    const y = scaleOffset(-projection.toY(position[0]));
    const previous = points[points.length - 1];
    const isEndpoint = index === 0 || index === line.length - 1;
    if (isEndpoint || Math.hypot(x - previous.x, y - previous.y) >= MIN_POINT_SPACING) points.push({ x, y });
  });
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}
