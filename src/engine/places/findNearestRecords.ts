import { getBoundingBox, getDistanceM } from '@/engine/geo/measure';
import type { LatLon } from '@/types/geo';
import type { PlaceKind } from '@/types/places';

import { CELLS_PER_DEGREE, getCellKey, getCellLayer, type PlaceRow } from './gazetteerFormat';
import { decodeRows, type Gazetteer, getRowKind, getRowPosition, type PlaceRecord } from './openGazetteer';

/** Bounds the number of cells read where there is nothing to find. */
const MAX_SEARCH_RADIUS_M = 50_000;

export interface NearestQuery {
  position: LatLon;
  kinds: PlaceKind[];
  maxDistanceM: number;
  maxCount: number;
}

function clampToCell(degrees: number, cellIndex: number): number {
  return Math.min(Math.max(degrees, cellIndex / CELLS_PER_DEGREE), (cellIndex + 1) / CELLS_PER_DEGREE);
}

function listCellsByDistance(
  position: LatLon,
  radiusM: number,
): { row: number; column: number; distanceM: number }[] {
  const [minColumn, minRow, maxColumn, maxRow] = getBoundingBox([[position.lat, position.lon]], radiusM).map(
    (degrees) => Math.floor(degrees * CELLS_PER_DEGREE),
  );
  const cells = [];
  for (let row = minRow; row <= maxRow; row++) {
    for (let column = minColumn; column <= maxColumn; column++) {
      const closestPoint = { lat: clampToCell(position.lat, row), lon: clampToCell(position.lon, column) };
      cells.push({ row, column, distanceM: getDistanceM(position, closestPoint) });
    }
  }
  return cells.sort((first, second) => first.distanceM - second.distanceM);
}

/** Returns records nearest first. It stops reading cells once no further cell can hold a nearer record. */
export async function findNearestRecords(gazetteer: Gazetteer, query: NearestQuery): Promise<PlaceRecord[]> {
  const { position, kinds, maxCount } = query;
  const layers = [...new Set(kinds.map(getCellLayer))];
  let radiusM = Math.min(query.maxDistanceM, MAX_SEARCH_RADIUS_M);
  let nearest: { row: PlaceRow; distanceM: number }[] = [];

  for (const cell of listCellsByDistance(position, radiusM)) {
    if (cell.distanceM > radiusM) break;
    for (const layer of layers) {
      (await gazetteer.cells.get(getCellKey(layer, cell.row, cell.column)))?.forEach((row) => {
        const distanceM = getDistanceM(position, getRowPosition(row));
        if (distanceM <= radiusM && kinds.includes(getRowKind(row))) nearest.push({ row, distanceM });
      });
    }
    nearest = nearest.sort((first, second) => first.distanceM - second.distanceM).slice(0, maxCount);
    if (nearest.length === maxCount) radiusM = nearest[maxCount - 1].distanceM;
  }
  return decodeRows(
    gazetteer,
    nearest.map(({ row }) => row),
  );
}
