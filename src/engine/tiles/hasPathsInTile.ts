import { tileToBBOX } from '@mapbox/tilebelt';

import { getBoundingBoxCenter } from '@/engine/geo/measure';
import { METRES_PER_DEGREE, createProjection } from '@/engine/geo/projection';
import type { PathSource } from '@/types/graph';
import type { TileCoordinates } from '@/types/offline';

/** Of the tile's side. It excludes paths that only clip an edge, which a real tile may not show. */
const SEARCH_RADIUS_FRACTION = 0.4;
const MAX_SEARCH_RADIUS_M = 1000;
/** A single node can be the end of a path that the tile source does not draw. */
const MIN_NODE_COUNT = 2;

/** True when the bundled network has paths near the centre of `tile`, so that a real map of it is not blank. */
export async function hasPathsInTile(pathSource: PathSource, { z, x, y }: TileCoordinates): Promise<boolean> {
  const [minLon, minLat, maxLon, maxLat] = tileToBBOX([x, y, z]);
  const center = getBoundingBoxCenter([minLon, minLat, maxLon, maxLat]);
  const radiusM = Math.min(
    (maxLat - minLat) * METRES_PER_DEGREE * SEARCH_RADIUS_FRACTION,
    MAX_SEARCH_RADIUS_M,
  );
  const { origin, nodeCount, nodeX, nodeY } = await pathSource.fetchWays(center, radiusM / 1000);
  const projection = createProjection(origin);
  const centerX = projection.toX(center.lon);
  const centerY = projection.toY(center.lat);

  let matchCount = 0;
  for (let index = 0; index < nodeCount && matchCount < MIN_NODE_COUNT; index++) {
    if (Math.hypot(nodeX[index] - centerX, nodeY[index] - centerY) <= radiusM) matchCount++;
  }
  return matchCount === MIN_NODE_COUNT;
}
