import { Presets, SingleBar } from 'cli-progress';

import type { ProgressListener } from './compiler/messages';

const STEP_COUNT = 100;
/** How often a line is printed when standard error is not a terminal. */
const LOG_INTERVAL_MS = 10_000;

/** Shows a bar on standard error from the task's first progress report until it ends. */
export async function runWithProgressBar<Result>(
  task: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar(
    {
      format: '{bar} {percentage}% {stage}',
      clearOnComplete: true,
      linewrap: true,
      noTTYOutput: true,
      notTTYSchedule: LOG_INTERVAL_MS,
    },
    Presets.shades_classic,
  );
  try {
    return await task(({ stage, fraction }) => {
      if (!bar.isActive) bar.start(STEP_COUNT, 0, { stage });
      bar.update(Math.round(fraction * STEP_COUNT), { stage });
    });
  } finally {
    bar.stop();
  }
}
