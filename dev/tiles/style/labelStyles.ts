import type { SymbolName } from '../labels/drawSymbol';
import type { TextStyle } from '../labels/text';
import type { LineKind, PointKind } from '../mapFeature';
import { COLORS } from './palette';

export interface PointLabelStyle extends TextStyle {
  kind: PointKind;
  symbol?: SymbolName;
  /** The highest zoom at which a settlement is marked with a dot. */
  dotMaxZoom?: number;
  /** Below this zoom, or when the text does not fit, the symbol is drawn alone. Unset, text is required. */
  optionalTextMinZoom?: number;
  /** The least distance to a label of the same kind, which thins out dense areas. */
  spacingPx: number;
}

export interface LineLabelStyle extends TextStyle {
  /** Set for a road number, which is drawn upright on a plate of this colour. */
  plateColor?: string;
  /** Space that no other label may enter. */
  paddingPx: number;
}

/** In order of precedence. */
// prettier-ignore
export const POINT_LABEL_STYLES: PointLabelStyle[] = [
  { kind: 'city', face: 'bold', sizePx: 18, color: COLORS.text, spacingPx: 2, dotMaxZoom: 9 },
  { kind: 'town', face: 'bold', sizePx: 16, color: COLORS.text, spacingPx: 22, dotMaxZoom: 9 },
  { kind: 'village', face: 'bold', sizePx: 14, color: COLORS.text, spacingPx: 24 },
  { kind: 'waterName', face: 'italic', sizePx: 13, color: COLORS.waterText, spacingPx: 30 },
  { kind: 'summit', face: 'italic', sizePx: 12.5, color: COLORS.summitText, spacingPx: 34, symbol: 'summit' },
  { kind: 'suburb', face: 'regular', sizePx: 13.5, color: COLORS.text, spacingPx: 24 },
  { kind: 'station', face: 'regular', sizePx: 11, color: COLORS.station, spacingPx: 30, symbol: 'station', optionalTextMinZoom: 16 },
  { kind: 'hamlet', face: 'regular', sizePx: 12.5, color: COLORS.text, spacingPx: 14 },
  { kind: 'pub', face: 'regular', sizePx: 11, color: COLORS.refreshment, spacingPx: 34, symbol: 'pub', optionalTextMinZoom: 16 },
  { kind: 'viewpoint', face: 'regular', sizePx: 11, color: COLORS.waterText, spacingPx: 30, symbol: 'viewpoint', optionalTextMinZoom: 15 },
  { kind: 'woodName', face: 'italic', sizePx: 12, color: COLORS.woodText, spacingPx: 30 },
  { kind: 'carPark', face: 'regular', sizePx: 11, color: COLORS.waterText, spacingPx: 50, symbol: 'carPark', optionalTextMinZoom: 17 },
  { kind: 'spotHeight', face: 'italic', sizePx: 11, color: COLORS.summitText, spacingPx: 34, symbol: 'summit' },
  { kind: 'locality', face: 'italic', sizePx: 11.5, color: COLORS.minorText, spacingPx: 20 },
  { kind: 'cafe', face: 'regular', sizePx: 11, color: COLORS.refreshment, spacingPx: 50, symbol: 'cafe', optionalTextMinZoom: 17 },
  { kind: 'toilets', face: 'regular', sizePx: 11, color: COLORS.waterText, spacingPx: 50, symbol: 'toilets', optionalTextMinZoom: Infinity },
];

const ROAD_NUMBER: LineLabelStyle = { face: 'bold', sizePx: 10, color: COLORS.minorText, paddingPx: 22 };
const WATERCOURSE_NAME: LineLabelStyle = {
  face: 'italic',
  sizePx: 11.5,
  color: COLORS.waterText,
  paddingPx: 6,
};
const ROAD_NAME: LineLabelStyle = { face: 'regular', sizePx: 10.5, color: COLORS.minorText, paddingPx: 4 };

/** In order of precedence. */
export const LINE_LABEL_STYLES: (LineLabelStyle & { kind: LineKind; minZoom: number })[] = [
  { kind: 'motorway', minZoom: 9, ...ROAD_NUMBER, plateColor: '#D5E4F1' },
  { kind: 'trunkRoad', minZoom: 10, ...ROAD_NUMBER, plateColor: '#FAE6DF' },
  { kind: 'aRoad', minZoom: 12, ...ROAD_NUMBER, plateColor: '#FAE6DF' },
  { kind: 'bRoad', minZoom: 14, ...ROAD_NUMBER, plateColor: '#FBF0D5' },
  { kind: 'river', minZoom: 12, ...WATERCOURSE_NAME },
  { kind: 'stream', minZoom: 14, ...WATERCOURSE_NAME },
  { kind: 'tertiaryRoad', minZoom: 15, ...ROAD_NAME },
  { kind: 'lane', minZoom: 16, ...ROAD_NAME },
  { kind: 'street', minZoom: 16, ...ROAD_NAME },
  { kind: 'bridleway', minZoom: 16, ...ROAD_NAME, color: COLORS.woodText },
  { kind: 'publicFootpath', minZoom: 16, ...ROAD_NAME, color: COLORS.woodText },
  { kind: 'track', minZoom: 16, ...ROAD_NAME },
  { kind: 'path', minZoom: 16, ...ROAD_NAME },
];

export const CONTOUR_LABEL_STYLE: LineLabelStyle & { minZoom: number } = {
  minZoom: 13,
  face: 'italic',
  sizePx: 10,
  color: COLORS.contourText,
  paddingPx: 16,
};

const FULL_SIZE_ZOOM = 14;
const TEXT_SHRINK_PER_ZOOM = 0.055;
const MIN_TEXT_SCALE = 0.68;

/** At low zooms text is smaller, and a settlement needs a dot because its streets are not drawn. */
export function adaptStyleToZoom(style: PointLabelStyle, zoom: number): PointLabelStyle {
  const textScale = Math.max(MIN_TEXT_SCALE, 1 - TEXT_SHRINK_PER_ZOOM * Math.max(0, FULL_SIZE_ZOOM - zoom));
  const symbol = zoom <= (style.dotMaxZoom ?? 0) ? 'settlement' : style.symbol;
  return { ...style, symbol, sizePx: style.sizePx * textScale };
}
