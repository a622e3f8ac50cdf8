import type { FeatureLayer } from '../mapFeature';
import { getPixelsPerUnit, MAX_ZOOM, MIN_ZOOM } from '../mercator';
import { METATILE_SIZE_PX, STROKE_MARGIN_PX } from '../metatile';

/**
 * A grid of files that serves a range of zooms. A cell is as large as a metatile at `minZoom`, so every
 * metatile reads exactly one file. Lengths are in world units.
 */
interface IndexLevel {
  minZoom: number;
  maxZoom: number;
  cellSize: number;
  cellMargin: number;
  minPointSpacing: number;
}

export const INDEX_LEVELS: IndexLevel[] = [
  [MIN_ZOOM, 8],
  [9, 11],
  [12, MAX_ZOOM],
].map(([minZoom, maxZoom]) => ({
  minZoom,
  maxZoom,
  cellSize: METATILE_SIZE_PX / getPixelsPerUnit(minZoom),
  cellMargin: STROKE_MARGIN_PX / getPixelsPerUnit(minZoom),
  minPointSpacing: 1 / getPixelsPerUnit(maxZoom),
}));

export function getCellFileName(layer: FeatureLayer, level: IndexLevel, column: number, row: number): string {
  return `${layer}-${level.minZoom}-${column}-${row}.bin`;
}
