import { keepLayers } from "./layers/keepLayers";
import type { SyncFollower } from "./services/followers";

export const SYNC_FOLLOWERS: SyncFollower[] = [keepLayers];
