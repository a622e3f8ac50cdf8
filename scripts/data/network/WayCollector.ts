import { getCumulativeDistancesM, toLatLon } from '@/engine/geo/measure';

import { TypedList } from '../collections/TypedList';
import { isOnWalkingRoute } from '../hazards/isOnWalkingRoute';
import { isBlockingBarrier } from '../rules/access';
import { classifyWay, isTaggedHazard, type WayContext } from '../rules/classifyWay';
import { isFord } from '../rules/hazardTags';
import { isInScotland } from '../rules/isInScotland';
import type { OsmElementType, OsmHandler, OsmNode, OsmTags, OsmWay } from '../sources/osmTypes';
import { toUnits } from '../spatial/units';
import { EdgeList } from './EdgeList';
import { VertexList, VertexMark } from './VertexList';

/** Finer than the terrain grid, so that later stages need only look at vertices. */
export const MAX_SEGMENT_LENGTH_M = 40;

/** Builds one edge for each walkable way, cut at blocking barriers. */
export class WayCollector implements OsmHandler {
  readonly edges = new EdgeList(new VertexList());
  /** Vertex plus one, by node index, so that zero means none. */
  private readonly vertexByNode = new TypedList(Int32Array);
  private readonly marksByNode = new TypedList(Uint8Array);
  private readonly barrierTagsByNode = new Map<number, OsmTags>();

  acceptsElement(tags: OsmTags, type: OsmElementType): boolean {
    if (type === 'node') return isFord(tags) || isBlockingBarrier(tags, {});
    return type === 'way' && tags.highway !== undefined;
  }

  handleNode({ tags, nodeIndex }: OsmNode): void {
    if (nodeIndex < 0) return;
    if (isFord(tags)) this.markNode(nodeIndex, VertexMark.Ford);
    if (tags.barrier !== undefined) this.barrierTagsByNode.set(nodeIndex, tags);
  }

  handleWay(way: OsmWay): void {
    const context = this.createContext(way);
    const attributes = classifyWay(way.tags, context);
    if (attributes === null) {
      const marks =
        VertexMark.ExcludedJunction | (isTaggedHazard(way.tags, context) ? VertexMark.HazardEnd : 0);
      for (const nodeIndex of way.nodeIndexes) this.markNode(nodeIndex, marks);
      return;
    }
    let start = 0;
    way.nodeIndexes.forEach((nodeIndex, index) => {
      const barrierTags = this.barrierTagsByNode.get(nodeIndex);
      if (!barrierTags || !isBlockingBarrier(barrierTags, way.tags)) return;
      this.addSection(way, start, index, attributes);
      start = index + 1;
    });
    this.addSection(way, start, way.points.length, attributes);
  }

  private createContext({ points }: OsmWay): WayContext {
    return {
      getLengthM: () => getCumulativeDistancesM(points)[points.length - 1],
      isListedWalk: () => points.map(toLatLon).every(isOnWalkingRoute),
      isInScotland: isInScotland(toLatLon(points[points.length >> 1])),
    };
  }

  private findVertex(nodeIndex: number): number {
    return nodeIndex < this.vertexByNode.length ? this.vertexByNode.values[nodeIndex] - 1 : -1;
  }

  private getNodeMarks(nodeIndex: number): number {
    return nodeIndex < this.marksByNode.length ? this.marksByNode.values[nodeIndex] : 0;
  }

  private markNode(nodeIndex: number, mark: number): void {
    const vertex = this.findVertex(nodeIndex);
    if (vertex >= 0) this.edges.vertices.addMark(vertex, mark);
    else this.marksByNode.set(nodeIndex, this.getNodeMarks(nodeIndex) | mark);
  }

  private getOrAddVertex({ nodeIndexes, points }: OsmWay, index: number): number {
    const existingVertex = this.findVertex(nodeIndexes[index]);
    if (existingVertex >= 0) return existingVertex;
    const vertex = this.edges.vertices.add(toUnits(points[index][0]), toUnits(points[index][1]));
    this.edges.vertices.addMark(vertex, this.getNodeMarks(nodeIndexes[index]));
    this.vertexByNode.set(nodeIndexes[index], vertex + 1);
    return vertex;
  }

  /** Adds the way's points from `start` up to, but not including, `end`. */
  private addSection(way: OsmWay, start: number, end: number, attributes: number): void {
    if (end - start < 2) return;
    const { sequence } = this.edges;
    const firstIndex = sequence.length;
    for (let index = start; index < end; index++) {
      const vertex = this.getOrAddVertex(way, index);
      if (index > start) this.addIntermediateVertices(this.edges.getVertex(sequence.length - 1), vertex);
      sequence.push(vertex);
    }
    this.edges.add(firstIndex, sequence.length - 1, attributes);
  }

  private addIntermediateVertices(from: number, to: number): void {
    const { vertices, sequence } = this.edges;
    const segmentCount = Math.ceil(vertices.getDistanceM(from, to) / MAX_SEGMENT_LENGTH_M);
    const latStep = (vertices.getLatUnits(to) - vertices.getLatUnits(from)) / segmentCount;
    const lonStep = (vertices.getLonUnits(to) - vertices.getLonUnits(from)) / segmentCount;
    for (let step = 1; step < segmentCount; step++) {
      const latUnits = Math.round(vertices.getLatUnits(from) + latStep * step);
      sequence.push(vertices.add(latUnits, Math.round(vertices.getLonUnits(from) + lonStep * step)));
    }
  }
}
