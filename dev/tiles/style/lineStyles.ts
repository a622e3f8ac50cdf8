import type { LineKind } from '../mapFeature';
import { COLORS } from './palette';

export interface LineStyle {
  kind: LineKind;
  color: string;
  /** At zoom 15. */
  widthPx: number;
  /** In multiples of the width. */
  dash?: number[];
}

interface RoadStyle extends LineStyle {
  casingColor: string;
  /** Replaces `color` when the road is too narrow for a casing. */
  uncasedColor: string;
}

/** Each list is in drawing order. */
export const WATERCOURSE_STYLES: LineStyle[] = [
  { kind: 'stream', color: COLORS.watercourse, widthPx: 1.4 },
  { kind: 'river', color: COLORS.watercourse, widthPx: 3.2 },
];

export const PATH_STYLES: LineStyle[] = [
  { kind: 'path', color: COLORS.path, widthPx: 1.25, dash: [3, 2] },
  { kind: 'track', color: COLORS.track, widthPx: 1.5, dash: [5.5, 1.8] },
  { kind: 'publicFootpath', color: COLORS.rightOfWay, widthPx: 1.7, dash: [2.4, 1.6] },
  { kind: 'bridleway', color: COLORS.rightOfWay, widthPx: 1.7, dash: [5.5, 1.8] },
];

export const ROAD_STYLES: RoadStyle[] = [
  { kind: 'serviceRoad', widthPx: 2, color: '#FFFFFF', casingColor: '#B7B0A5', uncasedColor: '#C4BEB3' },
  { kind: 'street', widthPx: 3.4, color: '#FFFFFF', casingColor: '#B7B0A5', uncasedColor: '#C4BEB3' },
  { kind: 'lane', widthPx: 4, color: '#FFFDEA', casingColor: '#A39B8B', uncasedColor: '#CDC7B7' },
  { kind: 'tertiaryRoad', widthPx: 5, color: '#FDF6C8', casingColor: '#A69C7C', uncasedColor: '#D2CBB0' },
  { kind: 'bRoad', widthPx: 5.6, color: '#F7E4B5', casingColor: '#AD9569', uncasedColor: '#DCC9A0' },
  { kind: 'aRoad', widthPx: 6.4, color: '#F5D0C2', casingColor: '#B89486', uncasedColor: '#E2C0B1' },
  { kind: 'trunkRoad', widthPx: 7, color: '#F1C3B4', casingColor: '#B38A7D', uncasedColor: '#DAAC9D' },
  { kind: 'motorway', widthPx: 8, color: '#9DBDD9', casingColor: '#6A8DAD', uncasedColor: '#7FA3C4' },
];

export const RAILWAY_STYLE: LineStyle = { kind: 'railway', color: COLORS.railway, widthPx: 1.7 };

const WIDTH_SCALE_BY_ZOOM: Record<number, number> = {
  5: 0.08,
  6: 0.1,
  7: 0.12,
  8: 0.14,
  9: 0.17,
  10: 0.24,
  11: 0.32,
  12: 0.42,
  13: 0.56,
  14: 0.76,
  15: 1,
  16: 1.5,
  17: 2.3,
};

export function getWidthScale(zoom: number): number {
  return WIDTH_SCALE_BY_ZOOM[zoom];
}
