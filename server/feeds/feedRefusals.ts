import { Refused } from "../http/refusals";

export const feedNotSetUp = (feed: string): Refused =>
  new Refused(503, {
    code: "not_set_up",
    message: `This server has no ${feed} feed. Ask whoever runs it to connect one.`,
  });

export const feedFailed = (feed: string): Refused =>
  new Refused(503, {
    code: "feed_failed",
    message: `The ${feed} feed gave no usable answer. Try again in a few minutes.`,
  });
