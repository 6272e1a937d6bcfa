import type { FieldImagery } from "@fencerow/core/api/layers";
import { weakMapMemoize } from "@reduxjs/toolkit";
import type { Images } from "../../../device/pictures";
import { imageryList, loadList } from "../../../layers/layerLists";
import { loadGrid } from "../../../layers/loadGrid";
import type { PictureSource } from "../../../reports/scouting/pictureSource";
import type { FarmServices } from "../../../services/farmServices";

/** One bar of signal is worse than none: each download would hang for minutes. */
const PATIENCE_MS = 20_000;

/** For one report: what the phone has kept, and whatever else the server gives until it is once too slow. */
export const phonePictures = (
  services: FarmServices,
  images: Images,
): PictureSource => {
  let gaveUp = false;

  const obtain = async <Picture>(
    kept: Promise<boolean>,
    load: () => Promise<Picture | null>,
  ): Promise<Picture | null> => {
    if (await kept) return load();
    if (gaveUp || services.isOffline()) return null;
    return new Promise((resolve) => {
      const timer = setTimeout(() => {
        gaveUp = true;
        resolve(null);
      }, PATIENCE_MS);
      void load()
        .then(resolve)
        .finally(() => clearTimeout(timer));
    });
  };

  return {
    imagery: weakMapMemoize(
      async (fieldId: string): Promise<FieldImagery | null> => {
        const field = services.record("fields", fieldId);
        return (
          (field && (await loadList(services, imageryList(field)))) ?? null
        );
      },
    ),
    grid: (path) =>
      obtain(services.grids.has(path), () =>
        loadGrid(services, path).catch(() => null),
      ),
    photoUri: (key) =>
      obtain(services.photos.has(key), () => services.photos.uri(key)),
    shrinkPhoto: (uri, options) => images.shrinkToBase64(uri, options),
  };
};
