const MB = 1024 * 1024;

/** What the server accepts at most. Each is far above real use. */
export const LIMITS = {
  jsonBodyBytes: 4 * MB,
  photoBytes: 15 * MB,
  photoPixels: 64_000_000,
  socketMessageBytes: 4096,
  listPageSize: 500,
  requestsPerUserPerMinute: 30_000,
} as const;
