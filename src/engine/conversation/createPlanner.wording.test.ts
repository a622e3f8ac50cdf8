import { EdgeKind } from '@/engine/graph/edgeCodes';

import {
  createFixedPathSource,
  createTestPlanner,
  runMessages,
  sendMessages,
} from '../../../test/support/conversation/createTestPlanner';
import { createGridWays } from '../../../test/support/testGraphs';

describe('a reply', () => {
  test.each([
    ['up Mam Tor from Edale', / to Mam Tor from Edale\.$/],
    ['from Edale via Mam Tor', / from Edale, via Mam Tor\.$/],
    ['a circuit of Mermaid Pool from Edale', / round Mermaid Pool from Edale\.$/],
    ['4 km round Mermaid Pool', / round the lake from Mermaid Pool: about 4 km\.$/],
  ])('to "%s" names its places in one sentence', async (text, expectedReply) => {
    expect((await runMessages(text)).reply).toMatch(expectedReply);
  });

  test('says when roads could not be avoided', async () => {
    const ways = createGridWays(2000, 500).map((way) => ({ ...way, kind: EdgeKind.TertiaryRoad }));
    const planner = createTestPlanner({ pathSource: createFixedPathSource({ ways }) });
    const { reply } = await sendMessages(planner, '4 km from here, no roads');
    expect(reply).toContain("I couldn't avoid some road walking.");
  });

  test('after sunset says that it would be dark, and gives no advice to go', async () => {
    const planner = createTestPlanner({ getCurrentTime: () => new Date('2026-12-21T18:00:00Z') });
    const { reply } = await sendMessages(planner, '4 km from here');
    expect(reply).toMatch(/Sunset was at .*, so it would be dark if you set off now\.$/);
  });

  test('does not offer the length limit when that is already the length', async () => {
    const planner = createTestPlanner({
      pathSource: createFixedPathSource({ ways: createGridWays(10_000, 1000) }),
    });
    const { state } = await sendMessages(planner, '40 km from here', 'longer');
    expect(state.request.targetDistanceKm).toBe(40);
    expect(state.chips).not.toContain('Make it 40 km');
  });
});
