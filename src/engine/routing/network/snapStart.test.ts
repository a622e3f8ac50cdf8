import { buildTestGraph, createWay, toPosition } from '../../../../test/support/testGraphs';
import { getNodePoint } from './points';
import { snapStart } from './snapStart';

const GRAPH_RADIUS_M = 3000;
const createThroughPath = (x) => createWay(`${x},-3000 ${x},-400 ${x},400 ${x},3000`);

async function snapToOffset(graphInput, start) {
  const snapped = await snapStart(
    buildTestGraph(graphInput),
    toPosition(start),
    GRAPH_RADIUS_M,
    async () => {},
  );
  return snapped && Object.values(getNodePoint(snapped.network, snapped.startNode)).map(Math.round);
}

describe('snapStart', () => {
  it('starts at the nearest point of an edge, not at its nearest end', async () => {
    expect(await snapToOffset({ ways: [createThroughPath(30)] }, [0, 100])).toEqual([30, 100]);
  });

  it('ignores a nearer fragment of path', async () => {
    expect(
      await snapToOffset({ ways: [createWay('10,0 10,300'), createThroughPath(900)] }, [0, 100]),
    ).toEqual([900, 100]);
  });

  it('prefers the connected network to a nearer isolated one', async () => {
    const ways = [createWay('10,0 10,500 -500,500 -500,0 10,0'), createThroughPath(200)];
    expect(await snapToOffset({ ways }, [0, 100])).toEqual([200, 100]);
  });

  it('stays on an island whose own network is much nearer than the mainland', async () => {
    const ways = [createWay('10,0 10,500 -500,500 -500,0 10,0'), createThroughPath(1500)];
    expect(await snapToOffset({ ways }, [0, 100])).toEqual([10, 100]);
  });

  it('never starts on the far bank of a river', async () => {
    expect(
      await snapToOffset({ ways: [createThroughPath(40), createThroughPath(-300)], riverX: 20 }, [0, 100]),
    ).toEqual([-300, 100]);
  });

  it('finds nothing when every path is over 2 km away', async () => {
    expect(await snapToOffset({ ways: [createThroughPath(2500)] }, [0, 0])).toBeNull();
  });

  it('finds nothing in an empty graph', async () => {
    expect(await snapToOffset({ ways: [] }, [0, 0])).toBeNull();
  });
});
