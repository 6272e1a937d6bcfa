import type { Bounds } from "@fencerow/core/geometry/shapes";
import { TRUE_COLOUR } from "@fencerow/core/grid/scales";
import {
  backdropCreditSchema,
  backdropPath,
} from "@fencerow/core/imagery/backdrop";
import type { Field } from "@fencerow/core/records/field";
import type { MapLayer } from "../components/map/pageLink";
import { useReply } from "../hooks/useReply";
import { useToday } from "../hooks/useToday";
import { latestClearImage, nearestClearImage } from "./images";
import { useGrid } from "./useGrid";
import { useFieldImagery } from "./useLayerLists";

interface Backdrop {
  /** Goes first in a map's `layers`. */
  layer: MapLayer | undefined;
  /** Null while there is no picture to credit. */
  credit: string | null;
  loading: boolean;
}

const useBackdropAt = (
  path: string | null | undefined,
  credit: string | null = null,
): Backdrop => {
  const { grid, loading } = useGrid(path);
  return {
    layer: grid && { grid, scale: TRUE_COLOUR },
    credit: grid ? credit : null,
    loading,
  };
};

/** A field's latest clear picture, which every sync keeps on the phone; or the one nearest a date. */
export const useFieldBackdrop = (
  field: Field | undefined,
  date?: string,
): Backdrop => {
  const { images = [], credit } = useFieldImagery(field).data ?? {};
  const image = date
    ? nearestClearImage(images, date)
    : latestClearImage(images);
  return useBackdropAt(image?.colourPath, credit);
};

/** The server's picture of whatever a map shows: give it the bounds from `onViewChange`. */
export const useViewBackdrop = (view: Bounds | null | undefined): Backdrop => {
  const today = useToday();
  // A server with no imagery feed has no credit, and is not asked for pictures.
  const feed = useReply(view ? "/backdrop/credit" : null, backdropCreditSchema);
  const backdrop = useBackdropAt(
    view && feed.data?.credit ? backdropPath(view, today) : null,
    feed.data?.credit,
  );
  return { ...backdrop, loading: feed.loading || backdrop.loading };
};
