import { randomLcg } from 'd3-random';

import { createHeightField, type HeightField } from './createHeightField';
import type { OsmElements } from './encodeOsmPbf';
import { generateLandscape } from './generateLandscape';
import { generateNetwork } from './generateNetwork';
import { generateLandmarks, generateSettlements } from './generatePlaces';
import type { ValleyNode, ValleyWay } from './valleyFeatures';
import { convertValleyToLatLon } from './valleyGeometry';
import type { ValleyPoint } from './valleyLayout';

const SEED = 1949;

function convertToOsmElements(taggedNodes: ValleyNode[], ways: ValleyWay[]): OsmElements {
  const points: (ValleyPoint & Partial<ValleyNode>)[] = [
    ...taggedNodes,
    ...new Set(ways.flatMap((way) => way.points)),
  ];
  const idByPoint = new Map(points.map((point, index) => [point, index + 1]));
  return {
    nodes: Array.from(idByPoint, ([point, id]) => ({
      id,
      tags: point.tags,
      ...convertValleyToLatLon(point),
    })),
    ways: ways.map((way, index) => ({
      id: index + 1,
      nodeIds: way.points.map((point) => idByPoint.get(point)!),
      tags: way.tags,
    })),
  };
}

/** Deterministic: every call returns the same valley. */
export function generateValley(): { osmElements: OsmElements; getHeightM: HeightField } {
  const random = randomLcg(SEED);
  const getHeightM = createHeightField(random);
  const landmarks = generateLandmarks(getHeightM);
  const network = generateNetwork(landmarks, getHeightM, random);
  const osmElements = convertToOsmElements(
    [...landmarks, ...generateSettlements(network)],
    [...network, ...generateLandscape(getHeightM, random)],
  );
  return { osmElements, getHeightM };
}
