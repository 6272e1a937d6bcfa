import type { FieldImagery } from "@fencerow/core/api/layers";
import type { Images } from "../../../device/pictures";
import { imageryList, loadList } from "../../../layers/layerLists";
import { loadGrid } from "../../../layers/loadGrid";
import type { PictureSource } from "../../../reports/scouting/pictureSource";
import type { FarmServices } from "../../../services/farmServices";

/** What the phone has kept, and with signal whatever else the server has. */
export const phonePictures = (
  services: FarmServices,
  images: Images,
): PictureSource => ({
  imagery: async (fieldId): Promise<FieldImagery | null> => {
    const field = services.record("fields", fieldId);
    return (field && (await loadList(services, imageryList(field)))) ?? null;
  },
  grid: (path) => loadGrid(services, path).catch(() => null),
  photoUri: (key) => services.photos.uri(key),
  shrinkPhoto: (uri, options) => images.shrinkToBase64(uri, options),
});
