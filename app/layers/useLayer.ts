import type { FieldImage } from "@fencerow/core/api/layers";
import { convertRate } from "@fencerow/core/units/rates";
import { useEffect, useRef } from "react";
import { useFormat } from "../hooks/useFormat";
import { useListsReady } from "../hooks/useRecords";
import { useServices } from "../hooks/useServices";
import { useOffline } from "../hooks/useSyncState";
import { changeOf, type FieldLayer } from "./fieldLayer";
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
  const { measures } = useFormat();
  const offline = useOffline();
  const picks = picksFor(selection, sources);
  const { kind, image, baseline, job, season } = picks;
  const jobLayers = useJobLayers(job);
  const yieldMap = useYieldMap(kind === "yield" ? season?.id : undefined);

  const [list, path] = (
    {
      satellite: [sources.imagery, image?.colourPath],
      index: [sources.imagery, image?.indexPath],
      change: [sources.imagery, baseline && image?.indexPath],
      coverage: [jobLayers, jobLayers.data?.coveragePath],
      rate: [jobLayers, jobLayers.data?.ratePath],
      yield: [yieldMap, yieldMap.data?.cleanedPath],
    } as const
  )[kind];
  const main = useGrid(path);
  const earlier = useGrid(baseline?.indexPath);

  const awaitsJobs = !useListsReady("jobs") && list !== sources.imagery;
  const loading =
    awaitsJobs ||
    (list.loading && !list.data) ||
    main.loading ||
    earlier.loading;
  const loaded = loading ? undefined : main.grid;
  const grid =
    kind === "change"
      ? loaded && earlier.grid && changeOf(earlier.grid, loaded)
      : loaded;
  const failure =
    main.problem ??
    earlier.problem ??
    (list.error && !list.data ? layerProblem(list.error) : null);
  const retry = (): void => {
    void list.refresh();
    main.retry();
    earlier.retry();
  };

  const rateUnit =
    kind === "rate"
      ? jobLayers.data?.rateUnit
      : kind === "yield"
        ? "t/ha"
        : null;
  const target =
    rateUnit &&
    job?.targetRate &&
    job.rateUnit &&
    convertRate(job.targetRate, job.rateUnit, rateUnit, season?.crop);

  return {
    ...picks,
    grid,
    boundary: (season ?? sources.field).boundary,
    measure: rateUnit
      ? measures.rate(rateUnit, kind === "yield" ? season?.crop : null)
      : undefined,
    target: target || undefined,
    areas: jobLayers.data,
    loading,
    problem:
      grid || loading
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
