import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import { clipPolygon } from 'lineclip';

import { intersectsBox } from '../boxes';
import { roundCorners } from '../lines';
import type { Point } from '../mercator';
import {
  getWorldBox,
  METATILE_SIZE_PX,
  projectToMetatile,
  STROKE_MARGIN_PX,
  type Metatile,
} from '../metatile';
import type { Landmass } from '../spatialIndex/landmasses';
import { OVERVIEW_MAX_ZOOM } from '../spatialIndex/terrainOverview';
import { COLORS } from '../style/palette';
import { clipToRings, fillRings, strokeLines } from './canvasPaths';
import { getMetresPerPixel, traceContour, type HeightGrid } from './heightGrid';

/** The coastline polygons are this inaccurate, so near them the terrain decides what is land. */
const COASTLINE_TOLERANCE_M = 280;
const CORNER_CUT_M = 120;
const SHORE_HEIGHT_M = 1.4;
/** Above any sandbank, so such ground is land even if the coastline polygons omit it. */
const DRY_LAND_HEIGHT_M = 8;
const ANTIALIASING_MARGIN_PX = 3;
const SHORELINE_BLUR_PX = 1.6;
/** Lets the shoreline continue across the metatile's edges. */
const MASK_MARGIN_PX = 4;
const MASK_SIZE_PX = METATILE_SIZE_PX + 2 * MASK_MARGIN_PX;

function listCoastlines(landmasses: Landmass[], metatile: Metatile): Point[][] {
  const metresPerPixel = getMetresPerPixel(metatile.zoom);
  // The margin keeps the edges that clipping creates, and their effect on corner rounding, out of view.
  const worldBox = getWorldBox(metatile, (4 * COASTLINE_TOLERANCE_M) / metresPerPixel + STROKE_MARGIN_PX);
  const rings = landmasses
    .filter(({ box }) => intersectsBox(box, worldBox))
    .map(({ ring }) => clipPolygon(ring, worldBox) as Point[])
    .filter((ring) => ring.length > 0);
  return projectToMetatile(rings, metatile).map((ring) =>
    roundCorners([...ring, ring[0]], CORNER_CUT_M / metresPerPixel),
  );
}

function refineShoreFromTerrain(
  sea: SKRSContext2D,
  coastlines: Point[][],
  grid: HeightGrid,
  zoom: number,
): void {
  const toleranceBand = {
    color: COLORS.water,
    widthPx: (2 * COASTLINE_TOLERANCE_M) / getMetresPerPixel(zoom),
  };
  sea.globalCompositeOperation = 'source-over';
  strokeLines(sea, coastlines, toleranceBand);
  sea.globalCompositeOperation = 'destination-out';
  fillRings(sea, traceContour(grid, DRY_LAND_HEIGHT_M), COLORS.water);
  clipToRings(sea, traceContour(grid, SHORE_HEIGHT_M));
  // Slightly wider, to erase the anti-aliased edge of the first stroke too.
  strokeLines(sea, coastlines, { ...toleranceBand, widthPx: toleranceBand.widthPx + ANTIALIASING_MARGIN_PX });
}

function renderSeaMask(metatile: Metatile, landmasses: Landmass[], grid: HeightGrid): Canvas {
  const canvas = createCanvas(MASK_SIZE_PX, MASK_SIZE_PX);
  const sea = canvas.getContext('2d');
  sea.fillStyle = COLORS.water;
  sea.fillRect(0, 0, MASK_SIZE_PX, MASK_SIZE_PX);
  sea.translate(MASK_MARGIN_PX, MASK_MARGIN_PX);

  sea.globalCompositeOperation = 'destination-out';
  for (const ring of listCoastlines(landmasses, metatile)) {
    fillRings(sea, [ring], COLORS.water);
    // Closes the anti-aliasing gap along land borders.
    strokeLines(sea, [ring], { color: COLORS.water, widthPx: 1 });
  }
  if (metatile.zoom > OVERVIEW_MAX_ZOOM) {
    const surveyedLandmasses = landmasses.filter(({ hasTerrain }) => hasTerrain);
    refineShoreFromTerrain(sea, listCoastlines(surveyedLandmasses, metatile), grid, metatile.zoom);
  }
  return canvas;
}

export function drawSea(
  context: SKRSContext2D,
  metatile: Metatile,
  landmasses: Landmass[],
  grid: HeightGrid,
): void {
  context.save();
  // The mask is a raster with no path to stroke, so a tight shadow draws the shoreline.
  context.shadowColor = COLORS.waterText;
  context.shadowBlur = SHORELINE_BLUR_PX;
  context.drawImage(renderSeaMask(metatile, landmasses, grid), -MASK_MARGIN_PX, -MASK_MARGIN_PX);
  context.restore();
}
