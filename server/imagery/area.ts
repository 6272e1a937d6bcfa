import { sameBoundary } from "@fencerow/core/seasons/seasonChange";
import type { Area } from "../area";
import { colourBacklogTask } from "./detection/colourBacklog";
import {
  detectionTask,
  previewTask,
  requestDetection,
  scheduleTask,
} from "./detection/tasks";
import { gridRoutes } from "./gridRoutes";
import { imageryRoutes } from "./routes";

export const imageryArea: Area = {
  routes: (api) => {
    imageryRoutes(api);
    gridRoutes(api);
  },
  tasks: [detectionTask, previewTask, scheduleTask, colourBacklogTask],
  hooks: {
    fields: {
      saved: async ({ db }, field, before) => {
        const redrawn =
          !before || !sameBoundary(before.boundary, field.boundary);
        if (redrawn || before.seasonYear !== field.seasonYear)
          await requestDetection(db, field, { redrawn });
      },
      deleting: async ({ db }, { id }) => {
        await db
          .deleteFrom("imageryWatches")
          .where("fieldId", "=", id)
          .execute();
      },
    },
  },
};
