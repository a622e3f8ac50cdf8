import dayjs from 'dayjs';

import type { DeadlineChange } from '@/types/changes';
import type { RouteRequest } from '@/types/route';

import { formatClockTime, getSunset } from '../daylight';
import type { TurnContext } from '../turn';
import { applyLength } from './applyLength';

/** Less time than this fits no walk, so the user is taken to be planning for another day. */
const MIN_AVAILABLE_MINUTES = 20;

/** Converts "back by 4" or "before dark" to a time limit for a walk that starts now. */
export function applyDeadline(
  context: TurnContext,
  request: RouteRequest,
  { minuteOfDay }: DeadlineChange,
): Partial<RouteRequest> {
  const now = context.services.getCurrentTime();
  const deadline =
    minuteOfDay === null ? getSunset(now, request.start) : dayjs(now).startOf('day').minute(minuteOfDay);
  const label = `${minuteOfDay === null ? 'sunset at ' : ''}${formatClockTime(deadline)}`;
  const availableMinutes = deadline.diff(now, 'minute');
  if (availableMinutes < MIN_AVAILABLE_MINUTES) {
    context.sentences.push(`It's too late today to be back by ${label}, so I haven't set a time limit.`);
    return {};
  }
  context.sentences.push(`Setting off now, you should be back by ${label}.`);
  // Without the older time limit, a later deadline cannot lengthen the target.
  const { maxMinutes: _, ...bounds } = request.bounds;
  return applyLength(
    context,
    { ...request, bounds },
    { type: 'length', target: null, minimums: [], maximums: [{ value: availableMinutes, unit: 'minutes' }] },
  );
}
