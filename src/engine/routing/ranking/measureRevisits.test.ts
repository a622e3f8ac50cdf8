import { buildTestGraph, createWay } from '../../../../test/support/testGraphs';
import { sumLengthM } from '../network/arcs';
import { buildNetwork } from '../network/buildNetwork';
import { measureRevisits } from './measureRevisits';

/** A square with an excursion of 500 m each way, on two paths 2 m apart. */
const EXCURSION = '0,10 1050,10 1550,10 1550,12 1050,12 1050,1000 0,1000 0,10';

async function measureWay(pointList) {
  const graph = buildTestGraph({ ways: [createWay(pointList)] });
  const arcs = Array.from({ length: graph.edgeCount }, (_, edge) => edge * 2);
  return measureRevisits(await buildNetwork(graph, async () => {}), arcs, sumLengthM(graph, arcs));
}

describe('measureRevisits', () => {
  it('finds none on an open loop', async () => {
    expect(await measureWay('0,0 1000,0 1000,1000 -500,1000 0,0')).toEqual({
      longestSideLoopM: 0,
      parallelM: 0,
    });
  });

  it('measures both legs of an excursion as a side loop', async () => {
    expect(Math.abs((await measureWay(EXCURSION)).longestSideLoopM - 1000)).toBeLessThan(100);
  });

  it('measures the return leg of an excursion as parallel', async () => {
    expect(Math.abs((await measureWay(EXCURSION)).parallelM - 500)).toBeLessThan(150);
  });
});
