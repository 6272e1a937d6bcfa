import type { Area } from "../area";
import { removeUnlistedPhotos } from "./photos";
import { mediaRoutes } from "./routes";

export const mediaArea: Area = {
  routes: mediaRoutes,
  tasks: [removeUnlistedPhotos],
};
