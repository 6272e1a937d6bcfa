export const MB = 1024 * 1024;

/** What the server accepts at most. Each is far above real use. */
export const LIMITS = {
  jsonBodyBytes: 4 * MB,
  photoBytes: 15 * MB,
  photoPixels: 64_000_000,
  photoLongEdgePx: 2048,
  socketMessageBytes: 4096,
  listPageSize: 1000,
  /** Long enough for a photo on one bar of signal. */
  requestSeconds: 600,
  requestsPerUserPerMinute: 30_000,
} as const;

export const SIGN_IN_CODE = { minutes: 10, tries: 5 } as const;

/** Only what comes to nothing counts: a code that is never used, or a wrong guess. */
export const ATTEMPT_LIMITS = {
  /** These three count one email address on one network, so a stranger uses up only their own. */
  resends: { tries: 5, minutes: 15 },
  resendsDaily: { tries: 10, minutes: 24 * 60 },
  guessesDaily: { tries: 50, minutes: 24 * 60 },
  /** From all the networks together on which that address has not signed in. */
  codesPerEmailDaily: { tries: 30, minutes: 24 * 60 },
  codesPerNetwork: { tries: 300, minutes: 60 },
  signInsPerNetwork: { tries: 300, minutes: 60 },
  joinsPerUser: { tries: 10, minutes: 60 },
  joinsPerNetwork: { tries: 200, minutes: 60 },
} as const;
