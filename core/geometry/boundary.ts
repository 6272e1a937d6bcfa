import { areaHa } from "./measure";
import { polygonSchema } from "./shapes";

export const boundarySchema = polygonSchema.refine(
  (polygon) => areaHa(polygon) > 0,
  "A boundary needs at least 3 points.",
);
