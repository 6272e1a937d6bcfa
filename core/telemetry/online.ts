export const SAMPLE_INTERVAL_MS = 5_000;
export const ONLINE_WITHIN_MS = 60_000;

/** `nowMs` is the server's time, or a phone's corrected to it. */
export const isMachineOnline = (
  lastSeenAt: string | null,
  nowMs: number,
): boolean =>
  lastSeenAt !== null && nowMs - Date.parse(lastSeenAt) <= ONLINE_WITHIN_MS;
