import type { LatLonTuple } from '@/types/geo';

import type { IdIndex } from '../collections/IdIndex';
import { assembleRings } from './assembleRings';
import type { OsmHandler, OsmTags } from './osmTypes';
import type { RawRelation, RawWay } from './primitiveBlock';

/** OSM's own precision, which fits 32 bits. */
const OSM_UNITS_PER_DEGREE = 1e7;

/** The ids that the accepted ways and relations refer to. */
export interface OsmSelection {
  nodeIds: IdIndex;
  wayIds: IdIndex;
  memberWayIds: IdIndex;
}

/** Resolves references to coordinates and passes each element to its handlers once, however many files hold it. */
export class OsmResolver {
  private readonly lats: Int32Array;
  private readonly lons: Int32Array;
  private readonly isNodeLoaded: Uint8Array;
  private readonly isWayHandled: Uint8Array;
  private readonly handledNodeIds = new Set<number>();
  private readonly memberLines = new Map<number, number[]>();

  constructor(
    private readonly selection: OsmSelection,
    private readonly handlers: OsmHandler[],
  ) {
    this.lats = new Int32Array(selection.nodeIds.size);
    this.lons = new Int32Array(selection.nodeIds.size);
    this.isNodeLoaded = new Uint8Array(selection.nodeIds.size);
    this.isWayHandled = new Uint8Array(selection.wayIds.size);
  }

  addNode(id: number, lat: number, lon: number, tags: OsmTags | null): void {
    const nodeIndex = this.selection.nodeIds.indexOf(id);
    if (nodeIndex >= 0) {
      this.lats[nodeIndex] = Math.round(lat * OSM_UNITS_PER_DEGREE);
      this.lons[nodeIndex] = Math.round(lon * OSM_UNITS_PER_DEGREE);
      this.isNodeLoaded[nodeIndex] = 1;
    }
    if (tags === null || this.handledNodeIds.has(id)) return;
    for (const handler of this.handlers) {
      if (!handler.acceptsElement(tags, 'node')) continue;
      this.handledNodeIds.add(id);
      handler.handleNode?.({ id, lat, lon, tags, nodeIndex });
    }
  }

  addWay({ id, tags, nodeIds }: RawWay): void {
    const wayIndex = this.selection.wayIds.indexOf(id);
    if (wayIndex < 0 || this.isWayHandled[wayIndex]) return;
    this.isWayHandled[wayIndex] = 1;
    for (const nodeIndexes of this.splitAtMissingNodes(nodeIds)) {
      if (this.selection.memberWayIds.indexOf(id) >= 0) this.memberLines.set(id, nodeIndexes);
      const way = { id, tags, nodeIndexes, points: this.getPoints(nodeIndexes) };
      for (const handler of this.handlers) {
        if (handler.acceptsElement(tags, 'way')) handler.handleWay?.(way);
      }
    }
  }

  addRelation({ id, tags, wayMembers }: RawRelation): void {
    const outerRings = this.getRings(wayMembers.filter(({ role }) => role === 'outer' || role === ''));
    if (outerRings.length === 0) return;
    const innerRings = this.getRings(wayMembers.filter(({ role }) => role === 'inner'));
    for (const handler of this.handlers) {
      if (handler.acceptsElement(tags, 'relation'))
        handler.handleArea?.({ id, tags, outerRings, innerRings });
    }
  }

  /** A clipped extract omits nodes. Joining across the gap would invent a straight path. */
  private splitAtMissingNodes(nodeIds: number[]): number[][] {
    const nodeIndexes = nodeIds.map((nodeId) => this.selection.nodeIds.indexOf(nodeId));
    const runs: number[][] = [];
    for (let start = 0, end = 0; end <= nodeIndexes.length; end++) {
      if (end < nodeIndexes.length && this.hasPosition(nodeIndexes[end])) continue;
      if (end - start > 1) runs.push(nodeIndexes.slice(start, end));
      start = end + 1;
    }
    return runs;
  }

  private hasPosition(nodeIndex: number): boolean {
    return nodeIndex >= 0 && this.isNodeLoaded[nodeIndex] === 1;
  }

  private getPoints(nodeIndexes: number[]): LatLonTuple[] {
    return nodeIndexes.map((index) => [
      this.lats[index] / OSM_UNITS_PER_DEGREE,
      this.lons[index] / OSM_UNITS_PER_DEGREE,
    ]);
  }

  private getRings(members: RawRelation['wayMembers']): LatLonTuple[][] {
    const lines = members.map(({ id }) => this.memberLines.get(id)).filter((line) => line !== undefined);
    return assembleRings(lines).map((ring) => this.getPoints(ring));
  }
}
