import { EdgeKind } from '@/engine/graph/edgeCodes';

import type { EdgeList } from '../network/EdgeList';
import { getCoverFlags } from '../network/markSurroundings';
import type { RestrictedSiteCollector } from '../network/RestrictedSiteCollector';
import { EdgeTrait, getKind, isPublicRoad } from '../rules/edgeAttributes';

const INSIDE_SITE = 1;

/** Matches the ways inside a restricted site, except public roads and ways whose tags admit walkers. */
export function createRestrictedWayPredicate(
  edges: EdgeList,
  { masks }: RestrictedSiteCollector,
): (edge: number) => boolean {
  const pathLayers = [{ mask: masks.secure.build(), flags: INSIDE_SITE }];
  const vehicleWayLayers = [...pathLayers, { mask: masks.works.build(), flags: INSIDE_SITE }];
  return (edge) => {
    const kind = getKind(edges.getAttributes(edge));
    if (isPublicRoad(kind) || edges.hasAnyBit(edge, EdgeTrait.TaggedOpen)) return false;
    const isVehicleWay = kind === EdgeKind.Track || kind === EdgeKind.ServiceRoad;
    return getCoverFlags(edges, edge, isVehicleWay ? vehicleWayLayers : pathLayers) === INSIDE_SITE;
  };
}
