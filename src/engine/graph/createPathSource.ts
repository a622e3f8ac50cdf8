import type { BundleReader } from '@/types/bundle';
import type { LatLon } from '@/types/geo';
import type { PathGraph, PathSource } from '@/types/graph';

import { createProjection } from '../geo/projection';
import { createTimeSlicer, type TimeSlicer } from '../scheduling/createTimeSlicer';
import type { Cell } from './cellFormat';
import { CELL_LAT_UNITS, CELL_LON_UNITS, UNITS_PER_DEGREE } from './cellGrid';
import { createCellStore } from './createCellStore';
import { createShapeDecoder } from './createShapeDecoder';
import { crossesAnySegment, type PlanePoint } from './crossesAnySegment';
import { decodeFeatures } from './decodeFeatures';
import { GraphAssembler } from './GraphAssembler';
import { listCellsInRadius } from './listCellsInRadius';

async function mapInSlices<Item, Result>(
  items: Item[],
  slicer: TimeSlicer,
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(transform(item));
    if (slicer.isExpired()) await slicer.yieldMacrotask();
  }
  return results;
}

/** A majority decides, because a large circle on the Antrim coast reaches Kintyre. */
function hasMostlyElevation(cells: Cell[]): boolean {
  const nodeCount = cells.reduce((sum, cell) => sum + cell.nodes.length, 0);
  return cells.reduce((sum, cell) => sum + cell.nodeElevationM.length, 0) > nodeCount / 2;
}

function crossesWaterInCell(cell: Cell, from: LatLon, to: LatLon): boolean {
  const toCellPoint = ({ lat, lon }: LatLon): PlanePoint => [
    lat * UNITS_PER_DEGREE - cell.row * CELL_LAT_UNITS,
    lon * UNITS_PER_DEGREE - cell.column * CELL_LON_UNITS,
  ];
  return crossesAnySegment(toCellPoint(from), toCellPoint(to), cell.waterSegments);
}

async function assembleGraph(
  origin: LatLon,
  radiusM: number,
  cells: Cell[],
  slicer: TimeSlicer,
): Promise<PathGraph> {
  const assembler = new GraphAssembler(origin, radiusM, cells);
  const mappings = await mapInSlices(cells, slicer, (cell) => assembler.addNodes(cell));
  await mapInSlices(mappings, slicer, (mapping) => assembler.addEdges(mapping));

  const { cellEdgeIndexes } = assembler;
  const columns = assembler.getColumns();
  const projection = createProjection(origin);
  const hasElevation = hasMostlyElevation(cells);
  const featuresByCell = await mapInSlices(mappings, slicer, (mapping) =>
    decodeFeatures(mapping, columns, projection),
  );
  return {
    ...columns,
    origin,
    hasElevation,
    features: featuresByCell.flat(),
    getEdgeShape: createShapeDecoder({ columns, mappings, cellEdgeIndexes, projection, hasElevation }),
    isAcrossWater: (from, to) => cells.some((cell) => crossesWaterInCell(cell, from, to)),
  };
}

/** Reads nothing until the first request. Keeps recent cells and the latest graph, which callers must not modify. */
export function createPathSource(bundle: BundleReader): PathSource {
  const cellStore = createCellStore(bundle);
  let latest: { areaKey: string; graph: PathGraph } | null = null;

  return {
    async fetchWays({ lat, lon }, radiusKm) {
      const areaKey = `${lat},${lon},${radiusKm}`;
      if (latest?.areaKey === areaKey) return latest.graph;
      const origin = { lat, lon };
      const radiusM = radiusKm * 1000;
      const slicer = createTimeSlicer();
      const cells = await cellStore.loadCells(listCellsInRadius(origin, radiusM), slicer);
      const graph = await assembleGraph(origin, radiusM, cells, slicer);
      latest = { areaKey, graph };
      return graph;
    },
  };
}
