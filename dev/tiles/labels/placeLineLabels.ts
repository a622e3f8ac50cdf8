import { groups, range, sort } from 'd3-array';
import { clipPolyline } from 'lineclip';

import { containsBox, createCenteredBox, intersectsBox } from '../boxes';
import type { Contour } from '../layers/drawContours';
import { getDistance, interpolatePoint, resampleLine } from '../lines';
import type { MapFeature } from '../mapFeature';
import type { Box, Point } from '../mercator';
import { METATILE_BOX, METATILE_SIZE_PX } from '../metatile';
import { CONTOUR_LABEL_STYLE, LINE_LABEL_STYLES, type LineLabelStyle } from '../style/labelStyles';
import { measureTextWidth } from './text';

interface LabelledLines {
  text: string;
  style: LineLabelStyle;
  lines: Point[][];
}

export interface LineLabel {
  text: string;
  style: LineLabelStyle;
  center: Point;
  angleRad: number;
  widthPx: number;
}

const SAMPLE_SPACING_PX = 6;
/** How far a line may depart from the straight baseline of its label. */
const MAX_DEVIATION_PX = 3;
const METATILE_CENTER: Point = [METATILE_SIZE_PX / 2, METATILE_SIZE_PX / 2];

function isStraight(samples: Point[]): boolean {
  const lastIndex = samples.length - 1;
  return samples.every(
    (sample, index) =>
      getDistance(sample, interpolatePoint(samples[0], samples[lastIndex], index / lastIndex)) <=
      MAX_DEVIATION_PX,
  );
}

/** Lists a label for each stretch of the lines that is straight enough to carry the text. */
function listCandidates({ text, style, lines }: LabelledLines): LineLabel[] {
  const widthPx = measureTextWidth(text, style);
  const stepCount = Math.ceil(widthPx / SAMPLE_SPACING_PX);
  return lines
    .flatMap((line) => clipPolyline(line, METATILE_BOX) as Point[][])
    .map((line) => resampleLine(line, SAMPLE_SPACING_PX))
    .flatMap((samples) =>
      range(samples.length - stepCount).map((index) => samples.slice(index, index + stepCount + 1)),
    )
    .filter(isStraight)
    .map((samples) => {
      const [start, end] = [samples[0], samples[stepCount]];
      const angleRad = style.plateColor ? 0 : Math.atan((end[1] - start[1]) / (end[0] - start[0]));
      return { text, style, widthPx, angleRad, center: interpolatePoint(start, end, 0.5) };
    });
}

/** Approximates the rotated text with a row of squares. */
function listCollisionBoxes({ style, center, angleRad, widthPx }: LineLabel): Box[] {
  const sidePx = style.sizePx + 2 * style.paddingPx;
  const boxCount = Math.ceil(widthPx / style.sizePx);
  return range(boxCount).map((index) => {
    const offsetPx = ((index + 0.5) / boxCount - 0.5) * widthPx;
    return createCenteredBox(
      [center[0] + offsetPx * Math.cos(angleRad), center[1] + offsetPx * Math.sin(angleRad)],
      sidePx,
      sidePx,
    );
  });
}

/** Groups the lines that share a label, in order of precedence. */
export function listLabelledLines(
  features: MapFeature[],
  contours: Contour[],
  zoom: number,
): LabelledLines[] {
  const namedLines = LINE_LABEL_STYLES.filter(({ minZoom }) => zoom >= minZoom).flatMap((style) =>
    features
      .filter(({ kind, label }) => kind === style.kind && label !== '')
      .map(({ label, lines }) => ({ text: label, style, lines })),
  );
  const indexContours = contours.filter(({ isIndex }) => isIndex && zoom >= CONTOUR_LABEL_STYLE.minZoom);
  return [
    ...groups(namedLines, ({ text }) => text).map(([, members]) => ({
      ...members[0],
      lines: members.flatMap(({ lines }) => lines),
    })),
    ...indexContours.map(({ heightM, rings }) => ({
      text: String(heightM),
      style: CONTOUR_LABEL_STYLE,
      lines: rings,
    })),
  ];
}

/**
 * Places each label at most once, wholly inside the metatile so that no edge cuts it, and as near the centre
 * as possible so that it is far from its repeat in the next metatile.
 */
export function placeLineLabels(labelledLines: LabelledLines[], reservedBoxes: Box[]): LineLabel[] {
  const occupiedBoxes = [...reservedBoxes];
  const isFree = (box: Box): boolean =>
    containsBox(METATILE_BOX, box) && !occupiedBoxes.some((other) => intersectsBox(box, other));
  const labels: LineLabel[] = [];
  for (const lines of labelledLines) {
    const candidates = sort(listCandidates(lines), ({ center }) => getDistance(center, METATILE_CENTER));
    const label = candidates.find((candidate) => listCollisionBoxes(candidate).every(isFree));
    if (!label) continue;
    labels.push(label);
    occupiedBoxes.push(...listCollisionBoxes(label));
  }
  return labels;
}
