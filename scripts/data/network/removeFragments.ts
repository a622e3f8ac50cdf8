import { isInsideRing } from '@/engine/geo/polygon';
import type { LatLonTuple } from '@/types/geo';

import type { EdgeList } from './EdgeList';
import { findComponents } from './findComponents';

/** A component this long is a network in its own right. */
const MIN_INDEPENDENT_LENGTH_M = 10_000;
const MIN_ISLAND_LENGTH_M = 1000;

/**
 * Removes small disconnected components, so that no start snaps to one. It keeps the longest component
 * overall and the longest on each of `landPolygons`, so real islands keep their paths.
 */
export function removeFragments(edges: EdgeList, landPolygons: LatLonTuple[][][]): EdgeList {
  const { componentByEdge, lengthsM, sampleEdges } = findComponents(edges);
  const outlines = landPolygons.map(([outerRing]) => outerRing.flatMap(([lat, lon]) => [lon, lat]));
  const componentsByLength = [...lengthsM.keys()].sort((first, second) => lengthsM[second] - lengthsM[first]);

  const retainedComponents = new Set(componentsByLength.slice(0, 1));
  const servedOutlines = new Set<number[]>();
  for (const component of componentsByLength.filter((index) => lengthsM[index] >= MIN_ISLAND_LENGTH_M)) {
    const position = edges.vertices.getPosition(edges.getStartVertex(sampleEdges[component]));
    const outline = outlines.find((ring) => isInsideRing(position, ring));
    // The generalised coastline omits some small islands altogether.
    const isLongestOnIsland = outline ? !servedOutlines.has(outline) : outlines.length > 0;
    if (isLongestOnIsland || lengthsM[component] >= MIN_INDEPENDENT_LENGTH_M)
      retainedComponents.add(component);
    if (outline) servedOutlines.add(outline);
  }
  return edges.filter((edge) => retainedComponents.has(componentByEdge[edge]));
}
