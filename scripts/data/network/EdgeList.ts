import { TypedList } from '../collections/TypedList';
import type { VertexList } from './VertexList';

/**
 * The edges of the network. Each is an inclusive range of indexes into a sequence of vertices, so lists
 * that are derived by splitting or filtering share that sequence and copy no geometry.
 */
export class EdgeList {
  private readonly firstIndexes: TypedList<Int32Array>;
  private readonly lastIndexes: TypedList<Int32Array>;
  private readonly attributes: TypedList<Int32Array>;

  constructor(
    readonly vertices: VertexList,
    readonly sequence = new TypedList(Int32Array),
    initialCapacity = 0,
  ) {
    this.firstIndexes = new TypedList(Int32Array, initialCapacity);
    this.lastIndexes = new TypedList(Int32Array, initialCapacity);
    this.attributes = new TypedList(Int32Array, initialCapacity);
  }

  get count(): number {
    return this.attributes.length;
  }

  add(firstIndex: number, lastIndex: number, attributes: number): void {
    this.firstIndexes.push(firstIndex);
    this.lastIndexes.push(lastIndex);
    this.attributes.push(attributes);
  }

  getFirstIndex(edge: number): number {
    return this.firstIndexes.values[edge];
  }

  getLastIndex(edge: number): number {
    return this.lastIndexes.values[edge];
  }

  getVertex(sequenceIndex: number): number {
    return this.sequence.values[sequenceIndex];
  }

  getStartVertex(edge: number): number {
    return this.getVertex(this.getFirstIndex(edge));
  }

  getEndVertex(edge: number): number {
    return this.getVertex(this.getLastIndex(edge));
  }

  getOppositeVertex(edge: number, vertex: number): number {
    return this.getStartVertex(edge) === vertex ? this.getEndVertex(edge) : this.getStartVertex(edge);
  }

  listVertices(edge: number): number[] {
    const vertices: number[] = [];
    for (let index = this.getFirstIndex(edge); index <= this.getLastIndex(edge); index++) {
      vertices.push(this.getVertex(index));
    }
    return vertices;
  }

  /** Distance from the edge's start to each of its vertices. */
  listDistancesM(edge: number): number[] {
    const distancesM = [0];
    for (let index = this.getFirstIndex(edge); index < this.getLastIndex(edge); index++) {
      distancesM.push(distancesM[distancesM.length - 1] + this.getSegmentLengthM(index));
    }
    return distancesM;
  }

  /** Distance from the vertex at `sequenceIndex` to the next. */
  getSegmentLengthM(sequenceIndex: number): number {
    return this.vertices.getDistanceM(this.getVertex(sequenceIndex), this.getVertex(sequenceIndex + 1));
  }

  getLengthM(edge: number): number {
    let lengthM = 0;
    for (let index = this.getFirstIndex(edge); index < this.getLastIndex(edge); index++) {
      lengthM += this.getSegmentLengthM(index);
    }
    return lengthM;
  }

  getAttributes(edge: number): number {
    return this.attributes.values[edge];
  }

  setAttributes(edge: number, attributes: number): void {
    this.attributes.values[edge] = attributes;
  }

  /** `bits` are EdgeFlag or EdgeTrait values. */
  hasAnyBit(edge: number, bits: number): boolean {
    return (this.attributes.values[edge] & bits) !== 0;
  }

  addBits(edge: number, bits: number): void {
    this.attributes.values[edge] |= bits;
  }

  /** An empty list over the same vertices. Spare capacity is free, since untouched memory is never committed. */
  createEmpty(sequence = this.sequence): EdgeList {
    return new EdgeList(this.vertices, sequence, this.count * 2);
  }

  filter(isRetained: (edge: number) => boolean): EdgeList {
    const result = this.createEmpty();
    for (let edge = 0; edge < this.count; edge++) {
      if (isRetained(edge))
        result.add(this.getFirstIndex(edge), this.getLastIndex(edge), this.getAttributes(edge));
    }
    return result;
  }
}
