import { createPlanner } from '@/engine/conversation/createPlanner';
import type { RouteOption, RouteRequest } from '@/types/route';

import { createTerminalServices, type PlannerData } from './createTerminalServices';
import type { Conversation } from './parseInput';

export interface TurnRecord {
  reply: string | null;
  chips: string[];
  request: RouteRequest | null;
  options: RouteOption[];
  ms: number;
}

export async function runConversation(data: PlannerData, conversation: Conversation): Promise<TurnRecord[]> {
  const planner = createPlanner(createTerminalServices(data, conversation.here, conversation.units));
  const turns: TurnRecord[] = [];
  for (const text of conversation.messages) {
    const startTimeMs = performance.now();
    const { reply, state, newOptions } = await planner.send({ type: 'text', text });
    const ms = Number((performance.now() - startTimeMs).toFixed(1));
    turns.push({ reply, chips: state.chips, request: state.request, options: newOptions, ms });
  }
  return turns;
}
