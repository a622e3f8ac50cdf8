import dayjs, { type Dayjs } from 'dayjs';
import { getTimes } from 'suncalc';

import type { LatLon } from '@/types/geo';

/** Sunset on the day of `now`. The sun sets every day at UK latitudes. */
export function getSunset(now: Date, position: LatLon): Dayjs {
  return dayjs(getTimes(now, position.lat, position.lon).sunset);
}

export function formatClockTime(time: Dayjs): string {
  return time.format('h:mm a');
}
