import type { FieldImage } from "@fencerow/core/api/layers";
import { useEffect, useState } from "react";
import { useServices } from "../../hooks/useServices";
import { useOffline } from "../../hooks/useSyncState";

const NONE: ReadonlySet<string> = new Set();

/** With no signal, the dates whose images are not on the phone. */
export const useMissingDates = (
  images: readonly FieldImage[],
): ReadonlySet<string> => {
  const { grids } = useServices();
  const offline = useOffline();
  const [missing, setMissing] = useState(NONE);

  useEffect(() => {
    if (!offline) return;
    void Promise.all(images.map(({ indexPath }) => grids.has(indexPath))).then(
      (kept) =>
        setMissing(
          new Set(
            images.filter((_, index) => !kept[index]).map(({ date }) => date),
          ),
        ),
    );
  }, [grids, images, offline]);

  return offline ? missing : NONE;
};
