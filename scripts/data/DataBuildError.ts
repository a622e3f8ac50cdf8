/** A failure caused by the build's inputs or options. The command prints it without a stack trace. */
export class DataBuildError extends Error {
  override name = 'DataBuildError';
}

export function createCorruptSourceError(filePath: string, cause: unknown): DataBuildError {
  const detail = cause instanceof Error ? cause.message : String(cause);
  return new DataBuildError(`${filePath} is truncated or corrupt (${detail}). Download it again.`, { cause });
}
