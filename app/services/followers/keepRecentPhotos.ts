import { newestFirst } from "@fencerow/core/scouting/filter";
import { subDays } from "date-fns/subDays";
import { isFailure } from "../failures";
import type { SyncFollower } from "./follower";

const RECENT_DAYS = 14;
const MOST_PHOTOS = 100;

/** Fetches the team's newest photos while there is signal, so that they can be shared without it. */
export const keepRecentPhotos: SyncFollower = {
  kinds: ["observations"],
  run: async (services) => {
    const since = subDays(services.now(), RECENT_DAYS).toISOString();
    const keys = services
      .records("observations")
      .filter((observation) => observation.createdAt >= since)
      .sort(newestFirst)
      .flatMap((observation) => observation.photoKeys)
      .slice(0, MOST_PHOTOS);
    for (const key of keys) {
      await services.photos.obtain(key).catch((error: unknown) => {
        // One that is not uploaded yet, or whose file the server has lost, must not hold up the rest.
        const isAboutThisOne =
          isFailure(error, "refused") ||
          (isFailure(error, "busy") && error.status === 500);
        if (!isAboutThisOne) throw error;
      });
    }
  },
};
