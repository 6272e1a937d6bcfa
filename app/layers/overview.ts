import type { FieldImage } from "@fencerow/core/api/layers";
import { polygonBounds } from "@fencerow/core/geometry/shapes";
import { latticeOver, resample } from "@fencerow/core/grid/derive";
import { reachBoundary } from "@fencerow/core/grid/edge";
import type { Grid } from "@fencerow/core/grid/grid";
import { decodeGrid } from "@fencerow/core/grid/gridFile";
import type { Field } from "@fencerow/core/records/field";
import type { FarmServices } from "../services/farmServices";
import { latestClearImage } from "./images";
import { imageryList } from "./layerLists";
import { perFarm } from "./perFarm";

/** A field's latest clear image, with its index cut down to 4 kB, so that a whole farm's fit in memory. */
export interface Overview {
  image: FieldImage;
  credit: string | null;
  /** North up, filling the boundary's bounds. */
  coarse: Grid;
}

const COARSE_EDGE = 32;

const overviewsOf = perFarm(
  () => new Map<string, Overview & { version: string | null }>(),
);

/** The last one made, which may be out of date. */
export const overviewInMemory = (
  services: FarmServices,
  field: Field,
): Overview | undefined => overviewsOf(services).get(field.id);

/** Undefined when the field has no clear image. When a newer one can't be had, the last one stands. */
export const loadOverview = async (
  services: FarmServices,
  field: Field,
): Promise<Overview | undefined> => {
  const overviews = overviewsOf(services);
  if (!field.lastClearDate) overviews.delete(field.id);
  const last = overviews.get(field.id);
  const { path, schema, version } = imageryList(field);
  if (!field.lastClearDate || last?.version === version) return last;

  const { data, error } = await services.replies.get(path, schema, { version });
  const image = data && latestClearImage(data.images);
  const bytes =
    image &&
    (await services.grids.read(image.indexPath).catch(() => undefined));
  if (!bytes) return last;

  const lattice = latticeOver(
    polygonBounds(field.boundary),
    COARSE_EDGE,
    COARSE_EDGE,
  );
  const coarse = resample(
    reachBoundary(decodeGrid(bytes), field.boundary),
    lattice,
  );
  const overview = {
    image,
    credit: data.credit,
    coarse,
    version: error ? null : version,
  };
  overviews.set(field.id, overview);
  return overview;
};
