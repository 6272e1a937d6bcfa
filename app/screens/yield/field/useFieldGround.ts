import type { YieldMap } from "@fencerow/core/api/layers";
import type { Field, Season } from "@fencerow/core/records/field";
import type { FieldAccount } from "@fencerow/core/yield/fieldAccount";
import {
  showMap,
  viewsOf,
  type YieldMapView,
} from "@fencerow/core/yield/mapViews";
import { basisLabel } from "@fencerow/core/yield/wording";
import { useMemo, useState } from "react";
import { useFormat } from "../../../hooks/useFormat";
import { useServices } from "../../../hooks/useServices";
import { loadList, yieldMapList } from "../../../layers/layerLists";
import { loadGrid } from "../../../layers/loadGrid";
import { useFieldBackdrop } from "../../../layers/useBackdrop";
import { layerProblem, useGrid } from "../../../layers/useGrid";
import { useYieldMap } from "../../../layers/useLayerLists";
import type { FieldGround } from "../../../reports/yield/fieldReport";

export interface GroundState extends FieldGround {
  views: YieldMapView[];
  view: YieldMapView;
  setView: (view: YieldMapView) => void;
  removed: YieldMap["removed"] | undefined;
  problem: string | null;
  retry: () => void;
  /** The same map for a report, which may be asked for before the screen has it. */
  whenLoaded: () => Promise<FieldGround>;
}

export const useFieldGround = (
  { row, basis, figures }: FieldAccount,
  field: Field,
  season: Season,
): GroundState => {
  const services = useServices();
  const format = useFormat();
  const backdrop = useFieldBackdrop(field);
  const list = useYieldMap(season.id);
  const [chosen, setView] = useState<YieldMapView>();
  const views = viewsOf(row);
  const view = views.find((offered) => offered === chosen) ?? views.at(-1)!;

  // Both stay loaded, so that one is never painted under the other's name.
  const raw = useGrid(list.data?.rawPath);
  const cleaned = useGrid(list.data?.cleanedPath);
  const { grid, problem, retry } = view === "raw" ? raw : cleaned;

  const { weighedT } = figures;
  const { readInBushels } = row.cutting;
  const basisName = basisLabel(row.terms, basis, format);
  const request = useMemo(
    () => ({ view, crop: season.crop, weighedT, basisName, readInBushels }),
    [view, season.crop, weighedT, basisName, readInBushels],
  );
  const shown = useMemo(
    () =>
      grid && list.data
        ? showMap({ ...request, grid, counts: list.data }, format)
        : null,
    [request, grid, list.data, format],
  );
  const ground: FieldGround = {
    boundary: season.boundary,
    backdrop: backdrop.layer?.grid ?? null,
    credit: backdrop.credit,
    shown,
  };

  const whenLoaded = async (): Promise<FieldGround> => {
    if (shown) return ground;
    const counts = await loadList(
      services,
      yieldMapList(season.id, services.records("jobs")),
    );
    const path = view === "raw" ? counts?.rawPath : counts?.cleanedPath;
    const loaded = path
      ? await loadGrid(services, path).catch(() => null)
      : null;
    return {
      ...ground,
      shown:
        loaded &&
        showMap({ ...request, grid: loaded, counts: counts! }, format),
    };
  };

  return {
    ...ground,
    views,
    view,
    setView,
    removed: list.data?.removed,
    problem: !list.data && list.error ? layerProblem(list.error) : problem,
    retry: list.data ? retry : () => void list.refresh(),
    whenLoaded,
  };
};
