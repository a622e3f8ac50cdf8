import type { SourceFiles } from '../sources/sourceFiles';

export interface CompilerInput {
  sourceFiles: SourceFiles;
  /** Generated data is not checked against the real coastline. */
  isSynthetic: boolean;
}

export interface WorkerTask {
  target: 'paths' | 'places';
  input: CompilerInput;
}

interface BuildProgress {
  stage: string;
  /** Of the whole build, from 0 to 1. */
  fraction: number;
}

export type ProgressListener = (progress: BuildProgress) => void;

/** The contents of each data file, by name. */
export type BundleFiles = Map<string, Uint8Array>;

export type WorkerMessage =
  | { type: 'progress'; progress: BuildProgress }
  | { type: 'result'; files: BundleFiles }
  | { type: 'invalid_input'; message: string };
