import type { VertexList } from '../network/VertexList';
import type { Terrain } from '../sources/readTerrain';
import { toDegrees } from '../spatial/units';

/** Ground elevation in metres at each vertex; NaN where there is no data. */
export function sampleElevations(vertices: VertexList, terrain: Terrain): Float32Array {
  const elevationsM = new Float32Array(vertices.count);
  for (let vertex = 0; vertex < vertices.count; vertex++) {
    elevationsM[vertex] = terrain.getElevationM(
      toDegrees(vertices.getLatUnits(vertex)),
      toDegrees(vertices.getLonUnits(vertex)),
    );
  }
  return elevationsM;
}
