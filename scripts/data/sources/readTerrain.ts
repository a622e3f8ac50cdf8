import path from 'node:path';

import { unzipSync } from 'fflate';

import { createCorruptSourceError } from '../DataBuildError';
import { DECIMETRES_PER_METRE, parseAsciiGrid } from './asciiGrid';
import { createGridProjection, interpolateBilinear } from './createGridProjection';
import { readZipEntries } from './readZipEntries';

const SAMPLE_SPACING_M = 50;
const SAMPLES_PER_SIDE = 200;
const TILE_SIZE_M = SAMPLE_SPACING_M * SAMPLES_PER_SIDE;
const TILE_COLUMN_COUNT = 71;
const TILE_ROW_COUNT = 131;
/** A tile's archive is named after its 10 km grid square: data/sk/sk18_OST50GRID_20130508.zip. */
const TILE_ARCHIVE_PATTERN = /(^|\/)[hnost][a-hj-z]\d\d_[^/]*\.zip$/i;
/** The National Grid's letters, from south to north. They name both its 500 km and its 100 km squares. */
const LETTER_ROWS = ['VWXYZ', 'QRSTU', 'LMNOP', 'FGHJK', 'ABCDE'];
const ORIGIN_LETTER = 'S';

export interface Terrain {
  /** Interpolated metres above sea level; NaN where there is no data. */
  getElevationM(lat: number, lon: number): number;
  /** The same, by National Grid coordinates. */
  getGridElevationM(easting: number, northing: number): number;
}

export const NO_TERRAIN: Terrain = { getElevationM: () => NaN, getGridElevationM: () => NaN };

/** geodesy's parser is not used because it rejects OV00, a real tile. */
function getTileIndex(entryName: string): number {
  const [majorLetter, minorLetter, eastDigit, northDigit] = path.basename(entryName).toUpperCase();
  const [major, minor, origin] = [majorLetter, minorLetter, ORIGIN_LETTER].map((letter) => {
    const row = LETTER_ROWS.findIndex((letters) => letters.includes(letter));
    return { row, column: LETTER_ROWS[row].indexOf(letter) };
  });
  const squareColumn = (major.column - origin.column) * LETTER_ROWS.length + minor.column;
  const squareRow = (major.row - origin.row) * LETTER_ROWS.length + minor.row;
  return (squareRow * 10 + Number(northDigit)) * TILE_COLUMN_COUNT + squareColumn * 10 + Number(eastDigit);
}

function decodeTile(filePath: string, archive: Uint8Array): Int16Array {
  try {
    const [grid] = Object.values(unzipSync(archive, { filter: ({ name }) => /\.asc$/i.test(name) }));
    if (!grid) throw new Error('a tile has no .asc entry');
    return parseAsciiGrid(grid, SAMPLES_PER_SIDE * SAMPLES_PER_SIDE);
  } catch (cause) {
    throw createCorruptSourceError(filePath, cause);
  }
}

/** Opens an OS Terrain 50 archive. Each tile is decoded on first use and then kept (80 KB). */
export function readTerrain(filePath: string): Terrain {
  const entries = Object.entries(readZipEntries(filePath, TILE_ARCHIVE_PATTERN));
  const archives = new Map(entries.map(([name, archive]) => [getTileIndex(name), archive]));
  const tiles = new Array<Int16Array | null | undefined>(TILE_COLUMN_COUNT * TILE_ROW_COUNT).fill(undefined);
  const projectToGrid = createGridProjection();

  function loadTile(tileIndex: number): Int16Array | null {
    const archive = archives.get(tileIndex);
    archives.delete(tileIndex);
    return archive ? decodeTile(filePath, archive) : null;
  }

  function getSampleDm(column: number, row: number): number {
    const tileRow = Math.floor(row / SAMPLES_PER_SIDE);
    const tileColumn = Math.floor(column / SAMPLES_PER_SIDE);
    const tileIndex = tileRow * TILE_COLUMN_COUNT + tileColumn;
    if (tiles[tileIndex] === undefined) tiles[tileIndex] = loadTile(tileIndex);
    const tile = tiles[tileIndex];
    const rowFromNorth = (tileRow + 1) * SAMPLES_PER_SIDE - 1 - row;
    const columnFromWest = column - tileColumn * SAMPLES_PER_SIDE;
    return tile ? tile[rowFromNorth * SAMPLES_PER_SIDE + columnFromWest] : NaN;
  }

  function getGridElevationM(easting: number, northing: number): number {
    // Samples lie at the centres of their grid cells.
    const x = easting / SAMPLE_SPACING_M - 0.5;
    const y = northing / SAMPLE_SPACING_M - 0.5;
    if (!(x >= 0 && y >= 0 && easting < TILE_COLUMN_COUNT * TILE_SIZE_M)) return NaN;
    const column = Math.floor(x);
    const row = Math.floor(y);
    const elevationDm = interpolateBilinear(
      getSampleDm(column, row),
      getSampleDm(column + 1, row),
      getSampleDm(column, row + 1),
      getSampleDm(column + 1, row + 1),
      x - column,
      y - row,
    );
    const isBesideMissingTile = Number.isNaN(elevationDm);
    return (
      (isBesideMissingTile ? getSampleDm(Math.round(x), Math.round(y)) : elevationDm) / DECIMETRES_PER_METRE
    );
  }

  return {
    getGridElevationM,
    getElevationM(lat, lon) {
      const { easting, northing } = projectToGrid(lat, lon);
      return getGridElevationM(easting, northing);
    },
  };
}
