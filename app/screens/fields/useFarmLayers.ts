import {
  type Bounds,
  boundsMeet,
  polygonBounds,
} from "@fencerow/core/geometry/shapes";
import type { Grid } from "@fencerow/core/grid/grid";
import { INDEX_SCALE, TRUE_COLOUR } from "@fencerow/core/grid/scales";
import type { Field } from "@fencerow/core/records/field";
import { useEffect, useMemo, useReducer, useRef } from "react";
import type { MapLayer } from "../../components/map/pageLink";
import { useServices } from "../../hooks/useServices";
import { useOffline } from "../../hooks/useSyncState";
import { loadGrid } from "../../layers/loadGrid";
import { loadOverview, overviewInMemory } from "../../layers/overview";
import { useViewBackdrop } from "../../layers/useBackdrop";

/** With more fields than this in sight, each is too small to show more than its overview does. */
const MOST_IN_DETAIL = 24;
const FIELDS_PER_READ = 24;

/** The latest index of every field in sight, filled in as it is read. */
export const useFarmLayers = (
  fields: readonly Field[],
  view: Bounds | undefined,
): { layers: (MapLayer | undefined)[]; credit: string | null } => {
  const services = useServices();
  const offline = useOffline();
  const backdrop = useViewBackdrop(view);
  const detailed = useRef(new Map<string, Grid>());
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const inSight = useMemo(
    () =>
      fields.filter(
        ({ boundary }) => view && boundsMeet(view, polygonBounds(boundary)),
      ),
    [fields, view],
  );
  // With no picture of the whole view, each field's own kept picture stands in.
  const needsPictures = !backdrop.layer && !backdrop.loading;

  useEffect(() => {
    let wanted = true;
    const grids = detailed.current;
    const inUse = new Set<string>();
    const load = async (field: Field): Promise<void> => {
      const image = (await loadOverview(services, field))?.image;
      if (!image || inSight.length > MOST_IN_DETAIL) return;
      for (const path of needsPictures
        ? [image.indexPath, image.colourPath]
        : [image.indexPath]) {
        const grid =
          grids.get(path) ??
          (await loadGrid(services, path).catch(() => undefined));
        if (grid) grids.set(path, grid);
        inUse.add(path);
      }
    };
    const loadAll = async (): Promise<void> => {
      for (let from = 0; from < inSight.length; from += FIELDS_PER_READ) {
        await Promise.all(
          inSight.slice(from, from + FIELDS_PER_READ).map(load),
        );
        if (!wanted) return;
        // A draw lays out every field so far, so each waits for twice as many as the last.
        if (Number.isInteger(Math.log2(from / FIELDS_PER_READ + 1))) redraw();
      }
      redraw();
      for (const path of grids.keys()) if (!inUse.has(path)) grids.delete(path);
    };
    void loadAll();
    return () => {
      wanted = false;
    };
  }, [services, inSight, needsPictures, offline]);

  const known = fields.flatMap((field) => {
    const overview = overviewInMemory(services, field);
    return overview ? { ...overview, clip: field.boundary } : [];
  });
  const pictures = backdrop.layer
    ? []
    : known.flatMap(
        ({ image }) => detailed.current.get(image.colourPath) ?? [],
      );
  return {
    credit: known[0]?.credit ?? backdrop.credit,
    layers: [
      backdrop.layer,
      ...pictures.map((grid) => ({ grid, scale: TRUE_COLOUR })),
      ...known.map(({ image, coarse, clip }) => ({
        grid: detailed.current.get(image.indexPath) ?? coarse,
        scale: INDEX_SCALE,
        clip,
      })),
    ],
  };
};
