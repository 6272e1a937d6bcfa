import type { FieldImage } from "@fencerow/core/api/layers";
import { useEffect, useRef } from "react";
import { useFormat } from "../hooks/useFormat";
import { useListsReady } from "../hooks/useRecords";
import { useServices } from "../hooks/useServices";
import { useOffline } from "../hooks/useSyncState";
import { describeLayer, type FieldLayer, gridPathOf } from "./fieldLayer";
import { clearImageBefore } from "./images";
import { whyEmpty } from "./layerWords";
import { picksFor } from "./picks";
import type { LayerSelection } from "./selection";
import type { FieldSources } from "./useFieldSources";
import { layerProblem, useGrid } from "./useGrid";
import { useJobLayers, useYieldMap } from "./useLayerLists";

const useWantedLayer = (
  sources: FieldSources,
  selection: LayerSelection,
): FieldLayer => {
  const format = useFormat();
  const offline = useOffline();
  const picks = picksFor(selection, sources);
  const { kind, baseline, job, season } = picks;
  const jobLayers = useJobLayers(job);
  const yieldMap = useYieldMap(kind === "yield" ? season?.id : undefined);

  const list = {
    satellite: sources.imagery,
    index: sources.imagery,
    change: sources.imagery,
    coverage: jobLayers,
    rate: jobLayers,
    yield: yieldMap,
  }[kind];
  const main = useGrid(gridPathOf(picks, jobLayers.data, yieldMap.data));
  const earlier = useGrid(baseline?.indexPath);

  const awaitsJobs = !useListsReady("jobs") && list !== sources.imagery;
  const loading =
    awaitsJobs ||
    (list.loading && !list.data) ||
    main.loading ||
    earlier.loading;
  const layer = describeLayer(
    picks,
    {
      field: sources.field,
      main: loading ? undefined : main.grid,
      earlier: earlier.grid,
      areas: jobLayers.data,
    },
    format,
  );
  const failure =
    main.problem ??
    earlier.problem ??
    (list.error && !list.data ? layerProblem(list.error) : null);
  const retry = (): void => {
    void list.refresh();
    main.retry();
    earlier.retry();
  };

  return {
    ...layer,
    loading,
    problem:
      layer.grid || loading
        ? null
        : (failure ?? whyEmpty(picks, sources.imagery.data)),
    retry: failure && !offline ? retry : undefined,
  };
};

/** A date opened on one layer is kept for all three, so that it is whole with no signal. */
const useKeptImage = (
  images: readonly FieldImage[],
  image: FieldImage | undefined,
): void => {
  const services = useServices();
  useEffect(() => {
    if (!image || services.isOffline()) return;
    const paths = [
      image.indexPath,
      image.colourPath,
      clearImageBefore(images, image.date)?.indexPath,
    ];
    void Promise.allSettled(
      paths.map((path) => path && services.grids.prefetch(path)),
    );
  }, [services, images, image]);
};

/** While a newly picked layer loads, the last one stays whole, so nothing flashes and no legend is beside the wrong map. */
export const useLayer = (
  sources: FieldSources,
  selection: LayerSelection,
): FieldLayer => {
  const wanted = useWantedLayer(sources, selection);
  useKeptImage(sources.images, wanted.loading ? undefined : wanted.image);
  const settled = useRef(wanted);
  useEffect(() => {
    if (!wanted.loading) settled.current = wanted;
  });
  return wanted.loading && settled.current.grid
    ? { ...settled.current, loading: true }
    : wanted;
};
