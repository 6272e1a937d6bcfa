import { formatDistanceStrict } from "date-fns";
import {
  RateLimiterRes,
  type RateLimiterAbstract,
} from "rate-limiter-flexible";
import { Refused } from "./refusals";

/** Takes one point from `key`, or refuses with how long to wait. */
export const throttle = async (
  limiter: RateLimiterAbstract,
  key: string,
): Promise<void> => {
  try {
    await limiter.consume(key);
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    const wait = formatDistanceStrict(outcome.msBeforeNext, 0, {
      roundingMethod: "ceil",
    });
    throw new Refused(
      429,
      {
        code: "too_many_tries",
        message: `Too many tries. Try again in ${wait}.`,
      },
      { "retry-after": String(Math.ceil(outcome.msBeforeNext / 1000)) },
    );
  }
};
