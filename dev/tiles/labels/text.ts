import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

import type { Point } from '../mercator';
import { COLORS } from '../style/palette';

const FONT_FILES = {
  regular: require.resolve('@expo-google-fonts/source-sans-3/500Medium/SourceSans3_500Medium.ttf'),
  bold: require.resolve('@expo-google-fonts/source-sans-3/700Bold/SourceSans3_700Bold.ttf'),
  italic:
    require.resolve('@expo-google-fonts/source-sans-3/500Medium_Italic/SourceSans3_500Medium_Italic.ttf'),
};
const HALO_WIDTH_PX = 3;

export interface TextStyle {
  face: keyof typeof FONT_FILES;
  sizePx: number;
  color: string;
}

for (const [face, filePath] of Object.entries(FONT_FILES))
  GlobalFonts.registerFromPath(filePath, `map-${face}`);

const measuringContext = createCanvas(1, 1).getContext('2d');

function formatFont({ face, sizePx }: TextStyle): string {
  return `${sizePx}px map-${face}`;
}

export function measureTextWidth(text: string, style: TextStyle): number {
  measuringContext.font = formatFont(style);
  return measuringContext.measureText(text).width;
}

/** Draws `text` centred on the given point. */
export function drawText(
  context: SKRSContext2D,
  text: string,
  [x, y]: Point,
  style: TextStyle,
  haloColor = COLORS.halo,
): void {
  context.font = formatFont(style);
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineJoin = 'round';
  context.lineWidth = HALO_WIDTH_PX;
  context.setLineDash([]);
  context.strokeStyle = haloColor;
  context.strokeText(text, x, y);
  context.fillStyle = style.color;
  context.fillText(text, x, y);
}
