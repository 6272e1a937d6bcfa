import { LIMITS } from "@fencerow/core/api/limits";
import { receiptSchema } from "@fencerow/core/api/telemetry";
import {
  type SampleInput,
  sampleInputSchema,
} from "@fencerow/core/records/sample";
import type { FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { z } from "zod";
import { sha256 } from "../accounts/secrets";
import { catchUpFarm } from "../coverage/catchUp";
import { bearerToken } from "../http/access";
import type { Api } from "../http/api";
import { Refused } from "../http/refusals";
import { throttle } from "../http/throttle";
import { checkSamples } from "./checkSamples";
import { grouped } from "./grouped";
import { type Post, storePosts } from "./store";

interface Device {
  keyHash: string;
  machineId: string;
  farmId: string;
}

/** From this size a post is a backlog. It is stored apart, and answered once coverage has taken it in. */
const BACKLOG_SAMPLES = 5;

/** With one, busy devices all fall into the same group, and the process idles while it commits. */
const COMMITS_IN_FLIGHT = 3;

const unknownKey = (): Refused =>
  new Refused(401, {
    code: "unknown_device_key",
    message:
      "This device key isn't valid. Make a new one on the machine's screen.",
  });

export const serveIntake = (api: Api): void => {
  const { context } = api;
  const { db, clock, log } = context;
  const posts = new RateLimiterMemory({
    points: LIMITS.requestsPerUserPerMinute,
    duration: 60,
  });
  const devices = new LRUCache<string, Device>({
    max: 50_000,
    fetchMethod: async (key) => {
      const keyHash = sha256(key);
      const machine = await db
        .selectFrom("machines")
        .select(["id as machineId", "farmId"])
        .where("deviceKeyHash", "=", keyHash)
        .executeTakeFirst();
      return machine && { ...machine, keyHash };
    },
  });
  const storeWithOthers = grouped(
    (group: Post[]) => storePosts(context, group),
    COMMITS_IN_FLIGHT,
  );

  const identify = async (request: FastifyRequest) => {
    const key = bearerToken(request);
    const device = key && (devices.get(key) ?? (await devices.fetch(key)));
    if (!device) throw unknownKey();
    await throttle(posts, device.machineId);
    request.setDecorator("device", device);
  };

  const take = async ({ keyHash, farmId }: Device, samples: SampleInput[]) => {
    const post = { keyHash, samples };
    const isBacklog = samples.length >= BACKLOG_SAMPLES;
    const unknownKeys = await (isBacklog
      ? storePosts(context, [post])
      : storeWithOthers(post));
    if (unknownKeys.includes(keyHash)) throw unknownKey();
    if (isBacklog) await catchUpFarm(context, farmId);
  };

  // A device that is refused tries again every 5 s, so refusals are left out.
  const quietLog = log.child({}, { level: "warn" });
  api.decorateRequest("device");
  api.post(
    "/telemetry",
    {
      config: { permission: "device", cors: false },
      childLoggerFactory: () => quietLog,
      compress: false,
      onRequest: identify,
      // Samples are checked one at a time, so that a bad one doesn't lose its batch.
      validatorCompiler: () => (value) => ({ value }),
      schema: {
        summary: "Store one sample, or a batch",
        body: z.union([sampleInputSchema, sampleInputSchema.array()]),
        response: { 200: receiptSchema },
      },
    },
    async (request) => {
      const { samples, rejected } = checkSamples(
        request.body,
        clock.now().getTime(),
      );
      await take(request.getDecorator<Device>("device"), samples);
      return { accepted: samples.length, rejected };
    },
  );
};
