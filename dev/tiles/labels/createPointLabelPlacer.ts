import { LruCache } from '@/engine/bundle/LruCache';

import {
  containsBox,
  expandBox,
  getEnclosingBox,
  intersectsBox,
  listGridCells,
  mergeBoxes,
  translateBox,
} from '../boxes';
import type { MapFeature } from '../mapFeature';
import type { Box, Point } from '../mercator';
import {
  getMetatileKey,
  getOriginPx,
  METATILE_BOX,
  METATILE_SIZE_PX,
  STROKE_MARGIN_PX,
  type Metatile,
} from '../metatile';
import type { FeatureQuery } from '../spatialIndex/openFeatureIndex';
import { adaptStyleToZoom, POINT_LABEL_STYLES } from '../style/labelStyles';
import { listArrangements, MAX_LABEL_REACH_PX, type PointLabel } from './pointLabel';

interface Candidate {
  /** Compared element by element; lower values take precedence. */
  sortKey: number[];
  arrangements: PointLabel[];
  /** Encloses every arrangement. */
  extent: Box;
  /** Undefined until resolved; null if no arrangement fits. */
  placement?: PointLabel | null;
}

const CACHED_METATILE_COUNT = 2000;
const MIN_LABEL_GAP_PX = 3;

function createCandidate(feature: MapFeature, featureIndex: number, metatile: Metatile): Candidate {
  const styleIndex = POINT_LABEL_STYLES.findIndex(({ kind }) => kind === feature.kind);
  const style = adaptStyleToZoom(POINT_LABEL_STYLES[styleIndex], metatile.zoom);
  const [left, top] = getOriginPx(metatile);
  const [[[x, y]]] = feature.lines;
  const anchor: Point = [Math.round(left + x), Math.round(top + y)];
  const arrangements = listArrangements(feature.label, anchor, style, metatile.zoom);
  const boxes = arrangements.flatMap((label) => label.boxes);
  return {
    sortKey: [styleIndex, -feature.importance, feature.label.length, ...anchor, featureIndex],
    arrangements,
    extent: mergeBoxes(boxes),
  };
}

function takesPrecedence(first: Candidate, second: Candidate): boolean {
  const index = first.sortKey.findIndex((value, keyIndex) => value !== second.sortKey[keyIndex]);
  return index >= 0 && first.sortKey[index] < second.sortKey[index];
}

function collidesWith(label: PointLabel, other: PointLabel | null): boolean {
  if (!other) return false;
  const gapPx = label.style.kind === other.style.kind ? label.style.spacingPx : MIN_LABEL_GAP_PX;
  return label.boxes.some((box) =>
    other.boxes.some((otherBox) => intersectsBox(expandBox(box, gapPx), otherBox)),
  );
}

/**
 * Returns a function that lists the labels in and near a metatile. The result is that of placing every label
 * in the world greedily by precedence, evaluated lazily, so metatiles agree in whatever order they are drawn.
 */
export function createPointLabelPlacer(queryFeatures: FeatureQuery): (metatile: Metatile) => PointLabel[] {
  const candidateCache = new LruCache<string, Candidate[]>(CACHED_METATILE_COUNT);

  function getCandidates(metatile: Metatile): Candidate[] {
    const key = getMetatileKey(metatile);
    const cachedCandidates = candidateCache.get(key);
    if (cachedCandidates) return cachedCandidates;
    const candidates = queryFeatures('points', metatile)
      .filter((feature) => containsBox(METATILE_BOX, getEnclosingBox(feature.lines)))
      .map((feature, index) => createCandidate(feature, index, metatile));
    candidateCache.set(key, candidates);
    return candidates;
  }

  function findCandidates(box: Box, zoom: number): Candidate[] {
    return listGridCells(expandBox(box, MAX_LABEL_REACH_PX), METATILE_SIZE_PX)
      .flatMap((cell) => getCandidates({ zoom, ...cell }))
      .filter(({ extent }) => intersectsBox(box, extent));
  }

  function isBlocked(label: PointLabel, candidate: Candidate, zoom: number): boolean {
    return label.boxes
      .flatMap((box) => findCandidates(expandBox(box, label.style.spacingPx), zoom))
      .some(
        (other) => takesPrecedence(other, candidate) && collidesWith(label, resolvePlacement(other, zoom)),
      );
  }

  function resolvePlacement(candidate: Candidate, zoom: number): PointLabel | null {
    if (candidate.placement === undefined) {
      candidate.placement =
        candidate.arrangements.find((label) => !isBlocked(label, candidate, zoom)) ?? null;
    }
    return candidate.placement;
  }

  return (metatile) => {
    // The margin covers halos, which extend past a label's boxes.
    const viewBox = expandBox(translateBox(METATILE_BOX, getOriginPx(metatile)), STROKE_MARGIN_PX);
    return findCandidates(viewBox, metatile.zoom).flatMap(
      (candidate) => resolvePlacement(candidate, metatile.zoom) ?? [],
    );
  };
}
