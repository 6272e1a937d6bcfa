/** Trouble with the feed, which is reported. Any other error fails the task, which is then retried. */
export class FeedFault extends Error {}

/** The feed is down or too slow, so there is no use in asking it for more. */
export class FeedUnreachable extends FeedFault {}

export const blameFeed = (cause: unknown): never => {
  throw cause instanceof FeedFault
    ? cause
    : new FeedFault(String(cause), { cause });
};
