import type { Bounds } from "@fencerow/core/geometry/shapes";
import { TRUE_COLOUR } from "@fencerow/core/grid/scales";
import { backdropPath } from "@fencerow/core/imagery/backdrop";
import type { Field } from "@fencerow/core/records/field";
import type { MapLayer } from "../components/map/pageLink";
import { useFormat } from "../hooks/useFormat";
import { useServices } from "../hooks/useServices";
import { latestClearImage, nearestClearImage } from "./images";
import { useGrid } from "./useGrid";
import { useFieldImagery } from "./useLayerLists";

interface Backdrop {
  /** Goes first in a map's `layers`. */
  layer: MapLayer | undefined;
  loading: boolean;
}

const useBackdropAt = (path: string | null | undefined): Backdrop => {
  const { grid, loading } = useGrid(path);
  return { layer: grid && { grid, scale: TRUE_COLOUR }, loading };
};

/** A field's latest clear picture, which every sync keeps on the phone; or the one nearest a date. */
export const useFieldBackdrop = (
  field: Field | undefined,
  date?: string,
): Backdrop & { credit: string | null } => {
  const { images = [], credit = null } = useFieldImagery(field).data ?? {};
  const image = date
    ? nearestClearImage(images, date)
    : latestClearImage(images);
  const backdrop = useBackdropAt(image?.colourPath);
  return { ...backdrop, credit: backdrop.layer ? credit : null };
};

/** The server's picture of whatever a map shows: give it the bounds from `onViewChange`. */
export const useViewBackdrop = (view: Bounds | null | undefined): Backdrop => {
  const today = useFormat().calendarDate(useServices().now());
  return useBackdropAt(view && backdropPath(view, today));
};
