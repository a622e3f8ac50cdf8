/** Coordinates are stored as integers of 0.00001 degrees, about 1 m. */
export const UNITS_PER_DEGREE = 100_000;

/** A cell is about 3.3 km square at the UK's middle latitude. */
export const CELL_LAT_UNITS = 3000;
export const CELL_LON_UNITS = 5000;

/** A file holds a square of cells, one block for each, in rows from the south-west. */
export const CELLS_PER_FILE_SIDE = 12;

export interface CellAddress {
  row: number;
  column: number;
}

export function getCellAddress(latUnits: number, lonUnits: number): CellAddress {
  return { row: Math.floor(latUnits / CELL_LAT_UNITS), column: Math.floor(lonUnits / CELL_LON_UNITS) };
}

/** A unique integer for each cell on Earth. */
export function getCellKey({ row, column }: CellAddress): number {
  return row * ((360 * UNITS_PER_DEGREE) / CELL_LON_UNITS) + column;
}

export function locateCell({ row, column }: CellAddress): { fileName: string; blockIndex: number } {
  const fileRow = Math.floor(row / CELLS_PER_FILE_SIDE);
  const fileColumn = Math.floor(column / CELLS_PER_FILE_SIDE);
  const rowInFile = row - fileRow * CELLS_PER_FILE_SIDE;
  const columnInFile = column - fileColumn * CELLS_PER_FILE_SIDE;
  return {
    // Android resource names cannot hold a minus sign.
    fileName: `paths_${fileRow}_${fileColumn}.bin`.replace(/-/g, 'm'),
    blockIndex: rowInFile * CELLS_PER_FILE_SIDE + columnInFile,
  };
}
