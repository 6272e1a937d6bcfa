import type { Polygon } from "@fencerow/core/geometry/shapes";
import type { HealthAlert } from "@fencerow/core/records/alert";
import type { Json } from "../database/columns";

export interface AlertsTables {
  alerts: Omit<HealthAlert, "zone"> & { zone: Json<Polygon> };
}
