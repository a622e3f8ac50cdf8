import { LatLon as GeodesyLatLon } from 'geodesy/osgridref';

/** Interpolating a lattice this fine differs from the exact transform by less than 1 m. */
const LATTICE_STEP_DEG = 0.05;
const MIN_LAT = 49.8;
const MIN_LON = -9;
const ROW_COUNT = 226;
const COLUMN_COUNT = 222;

interface GridPosition {
  easting: number;
  northing: number;
}

function projectExactly(lat: number, lon: number): GridPosition {
  try {
    return new GeodesyLatLon(lat, lon).toOsGrid();
  } catch {
    // geodesy throws for a position outside the National Grid.
    return { easting: NaN, northing: NaN };
  }
}

/** Bilinear interpolation; `east` and `north` are fractions measured from the south-west corner. */
export function interpolateBilinear(
  southWest: number,
  southEast: number,
  northWest: number,
  northEast: number,
  east: number,
  north: number,
): number {
  const south = southWest + (southEast - southWest) * east;
  return south + (northWest + (northEast - northWest) * east - south) * north;
}

/**
 * Returns a fast WGS84 to National Grid conversion, which gives NaN outside the grid. The exact transform
 * is too slow for tens of millions of points, so it runs only on a lattice, on first use.
 */
export function createGridProjection(): (lat: number, lon: number) => GridPosition {
  const eastings = new Float64Array(ROW_COUNT * COLUMN_COUNT);
  const northings = new Float64Array(ROW_COUNT * COLUMN_COUNT);
  const isSquareLoaded = new Uint8Array(ROW_COUNT * COLUMN_COUNT);

  function loadSquare(southWest: number): void {
    for (const index of [southWest, southWest + 1, southWest + COLUMN_COUNT, southWest + COLUMN_COUNT + 1]) {
      if (eastings[index] !== 0) continue;
      const lat = MIN_LAT + Math.floor(index / COLUMN_COUNT) * LATTICE_STEP_DEG;
      const position = projectExactly(lat, MIN_LON + (index % COLUMN_COUNT) * LATTICE_STEP_DEG);
      eastings[index] = position.easting;
      northings[index] = position.northing;
    }
    isSquareLoaded[southWest] = 1;
  }

  function interpolateLattice(values: Float64Array, row: number, column: number): number {
    if (!(row >= 0 && row < ROW_COUNT - 1 && column >= 0 && column < COLUMN_COUNT - 1)) return NaN;
    const south = Math.floor(row) * COLUMN_COUNT + Math.floor(column);
    const north = south + COLUMN_COUNT;
    if (!isSquareLoaded[south]) loadSquare(south);
    const eastFraction = column - Math.floor(column);
    const northFraction = row - Math.floor(row);
    return interpolateBilinear(
      values[south],
      values[south + 1],
      values[north],
      values[north + 1],
      eastFraction,
      northFraction,
    );
  }

  return (lat, lon) => {
    const row = (lat - MIN_LAT) / LATTICE_STEP_DEG;
    const column = (lon - MIN_LON) / LATTICE_STEP_DEG;
    return {
      easting: interpolateLattice(eastings, row, column),
      northing: interpolateLattice(northings, row, column),
    };
  };
}
