import { TypedList } from '../collections/TypedList';
import type { VertexList } from './VertexList';

/** Offsets within an edge's record. */
const FIRST_INDEX = 0;
const LAST_INDEX = 1;
const ATTRIBUTES = 2;
const RECORD_LENGTH = 3;

/**
 * The edges of the network. Each is an inclusive range of indexes into a sequence of vertices, so lists
 * that are derived by splitting or filtering share that sequence and copy no geometry.
 */
export class EdgeList {
  private readonly records: TypedList<Int32Array>;

  constructor(
    readonly vertices: VertexList,
    readonly sequence = new TypedList(Int32Array),
    initialCapacity = 0,
  ) {
    this.records = new TypedList(Int32Array, initialCapacity * RECORD_LENGTH);
  }

  get count(): number {
    return this.records.length / RECORD_LENGTH;
  }

  add(firstIndex: number, lastIndex: number, attributes: number): void {
    const offset = this.records.extend(RECORD_LENGTH);
    this.records.values[offset + FIRST_INDEX] = firstIndex;
    this.records.values[offset + LAST_INDEX] = lastIndex;
    this.records.values[offset + ATTRIBUTES] = attributes;
  }

  getFirstIndex(edge: number): number {
    return this.records.values[edge * RECORD_LENGTH + FIRST_INDEX];
  }

  getLastIndex(edge: number): number {
    return this.records.values[edge * RECORD_LENGTH + LAST_INDEX];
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

  /** Distance from `vertex` to the segment that starts at `sequenceIndex`. */
  getDistanceToSegmentM(vertex: number, sequenceIndex: number): number {
    return this.vertices.getDistanceToSegmentM(
      vertex,
      this.getVertex(sequenceIndex),
      this.getVertex(sequenceIndex + 1),
    );
  }

  getLengthM(edge: number): number {
    let lengthM = 0;
    for (let index = this.getFirstIndex(edge); index < this.getLastIndex(edge); index++) {
      lengthM += this.getSegmentLengthM(index);
    }
    return lengthM;
  }

  /** Removes whole segments from the end at `vertex`, up to `lengthM`, which must be less than the edge's length. */
  trim(edge: number, vertex: number, lengthM: number): void {
    const isAtStart = this.getStartVertex(edge) === vertex;
    const getEndSegmentLengthM = (): number =>
      this.getSegmentLengthM(isAtStart ? this.getFirstIndex(edge) : this.getLastIndex(edge) - 1);
    let remainingM = lengthM;
    while (getEndSegmentLengthM() <= remainingM) {
      remainingM -= getEndSegmentLengthM();
      if (isAtStart) this.records.values[edge * RECORD_LENGTH + FIRST_INDEX]++;
      else this.records.values[edge * RECORD_LENGTH + LAST_INDEX]--;
    }
  }

  getAttributes(edge: number): number {
    return this.records.values[edge * RECORD_LENGTH + ATTRIBUTES];
  }

  setAttributes(edge: number, attributes: number): void {
    this.records.values[edge * RECORD_LENGTH + ATTRIBUTES] = attributes;
  }

  /** `bits` are EdgeFlag or EdgeTrait values. */
  hasAnyBit(edge: number, bits: number): boolean {
    return (this.records.values[edge * RECORD_LENGTH + ATTRIBUTES] & bits) !== 0;
  }

  addBits(edge: number, bits: number): void {
    this.records.values[edge * RECORD_LENGTH + ATTRIBUTES] |= bits;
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
