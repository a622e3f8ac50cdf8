import { types } from 'node:util';

/** A failure caused by the build's inputs or options. The command prints it without a stack trace. */
export class DataBuildError extends Error {
  override name = 'DataBuildError';
}

export function getErrorMessage(error: unknown): string {
  return types.isNativeError(error) ? error.message : String(error);
}

/** A failed system call, such as a write to a full disk. Its message names the cause, and usually the path. */
export function isSystemError(error: unknown): error is NodeJS.ErrnoException {
  return error instanceof Error && 'syscall' in error;
}

export function createCorruptSourceError(filePath: string, cause: unknown): DataBuildError {
  const message = `${filePath} is truncated or corrupt (${getErrorMessage(cause)}). Delete it and download it again.`;
  return new DataBuildError(message, { cause });
}
