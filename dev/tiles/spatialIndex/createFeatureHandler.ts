import polylabel from 'polylabel';

import type { LatLon, LatLonTuple } from '@/types/geo';

import { getEnclosingCircle, isClosedWay } from '../../../scripts/data/sources/osmGeometry';
import type { OsmHandler, OsmNode, OsmTags } from '../../../scripts/data/sources/osmTypes';
import { getEnclosingBox } from '../boxes';
import {
  MIN_ZOOMS,
  type AreaKind,
  type LineKind,
  type MapFeature,
  type MapFeatureKind,
  type PointKind,
} from '../mapFeature';
import { getPixelsPerUnit, MIN_ZOOM, projectToWorld, type Point } from '../mercator';
import { classifyArea, classifyLine, classifyPoint } from './classifyTags';
import type { PopulationLookup } from './createPopulationLookup';

const MAJOR_CITY_POPULATION = 140_000;
const MIN_AREA_WIDTH_PX = 3;
const MIN_LABELLED_AREA_WIDTH_PX = 45;
const LABEL_PRECISION_RATIO = 0.02;
const NUMBERED_ROAD_KINDS: LineKind[] = ['motorway', 'trunkRoad', 'aRoad', 'bRoad'];

function getWidth(rings: Point[][]): number {
  const [minX, minY, maxX, maxY] = getEnclosingBox(rings);
  return Math.max(1, Math.round(Math.sqrt((maxX - minX) * (maxY - minY))));
}

/** The lowest zoom at which `kind` is drawn and `width` world units span `minWidthPx`. */
function getMinZoom(kind: MapFeatureKind, width: number, minWidthPx: number): number {
  return Math.max(MIN_ZOOMS[kind], Math.ceil(Math.log2(minWidthPx / (width * getPixelsPerUnit(0)))));
}

function createAreaFeatures(kind: AreaKind, tags: OsmTags, rings: Point[][]): MapFeature[] {
  const width = getWidth(rings);
  const area = {
    kind,
    minZoom: getMinZoom(kind, width, MIN_AREA_WIDTH_PX),
    label: '',
    importance: width,
    lines: rings,
  };
  if (!tags.name || kind === 'builtUp' || tags.water === 'river') return [area];
  const nameKind = kind === 'water' ? 'waterName' : 'woodName';
  const [x, y] = polylabel(rings, width * LABEL_PRECISION_RATIO);
  const minZoom = getMinZoom(nameKind, width, MIN_LABELLED_AREA_WIDTH_PX);
  return [area, { kind: nameKind, minZoom, label: tags.name, importance: width, lines: [[[x, y]]] }];
}

function createLineFeature(kind: LineKind, tags: OsmTags, line: Point[]): MapFeature {
  const label = NUMBERED_ROAD_KINDS.includes(kind) ? tags.ref?.split(';')[0] : tags.name;
  return { kind, minZoom: MIN_ZOOMS[kind], label: label ?? '', importance: 0, lines: [line] };
}

function createPointFeature(kind: PointKind, { lat, lon }: LatLon, label = '', importance = 0): MapFeature {
  const minZoom = kind === 'city' && importance >= MAJOR_CITY_POPULATION ? MIN_ZOOM : MIN_ZOOMS[kind];
  return { kind, minZoom, label, importance, lines: [[projectToWorld([lat, lon])]] };
}

function createSummitFeature(node: OsmNode): MapFeature {
  const { name, ele } = node.tags;
  const heightM = Math.max(0, Math.round(Number(ele)) || 0);
  const label = [name, heightM > 0 && `${heightM} m`].filter(Boolean).join('\n');
  return createPointFeature(name ? 'summit' : 'spotHeight', node, label, heightM);
}

/** Returns a `readOsm` handler that passes each element shown on the map to `addFeature`, in world units. */
export function createFeatureHandler(
  getPopulation: PopulationLookup,
  addFeature: (feature: MapFeature) => void,
): OsmHandler {
  function addPolygon(tags: OsmTags, rings: LatLonTuple[][]): void {
    const areaKind = classifyArea(tags);
    const worldRings = rings.map((ring) => ring.map(projectToWorld));
    if (areaKind) createAreaFeatures(areaKind, tags, worldRings).forEach(addFeature);
    // Places are mapped as nodes too, so only an amenity's outline becomes a point.
    const pointKind = tags.amenity && classifyPoint(tags);
    if (pointKind) addFeature(createPointFeature(pointKind, getEnclosingCircle(rings[0]), tags.name));
  }

  return {
    acceptsElement: (tags) => Boolean(classifyLine(tags) ?? classifyArea(tags) ?? classifyPoint(tags)),
    handleNode(node) {
      const kind = classifyPoint(node.tags);
      if (kind === 'summit') addFeature(createSummitFeature(node));
      else if (kind) addFeature(createPointFeature(kind, node, node.tags.name, getPopulation(node)));
    },
    handleWay(way) {
      const kind = classifyLine(way.tags);
      if (kind) addFeature(createLineFeature(kind, way.tags, way.points.map(projectToWorld)));
      else if (isClosedWay(way)) addPolygon(way.tags, [way.points]);
    },
    handleArea: ({ tags, outerRings, innerRings }) => addPolygon(tags, [...outerRings, ...innerRings]),
  };
}
