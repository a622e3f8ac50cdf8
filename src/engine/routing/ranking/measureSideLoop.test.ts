import { buildTestGraph, createWay } from '../../../../test/support/testGraphs';
import { sumLengthM } from '../network/arcs';
import { buildNetwork } from '../network/buildNetwork';
import { measureLongestSideLoopM } from './measureSideLoop';

async function measureWay(pointList) {
  const graph = buildTestGraph({ ways: [createWay(pointList)] });
  const arcs = Array.from({ length: graph.edgeCount }, (_, edge) => edge * 2);
  return measureLongestSideLoopM(await buildNetwork(graph, async () => {}), arcs, sumLengthM(graph, arcs));
}

describe('measureLongestSideLoopM', () => {
  it('is zero for an open loop', async () => {
    expect(await measureWay('0,0 1000,0 1000,1000 0,1000 0,0')).toBe(0);
  });

  it('measures an excursion out and back on parallel paths', async () => {
    expect(await measureWay('0,10 1050,10 1550,10 1550,30 1050,30 1050,1000 0,1000 0,10')).toBeCloseTo(
      1020,
      0,
    );
  });
});
