import type { Field } from "@fencerow/core/records/field";
import type { Format } from "@fencerow/core/units/format";
import type { FarmServices } from "../services/farmServices";
import { describeLayer, type FieldLayer, gridPathOf } from "./fieldLayer";
import { jobLayerList, type LayerList, yieldMapList } from "./layerLists";
import { loadGrid } from "./loadGrid";
import type { Picks } from "./picks";

/** A layer made from what is on the phone, with no request. It has no grid when a part is missing. */
export const keptLayer = async (
  services: FarmServices,
  field: Field,
  picks: Picks,
  format: Format,
): Promise<FieldLayer> => {
  const keptList = async <Reply>(list: LayerList<Reply> | null | undefined) =>
    list
      ? (await services.replies.kept(list.path, list.schema))?.data
      : undefined;
  const keptGrid = async (path: string | null | undefined) =>
    path && (await services.grids.has(path))
      ? loadGrid(services, path)
      : undefined;

  const { kind, baseline, job, season } = picks;
  const areas = await keptList(job && jobLayerList(job));
  const yieldMap = await keptList(
    kind === "yield" && season
      ? yieldMapList(season.id, services.records("jobs"))
      : null,
  );
  const main = await keptGrid(gridPathOf(picks, areas, yieldMap));
  const earlier = await keptGrid(baseline?.indexPath);
  return {
    ...describeLayer(picks, { field, main, earlier, areas }, format),
    loading: false,
    problem: null,
  };
};
