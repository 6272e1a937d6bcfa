import { createDownload } from "./download";

/** Shorter than the app waits, so that a slow feed still leaves time to answer from the cache. */
const FEED_TIMEOUT_MS = 8000;

/** Reads from the origin of `feedUrl` and nowhere else. */
export const feedReader = (
  feedUrl: string,
  timeoutMs = FEED_TIMEOUT_MS,
): ((url: URL) => Promise<Buffer>) => {
  const download = createDownload([new URL(feedUrl).origin], timeoutMs);
  return async (url) => (await download(url)).bytes;
};
