import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import type { Point } from '../mercator';
import { COLORS } from '../style/palette';

const HALO_WIDTH_PX = 2;
const BADGE = {
  sizePx: 15,
  shape: 'M-4-7h8a3 3 0 0 1 3 3v8a3 3 0 0 1-3 3h-8a3 3 0 0 1-3-3v-8a3 3 0 0 1 3-3z',
};

/** SVG path data centred on the origin: a coloured `shape` under a white `glyph`. */
const SYMBOLS = {
  settlement: {
    sizePx: 6,
    color: COLORS.minorText,
    shape: 'M-2.5 0a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0z',
    glyph: '',
  },
  summit: { sizePx: 11, color: COLORS.summitText, shape: 'M0-4.5l4.5 8h-9z', glyph: '' },
  station: {
    sizePx: 12,
    color: COLORS.station,
    shape: 'M-5 0a5 5 0 1 0 10 0a5 5 0 1 0-10 0z',
    glyph: 'M-2 0a2 2 0 1 0 4 0a2 2 0 1 0-4 0z',
  },
  viewpoint: {
    sizePx: 16,
    color: COLORS.facility,
    shape:
      'M0 3L-8 3L-7.4-.1zM0 3L-6.1-2.2L-3.4-4.2zM0 3L-1.6-4.8L1.6-4.8zM0 3L3.4-4.2L6.1-2.2zM0 3L7.4-.1L8 3z',
    glyph: '',
  },
  pub: { color: COLORS.refreshment, ...BADGE, glyph: 'M-4-4h6v1.5h2.7v5h-2.7v1.5h-6zM2-1.4v2.8h1.6v-2.8z' },
  cafe: {
    color: COLORS.refreshment,
    ...BADGE,
    glyph:
      'M-4-3h7a1.8 1.8 0 0 1 0 3.6h-1q-.5 1.4-2 1.4h-2q-2 0-2-2zM2-2v1.6h.9a.8.8 0 0 0 0-1.6zM-4.5 3h8v1h-8z',
  },
  carPark: {
    color: COLORS.facility,
    ...BADGE,
    glyph: 'M-3-4.5h3.7a3 3 0 0 1 0 6h-1.7v3h-2zM-1-2.8v2.6h1.5a1.3 1.3 0 0 0 0-2.6z',
  },
  toilets: {
    color: COLORS.facility,
    ...BADGE,
    glyph:
      'M-6-2.5h1.2l.7 3 .9-3h1l.9 3 .7-3h1.2l-1.3 5h-1.1l-.9-3-.9 3h-1.1zM5.6-1.9a2.6 2.6 0 1 0 0 3.8l-.8-.9a1.4 1.4 0 1 1 0-2z',
  },
};

export type SymbolName = keyof typeof SYMBOLS;

export function getSymbolSizePx(name: SymbolName): number {
  return SYMBOLS[name].sizePx;
}

export function drawSymbol(context: SKRSContext2D, name: SymbolName, [x, y]: Point): void {
  const { color, shape, glyph } = SYMBOLS[name];
  context.save();
  context.translate(x, y);
  context.setLineDash([]);
  context.lineWidth = HALO_WIDTH_PX;
  context.strokeStyle = COLORS.halo;
  context.stroke(new Path2D(shape));
  context.fillStyle = color;
  context.fill(new Path2D(shape));
  context.fillStyle = COLORS.white;
  context.fill(new Path2D(glyph), 'evenodd');
  context.restore();
}
