import type { Refusal } from "@fencerow/core/api/envelopes";
import QuickLRU from "quick-lru";
import type { z } from "zod";
import { refusalOf } from "../failures";
import type { FarmScope } from "../farmScope";
import { fileNameOf } from "../ids";
import { shareRuns } from "../pacing";
import { createFileCache } from "./fileCache";

const MAX_BYTES = 60_000_000;
const RECENT_REPLIES = 100;

/** With neither given, the server is always asked. */
export interface Freshness {
  maxAgeMs?: number;
  /** A kept reply is good only while this is what it was fetched with. */
  version?: string | null;
}

interface KeptReply<Data> {
  data: Data;
  fetchedAt: number;
  version?: string | null;
}

export interface Reply<Data> {
  data: Data | undefined;
  fetchedAt: number | null;
  /** Why the server's answer couldn't be had. `data` is then what was kept, if anything. */
  error: Refusal | null;
}

export interface Replies {
  /** Never throws. */
  get<Data>(
    path: string,
    schema: z.ZodType<Data>,
    freshness?: Freshness,
  ): Promise<Reply<Data>>;
  /** What is on the phone, however old, with no request. */
  kept<Data>(
    path: string,
    schema: z.ZodType<Data>,
  ): Promise<KeptReply<Data> | undefined>;
  /** The same, if it happens to be in memory. */
  peek<Data>(path: string): KeptReply<Data> | undefined;
}

export const createReplies = (scope: FarmScope): Replies => {
  const cache = createFileCache(scope, "replies", MAX_BYTES);
  const recent = new QuickLRU<string, KeptReply<unknown>>({
    maxSize: RECENT_REPLIES,
  });
  const shared = shareRuns<KeptReply<unknown>>();

  const peek = <Data>(path: string) =>
    recent.get(path) as KeptReply<Data> | undefined;

  const remember = <Data>(path: string, reply: KeptReply<Data>) => {
    recent.set(path, reply);
    return reply;
  };

  const readFile = async <Data>(path: string, schema: z.ZodType<Data>) => {
    const file = await cache.find(fileNameOf(path));
    if (file === null) return undefined;
    const text = await scope.device.files.readText(file);
    const reply = JSON.parse(text) as KeptReply<unknown>;
    return (
      peek<Data>(path) ??
      remember(path, { ...reply, data: schema.parse(reply.data) })
    );
  };

  // A file that an earlier release wrote in another shape counts as not kept.
  const kept: Replies["kept"] = async (path, schema) =>
    peek(path) ?? readFile(path, schema).catch(() => undefined);

  const isFresh = (
    reply: KeptReply<unknown>,
    { maxAgeMs, version }: Freshness,
  ): boolean => {
    if (version !== undefined && version !== reply.version) return false;
    return maxAgeMs === undefined
      ? version !== undefined
      : Math.abs(scope.now() - reply.fetchedAt) < maxAgeMs;
  };

  return {
    peek,
    kept,
    get: async <Data>(
      path: string,
      schema: z.ZodType<Data>,
      freshness: Freshness = {},
    ) => {
      const old = await kept(path, schema);
      if (old && isFresh(old, freshness)) return { ...old, error: null };

      const { version } = freshness;
      try {
        const reply = await shared(`${path} ${version}`, async () => {
          const data = await scope.api.call({ method: "GET", path }, schema);
          const fresh = { data, fetchedAt: scope.now(), version };
          await cache.write(fileNameOf(path), JSON.stringify(fresh));
          return remember(path, fresh);
        });
        return { ...(reply as KeptReply<Data>), error: null };
      } catch (error) {
        const fetchedAt = old?.fetchedAt ?? null;
        return { data: old?.data, fetchedAt, error: refusalOf(error) };
      }
    },
  };
};
