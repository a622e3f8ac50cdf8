import { Adjacency, countDegrees } from '../network/Adjacency';
import type { EdgeList } from '../network/EdgeList';
import { EdgeTrait } from '../rules/edgeAttributes';

/** Longer than most cuttings and embankments, which the terrain grid does not resolve. */
const LEVEL_WINDOW_M = 800;
const LEVEL_PASS_COUNT = 2;
/** A larger interquartile range within the window is a real hill, which must keep its climb. */
const MAX_LEVEL_SPREAD_M = 25;
const MAX_STRUCTURE_LENGTH_M = 5000;

interface WeightedSample {
  value: number;
  weight: number;
}

/** Sets the interior vertices of `edge` to a constant gradient between its ends. */
function interpolateEdge(edges: EdgeList, edge: number, elevationsM: Float32Array): void {
  const vertices = edges.listVertices(edge);
  const distancesM = edges.listDistancesM(edge);
  const lastIndex = vertices.length - 1;
  const gradient =
    (elevationsM[vertices[lastIndex]] - elevationsM[vertices[0]]) / (distancesM[lastIndex] || 1);
  for (let index = 1; index < lastIndex; index++) {
    elevationsM[vertices[index]] = elevationsM[vertices[0]] + gradient * distancesM[index];
  }
}

/** Moves each interior vertex halfway to the line between its neighbours. */
function smoothEdge(edges: EdgeList, edge: number, elevationsM: Float32Array): void {
  let previousM = elevationsM[edges.getStartVertex(edge)];
  for (let index = edges.getFirstIndex(edge) + 1; index < edges.getLastIndex(edge); index++) {
    const vertex = edges.getVertex(index);
    const runM = edges.getSegmentLengthM(index - 1);
    const fraction = runM / (runM + edges.getSegmentLengthM(index) || 1);
    const interpolatedM = previousM + (elevationsM[edges.getVertex(index + 1)] - previousM) * fraction;
    previousM = elevationsM[vertex];
    elevationsM[vertex] = (previousM + interpolatedM) / 2;
  }
}

function getWeightedQuantile(sortedSamples: WeightedSample[], quantile: number): number {
  let remainingWeight = sortedSamples.reduce((sum, sample) => sum + sample.weight, 0) * quantile;
  let index = 0;
  while (remainingWeight > sortedSamples[index].weight) remainingWeight -= sortedSamples[index++].weight;
  return sortedSamples[index].value;
}

/** A node's weight is the length of line beside it, except where that is above or below the ground. */
function sampleLevelNodes(edges: EdgeList, elevationsM: Float32Array): Map<number, WeightedSample> {
  const samples = new Map<number, WeightedSample>();
  for (let edge = 0; edge < edges.count; edge++) {
    if (!edges.hasAnyBit(edge, EdgeTrait.Level)) continue;
    const lengthM = edges.hasAnyBit(edge, EdgeTrait.Structure) ? 0 : edges.getLengthM(edge);
    for (const vertex of [edges.getStartVertex(edge), edges.getEndVertex(edge)]) {
      const weight = (samples.get(vertex)?.weight ?? 0) + lengthM;
      if (!Number.isNaN(elevationsM[vertex])) samples.set(vertex, { value: elevationsM[vertex], weight });
    }
  }
  return samples;
}

/** A median filter along the line removes the hillsides that it cuts through, and keeps a steady incline. */
function filterLevelNodes(edges: EdgeList, elevationsM: Float32Array): void {
  const levelEdges = new Adjacency(edges, (edge) => edges.hasAnyBit(edge, EdgeTrait.Level));
  const samples = sampleLevelNodes(edges, elevationsM);
  const windows = [...samples.keys()].map((vertex) => {
    const neighbours = [...levelEdges.findShortestPaths(vertex, LEVEL_WINDOW_M).keys()];
    const windowSamples = neighbours.map((neighbour) => samples.get(neighbour));
    return { vertex, windowSamples: windowSamples.filter((sample) => sample !== undefined) };
  });
  for (let pass = 0; pass < LEVEL_PASS_COUNT; pass++) {
    for (const [vertex, sample] of samples) sample.value = elevationsM[vertex];
    for (const { vertex, windowSamples } of windows) {
      windowSamples.sort((first, second) => first.value - second.value);
      const spreadM = getWeightedQuantile(windowSamples, 0.75) - getWeightedQuantile(windowSamples, 0.25);
      if (spreadM <= MAX_LEVEL_SPREAD_M) elevationsM[vertex] = getWeightedQuantile(windowSamples, 0.5);
    }
  }
}

/** A node inside a bridge or tunnel takes the inverse-distance mean of the nodes where that meets the ground. */
function interpolateStructureNodes(edges: EdgeList, elevationsM: Float32Array): void {
  const isStructure = (edge: number): boolean => edges.hasAnyBit(edge, EdgeTrait.Structure);
  const structures = new Adjacency(edges, isStructure);
  const groundDegrees = countDegrees(edges, (edge) => !isStructure(edge));
  const isOnGround = (vertex: number): boolean => groundDegrees[vertex] > 0;
  for (let vertex = 0; vertex < elevationsM.length; vertex++) {
    if (!structures.hasEdges(vertex) || isOnGround(vertex)) continue;
    let weightedSum = 0;
    let totalWeight = 0;
    structures
      .findShortestPaths(vertex, MAX_STRUCTURE_LENGTH_M, isOnGround)
      .forEach(({ distanceM }, other) => {
        if (!isOnGround(other)) return;
        const weight = 1 / Math.max(distanceM, 1);
        weightedSum += elevationsM[other] * weight;
        totalWeight += weight;
      });
    if (totalWeight > 0) elevationsM[vertex] = weightedSum / totalWeight;
  }
}

/** Turns ground elevations into path elevations, in place. Edges share vertices, so they agree at every node. */
export function smoothElevations(edges: EdgeList, elevationsM: Float32Array): void {
  filterLevelNodes(edges, elevationsM);
  interpolateStructureNodes(edges, elevationsM);
  for (let edge = 0; edge < edges.count; edge++) {
    if (edges.hasAnyBit(edge, EdgeTrait.Level | EdgeTrait.Structure))
      interpolateEdge(edges, edge, elevationsM);
    else smoothEdge(edges, edge, elevationsM);
  }
}
