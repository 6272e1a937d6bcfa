import type { SyncFollower } from "./services/followers";

export const SYNC_FOLLOWERS: SyncFollower[] = [];
