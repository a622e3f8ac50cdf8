import type { SKRSContext2D } from '@napi-rs/canvas';

import type { Point } from '../mercator';

/** The time to rasterise one path grows faster than its number of edges. */
const LINES_PER_PATH = 16;

interface Stroke {
  color: string;
  widthPx: number;
  dashPx?: number[];
}

function setPath(context: SKRSContext2D, lines: Point[][]): void {
  context.beginPath();
  for (const line of lines) {
    context.moveTo(line[0][0], line[0][1]);
    for (let index = 1; index < line.length; index++) context.lineTo(line[index][0], line[index][1]);
  }
}

export function clipToRings(context: SKRSContext2D, rings: Point[][]): void {
  setPath(context, rings);
  context.clip('evenodd');
}

export function fillRings(context: SKRSContext2D, rings: Point[][], color: string): void {
  setPath(context, rings);
  context.fillStyle = color;
  context.fill('evenodd');
}

export function strokeLines(
  context: SKRSContext2D,
  lines: Point[][],
  { color, widthPx, dashPx }: Stroke,
): void {
  context.strokeStyle = color;
  context.lineWidth = widthPx;
  context.lineCap = dashPx ? 'butt' : 'round';
  context.lineJoin = 'round';
  context.setLineDash(dashPx ?? []);
  for (let start = 0; start < lines.length; start += LINES_PER_PATH) {
    setPath(context, lines.slice(start, start + LINES_PER_PATH));
    context.stroke();
  }
}
