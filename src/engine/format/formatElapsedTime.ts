import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';

dayjs.extend(duration);

/** "4:05" under an hour, then "1:04:05". Hours do not wrap at 24. */
export function formatElapsedTime(elapsedMs: number): string {
  const elapsed = dayjs.duration(elapsedMs);
  const hours = Math.floor(elapsed.asHours());
  return hours === 0 ? elapsed.format('m:ss') : `${hours}:${elapsed.format('mm:ss')}`;
}
