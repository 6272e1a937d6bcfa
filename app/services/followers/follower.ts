import type { RecordKind } from "@fencerow/core/records/kinds";
import type { Device } from "../../device/device";
import { RequestError } from "../failures";
import type { FarmScope } from "../farmScope";
import type { FarmServices } from "../farmServices";
import { coalesce } from "../pacing";

/** Work that follows a sync, such as keeping layers for offline use. It also runs with no screen. */
export interface SyncFollower {
  /** It runs after every full sync, and when one of these lists has changed. */
  kinds: RecordKind[];
  run(services: FarmServices, device: Device): Promise<void>;
}

export type RunFollowers = (changed: ReadonlySet<RecordKind>) => Promise<void>;

export const followerRunner = (
  followers: readonly SyncFollower[],
  services: FarmServices,
  { device, closed }: FarmScope,
): RunFollowers => {
  const runners = followers.map((follower) => ({
    kinds: follower.kinds,
    run: coalesce(async () => {
      try {
        if (!closed.aborted) await follower.run(services, device);
      } catch (error) {
        // The next sync makes up for a failed request.
        if (!(error instanceof RequestError) && !closed.aborted) {
          console.error(error);
        }
      }
    }),
  }));

  return async (changed) => {
    await Promise.all(
      runners
        .filter(({ kinds }) => kinds.some((kind) => changed.has(kind)))
        .map(({ run }) => run()),
    );
  };
};
