import { cross } from 'd3-array';
import * as fc from 'fast-check';

import { intersectsBox, translateBox } from '../boxes';
import { getOriginPx, METATILE_BOX, METATILE_SIZE_PX, type Metatile } from '../metatile';
import type { FeatureQuery } from '../spatialIndex/openFeatureIndex';
import { createPointLabelPlacer } from './createPointLabelPlacer';
import type { PointLabel } from './pointLabel';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 40 };
const METATILES = cross([0, 1], [0, 1], (column, row) => ({ zoom: 16, column, row }));

/** Crowded around the corner where the four metatiles meet. */
const coordinates = fc.integer({ min: METATILE_SIZE_PX - 200, max: METATILE_SIZE_PX + 200 });
const points = fc.record({
  kind: fc.constantFrom('village', 'hamlet', 'summit', 'pub'),
  label: fc.constantFrom('Hope', 'Barber Booth', 'The Old Hall and Packhorse Inn'),
  importance: fc.nat(3),
  x: coordinates,
  y: coordinates,
});
const featureQueries = fc
  .array(points, { minLength: 30, maxLength: 60 })
  .map((features): FeatureQuery => (_layer, metatile) => {
    const [left, top] = getOriginPx(metatile);
    return features.map(({ x, y, ...feature }) => ({
      ...feature,
      minZoom: 0,
      lines: [[[x - left, y - top]]],
    }));
  });

/** Uses a new placer for each metatile, as if each were drawn in a different run of the server. */
function placeIndependently(query: FeatureQuery) {
  return METATILES.map((metatile) => createPointLabelPlacer(query)(metatile));
}

function listDistinctLabels(labelsByMetatile: PointLabel[][]) {
  return [...new Map(labelsByMetatile.flat().map((label) => [JSON.stringify(label), label])).values()];
}

function isVisibleIn({ boxes }: PointLabel, metatile: Metatile) {
  return boxes.some((box) => intersectsBox(box, translateBox(METATILE_BOX, getOriginPx(metatile))));
}

test('a label appears identically in every metatile that it touches', () => {
  const property = fc.property(featureQueries, (query) => {
    const labelsByMetatile = placeIndependently(query);
    METATILES.forEach((metatile, index) => {
      const expectedLabels = listDistinctLabels(labelsByMetatile).filter((label) =>
        isVisibleIn(label, metatile),
      );
      expect(labelsByMetatile[index]).toEqual(expect.arrayContaining(expectedLabels));
    });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('no two labels overlap, within a metatile or across its edges', () => {
  const property = fc.property(featureQueries, (query) => {
    const labels = listDistinctLabels(placeIndependently(query));
    const overlaps = cross(labels, labels).filter(
      ([first, second]) => first !== second && cross(first.boxes, second.boxes, intersectsBox).includes(true),
    );
    expect(labels.length).toBeGreaterThan(1);
    expect(overlaps).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the higher of two adjacent summits gets the label', () => {
  const placeLabels = createPointLabelPlacer(() => [
    { kind: 'summit', minZoom: 0, label: 'Low Man', importance: 800, lines: [[[250, 250]]] },
    { kind: 'summit', minZoom: 0, label: 'High Man', importance: 900, lines: [[[255, 250]]] },
  ]);
  expect(placeLabels(METATILES[0]).map(({ textLines }) => textLines)).toEqual([['High Man']]);
});
