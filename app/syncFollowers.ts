import { keepLayers } from "./layers/keepLayers";
import { notifyOfAlerts } from "./screens/scouting/notifyOfAlerts";
import { keepRecentPhotos } from "./screens/scouting/photos/keepRecentPhotos";
import type { SyncFollower } from "./services/followers";

export const SYNC_FOLLOWERS: SyncFollower[] = [
  notifyOfAlerts,
  keepLayers,
  keepRecentPhotos,
];
