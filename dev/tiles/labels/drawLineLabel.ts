import type { SKRSContext2D } from '@napi-rs/canvas';

import { COLORS } from '../style/palette';
import type { LineLabel } from './placeLineLabels';
import { drawText } from './text';

const PLATE = { heightPx: 14, paddingPx: 4, radiusPx: 3 };

function drawPlate(context: SKRSContext2D, textWidthPx: number, color: string): void {
  const widthPx = textWidthPx + 2 * PLATE.paddingPx;
  context.beginPath();
  context.roundRect(-widthPx / 2, -PLATE.heightPx / 2, widthPx, PLATE.heightPx, PLATE.radiusPx);
  context.fillStyle = color;
  context.fill();
  context.setLineDash([]);
  context.lineWidth = 1;
  context.strokeStyle = COLORS.plateBorder;
  context.stroke();
}

export function drawLineLabel(
  context: SKRSContext2D,
  { text, style, center, angleRad, widthPx }: LineLabel,
): void {
  context.save();
  context.translate(Math.round(center[0]), Math.round(center[1]));
  context.rotate(angleRad);
  if (style.plateColor) drawPlate(context, widthPx, style.plateColor);
  drawText(context, text, [0, 0], style, style.plateColor);
  context.restore();
}
