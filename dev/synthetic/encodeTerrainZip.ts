import { strToU8, zipSync } from 'fflate';
import OsGridRef from 'geodesy/osgridref';

import { TERRAIN_HALF_WIDTH_M, type HeightField } from './createHeightField';
import { createRange, getAxisOffsetM, VALLEY_CENTER } from './valleyGeometry';

const SQUARE_SIZE_M = 10_000;
const CELL_SIZE_M = 50;

function encodeAsciiGrid(easting: number, northing: number, getHeightM: HeightField): string {
  const cellCenters = createRange(CELL_SIZE_M / 2, SQUARE_SIZE_M - CELL_SIZE_M / 2, CELL_SIZE_M);
  const rows = cellCenters.map((northM) =>
    cellCenters.map((eastM) => {
      const x = easting + eastM - VALLEY_CENTER.easting;
      const y = northing + northM - VALLEY_CENTER.northing - getAxisOffsetM(x);
      return Math.round(getHeightM({ x, y }) * 10) / 10;
    }),
  );
  return [
    `ncols ${cellCenters.length}`,
    `nrows ${cellCenters.length}`,
    `xllcorner ${easting}`,
    `yllcorner ${northing}`,
    `cellsize ${CELL_SIZE_M}`,
    ...rows.reverse().map((row) => row.join(' ')),
    '',
  ].join('\n');
}

/** Encodes the terrain as OS Terrain 50 does: a zip that holds one zipped ASCII grid per 10 km square. */
export function encodeTerrainZip(getHeightM: HeightField): Uint8Array {
  const cornerOffsets = createRange(
    -TERRAIN_HALF_WIDTH_M,
    TERRAIN_HALF_WIDTH_M - SQUARE_SIZE_M,
    SQUARE_SIZE_M,
  );
  const entries = cornerOffsets.flatMap((eastM) =>
    cornerOffsets.map((northM) => {
      const corner = new OsGridRef(VALLEY_CENTER.easting + eastM, VALLEY_CENTER.northing + northM);
      const squareName = corner.toString(2).replaceAll(' ', '');
      const grid = strToU8(encodeAsciiGrid(corner.easting, corner.northing, getHeightM));
      const entryPrefix = `data/${squareName.slice(0, 2)}/${squareName}`.toLowerCase();
      return [
        `${entryPrefix}_OST50GRID_20130508.zip`,
        zipSync({ [`${squareName}.asc`]: grid }, { level: 1 }),
      ];
    }),
  );
  return zipSync(Object.fromEntries(entries), { level: 0 });
}
