import { type RefObject, useEffect } from "react";
import type { MapHandle } from "../../components/map/MapView";
import { useServices } from "../../hooks/useServices";
import type { FieldLayer } from "../../layers/fieldLayer";
import {
  jobLayerList,
  type LayerList,
  yieldMapList,
} from "../../layers/layerLists";
import { loadGrid } from "../../layers/loadGrid";
import { pickedImage } from "../../layers/picks";
import type { FieldSources } from "../../layers/useFieldSources";
import { pause } from "../../services/pacing";

const PAUSE_MS = 400;
const BETWEEN_GRIDS_MS = 80;

/** In a pause, hands the map the kept grids that are one tap away, so a large field answers as fast as a small one. */
export const useReadiedLayers = (
  map: RefObject<MapHandle | null>,
  { images, coverageJobs, rateJobs, yieldSeasons }: FieldSources,
  { kind, image: shownImage }: FieldLayer,
): void => {
  const services = useServices();
  const date = shownImage?.date;

  useEffect(() => {
    let wanted = true;
    const kept = async <Reply>(list: LayerList<Reply> | null | undefined) =>
      list && (await services.replies.kept(list.path, list.schema))?.data;

    const ready = async (): Promise<void> => {
      const image = pickedImage(images, date);
      const place = image ? images.indexOf(image) : -1;
      const paths = [
        ...[images[place - 1], images[place + 1]].map(
          (near) => near?.[kind === "satellite" ? "colourPath" : "indexPath"],
        ),
        image?.indexPath,
        (await kept(coverageJobs[0] && jobLayerList(coverageJobs[0])))
          ?.coveragePath,
        (await kept(rateJobs[0] && jobLayerList(rateJobs[0])))?.ratePath,
        (
          await kept(
            yieldSeasons[0] && yieldMapList(yieldSeasons[0].id, coverageJobs),
          )
        )?.cleanedPath,
      ];
      for (const path of paths) {
        if (!wanted || !path || !(await services.grids.has(path))) continue;
        map.current?.ready(await loadGrid(services, path));
        await pause(BETWEEN_GRIDS_MS);
      }
    };
    // A grid that can't be read says so when it is picked.
    const timer = setTimeout(
      () => void ready().catch(() => undefined),
      PAUSE_MS,
    );
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [map, services, images, coverageJobs, rateJobs, yieldSeasons, kind, date]);
};
