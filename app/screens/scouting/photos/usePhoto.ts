import { useEffect, useState } from "react";
import { useServices } from "../../../hooks/useServices";
import { useSyncState } from "../../../hooks/useSyncState";
import type { Photos } from "../../../services/cache/photos";
import { isFailure, refusalOf } from "../../../services/failures";

interface Found {
  /** Undefined while it is looked up. Null when it can't be had, in which case each sync tries again. */
  uri?: string | null;
  /** What went wrong, unless it only waits for signal or for its upload. */
  failure?: string;
}

const lookUp = async (photos: Photos, key: string): Promise<Found> => {
  try {
    return { uri: await photos.obtain(key) };
  } catch (error) {
    return isFailure(error, "unreachable") || isFailure(error, "refused")
      ? { uri: null }
      : { uri: null, failure: refusalOf(error).message };
  }
};

/** It also tries again when `retries` changes. */
export const usePhoto = (key: string, retries: number): Found => {
  const { photos } = useServices();
  const { lastSyncAt, offline } = useSyncState();
  const [last, setLast] = useState<Found & { key: string }>();
  const found: Found = last?.key === key ? last : {};
  const shown = Boolean(found.uri);

  useEffect(() => {
    if (shown) return;
    let wanted = true;
    void lookUp(photos, key).then((now) => wanted && setLast({ key, ...now }));
    return () => {
      wanted = false;
    };
  }, [photos, key, shown, lastSyncAt, offline, retries]);

  return found;
};
