import { EdgeFlag } from '@/engine/graph/edgeCodes';
import type { LatLonTuple } from '@/types/geo';

import { createHighSpeedRoadPredicate } from '../hazards/createHighSpeedRoadPredicate';
import { createRestrictedWayPredicate } from '../hazards/createRestrictedWayPredicate';
import { createScrambleDetector } from '../hazards/createScrambleDetector';
import { createTidalDetector } from '../hazards/createTidalDetector';
import { createZoneDetector } from '../hazards/createZoneDetector';
import { removeHazards } from '../hazards/removeHazards';
import { clearTraits } from '../rules/edgeAttributes';
import type { Terrain } from '../sources/readTerrain';
import type { AreaMask } from '../spatial/AreaMask';
import { markSteepEdges } from '../terrain/gradient';
import { markFormerRailways, markTowpaths } from '../terrain/markLevelEdges';
import { sampleElevations } from '../terrain/sampleElevations';
import { smoothElevations } from '../terrain/smoothElevations';
import { attachFeatures, type AttachedFeature } from './attachFeatures';
import { createCoastMask } from './createCoastMask';
import type { EdgeList } from './EdgeList';
import { markShortLinks } from './markShortLinks';
import { markFords, markLandCover, markSettlementRoads } from './markSurroundings';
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

function removeForbiddenEdges(edges: EdgeList, sources: NetworkSources, builtUpMask: AreaMask): EdgeList {
  const isRestricted = createRestrictedWayPredicate(edges, sources.restrictedSites);
  const isHighSpeedRoad = createHighSpeedRoadPredicate(edges, builtUpMask);
  return edges.filter((edge) => !isRestricted(edge) && !isHighSpeedRoad(edge));
}

function removeUnsafeSections(
  edges: EdgeList,
  { terrain, landPolygons, featurePoints }: NetworkSources,
  elevationsM: Float32Array,
): EdgeList {
  const detectors = [
    createZoneDetector(edges),
    createScrambleDetector(edges, terrain, elevationsM, featurePoints),
  ];
  if (landPolygons.length > 0) detectors.push(createTidalDetector(edges, landPolygons, elevationsM));
  return removeHazards(edges, detectors);
}

/** The order matters: pavements depend on the land cover, and former railways on the pavements. */
function annotateEdges(
  edges: EdgeList,
  { ways, landCover: { masks }, landPolygons }: NetworkSources,
  builtUpMask: AreaMask,
): void {
  markLandCover(edges, [
    { mask: createCoastMask(landPolygons), flags: EdgeFlag.Coastal | EdgeFlag.Waterside },
    { mask: masks.water.build(), flags: EdgeFlag.Waterside },
    { mask: masks.wood.build(), flags: EdgeFlag.Woodland },
    { mask: masks.park.build(), flags: EdgeFlag.Park },
    { mask: builtUpMask, flags: EdgeFlag.BuiltUp },
  ]);
  markSettlementRoads(edges);
  markFords(edges);
  markTowpaths(edges, masks.canal.build());
  reclassifyPavements(edges, ways);
  markFormerRailways(edges);
}

/** Turns the collected ways into the graph that the app routes on. */
export function compileNetwork(sources: NetworkSources, onProgress?: (fraction: number) => void): Network {
  const { vertices } = sources.ways;
  const { waterways } = sources.landCover;
  const builtUpMask = sources.landCover.masks.builtUp.build();
  const elevationsM = sampleElevations(vertices, sources.terrain);
  onProgress?.(0.2);

  let edges = mergeEdges(removeDuplicateEdges(splitAtJunctions(sources.ways)));
  edges = removeForbiddenEdges(edges, sources, builtUpMask);
  edges = removeFragments(removeUnsafeSections(edges, sources, elevationsM), sources.landPolygons);
  markShortLinks(edges);
  onProgress?.(0.4);

  const features = attachFeatures(edges, sources.featurePoints, waterways, sources.terrain);
  edges = splitAtVertices(edges, (vertex) => vertices.hasMark(vertex, VertexMark.Pinned));
  edges = splitLongEdges(mergeEdges(removeDeadEnds(edges)));
  onProgress?.(0.6);

  annotateEdges(edges, sources, builtUpMask);
  onProgress?.(0.8);

  markSteepEdges(edges, elevationsM);
  smoothElevations(edges, elevationsM);
  // Without traits, a bridge merges with the path on each side of it.
  for (let edge = 0; edge < edges.count; edge++)
    edges.setAttributes(edge, clearTraits(edges.getAttributes(edge)));
  return { edges: splitLongEdges(mergeEdges(edges)), elevationsM, features, waterways };
}
