import { keepLayers } from "./services/followers/keepLayers";
import { notifyOfAlerts } from "./services/followers/notifyOfAlerts";
import { keepRecentPhotos } from "./services/followers/keepRecentPhotos";
import type { SyncFollower } from "./services/followers/follower";

export const SYNC_FOLLOWERS: SyncFollower[] = [
  notifyOfAlerts,
  keepLayers,
  keepRecentPhotos,
];
