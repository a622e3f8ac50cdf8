import { parentPort, workerData } from 'node:worker_threads';

import { DataBuildError } from '../DataBuildError';
import { compileBundleFiles } from './compileBundleFiles';
import type { WorkerMessage } from './messages';

function postMessage(message: WorkerMessage): void {
  parentPort?.postMessage(message);
}

compileBundleFiles(workerData, (progress) => postMessage({ type: 'progress', progress })).then(
  (files) => postMessage({ type: 'result', files }),
  (error: unknown) => {
    // An error loses its class on the way to the parent thread.
    if (!(error instanceof DataBuildError)) throw error;
    postMessage({ type: 'invalid_input', message: error.message });
  },
);
