import { EdgeFlag } from '@/engine/graph/edgeCodes';
import type { LatLonTuple } from '@/types/geo';

import { createScrambleDetector } from '../hazards/createScrambleDetector';
import { createTidalDetector } from '../hazards/createTidalDetector';
import { createZoneDetector } from '../hazards/createZoneDetector';
import { removeHazards } from '../hazards/removeHazards';
import { clearTraits } from '../rules/edgeAttributes';
import type { Terrain } from '../sources/readTerrain';
import { markSteepEdges } from '../terrain/gradient';
import { markFormerRailways, markTowpaths } from '../terrain/markLevelEdges';
import { sampleElevations } from '../terrain/sampleElevations';
import { smoothElevations } from '../terrain/smoothElevations';
import { attachFeatures, type AttachedFeature } from './attachFeatures';
import { createCoastMask } from './createCoastMask';
import type { EdgeList } from './EdgeList';
import { markShortLinks } from './markShortLinks';
import { markEdgesInside, markFords, markSettlementRoads } from './markSurroundings';
import { mergeEdges } from './mergeEdges';
import type { OsmLayers } from './readOsmLayers';
import { reclassifyPavements } from './reclassifyPavements';
import { removeDeadEnds } from './removeDeadEnds';
import { removeDuplicateEdges } from './removeDuplicateEdges';
import { removeFragments } from './removeFragments';
import { splitAtJunctions, splitAtVertices, splitLongEdges } from './splitEdges';
import { VertexMark } from './VertexList';
import type { WaterwayIndex } from './WaterwayIndex';

interface NetworkSources extends OsmLayers {
  terrain: Terrain;
  /** Empty for data that is not of a real place, which then has no sea. */
  landPolygons: LatLonTuple[][][];
}

export interface Network {
  edges: EdgeList;
  /** Smoothed elevation of each vertex; NaN where there is no terrain data. */
  elevationsM: Float32Array;
  features: AttachedFeature[];
  waterways: WaterwayIndex;
}

function removeUnsafeSections(
  edges: EdgeList,
  { terrain, landPolygons }: NetworkSources,
  elevationsM: Float32Array,
): EdgeList {
  const detectors = [createZoneDetector(edges), createScrambleDetector(edges, terrain, elevationsM)];
  if (landPolygons.length > 0) detectors.push(createTidalDetector(edges, landPolygons, elevationsM));
  return removeHazards(edges, detectors);
}

/** The order matters: pavements depend on the land cover, and former railways on the pavements. */
function annotateEdges(edges: EdgeList, { landCover: { masks }, landPolygons }: NetworkSources): void {
  markEdgesInside(edges, createCoastMask(landPolygons), EdgeFlag.Coastal | EdgeFlag.Waterside);
  markEdgesInside(edges, masks.water.build(), EdgeFlag.Waterside);
  markEdgesInside(edges, masks.wood.build(), EdgeFlag.Woodland);
  markEdgesInside(edges, masks.park.build(), EdgeFlag.Park);
  markEdgesInside(edges, masks.builtUp.build(), EdgeFlag.BuiltUp);
  markSettlementRoads(edges);
  markFords(edges);
  markTowpaths(edges, masks.canal.build());
  reclassifyPavements(edges);
  markFormerRailways(edges);
}

/** Turns the collected ways into the graph that the app routes on. */
export function compileNetwork(sources: NetworkSources, onProgress?: (fraction: number) => void): Network {
  const { vertices } = sources.ways;
  const { waterways } = sources.landCover;
  const elevationsM = sampleElevations(vertices, sources.terrain);
  onProgress?.(0.2);

  let edges = mergeEdges(removeDuplicateEdges(splitAtJunctions(sources.ways)));
  edges = removeFragments(removeUnsafeSections(edges, sources, elevationsM), sources.landPolygons);
  markShortLinks(edges);
  onProgress?.(0.4);

  const features = attachFeatures(edges, sources.featurePoints, waterways);
  edges = splitAtVertices(edges, (vertex) => vertices.hasMark(vertex, VertexMark.Pinned));
  edges = splitLongEdges(mergeEdges(removeDeadEnds(edges)));
  onProgress?.(0.6);

  annotateEdges(edges, sources);
  onProgress?.(0.8);

  markSteepEdges(edges, elevationsM);
  smoothElevations(edges, elevationsM);
  // Without traits, a bridge merges with the path on each side of it.
  for (let edge = 0; edge < edges.count; edge++)
    edges.setAttributes(edge, clearTraits(edges.getAttributes(edge)));
  return { edges: splitLongEdges(mergeEdges(edges)), elevationsM, features, waterways };
}
