import type { SKRSContext2D } from '@napi-rs/canvas';
import { least, range } from 'd3-array';

import { createCenteredBox } from '../boxes';
import type { Box, Point } from '../mercator';
import type { PointLabelStyle } from '../style/labelStyles';
import { drawSymbol, getSymbolSizePx } from './drawSymbol';
import { drawText, measureTextWidth } from './text';

/** One arrangement of a symbol and its text, in pixels from the top left corner of the world. */
export interface PointLabel {
  style: PointLabelStyle;
  anchor: Point;
  textLines: string[];
  textCenter: Point;
  boxes: Box[];
}

/** No label extends further than this from its anchor. */
export const MAX_LABEL_REACH_PX = 160;

const MAX_UNWRAPPED_LENGTH = 16;
const LINE_HEIGHT_RATIO = 1.05;
const SYMBOL_GAP_PX = 2;
/** Text with no symbol moves this far from its anchor when it does not fit there. */
const DISPLACED_TEXT_CLEARANCE_PX = 6;

function wrapText(text: string): string[] {
  const words = text.split(' ');
  if (text.length <= MAX_UNWRAPPED_LENGTH) return [text];
  const splits = range(1, words.length).map((index) => [
    words.slice(0, index).join(' '),
    words.slice(index).join(' '),
  ]);
  return least(splits, ([first, second]) => Math.abs(first.length - second.length)) ?? [text];
}

function listTextArrangements(symbolLabel: PointLabel, text: string, symbolSizePx: number): PointLabel[] {
  const { style, anchor, boxes } = symbolLabel;
  const textLines = text.split('\n').flatMap(wrapText);
  const width = Math.max(...textLines.map((line) => measureTextWidth(line, style)));
  const height = textLines.length * style.sizePx * LINE_HEIGHT_RATIO;
  const clearancePx = style.symbol ? symbolSizePx / 2 : DISPLACED_TEXT_CLEARANCE_PX;
  const offsetX = width / 2 + clearancePx + SYMBOL_GAP_PX;
  const offsetY = height / 2 + clearancePx;
  if (offsetX + width / 2 >= MAX_LABEL_REACH_PX) return [];
  const sideOffsets = [
    [0, offsetY],
    [0, -offsetY],
    [offsetX, 0],
    [-offsetX, 0],
  ];
  return (style.symbol ? sideOffsets : [[0, 0], ...sideOffsets]).map(([x, y]) => {
    const textCenter: Point = [Math.round(anchor[0] + x), Math.round(anchor[1] + y)];
    return {
      style,
      anchor,
      textLines,
      textCenter,
      boxes: [...boxes, createCenteredBox(textCenter, width, height)],
    };
  });
}

/** Lists the ways to draw a label, the preferred one first. */
export function listArrangements(
  text: string,
  anchor: Point,
  style: PointLabelStyle,
  zoom: number,
): PointLabel[] {
  const symbolSizePx = style.symbol ? getSymbolSizePx(style.symbol) : 0;
  const boxes = style.symbol ? [createCenteredBox(anchor, symbolSizePx, symbolSizePx)] : [];
  const symbolLabel = { style, anchor, textLines: [], textCenter: anchor, boxes };
  const showsText = text !== '' && zoom >= (style.optionalTextMinZoom ?? 0);
  return [
    ...(showsText ? listTextArrangements(symbolLabel, text, symbolSizePx) : []),
    ...(style.optionalTextMinZoom === undefined ? [] : [symbolLabel]),
  ];
}

export function drawPointLabel(context: SKRSContext2D, label: PointLabel, [left, top]: Point): void {
  const { style, anchor, textLines, textCenter } = label;
  if (style.symbol) drawSymbol(context, style.symbol, [anchor[0] - left, anchor[1] - top]);
  textLines.forEach((line, index) => {
    const offsetY = Math.round((index - (textLines.length - 1) / 2) * style.sizePx * LINE_HEIGHT_RATIO);
    drawText(context, line, [textCenter[0] - left, textCenter[1] - top + offsetY], style);
  });
}
