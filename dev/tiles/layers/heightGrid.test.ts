import { pointToTile } from '@mapbox/tilebelt';

import { METATILE_SIZE_PX } from '../metatile';
import { sampleHeightGrid, type HeightGrid } from './heightGrid';

const roughTerrain = {
  getElevationM: (lat: number, lon: number) => 300 + 50 * Math.sin(lat * 4000) * Math.cos(lon * 3000),
  getGridElevationM: () => NaN,
};

/** The heights within two cells of the vertical line at `xPx`. */
function getHeightsAround({ heightsM, sideCellCount, cellSizePx, marginPx }: HeightGrid, xPx: number) {
  const lineColumn = (xPx + marginPx) / cellSizePx;
  return heightsM.filter((_, index) => Math.abs((index % sideCellCount) + 0.5 - lineColumn) < 2);
}

test.each([12, 15, 17])('adjacent grids at zoom %i agree along their shared edge after smoothing', (zoom) => {
  const [column, row] = pointToTile(-1.86, 53.14, zoom - 1);
  const westGrid = sampleHeightGrid({ zoom, column, row }, roughTerrain, () => 0);
  const eastGrid = sampleHeightGrid({ zoom, column: column + 1, row }, roughTerrain, () => 0);
  const expectedHeights = getHeightsAround(westGrid, METATILE_SIZE_PX).map((heightM) =>
    expect.closeTo(heightM, 6),
  );
  expect(getHeightsAround(eastGrid, 0)).toEqual(expectedHeights);
});
