import { createPlanner } from '@/engine/conversation/createPlanner';
import { listRequestChips } from '@/engine/conversation/listRequestChips';
import type { ConversationState, Planner, PlannerServices, PlannerTurn } from '@/types/chat';
import type { PathSource } from '@/types/graph';

import { createTerminalServices } from '../../../scripts/plan/createTerminalServices';
import { buildTestGraph, createGridWays, type TestGraphInput, toPosition } from '../testGraphs';
import { createTestGeocoder, TEST_PLACES } from './createTestGeocoder';

/** Local time, so that clock times in messages mean the same in every time zone. */
const MIDSUMMER_NOON = new Date(2026, 5, 21, 12);

export function createFixedPathSource(input: TestGraphInput): PathSource {
  const graph = buildTestGraph(input);
  return { fetchWays: async () => graph };
}

/** A lattice that is flat to the west of Edale and rises to the east. */
export const GRID_PATH_SOURCE = createFixedPathSource({
  ways: createGridWays(5000, 500),
  features: TEST_PLACES.flatMap(({ at, kind, name }) =>
    kind === 'pub' || kind === 'cafe' || kind === 'car_park' ? [{ at, kind, name }] : [],
  ),
  getElevationM: (x) => 100 + Math.max(0, x) / 10,
});

export function createTestPlanner(
  overrides: Partial<PlannerServices> = {},
  state?: ConversationState,
): Planner {
  const data = { geocoder: createTestGeocoder(), pathSource: GRID_PATH_SOURCE };
  const services = createTerminalServices(data, toPosition([0, 0]));
  return createPlanner({ ...services, getCurrentTime: () => MIDSUMMER_NOON, ...overrides }, state);
}

/** Sends each message after the reply to the one before, and returns the last turn. */
export async function sendMessages(planner: Planner, ...messages: string[]): Promise<PlannerTurn> {
  const turns = [];
  for (const text of messages) turns.push(await planner.send({ type: 'text', text }));
  return turns[turns.length - 1];
}

export function runMessages(...messages: string[]): Promise<PlannerTurn> {
  return sendMessages(createTestPlanner(), ...messages);
}

/** The request's chip labels, without the default start and shape: "8 km, Less climbing". */
export function summariseRequest({ state }: PlannerTurn): string | null {
  if (!state.request) return null;
  const labels = listRequestChips(state.request, 'km').map((chip) => chip.label);
  return labels.filter((label) => label !== 'From Edale' && label !== 'Circular').join(', ');
}
