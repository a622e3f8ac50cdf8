import { getBoundingBox } from '@/engine/geo/measure';
import type { LatLonTuple } from '@/types/geo';

import { encodePathFiles } from '../cells/encodePathFiles';
import { DataBuildError } from '../DataBuildError';
import { compileNetwork } from '../network/compileNetwork';
import type { EdgeList } from '../network/EdgeList';
import { readOsmLayers } from '../network/readOsmLayers';
import { readCoastline } from '../sources/readCoastline';
import { NO_TERRAIN, readTerrain } from '../sources/readTerrain';
import type { BundleFiles, CompilerInput, ProgressListener } from './messages';

/** Each stage's label, and the range of the whole build's progress that it covers. */
const STAGES = {
  osm: { label: 'Reading OpenStreetMap', start: 0, end: 0.3 },
  network: { label: 'Compiling paths', start: 0.3, end: 0.85 },
  cells: { label: 'Encoding cells', start: 0.85, end: 1 },
};

/** Whether any edge starts within the bounding box of `landPolygons`. */
function hasEdgeInBounds(edges: EdgeList, landPolygons: LatLonTuple[][][]): boolean {
  const [minLon, minLat, maxLon, maxLat] = getBoundingBox(landPolygons.flat(2));
  for (let edge = 0; edge < edges.count; edge++) {
    const { lat, lon } = edges.vertices.getPosition(edges.getStartVertex(edge));
    if (lat >= minLat && lat <= maxLat && lon >= minLon && lon <= maxLon) return true;
  }
  return false;
}

export async function compilePathFiles(
  { sourceFiles, isSynthetic }: CompilerInput,
  onProgress: ProgressListener,
): Promise<BundleFiles> {
  function startStage(name: keyof typeof STAGES): (stageFraction: number) => void {
    const { label, start, end } = STAGES[name];
    onProgress({ stage: label, fraction: start });
    return (stageFraction) => onProgress({ stage: label, fraction: start + (end - start) * stageFraction });
  }

  const terrain = sourceFiles.terrain ? readTerrain(sourceFiles.terrain) : NO_TERRAIN;
  // Ireland is included so that the land border is not taken for a coast.
  const landPolygons = isSynthetic ? [] : readCoastline(['GBR', 'IRL']);
  const layers = await readOsmLayers(sourceFiles.osm, startStage('osm'));
  const network = compileNetwork({ ...layers, terrain, landPolygons }, startStage('network'));
  const hasWays = isSynthetic ? network.edges.count > 0 : hasEdgeInBounds(network.edges, landPolygons);
  if (!hasWays) throw new DataBuildError(`No walkable UK ways in ${sourceFiles.osm.join(', ')}.`);
  return encodePathFiles(network, startStage('cells'));
}
