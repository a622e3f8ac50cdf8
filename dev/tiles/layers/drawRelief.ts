import { createCanvas, ImageData, type SKRSContext2D } from '@napi-rs/canvas';
import { range } from 'd3-array';

import { HEIGHT_TINTS, SHADING } from '../style/palette';
import { getMetresPerPixel, type HeightGrid } from './heightGrid';

const CHANNEL_COUNT = 4;
const OPAQUE = 255;
/** Averaging flattens slopes at low zooms, so they are exaggerated by this factor per zoom level. */
const EXAGGERATION_PER_ZOOM = 1.36;
const UNEXAGGERATED_ZOOM = 12;

function interpolateTint(heightM: number): number[] {
  const upperIndex = HEIGHT_TINTS.findIndex((tint) => tint.heightM > heightM);
  const [lower, upper] = HEIGHT_TINTS.slice(upperIndex - 1);
  const fraction = (heightM - lower.heightM) / (upper.heightM - lower.heightM);
  return lower.rgb.map((value, channel) => value + (upper.rgb[channel] - value) * fraction);
}

const TINT_BY_HEIGHT_M = range(HEIGHT_TINTS[HEIGHT_TINTS.length - 1].heightM).map(interpolateTint);

function setPixel(pixels: Uint8ClampedArray, index: number, rgb: number[], alpha: number): void {
  const offset = index * CHANNEL_COUNT;
  pixels[offset] = rgb[0];
  pixels[offset + 1] = rgb[1];
  pixels[offset + 2] = rgb[2];
  pixels[offset + 3] = alpha;
}

function drawRaster(context: SKRSContext2D, grid: HeightGrid, pixels: Uint8ClampedArray): void {
  const { sideCellCount, cellSizePx, marginPx } = grid;
  const raster = createCanvas(sideCellCount, sideCellCount);
  raster.getContext('2d').putImageData(new ImageData(pixels, sideCellCount), 0, 0);
  context.drawImage(raster, -marginPx, -marginPx, sideCellCount * cellSizePx, sideCellCount * cellSizePx);
}

export function drawHeightTint(context: SKRSContext2D, grid: HeightGrid): void {
  const pixels = new Uint8ClampedArray(grid.heightsM.length * CHANNEL_COUNT);
  grid.heightsM.forEach((heightM, index) => {
    const tintIndex = Math.min(TINT_BY_HEIGHT_M.length - 1, Math.max(0, Math.round(heightM)));
    setPixel(pixels, index, TINT_BY_HEIGHT_M[tintIndex], OPAQUE);
  });
  drawRaster(context, grid, pixels);
}

/** Lights the terrain from the north-west, and leaves level ground unchanged. */
export function drawHillShading(context: SKRSContext2D, grid: HeightGrid, zoom: number): void {
  const { heightsM, sideCellCount, cellSizePx } = grid;
  const exaggeration = EXAGGERATION_PER_ZOOM ** Math.max(0, UNEXAGGERATED_ZOOM - zoom);
  const gradientPerMetre = exaggeration / (2 * cellSizePx * getMetresPerPixel(zoom));
  const pixels = new Uint8ClampedArray(heightsM.length * CHANNEL_COUNT);
  for (let index = sideCellCount; index < heightsM.length - sideCellCount; index++) {
    const eastGradient = (heightsM[index + 1] - heightsM[index - 1]) * gradientPerMetre;
    const southGradient =
      (heightsM[index + sideCellCount] - heightsM[index - sideCellCount]) * gradientPerMetre;
    // Lambertian reflectance with the sun 45° high, relative to that of level ground.
    const brightness =
      (1 + Math.SQRT1_2 * (eastGradient + southGradient)) /
        Math.sqrt(1 + eastGradient ** 2 + southGradient ** 2) -
      1;
    const { rgb, opacity } = brightness > 0 ? SHADING.highlight : SHADING.shadow;
    setPixel(pixels, index, rgb, OPAQUE * opacity * Math.tanh(SHADING.contrast * Math.abs(brightness)));
  }
  drawRaster(context, grid, pixels);
}
