import { z } from "zod";
import { RECORD_KINDS } from "../access/roles";
import type { HealthAlert } from "../records/alert";
import { idSchema } from "../records/common";
import type { RecordKind } from "../records/kinds";
import type { Sample } from "../records/sample";
import type { Refusal } from "./envelopes";

/** Browsers can't set a header on the handshake, so they offer this subprotocol followed by the token. */
export const LIVE_PROTOCOL = "fencerow";

/** The socket closes with this code when its token, membership or role has ended. */
export const ACCESS_ENDED_CODE = 4401;

/** With no `machineId` it subscribes to all that the member may see of the farm. */
export const subscriptionSchema = z.object({
  type: z.literal("subscribe"),
  machineId: idSchema.optional(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** A list, or the profile with its farm. */
export type Topic = RecordKind | "farm";
export const ALL_TOPICS: readonly Topic[] = ["farm", ...RECORD_KINDS];

export type LiveEvent =
  /** Carries each visible machine's newest sample, so a reconnect catches up. */
  | { type: "subscribed"; samples: Sample[] }
  | { type: "sample"; sample: Sample }
  | { type: "alert"; alert: HealthAlert }
  /** These lists have something new to pull. */
  | { type: "changed"; kinds: Topic[] }
  /** Sent every 25 s, so a phone notices a dead link. */
  | { type: "heartbeat" }
  | ({ type: "refused" } & Refusal);
