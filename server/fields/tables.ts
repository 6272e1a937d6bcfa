import type { Polygon } from "@fencerow/core/geometry/shapes";
import type { Field, HealthStatus, Season } from "@fencerow/core/records/field";
import type { Generated } from "kysely";
import type { Json } from "../database/columns";

export interface FieldsTables {
  fields: Omit<Field, "boundary" | "healthStatus"> & {
    boundary: Json<Polygon>;
    healthStatus: Generated<HealthStatus>;
  };
  seasons: Omit<Season, "boundary"> & { boundary: Json<Polygon> };
}
