import {
  IMPORT_LIMITS,
  importedShapesSchema,
} from "@fencerow/core/api/boundaries";
import { MB } from "@fencerow/core/api/limits";
import type { Area } from "../area";
import { acceptUploads, readUpload } from "../http/upload";
import { readBoundaries } from "./readBoundaries";

export const boundariesArea: Area = {
  routes: (api) => {
    acceptUploads(api);
    api.post(
      "/boundaries",
      {
        config: { permission: "fields.edit" },
        schema: {
          summary:
            "Read field boundaries from a zipped shapefile, KML, KMZ or GeoJSON; saves nothing",
          consumes: ["multipart/form-data"],
          response: { 200: importedShapesSchema },
        },
      },
      async (request) => {
        const { filename, bytes } = await readUpload(
          request,
          IMPORT_LIMITS.fileMb * MB,
        );
        return { items: await readBoundaries(filename, bytes) };
      },
    );
  },
};
