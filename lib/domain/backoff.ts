export const MAX_RETRY_COUNT = 5;

const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 30_000;

export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
