import path from 'node:path';
import { Worker } from 'node:worker_threads';

import { build } from 'esbuild';

import { DataBuildError } from '../DataBuildError';
import type { BundleFiles, CompilerInput, ProgressListener, WorkerMessage, WorkerTask } from './messages';

const WORKER_PATH = path.join(__dirname, 'worker.ts');
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 4096, maxYoungGenerationSizeMb: 96 };

interface Compiler {
  /** Without comments or formatting, so it changes only when the compiler's behaviour can. */
  code: string;
  run(input: CompilerInput, onProgress?: ProgressListener): Promise<BundleFiles>;
}

function startWorker(code: string, task: WorkerTask): Worker {
  // Evaluated code would otherwise resolve packages from the working directory.
  const prelude = `require = require('node:module').createRequire(${JSON.stringify(WORKER_PATH)});`;
  return new Worker(prelude + code, {
    eval: true,
    execArgv: [],
    workerData: task,
    resourceLimits: RESOURCE_LIMITS,
  });
}

function waitForFiles(worker: Worker, onProgress?: ProgressListener): Promise<BundleFiles> {
  return new Promise((resolve, reject) => {
    worker.on('error', reject).on('message', (message: WorkerMessage) => {
      if (message.type === 'progress') onProgress?.(message.progress);
      else if (message.type === 'result') resolve(message.files);
      else reject(new DataBuildError(message.message));
    });
  });
}

async function runWorkers(
  code: string,
  input: CompilerInput,
  onProgress?: ProgressListener,
): Promise<BundleFiles> {
  const workers = (['paths', 'places'] as const).map((target) => startWorker(code, { target, input }));
  try {
    const results = await Promise.all(workers.map((worker) => waitForFiles(worker, onProgress)));
    return new Map(results.flatMap((files) => [...files]));
  } finally {
    await Promise.all(workers.map((worker) => worker.terminate()));
  }
}

/**
 * Links the compiler into one script that runs in worker threads. The script identifies the rules that a
 * bundle was built with, calls between its modules can be inlined, and its memory is freed when it ends.
 */
export async function loadCompiler(): Promise<Compiler> {
  const { outputFiles } = await build({
    entryPoints: [WORKER_PATH],
    bundle: true,
    platform: 'node',
    format: 'iife',
    minifyWhitespace: true,
    logLevel: 'error',
    write: false,
  });
  const code = outputFiles[0].text;
  return { code, run: (input, onProgress) => runWorkers(code, input, onProgress) };
}
