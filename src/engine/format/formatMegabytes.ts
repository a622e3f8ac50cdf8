/** Decimal, as in the storage settings of iOS and Android. */
export const BYTES_PER_MEGABYTE = 1_000_000;

/** "0 MB", "4.2 MB", "135 MB". Rounds up, so that a size over a limit never reads as equal to it. */
export function formatMegabytes(bytes: number): string {
  const megabytes = bytes / BYTES_PER_MEGABYTE;
  return `${megabytes < 100 ? Math.ceil(bytes / (BYTES_PER_MEGABYTE / 10)) / 10 : Math.ceil(megabytes)} MB`;
}
