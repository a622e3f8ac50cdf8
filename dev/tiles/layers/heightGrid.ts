import { blur2, range } from 'd3-array';
import { contours } from 'd3-contour';

import { getMetresPerLonDegree } from '@/engine/geo/projection';

import type { Terrain } from '../../../scripts/data/sources/readTerrain';
import { convertWorldXToLon, convertWorldYToLat, getPixelsPerUnit, type Point } from '../mercator';
import { getOriginPx, METATILE_SIZE_PX, type Metatile } from '../metatile';
import { OVERVIEW_MAX_ZOOM, type OverviewSampler } from '../spatialIndex/terrainOverview';

/** A square raster that covers a metatile and a margin. Neighbouring grids are equal where they are drawn. */
export interface HeightGrid {
  /** Row-major, at cell centres; 0 where there is no terrain data. */
  heightsM: number[];
  sideCellCount: number;
  cellSizePx: number;
  marginPx: number;
}

/** Cells grow with zoom, as a pixel becomes smaller than the terrain's resolution. */
const CELL_SIZES = [
  { maxZoom: 10, sizePx: 1 },
  { maxZoom: 12, sizePx: 2 },
  { maxZoom: Infinity, sizePx: 4 },
];
/** Smooths the facets of the 50 m terrain model. */
const BLUR_RADIUS_M = 16;
const MIN_BLUR_RADIUS_CELLS = 0.1;
/** `blur2` applies three box blurs. */
const BLUR_PASS_COUNT = 3;
/** Cells beyond the blur's reach, for gradients, image interpolation and the closing edges of contours. */
const MARGIN_CELL_COUNT = 3;
/** A scale that varied with latitude would differ on the two sides of a metatile's edge. */
const REFERENCE_LAT = 54;

export function getMetresPerPixel(zoom: number): number {
  const degreesPerPixel = convertWorldXToLon(1 / getPixelsPerUnit(zoom)) - convertWorldXToLon(0);
  return degreesPerPixel * getMetresPerLonDegree(REFERENCE_LAT);
}

export function sampleHeightGrid(
  metatile: Metatile,
  terrain: Terrain,
  sampleOverview: OverviewSampler,
): HeightGrid {
  const { zoom } = metatile;
  const scale = getPixelsPerUnit(zoom);
  const cellSizePx = CELL_SIZES.find(({ maxZoom }) => zoom <= maxZoom)!.sizePx;
  const radiusCells = BLUR_RADIUS_M / (cellSizePx * getMetresPerPixel(zoom));
  const blurRadius = Math.max(MIN_BLUR_RADIUS_CELLS, radiusCells);
  const marginPx = (BLUR_PASS_COUNT * Math.ceil(blurRadius) + MARGIN_CELL_COUNT) * cellSizePx;
  const offsetsPx = range(-marginPx, METATILE_SIZE_PX + marginPx, cellSizePx);
  const [xs, ys] = getOriginPx(metatile).map((originPx) =>
    offsetsPx.map((offsetPx) => (originPx + offsetPx) / scale),
  );
  const cellSize = cellSizePx / scale;

  const heightsM: number[] = [];
  for (const y of ys) {
    const lat = convertWorldYToLat(y + cellSize / 2);
    for (const x of xs) {
      if (zoom <= OVERVIEW_MAX_ZOOM) heightsM.push(sampleOverview(x, y, cellSize));
      else heightsM.push(terrain.getElevationM(lat, convertWorldXToLon(x + cellSize / 2)) || 0);
    }
  }
  blur2({ data: heightsM, width: xs.length }, blurRadius);
  return { heightsM, sideCellCount: xs.length, cellSizePx, marginPx };
}

/** Returns the rings that enclose ground of at least `heightM`, in metatile pixels. */
export function traceContour(
  { heightsM, sideCellCount, cellSizePx, marginPx }: HeightGrid,
  heightM: number,
): Point[][] {
  const polygons = contours().size([sideCellCount, sideCellCount]).contour(heightsM, heightM).coordinates;
  return polygons
    .flat()
    .map((ring) => ring.map(([x, y]) => [x * cellSizePx - marginPx, y * cellSizePx - marginPx]));
}
