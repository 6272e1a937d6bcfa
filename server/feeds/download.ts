import { MB } from "@fencerow/core/api/limits";
import pLimit from "p-limit";
import { release } from "../threads/release";
import { FeedUnreachable } from "./feedFaults";

const MAX_REPLY_BYTES = 64 * MB;
const MAX_REDIRECTS = 3;
const MAX_IN_FLIGHT = 12;

interface Reply {
  url: URL;
  status: number;
  bytes: Buffer;
}

export type Download = (url: URL, request?: RequestInit) => Promise<Reply>;

const readBody = async ({ body }: Response): Promise<Buffer | null> => {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) return null;
    chunks.push(chunk);
  }
  const bytes = Buffer.concat(chunks, size);
  release(...chunks);
  return bytes;
};

/** The feed's only way out. It goes to these origins alone, wherever a link or a redirect points. */
export const createDownload = (
  origins: readonly string[],
  timeoutMs: number,
): Download => {
  const limit = pLimit(MAX_IN_FLIGHT);

  const send = async (url: URL, request?: RequestInit) => {
    try {
      const response = await fetch(url, {
        ...request,
        redirect: "manual",
        signal: AbortSignal.timeout(timeoutMs),
      });
      return { response, bytes: await readBody(response) };
    } catch (cause) {
      throw new FeedUnreachable(`${url.origin} gave no answer.`, { cause });
    }
  };

  return async (first, request) => {
    let url = first;
    for (let hops = 0; hops <= MAX_REDIRECTS; hops++) {
      if (!origins.includes(url.origin)) {
        throw new Error(
          `${url.protocol}//${url.host} is not among this feed's configured origins.`,
        );
      }
      const { response, bytes } = await limit(send, url, request);
      const { ok, status, headers } = response;
      // The query is left out of messages, since it may hold a signature.
      const name = url.origin + url.pathname;
      if (!bytes) throw new Error(`${name} sent over 64 MB in one reply.`);
      if (ok) return { url, status, bytes };
      const location = status < 400 && headers.get("location");
      if (!location) throw new Error(`${name} answered ${status}.`);
      url = new URL(location, url);
    }
    throw new Error(`${first.origin} redirects too many times.`);
  };
};
