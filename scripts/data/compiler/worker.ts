import { parentPort, workerData } from 'node:worker_threads';

import { DataBuildError } from '../DataBuildError';
import { compilePathFiles } from './compilePathFiles';
import { compilePlaceFiles } from './compilePlaceFiles';
import type { BundleFiles, WorkerMessage, WorkerTask } from './messages';

function postMessage(message: WorkerMessage): void {
  parentPort?.postMessage(message);
}

function runTask({ target, input }: WorkerTask): Promise<BundleFiles> {
  if (target === 'places') return compilePlaceFiles(input);
  return compilePathFiles(input, (progress) => postMessage({ type: 'progress', progress }));
}

runTask(workerData).then(
  (files) => postMessage({ type: 'result', files }),
  (error: unknown) => {
    // An error loses its class on the way to the parent thread.
    if (!(error instanceof DataBuildError)) throw error;
    postMessage({ type: 'invalid_input', message: error.message });
  },
);
