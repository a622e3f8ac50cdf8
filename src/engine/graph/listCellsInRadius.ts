import type { LatLon } from '@/types/geo';

import { createProjection } from '../geo/projection';
import {
  CELL_LAT_UNITS,
  CELL_LON_UNITS,
  getCellAddress,
  UNITS_PER_DEGREE,
  type CellAddress,
} from './cellGrid';

function getDistanceToInterval(min: number, max: number): number {
  return Math.max(min, -max, 0);
}

/** The cells that a circle overlaps, in rows from the south-west. */
export function listCellsInRadius(center: LatLon, radiusM: number): CellAddress[] {
  const { toX, toY, toLatLon } = createProjection(center);
  const [first, last] = [toLatLon(-radiusM, -radiusM), toLatLon(radiusM, radiusM)].map(({ lat, lon }) =>
    getCellAddress(lat * UNITS_PER_DEGREE, lon * UNITS_PER_DEGREE),
  );
  const getSouthY = (row: number): number => toY((row * CELL_LAT_UNITS) / UNITS_PER_DEGREE);
  const getWestX = (column: number): number => toX((column * CELL_LON_UNITS) / UNITS_PER_DEGREE);

  const addresses: CellAddress[] = [];
  for (let row = first.row; row <= last.row; row++) {
    const northM = getDistanceToInterval(getSouthY(row), getSouthY(row + 1));
    for (let column = first.column; column <= last.column; column++) {
      const eastM = getDistanceToInterval(getWestX(column), getWestX(column + 1));
      if (Math.hypot(eastM, northM) <= radiusM) addresses.push({ row, column });
    }
  }
  return addresses;
}
