import { type RefObject, useEffect, useEffectEvent } from "react";
import type { MapHandle } from "../../components/map/MapView";
import { useFormat } from "../../hooks/useFormat";
import { useServices } from "../../hooks/useServices";
import { withScales } from "../../layers/fieldLayer";
import { keptLayer } from "../../layers/keptLayer";
import { oneTapFrom } from "../../layers/picks";
import type { LayerSelection } from "../../layers/selection";
import type { FieldSources } from "../../layers/useFieldSources";
import { pause } from "../../services/pacing";
import { mapLayerOf } from "./mapLayerOf";
import { useContrast } from "./useContrast";

const PAUSE_MS = 400;
const BETWEEN_LAYERS_MS = 50;

/** In a pause, has the map paint the kept layers that are one tap away, so a large field answers as fast as a small one. */
export const useReadiedLayers = (
  map: RefObject<MapHandle | null>,
  sources: FieldSources,
  selection: LayerSelection,
): void => {
  const services = useServices();
  const format = useFormat();
  const [contrast] = useContrast();

  const readyAll = useEffectEvent(async (unwanted: AbortSignal) => {
    for (const picks of oneTapFrom(selection, sources)) {
      if (unwanted.aborted) return;
      const kept = await keptLayer(services, sources.field, picks, format);
      const layer = mapLayerOf(withScales([kept], contrast)[0]!);
      if (layer) map.current?.ready(layer);
      await pause(BETWEEN_LAYERS_MS);
    }
  });

  useEffect(() => {
    const unwanted = new AbortController();
    // A grid that can't be read says so when it is picked.
    const timer = setTimeout(
      () => void readyAll(unwanted.signal).catch(() => undefined),
      PAUSE_MS,
    );
    return () => {
      unwanted.abort();
      clearTimeout(timer);
    };
  }, [selection, contrast, sources.images, sources.jobs]);
};
