import { ATTEMPT_LIMITS } from "@fencerow/core/api/limits";
import type { Pool } from "pg";
import { RateLimiterPostgres } from "rate-limiter-flexible";
import { throttle } from "../http/throttle";
import { sha256 } from "./secrets";

/** A try is counted before it is judged, so many at once can't slip past the limit. */
export interface Attempts {
  count(who: string): Promise<void>;
  /** Takes back a try that was right, so a crew behind one address never adds up to the limit. */
  forgive(who: string): Promise<void>;
}

/** Kept in PostgreSQL, so the limit holds across processes. */
export const limitAttempts = (
  pool: Pool,
  name: keyof typeof ATTEMPT_LIMITS,
): Attempts => {
  const { tries, minutes } = ATTEMPT_LIMITS[name];
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: "attempts",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: tries,
    duration: minutes * 60,
  });
  return {
    count: (who) => throttle(limiter, sha256(who)),
    forgive: async (who) => {
      await limiter.reward(sha256(who));
    },
  };
};
