import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import { MB } from "@fencerow/core/api/limits";
import pLimit from "p-limit";
import { type Dispatcher, request as httpRequest } from "undici";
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

interface FeedRequest {
  method?: "POST";
  headers?: Record<string, string>;
  body?: string;
}

export type Download = (url: URL, request?: FeedRequest) => Promise<Reply>;

const readBody = async ({
  body,
  headers,
  statusCode,
}: Dispatcher.ResponseData): Promise<Buffer | null> => {
  // A redirect's body may be empty, which doesn't unpack.
  const isPacked = statusCode < 300 && headers["content-encoding"] === "gzip";
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of isPacked
    ? pipeline(body, createGunzip(), () => {})
    : body) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) return null;
    chunks.push(chunk);
  }
  const bytes = Buffer.concat(chunks, size);
  release(chunks);
  return bytes;
};

/** The feed's only way out. It goes to these origins alone, wherever a link or a redirect points. */
export const createDownload = (
  origins: readonly string[],
  timeoutMs: number,
): Download => {
  const limit = pLimit(MAX_IN_FLIGHT);

  const send = async (url: URL, request?: FeedRequest) => {
    try {
      // Not `fetch`, which takes over twice the work for each tile of imagery.
      const response = await httpRequest(url, {
        ...request,
        headers: {
          "user-agent": "Fencerow",
          "accept-encoding": request?.headers?.range ? "identity" : "gzip",
          ...request?.headers,
        },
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
      const { statusCode: status, headers } = response;
      // The query is left out of messages, since it may hold a signature.
      const name = url.origin + url.pathname;
      if (!bytes) throw new Error(`${name} sent over 64 MB in one reply.`);
      if (status < 300) return { url, status, bytes };
      const location = status < 400 && headers.location;
      if (!location) throw new Error(`${name} answered ${status}.`);
      url = new URL(String(location), url);
    }
    throw new Error(`${first.origin} redirects too many times.`);
  };
};
