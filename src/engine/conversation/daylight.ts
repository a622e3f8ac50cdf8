import dayjs, { type Dayjs } from 'dayjs';
import { getTimes } from 'suncalc';

import type { LatLon } from '@/types/geo';

import type { TurnContext } from './turn';

/** Sunset on the day of `now`. The sun sets every day at UK latitudes. */
export function getSunset(now: Date, position: LatLon): Dayjs {
  return dayjs(getTimes(now, position.lat, position.lon).sunset);
}

export function formatClockTime(time: Dayjs): string {
  return time.format('h:mm a');
}

/** Warns, once a day for each start, that an option started now would end after sunset. */
export function addSunsetNote(context: TurnContext): void {
  const { request, options, sunsetNoteDate } = context.state;
  const now = context.services.getCurrentTime();
  const today = dayjs(now).format('YYYY-MM-DD');
  if (!request || sunsetNoteDate === today) return;
  const sunset = getSunset(now, request.start);
  if (options.every((option) => option.estMinutes <= sunset.diff(now, 'minute'))) return;
  context.sentences.push(
    sunset.isBefore(now)
      ? `Sunset was at ${formatClockTime(sunset)}, so it would be dark if you set off now.`
      : `Sunset is at ${formatClockTime(sunset)}, so it would be getting dark before you were back.`,
  );
  context.state = { ...context.state, sunsetNoteDate: today };
}
