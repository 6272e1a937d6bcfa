import { useEffect, useState } from "react";
import { useServices } from "../../../hooks/useServices";
import { useSyncState } from "../../../hooks/useSyncState";

/** Undefined while it is looked up. Null when it can't be had, in which case each sync tries again. */
export const usePhotoUri = (key: string): string | null | undefined => {
  const { photos } = useServices();
  const { lastSyncAt, offline } = useSyncState();
  const [found, setFound] = useState<{ key: string; uri: string | null }>();
  const uri = found?.key === key ? found.uri : undefined;
  const shown = Boolean(uri);

  useEffect(() => {
    if (shown) return;
    let wanted = true;
    void photos.uri(key).then((uri) => wanted && setFound({ key, uri }));
    return () => {
      wanted = false;
    };
  }, [photos, key, shown, lastSyncAt, offline]);

  return uri;
};
