import type { SKRSContext2D } from '@napi-rs/canvas';
import { extent, range } from 'd3-array';

import type { Point } from '../mercator';
import { COLORS } from '../style/palette';
import { strokeLines } from './canvasPaths';
import { traceContour, type HeightGrid } from './heightGrid';

export interface Contour {
  heightM: number;
  /** Every fifth contour is bolder and carries its height. */
  isIndex: boolean;
  rings: Point[][];
}

const INTERVALS = [
  { minZoom: 14, intervalM: 10 },
  { minZoom: 13, intervalM: 20 },
  { minZoom: 11, intervalM: 50 },
];
const CONTOURS_PER_INDEX = 5;
/** Heights may be whole metres, and a contour at exactly the height of a plateau would trace its cells. */
const THRESHOLD_OFFSET_M = -0.4;

export function traceContours(grid: HeightGrid, zoom: number): Contour[] {
  const intervalM = INTERVALS.find(({ minZoom }) => zoom >= minZoom)?.intervalM;
  if (!intervalM) return [];
  const [lowestM = 0, highestM = 0] = extent(grid.heightsM);
  const firstM = Math.max(1, Math.ceil(lowestM / intervalM)) * intervalM;
  return range(firstM, highestM - THRESHOLD_OFFSET_M, intervalM).map((heightM) => ({
    heightM,
    isIndex: heightM % (CONTOURS_PER_INDEX * intervalM) === 0,
    rings: traceContour(grid, heightM + THRESHOLD_OFFSET_M),
  }));
}

export function drawContours(context: SKRSContext2D, contours: Contour[]): void {
  for (const { rings, isIndex } of contours) {
    strokeLines(context, rings, { color: isIndex ? COLORS.indexContour : COLORS.contour, widthPx: 1 });
  }
}
