import dayjs, { type Dayjs } from 'dayjs';
import { getTimes } from 'suncalc';

import type { ConversationView } from '@/types/chat';
import type { LatLon } from '@/types/geo';
import type { RouteOption } from '@/types/route';

/** Sunset on the day of `now`. The sun sets every day at UK latitudes. */
export function getSunset(now: Date, position: LatLon): Dayjs {
  return dayjs(getTimes(now, position.lat, position.lon).sunset);
}

export function formatClockTime(time: Dayjs): string {
  return time.format('h:mm a');
}

/** The note appears once: not again while the previous options also ended after sunset. */
export function describeLateFinish(
  now: Date,
  previous: ConversationView,
  { request, options }: ConversationView,
): string | null {
  if (!request) return null;
  const sunset = getSunset(now, request.start);
  const daylightMinutes = sunset.diff(now, 'minute');
  const endsAfterSunset = (option: RouteOption): boolean => option.estMinutes > daylightMinutes;
  if (!options.some(endsAfterSunset) || previous.options.some(endsAfterSunset)) return null;
  const time = formatClockTime(sunset);
  return sunset.isBefore(now)
    ? `Sunset was at ${time}, so take a torch if you go now.`
    : `Setting off now, you could finish after sunset (${time}), so take a torch.`;
}
