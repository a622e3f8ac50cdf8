import { expandBox } from './boxes';
import { getPixelsPerUnit, TILE_SIZE_PX, type Box, type Point } from './mercator';

/** A square block of tiles that is drawn as one image, which shares work and gives labels more room. */
export interface Metatile {
  zoom: number;
  column: number;
  row: number;
}

export const TILES_PER_METATILE_SIDE = 2;
export const METATILE_SIZE_PX = TILES_PER_METATILE_SIDE * TILE_SIZE_PX;
export const METATILE_BOX: Box = [0, 0, METATILE_SIZE_PX, METATILE_SIZE_PX];

/** Geometry this far outside a metatile is drawn too, so that wide strokes continue across its edges. */
export const STROKE_MARGIN_PX = 12;

export function getMetatileKey({ zoom, column, row }: Metatile): string {
  return `${zoom}/${column}/${row}`;
}

/** The top left corner, in pixels from the top left corner of the world. */
export function getOriginPx({ column, row }: Metatile): Point {
  return [column * METATILE_SIZE_PX, row * METATILE_SIZE_PX];
}

export function getWorldBox(metatile: Metatile, marginPx: number): Box {
  const [left, top] = getOriginPx(metatile);
  const pixelBox = expandBox([left, top, left + METATILE_SIZE_PX, top + METATILE_SIZE_PX], marginPx);
  return pixelBox.map((value) => value / getPixelsPerUnit(metatile.zoom)) as Box;
}

/** Converts world units to pixels from the metatile's top left corner. */
export function projectToMetatile(lines: Point[][], metatile: Metatile): Point[][] {
  const scale = getPixelsPerUnit(metatile.zoom);
  const [left, top] = getOriginPx(metatile);
  return lines.map((line) => line.map(([x, y]) => [x * scale - left, y * scale - top]));
}
