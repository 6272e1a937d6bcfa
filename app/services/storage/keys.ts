import type { Member } from "@fencerow/core/records/member";

export const TOKEN_KEY = "fencerow.token";

export const VERSION_KEY = "fencerow/version";
export const PROFILE_KEY = "fencerow/profile";
export const CLOCK_KEY = "fencerow/clock";
export const CONTACT_KEY = "fencerow/contact";

/** All that can be fetched again sits under this prefix and in this folder. */
export const COPY_PREFIX = "fencerow/copy/";
export const CACHE_FOLDER = "cache";

export interface Places {
  changePrefix: string;
  keptPrefix: string;
  photoFolder: string;
  copyPrefix: string;
  cacheFolder: string;
}

/** Work belongs to a user on a farm and outlives sign-out. Caches belong to one role, so no other can open them. */
export const placesOf = ({ id, userId, farmId, role }: Member): Places => ({
  changePrefix: `fencerow/work/${userId}/${farmId}/change/`,
  keptPrefix: `fencerow/work/${userId}/${farmId}/kept/`,
  photoFolder: `work/${userId}/${farmId}/photos`,
  copyPrefix: `${COPY_PREFIX}${id}-${role}/`,
  cacheFolder: `${CACHE_FOLDER}/${id}-${role}`,
});
