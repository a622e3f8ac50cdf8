import type { SKRSContext2D } from '@napi-rs/canvas';

import { roundCorners } from '../lines';
import type { MapFeature, MapFeatureKind } from '../mapFeature';
import type { Point } from '../mercator';
import {
  getWidthScale,
  PATH_STYLES,
  RAILWAY_STYLE,
  ROAD_STYLES,
  WATERCOURSE_STYLES,
  type LineStyle,
} from '../style/lineStyles';
import { COLORS } from '../style/palette';
import { fillRings, strokeLines } from './canvasPaths';
import { getMetresPerPixel } from './heightGrid';

const CASING_WIDTH_PX = 0.75;
/** Thin lines scale less than roads, so that they stay legible. */
const THIN_LINE_SCALE_EXPONENT = 0.6;
const OUTLINE_WIDTH_PX = 1.8;
const MIN_OUTLINE_ZOOM = 12;
const CORNER_CUTS_M: Partial<Record<MapFeatureKind, number>> = {
  river: 40,
  stream: 40,
  water: 30,
  wood: 15,
  builtUp: 15,
};

function selectLines(features: MapFeature[], kind: MapFeatureKind): Point[][] {
  return features.filter((feature) => feature.kind === kind).flatMap((feature) => feature.lines);
}

/** Fills each area separately, since overlapping areas would cancel out under the even-odd rule. */
function fillAreas(
  context: SKRSContext2D,
  features: MapFeature[],
  kind: MapFeatureKind,
  color: string,
): void {
  for (const feature of features) {
    if (feature.kind === kind) fillRings(context, feature.lines, color);
  }
}

/** Call before filling, so that the fill hides the edges between adjoining areas. */
function outlineAreas(
  context: SKRSContext2D,
  features: MapFeature[],
  kind: MapFeatureKind,
  color: string,
): void {
  strokeLines(context, selectLines(features, kind), { color, widthPx: OUTLINE_WIDTH_PX });
}

function drawLines(context: SKRSContext2D, features: MapFeature[], styles: LineStyle[], scale: number): void {
  for (const { kind, color, widthPx, dash } of styles) {
    const dashPx = dash?.map((length) => length * widthPx * scale);
    strokeLines(context, selectLines(features, kind), { color, widthPx: widthPx * scale, dashPx });
  }
}

/** Source outlines are simplified. Roads and paths are left exact, since route lines are drawn over them. */
export function smoothNaturalFeature(feature: MapFeature, zoom: number): MapFeature {
  const cutM = CORNER_CUTS_M[feature.kind];
  if (!cutM) return feature;
  return {
    ...feature,
    lines: feature.lines.map((line) => roundCorners(line, cutM / getMetresPerPixel(zoom))),
  };
}

export function drawLandCover(context: SKRSContext2D, features: MapFeature[], zoom: number): void {
  fillAreas(context, features, 'builtUp', COLORS.builtUp);
  fillAreas(context, features, 'park', COLORS.park);
  if (zoom >= MIN_OUTLINE_ZOOM) outlineAreas(context, features, 'wood', COLORS.woodEdge);
  fillAreas(context, features, 'wood', COLORS.wood);
}

export function drawInlandWater(context: SKRSContext2D, features: MapFeature[], zoom: number): void {
  drawLines(context, features, WATERCOURSE_STYLES, getWidthScale(zoom));
  if (zoom >= MIN_OUTLINE_ZOOM) outlineAreas(context, features, 'water', COLORS.shore);
  fillAreas(context, features, 'water', COLORS.water);
}

export function drawPathsAndRailways(context: SKRSContext2D, features: MapFeature[], zoom: number): void {
  drawLines(
    context,
    features,
    [RAILWAY_STYLE, ...PATH_STYLES],
    getWidthScale(zoom) ** THIN_LINE_SCALE_EXPONENT,
  );
}

export function drawRoads(context: SKRSContext2D, features: MapFeature[], zoom: number): void {
  const scale = getWidthScale(zoom);
  if (zoom < MIN_OUTLINE_ZOOM) {
    const uncasedStyles = ROAD_STYLES.map((style) => ({ ...style, color: style.uncasedColor }));
    return drawLines(context, features, uncasedStyles, scale);
  }
  const casingStyles = ROAD_STYLES.map(({ kind, casingColor, widthPx }) => ({
    kind,
    color: casingColor,
    widthPx: widthPx + (2 * CASING_WIDTH_PX) / Math.sqrt(scale),
  }));
  drawLines(context, features, [...casingStyles, ...ROAD_STYLES], scale);
}
